import type { AssetType } from '@/domain/assets/assetType';

export type Tone = 'neutral' | 'info' | 'gold' | 'success' | 'warning' | 'danger';

/** Colours that are the same by day and by night: what sits on navy or gold, and ink on a signature pad. */
const constant = {
  gold: '#CCB88A',
  onGold: '#0E2035',
  onNavy: '#FFFFFF',
  onNavyMuted: '#BCC9D8',
  navyHighlight: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(6, 15, 27, 0.6)',
  paper: '#FFFFFF',
  ink: '#0E2035',
};

const light = {
  colors: {
    ...constant,
    background: '#FAF9F6',
    surface: '#F2F0EB',
    card: '#FDFCFA',
    input: '#FFFFFF',
    header: '#1E3E5F',
    sidebar: '#0E2035',
    primary: '#1E3E5F',
    onPrimary: '#FFFFFF',
    text: '#2A3D52',
    secondary: '#5A6A7A',
    muted: '#616F7F',
    border: '#E8E4DC',
    track: '#E8E4DC',
    inputBorder: '#9E8F76',
  },
  tones: {
    neutral: { color: '#5A6A7A', tint: '#F2F0EB' },
    info: { color: '#1E3E5F', tint: '#E6EDF5' },
    gold: { color: '#7D6543', tint: '#F6F0E1' },
    success: { color: '#217B48', tint: '#D8F4E6' },
    warning: { color: '#986207', tint: '#FDEFD5' },
    danger: { color: '#C14233', tint: '#FDEEED' },
  } satisfies Record<Tone, object>,
};

export type Palette = typeof light;

const dark: Palette = {
  colors: {
    ...constant,
    background: '#0C1B2E',
    surface: '#122236',
    card: '#182B42',
    input: '#122236',
    header: '#122236',
    sidebar: '#122236',
    primary: '#CCB88A',
    onPrimary: '#0E2035',
    text: '#E8EDF2',
    secondary: '#94A3B8',
    muted: '#8292A4',
    border: '#1E3049',
    track: '#28405E',
    inputBorder: '#4874B0',
  },
  tones: {
    neutral: { color: '#B4C0D0', tint: '#22364F' },
    info: { color: '#A3C4EC', tint: '#173254' },
    gold: { color: '#CCB88A', tint: '#302D24' },
    success: { color: '#34B86A', tint: '#0C3320' },
    warning: { color: '#E09620', tint: '#332400' },
    danger: { color: '#DE7066', tint: '#361410' },
  },
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Banner grounds, deep enough for white text in both schemes. */
export const assetColors: Record<AssetType, string> = {
  home: '#2F6150',
  apartment: '#2C5282',
  condo: '#56508C',
  office: '#44566B',
  retail: '#8C4A3A',
  vehicle: '#7A3B55',
  boat: '#1C6273',
  aircraft: '#38619E',
  equipment: '#785A1E',
  other: '#605A52',
};
