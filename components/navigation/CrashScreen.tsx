import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';

/** Replaces the whole app after a rendering error, so it must not depend on the providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScreenContainer>
      <ErrorState
        title="Something went wrong"
        message="Your saved check-ins are still on this phone."
        onRetry={retry}
      />
    </ScreenContainer>
  );
}
