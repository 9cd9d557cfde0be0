import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Colors, type ColorScheme } from '@/lib/constants/colors';
import type { AppearanceSetting } from '@/lib/domain/settings';

/** The default applies while the settings are unreadable. */
export const AppearanceContext = createContext<AppearanceSetting>('system');

export function useResolvedColorScheme(): ColorScheme {
  const appearance = use(AppearanceContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function useColors(): Colors {
  return PALETTES[useResolvedColorScheme()];
}
