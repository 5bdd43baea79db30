import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

/** react-native-web's switch holds an input of its own, which may not sit inside another control. */
export function SwitchMark({ on }: { on: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: on ? colors.primary : colors.surface,
          borderColor: on ? colors.primary : colors.inputBorder,
        },
      ]}
    >
      <View
        style={[
          styles.thumb,
          on && styles.on,
          { backgroundColor: on ? colors.onPrimary : colors.inputBorder },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.round },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    transitionProperty: 'transform',
    transitionDuration: '120ms',
  },
  on: { transform: [{ translateX: 20 }] },
});
