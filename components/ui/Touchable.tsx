import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { activate, type Target } from './action';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'>, Target {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** The base of everything that can be pressed: it has a role, and shows hover and press. */
export function Touchable({ onPress, href, role = href ? 'link' : 'button', style, ...props }: Props) {
  const press = () => void activate({ onPress, href });

  // react-native-web answers the space bar only on buttons.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && TOGGLES.includes(role) && { onKeyDown })}
      role={role}
      onPress={press}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97) contrast(1.03)' },
  pressed: { opacity: 0.7 },
});
