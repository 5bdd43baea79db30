import { StyleSheet } from 'react-native';
import { layout, radius, space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { Row } from './Layout';
import type { OneOf, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: OneOf<Value>) {
  const { colors, tones } = useTheme();
  const { isSingleColumn } = useScreenSize();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={isSingleColumn}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: tones.neutral.tint }]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && { backgroundColor: colors.primary }]}
          >
            <Text weight="semibold" align="center" color={checked ? colors.onPrimary : colors.secondary}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 2,
  },
});
