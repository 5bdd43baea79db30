import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { CountBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { iconOf, spokenLabelOf, type Destination, type NavigationProps } from './destination';

export function TabBar({ tabs, currentHref, onOpen }: NavigationProps & { tabs: Destination[] }) {
  const { colors, tones } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {tabs.map((tab) => {
        const current = tab.href === currentHref;
        const color = current ? colors.primary : colors.secondary;
        return (
          <Touchable
            key={tab.href}
            role="tab"
            aria-label={spokenLabelOf(tab)}
            aria-selected={current}
            onPress={() => onOpen(tab.href)}
            style={styles.tab}
          >
            <View style={[styles.indicator, current && { backgroundColor: tones.gold.tint }]}>
              <Icon name={iconOf(tab, current)} size={22} color={color} />
              <View style={styles.count}>
                <CountBadge count={tab.count ?? 0} />
              </View>
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: layout.control,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  count: { position: 'absolute', top: -2, right: 0 },
});
