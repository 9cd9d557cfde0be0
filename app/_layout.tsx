import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootNavigator } from '@/components/navigation/RootNavigator';
import { AppearanceProvider } from '@/components/providers/AppearanceProvider';
import { ClockProvider } from '@/components/providers/ClockProvider';
import { ConfirmationProvider } from '@/components/providers/ConfirmationProvider';
import { DatabaseProvider } from '@/components/providers/DatabaseProvider';
import { MotionProvider } from '@/components/providers/MotionProvider';
import { ToastProvider } from '@/components/providers/ToastProvider';

// Puts the tabs under a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <DatabaseProvider>
        <ClockProvider>
          <AppearanceProvider>
            <MotionProvider>
              <ToastProvider>
                <ConfirmationProvider>
                  <RootNavigator />
                </ConfirmationProvider>
              </ToastProvider>
            </MotionProvider>
          </AppearanceProvider>
        </ClockProvider>
      </DatabaseProvider>
    </GestureHandlerRootView>
  );
}
