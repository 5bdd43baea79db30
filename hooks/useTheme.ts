import { createContext, useContext } from 'react';
import { palettes, type Palette, type Scheme } from '@/constants/colors';
import { SYSTEM_SANS, type Sans } from './useSans';

interface Theme extends Palette {
  scheme: Scheme;
  fonts: Sans;
}

export const ThemeContext = createContext<Theme>({ ...palettes.light, scheme: 'light', fonts: SYSTEM_SANS });

export const useTheme = () => useContext(ThemeContext);
