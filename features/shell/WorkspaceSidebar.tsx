import { router, usePathname } from 'expo-router';
import { Sidebar } from '@/components/navigation/Sidebar';
import { Avatar, Row, Stack, Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';
import { SUPPORT } from './destinations';
import { useTabs } from './useTabs';
import { useTools } from './useTools';

const open = (href: string) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));

export function WorkspaceSidebar() {
  const { colors } = useTheme();
  const { name, email } = useUser();
  const { tabs, currentHref } = useTabs(usePathname().slice(1));
  return (
    <Sidebar
      groups={[tabs, useTools(), SUPPORT]}
      currentHref={currentHref}
      onOpen={open}
      footer={
        <Row padding="xs">
          <Avatar name={name} size={36} />
          <Stack gap="none" grow>
            <Text variant="small" weight="semibold" color={colors.onNavy} numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color={colors.onNavyMuted} numberOfLines={1}>
              {email}
            </Text>
          </Stack>
        </Row>
      }
    />
  );
}
