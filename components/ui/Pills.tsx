import { ScrollView, StyleSheet } from 'react-native';
import { layout, radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { OneOf, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps {
  label: string;
  hint?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Pill({ label, icon, role = 'radio', checked, disabled, onPress }: ChoiceProps) {
  const { colors } = useTheme();
  const ink = checked ? colors.onPrimary : colors.text;
  const look = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.track };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.pill, look]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text weight="medium" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FilterPills<Value extends OptionValue>({ label, options, value, onChange }: OneOf<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
    >
      <Row role="radiogroup" aria-label={label} style={styles.inset}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            {...option}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  toEdges: { flexGrow: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
