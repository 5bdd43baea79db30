import { createContext, useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette } from '@/constants/colors';
import { layout, radius, space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { useAction, type Action } from './action';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looksOf = ({ colors, tones }: Palette) => ({
  primary: { fill: colors.primary, edge: colors.primary, ink: colors.onPrimary },
  gold: { fill: colors.gold, edge: colors.gold, ink: colors.onGold },
  secondary: { fill: colors.card, edge: colors.inputBorder, ink: colors.primary },
  ghost: { fill: 'transparent', edge: 'transparent', ink: colors.primary },
  danger: { fill: tones.danger.color, edge: tones.danger.color, ink: colors.onPrimary },
  onNavy: { fill: colors.navyHighlight, edge: 'transparent', ink: colors.onNavy },
});

interface Props extends Action {
  variant?: keyof ReturnType<typeof looksOf>;
  /** As wide as its label, instead of filling its column. */
  compact?: boolean;
  grow?: boolean;
  busy?: boolean;
  'aria-label'?: string;
}

const SharesRow = createContext(false);

export function Button({ label, icon, variant = 'primary', compact, grow, busy, ...action }: Props) {
  const { fill, edge, ink } = looksOf(useTheme())[variant];
  const { press, working, unavailable } = useAction(action);
  const sharesRow = useContext(SharesRow);
  const waiting = busy || working;
  return (
    <Touchable
      aria-label={action['aria-label']}
      aria-busy={waiting}
      disabled={unavailable || waiting}
      onPress={press}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        compact && styles.compact,
        (grow ?? sharesRow) && styles.grow,
        unavailable && styles.unavailable,
      ]}
    >
      {waiting ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text weight="semibold" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side: they share a phone's width, and keep to the right of a wide screen. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <SharesRow value={!useScreenSize().isWide}>
      <Row wrap justify="end">
        {children}
      </Row>
    </SharesRow>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: layout.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { alignSelf: 'flex-start', minHeight: layout.touchTarget, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  unavailable: { opacity: 0.45 },
});
