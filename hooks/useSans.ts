import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { typeface, type Typeface } from '@/lib/typeface';

export type Sans = Record<'regular' | 'medium' | 'semibold' | 'bold', Typeface>;

export const SYSTEM_SANS: Sans = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

const FIGTREE: Sans = {
  regular: typeface('Figtree_400Regular', 'sans-serif'),
  medium: typeface('Figtree_500Medium', 'sans-serif'),
  semibold: typeface('Figtree_600SemiBold', 'sans-serif'),
  bold: typeface('Figtree_700Bold', 'sans-serif'),
};

/** The interface's typeface. Text shows in the system's until it has loaded. */
export function useSans(): Sans {
  const [loaded] = useFonts({ Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold });
  return loaded ? FIGTREE : SYSTEM_SANS;
}
