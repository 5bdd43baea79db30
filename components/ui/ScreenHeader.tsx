import type { Href } from 'expo-router';
import { useContext } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '../navigation/goBack';
import { TabRootContext } from '../navigation/TabRootContext';
import { present, type Action, type MenuItem, type Sparse } from './action';
import { ActionMenu } from './ActionMenu';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Heading, Text } from './Text';

interface HeaderAction extends Action {
  count?: number;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened from a link. */
  back?: Href;
  onBack?: () => unknown;
  actions?: Sparse<HeaderAction>;
  menu?: Sparse<MenuItem>;
}

function HeaderButton({ icon, ...action }: HeaderAction) {
  const { colors } = useTheme();
  const { isWide } = useScreenSize();
  const creates = icon?.startsWith('add');
  if (!icon || (isWide && action.count === undefined)) {
    return (
      <View>
        <Button {...action} compact icon={icon} variant={creates ? 'gold' : 'onNavy'} />
      </View>
    );
  }
  const look = creates
    ? { color: colors.onGold, fill: colors.gold }
    : { color: colors.onNavy, fill: colors.navyHighlight };
  return <IconButton {...action} {...look} icon={icon} />;
}

export function ScreenHeader({ title, subtitle, back, onBack, actions, menu = [] }: HeaderProps) {
  const { colors } = useTheme();
  const isTabRoot = useContext(TabRootContext);
  return (
    <Row>
      {!isTabRoot && (
        <View style={{ marginLeft: -space.md, marginRight: -space.sm }}>
          <IconButton
            icon="chevron-back"
            label="Back"
            color={colors.onNavy}
            onPress={onBack ?? (() => goBack(back))}
          />
        </View>
      )}
      <Stack gap="none" grow>
        <Heading
          level={1}
          variant={isTabRoot && !subtitle ? 'title' : 'heading'}
          color={colors.onNavy}
          numberOfLines={2}
        >
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="small" color={colors.onNavyMuted} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {present(actions).map((action) => (
        <HeaderButton key={action.label} {...action} />
      ))}
      <ActionMenu items={menu} color={colors.onNavy} fill={colors.navyHighlight} />
    </Row>
  );
}
