import { createContext, use } from 'react';
import { Appearance } from 'react-native';

import { PALETTES, type Colors, type ColorScheme } from '@/lib/constants/colors';

/** The default, the system's scheme at launch, serves the crash screen, which has no provider. */
export const ColorSchemeContext = createContext<ColorScheme>(
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
);

export function useResolvedColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useResolvedColorScheme()];
}
