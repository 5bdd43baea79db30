import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useAction } from './action';

/** A scroll view's `refreshControl`. Browsers have their own gesture. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const { press, working } = useAction({ onPress: onRefresh });
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={working} onRefresh={press} tintColor={colors.primary} />;
}
