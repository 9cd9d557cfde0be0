import { useCallback } from 'react';

import { deleteCheckInByDate } from '@/lib/database/checkIns';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { formatCalendarDate } from '@/lib/utils/dateFormat';

import { useToday } from './useClock';
import { useConfirmation } from './useConfirmation';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

/** Returns a function that deletes the check-in of `date` after the user confirms. */
export function useCheckInDeletion(): (date: CalendarDate) => Promise<void> {
  const today = useToday();
  const writeDatabase = useDatabaseWrite();
  const requestConfirmation = useConfirmation();
  const displayToast = useToast();

  return useCallback(
    async (date) => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this check-in?',
        message: `This removes everything you logged for ${formatCalendarDate(date, today)}. It can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      try {
        await writeDatabase((connection) => deleteCheckInByDate(connection, date));
        displayToast('Check-in deleted');
      } catch {
        displayToast('Could not delete, try again');
      }
    },
    [displayToast, requestConfirmation, today, writeDatabase],
  );
}
