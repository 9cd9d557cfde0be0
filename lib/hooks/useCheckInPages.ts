import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { getNextPageEndDate, readHistoryPage } from '@/lib/queries/historyPage';

import { useDatabaseContext } from './DatabaseContext';

function flattenPages({ pages }: InfiniteData<CheckIn[]>): CheckIn[] {
  return pages.flat();
}

/** Reads the check-ins newest first, one page at a time. */
export function useCheckInPages(): UseInfiniteQueryResult<CheckIn[]> {
  const database = useDatabaseContext();
  return useInfiniteQuery({
    queryKey: ['checkInPages'],
    queryFn: ({ pageParam: endDate }) =>
      database.read((connection) => readHistoryPage(connection, endDate)),
    initialPageParam: undefined as CalendarDate | undefined,
    getNextPageParam: getNextPageEndDate,
    select: flattenPages,
  });
}
