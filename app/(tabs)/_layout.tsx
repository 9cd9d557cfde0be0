import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useSettings } from '@/lib/hooks/useSettings';

export default function TabNavigator(): ReactElement {
  const { onboardingDone } = useSettings();
  if (!onboardingDone) return <Redirect href="/onboarding" />;

  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
