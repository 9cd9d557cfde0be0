import { useEffect } from 'react';

import { useReminderSync } from '@/lib/hooks/useReminderSync';
import { useServices } from '@/lib/services/ServicesContext';

/** Work that belongs to no screen. A component of its own, so that it re-renders nothing else. */
export function BackgroundTasks(): null {
  const { fileService } = useServices();
  useReminderSync();
  useEffect(() => {
    // A failure is retried at the next launch and the next export.
    void Promise.allSettled([fileService.deleteSharedFiles()]);
  }, [fileService]);
  return null;
}
