import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { colorOf, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decoration only. Its box is fixed, so nothing moves when the icon font arrives. */
export function Icon({ name, size = 20, tone = 'secondary', color }: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? colorOf(theme, tone)} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconBadge({ icon, tone = 'info', size = 40, round }: IconBadgeProps) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? radius.round : radius.md };
  return (
    <View style={[styles.centered, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
