import { StyleSheet } from 'react-native';
import { layout, radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Layout';
import type { ChoiceProps } from '../ui/Pills';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One answer of a few. As a tile it drops its radio mark, to fit two across a phone. */
export function ChoiceCard({
  label,
  hint,
  icon,
  checked,
  disabled,
  onPress,
  tile,
}: ChoiceProps & { tile?: boolean }) {
  const { colors, tones } = useTheme();
  const ink = checked ? colors.primary : colors.secondary;
  const look = checked
    ? { borderColor: ink, backgroundColor: tones.info.tint, boxShadow: `0 0 0 1px ${ink}` }
    : { borderColor: colors.track, backgroundColor: colors.input };
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, tile && styles.tile, look]}
    >
      {icon && <Icon name={icon} size={22} color={ink} />}
      <Stack gap="none" grow>
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {!tile && <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} size={22} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.control,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  tile: { gap: space.sm },
});
