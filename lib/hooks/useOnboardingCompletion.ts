import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { writeSettings } from '@/lib/database/settings';
import { useServices } from '@/lib/services/ServicesContext';
import { returnToToday } from '@/lib/utils/navigation';

import { useDatabaseWrite } from './useDatabaseWrite';
import { useSettings } from './useSettings';
import { useSubmission } from './useSubmission';

type Destination = 'today' | 'quiz';

/** Returns a function that asks for notification permission and finishes onboarding either way. */
export function useOnboardingCompletion(): (destination: Destination) => Promise<void> {
  const { reminderScheduler } = useServices();
  const { onboardingDone } = useSettings();
  const writeDatabase = useDatabaseWrite();
  const destinationRef = useRef<Destination>('today');

  // The tabs redirect here until the settings query shows `onboardingDone`, so this waits for it.
  useEffect(() => {
    if (!onboardingDone) return;
    returnToToday();
    if (destinationRef.current === 'quiz') router.push('/quiz');
  }, [onboardingDone]);

  const { submit } = useSubmission(async (destination: Destination) => {
    destinationRef.current = destination;
    const permission = await reminderScheduler.requestPermission().catch(() => 'denied');
    await writeDatabase((connection) =>
      writeSettings(connection, {
        onboardingDone: true,
        reminderEnabled: permission === 'granted',
      }),
    );
    return true;
  });
  return submit;
}
