import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/lib/constants/colors';
import { ColorSchemeContext } from '@/lib/hooks/useColors';
import { useSettingsQuery } from '@/lib/hooks/useSettings';
import { useServices } from '@/lib/services/ServicesContext';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { applyNativeAppearance } = useServices();
  const appearance = useSettingsQuery().data?.appearance ?? 'system';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    applyNativeAppearance(appearance, PALETTES[colorScheme].screenBackground);
  }, [appearance, applyNativeAppearance, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
