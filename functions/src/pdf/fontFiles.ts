import { createRequire } from 'node:module';

export interface Typeface {
  family: string;
  regular: string;
  bold?: string;
}

const { resolve } = createRequire(import.meta.url);

function googleFont(family: string, weight = '400Regular') {
  const name = family.toLowerCase().replaceAll(' ', '-');
  return resolve(`@expo-google-fonts/${name}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
}

const regularOnly = (family: string): Typeface => ({ family, regular: googleFont(family) });
const withBold = (family: string, weight: string) => ({
  ...regularOnly(family),
  bold: googleFont(family, weight),
});

export const SANS = withBold('Figtree', '600SemiBold');
export const SERIF = withBold('Source Serif 4', '700Bold');
export const SCRIPT = regularOnly('Dancing Script');

/** Tried in order for characters that the three above lack. Some run to 10 MB, so each opens only when needed. */
export const FALLBACKS: Typeface[] = [
  {
    family: 'DejaVu Sans',
    regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
    bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  },
  ...['Thai', 'Devanagari', 'SC', 'KR'].map((script) => regularOnly(`Noto Sans ${script}`)),
];
