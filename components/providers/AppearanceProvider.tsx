import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { AppearanceContext, useColors, useResolvedColorScheme } from '@/lib/hooks/useColors';
import { useSettingsQuery } from '@/lib/hooks/useSettings';
import { useServices } from '@/lib/services/ServicesContext';

function SystemSurfaces(): ReactElement {
  const { applyNativeAppearance } = useServices();
  const appearance = use(AppearanceContext);
  const colorScheme = useResolvedColorScheme();
  const { screenBackground } = useColors();

  useEffect(() => {
    applyNativeAppearance(appearance, screenBackground);
  }, [appearance, applyNativeAppearance, screenBackground]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { data: settings } = useSettingsQuery();
  return (
    <AppearanceContext value={settings?.appearance ?? 'system'}>
      <SystemSurfaces />
      {children}
    </AppearanceContext>
  );
}
