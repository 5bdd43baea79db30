import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Palette, Tone } from '@/constants/colors';
import { typeScale } from '@/constants/tokens';
import type { Sans } from '@/hooks/useSans';
import { useTheme } from '@/hooks/useTheme';

export type TextTone = Tone | 'secondary' | 'muted';
type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  weight?: keyof Sans;
  tone?: TextTone;
  /** A theme colour, for text on a filled ground. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Figures of equal width, so that amounts line up. */
  numeric?: boolean;
  grow?: boolean;
  struck?: boolean;
}

const WEIGHTS: Record<Variant, keyof Sans> = {
  display: 'bold',
  headline: 'bold',
  title: 'bold',
  heading: 'bold',
  subheading: 'semibold',
  body: 'regular',
  small: 'regular',
  caption: 'medium',
};

export function colorOf({ colors, tones }: Palette, tone?: TextTone) {
  if (!tone) return colors.text;
  return tone === 'secondary' || tone === 'muted' ? colors[tone] : tones[tone].color;
}

export function Text({
  variant = 'body',
  weight,
  tone,
  color,
  align,
  numeric,
  grow,
  struck,
  style,
  ...props
}: Props) {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        theme.fonts[weight ?? WEIGHTS[variant]],
        { color: color ?? colorOf(theme, tone), textAlign: align },
        numeric && styles.numeric,
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const HEADING_VARIANTS = { 1: 'title', 2: 'subheading', 3: 'body' } as const;

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  return (
    <Text role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} weight="bold" {...props} />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  numeric: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
