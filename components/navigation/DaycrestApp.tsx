import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/ServicesContext';

const routeContext = require.context('../../app');

// RootNavigator hides the splash screen once the fonts and the appearance setting are loaded.
void preventAutoHideAsync();

export function DaycrestApp({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
