import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { writeSettings } from '@/lib/database/settings';
import { useServices } from '@/lib/services/ServicesContext';

import { useDatabaseWrite } from './useDatabaseWrite';

interface Celebration {
  isOpen: boolean;
  close: () => void;
}

/** Opens when `isDue` holds on the focused screen, and records `celebratedAt` at once. */
export function useCelebration(isDue: boolean): Celebration {
  const { clock } = useServices();
  const writeDatabase = useDatabaseWrite();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);

  if (isDue && isFocused && !hasOpened) {
    setHasOpened(true);
    setIsOpen(true);
  }
  // Delete-all resets `celebratedAt`, so the celebration can become due again.
  if (!isDue && hasOpened) setHasOpened(false);

  useEffect(() => {
    if (!isOpen) return;
    const celebratedAt = clock.getInstant().toISOString();
    // After a failed write, the celebration repeats at the next launch.
    void Promise.allSettled([
      writeDatabase((connection) => writeSettings(connection, { celebratedAt })),
    ]);
  }, [clock, isOpen, writeDatabase]);

  return { isOpen, close: () => setIsOpen(false) };
}
