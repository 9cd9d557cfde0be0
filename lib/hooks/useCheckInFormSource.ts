import type { UseQueryResult } from '@tanstack/react-query';

import type { CalendarDate } from '@/lib/domain/calendarDate';
import { readCheckInFormSource, type CheckInFormSource } from '@/lib/queries/checkInFormSource';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Reads once for each opening of the form: a failed refetch would unmount the user's input. */
export function useCheckInFormSource(date: CalendarDate): UseQueryResult<CheckInFormSource> {
  return useDatabaseQuery(
    ['checkInFormSource', date],
    (connection) => readCheckInFormSource(connection, date),
    { staleTime: 'static', gcTime: 0 },
  );
}
