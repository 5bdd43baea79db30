import { Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The platform's switch, as a picture: the line around it takes the tap. */
export function SwitchMark({ on }: { on: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        thumbColor={colors.paper}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
      />
    </View>
  );
}
