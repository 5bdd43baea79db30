import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/constants/tokens';

export function useScreenSize() {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    // Large text leaves as little room as a small phone does.
    isNarrow: width / fontScale < breakpoints.narrow,
    // No phone is this narrow, so only large text sets it.
    isSingleColumn: width / fontScale < breakpoints.singleColumn,
    isWide: width >= breakpoints.wide,
    isDesktop: width >= breakpoints.desktop,
  };
}
