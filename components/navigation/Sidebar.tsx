import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { CountBadge } from '../ui/Badge';
import { Brand } from '../ui/Brand';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { iconOf, spokenLabelOf, type Destination, type NavigationProps } from './destination';

function SidebarLink({ destination, currentHref, onOpen }: NavigationProps & { destination: Destination }) {
  const { colors } = useTheme();
  const current = destination.href === currentHref;
  const color = current ? colors.gold : colors.onNavyMuted;
  return (
    <Touchable
      role="link"
      aria-label={spokenLabelOf(destination)}
      aria-current={current ? 'page' : undefined}
      onPress={() => onOpen(destination.href)}
    >
      <Row gap="md" style={[styles.link, current && { backgroundColor: colors.navyHighlight }]}>
        <Icon name={iconOf(destination, current)} color={color} />
        <Text grow weight={current ? 'semibold' : 'medium'} color={color}>
          {destination.label}
        </Text>
        <CountBadge count={destination.count ?? 0} />
      </Row>
    </Touchable>
  );
}

interface Props extends NavigationProps {
  groups: Destination[][];
  footer: ReactNode;
}

export function Sidebar({ groups, footer, ...navigation }: Props) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const borderColor = colors.navyHighlight;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.sidebar,
        { paddingTop: top, paddingBottom: bottom, borderColor, backgroundColor: colors.sidebar },
      ]}
    >
      <View style={styles.brand}>
        <Brand />
      </View>
      <ScrollView>
        {groups.map((group, position) => (
          <View key={position} style={[styles.group, { borderColor }]}>
            {group.map((destination) => (
              <SidebarLink key={destination.href} destination={destination} {...navigation} />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.group, { borderColor }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: layout.sidebar, borderRightWidth: 1 },
  brand: { height: 63, justifyContent: 'center', paddingHorizontal: space.lg },
  group: { padding: space.sm, borderTopWidth: 1 },
  link: { minHeight: layout.touchTarget, paddingHorizontal: space.md, borderRadius: radius.sm },
});
