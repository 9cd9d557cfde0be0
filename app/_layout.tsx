import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/navigation/BackgroundTasks';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { AppearanceProvider } from '@/components/providers/AppearanceProvider';
import { ClockProvider } from '@/components/providers/ClockProvider';
import { ConfirmationHost } from '@/components/providers/ConfirmationHost';
import { MotionProvider } from '@/components/providers/MotionProvider';
import { StorageProvider } from '@/components/providers/StorageProvider';
import { ToastHost } from '@/components/providers/ToastHost';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// Puts the tabs under a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <StorageProvider>
      <ClockProvider>
        <AppearanceProvider>
          <MotionProvider>
            <ToastHost>
              <ConfirmationHost>
                <RootNavigator />
                <BackgroundTasks />
              </ConfirmationHost>
            </ToastHost>
          </MotionProvider>
        </AppearanceProvider>
      </ClockProvider>
    </StorageProvider>
  );
}
