import { Platform, type TextStyle } from 'react-native';

export type Typeface = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;

/** A browser must be told what to use for letters that a font lacks; phones choose by themselves. */
export const typeface = (family: string, fallback: 'sans-serif' | 'serif'): Typeface => ({
  fontFamily: Platform.select({ web: `${family}, ${fallback}`, default: family }),
});
