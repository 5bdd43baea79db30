import { DancingScript_600SemiBold } from '@expo-google-fonts/dancing-script/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { typeface, type Typeface } from '@/lib/typeface';

type Serif = Record<'regular' | 'bold' | 'italic', Typeface>;

const fontFamily = Platform.select({ ios: 'Georgia', default: 'serif' });

const SYSTEM_SERIF: Serif = {
  regular: { fontFamily },
  bold: { fontFamily, fontWeight: '700' },
  italic: { fontFamily, fontStyle: 'italic' },
};

const SOURCE_SERIF: Serif = {
  regular: typeface('SourceSerif4_400Regular', 'serif'),
  bold: typeface('SourceSerif4_700Bold', 'serif'),
  italic: typeface('SourceSerif4_400Regular_Italic', 'serif'),
};

const DANCING_SCRIPT = typeface('DancingScript_600SemiBold', 'serif');

/** The typeface of lease text, fetched when a screen first asks for it. */
export function useSerif(): Serif {
  const [loaded] = useFonts({
    SourceSerif4_400Regular,
    SourceSerif4_400Regular_Italic,
    SourceSerif4_700Bold,
  });
  return loaded ? SOURCE_SERIF : SYSTEM_SERIF;
}

/** The typeface of typed signatures, fetched when a screen first asks for it. */
export function useScript(): Typeface {
  const [loaded] = useFonts({ DancingScript_600SemiBold });
  return loaded ? DANCING_SCRIPT : SYSTEM_SERIF.italic;
}
