import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palettes, type Scheme } from '@/constants/colors';
import { useSans } from '@/hooks/useSans';
import { ThemeContext } from '@/hooks/useTheme';
import { Overlays } from './ui/Overlays';

interface Props {
  appearance?: Scheme | 'system';
  children: ReactNode;
}

export function Providers({ appearance = 'system', children }: Props) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const fonts = useSans();
  // Otherwise the first icon fetches its font, and that may be the offline banner's.
  useFonts(Ionicons.font);
  const theme = useMemo(() => ({ ...palettes[scheme], scheme, fonts }), [scheme, fonts]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, ...palettes[scheme].colors },
    }),
    [scheme],
  );

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].colors.background);
  }, [scheme]);

  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="light" />
          {children}
          <Overlays />
        </ThemeProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
