import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone }: Props) {
  const { colors, tones } = useTheme();
  const percent = Math.min(Math.max(value || 0, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: tone ? tones[tone].color : colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' } });
