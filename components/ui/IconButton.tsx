import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout, radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { useAction, type Action } from './action';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { colorOf, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  tone?: TextTone;
  color?: string;
  fill?: string;
  /** How many things wait behind the button. */
  count?: number;
}

export function IconButton({ icon, label, tone, color, fill, count = 0, ...action }: Props) {
  const theme = useTheme();
  const { press, working, unavailable } = useAction(action);
  const ink = color ?? colorOf(theme, tone);
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      disabled={unavailable || working}
      onPress={press}
      style={[styles.button, { backgroundColor: fill }, unavailable && styles.unavailable]}
    >
      {working ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} size={22} color={ink} />}
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 0, right: 0 },
  unavailable: { opacity: 0.4 },
});
