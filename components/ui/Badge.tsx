import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { tones } = useTheme();
  // The outer row keeps the badge as wide as its label in a column, and centred in a row.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="small" weight="semibold" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.gold }]}>
      <Text
        variant="caption"
        weight="bold"
        align="center"
        color={colors.onGold}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.md },
  count: { minWidth: 18, paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: radius.round },
});
