import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { use, useEffect, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/lib/constants/typography';
import { useColors } from '@/lib/hooks/useColors';
import { ReduceMotionContext } from '@/lib/hooks/useMotion';
import { useSettingsQuery } from '@/lib/hooks/useSettings';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';

export function RootNavigator(): ReactElement | null {
  const colors = useColors();
  const isMotionReduced = use(ReduceMotionContext);
  const { data: settings, error, isFetched, refetch } = useSettingsQuery();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!settings) return <DatabaseErrorScreen error={error} onRetry={refetch} />;

  const fadeOptions = { animation: isMotionReduced ? 'none' : 'fade' } as const;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.screenBackground },
      }}
    >
      <Stack.Screen name="(tabs)" options={fadeOptions} />
      <Stack.Screen name="onboarding" options={fadeOptions} />
      {/* A full-screen swipe-back would compete with the sliders. */}
      <Stack.Screen name="check-in" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
