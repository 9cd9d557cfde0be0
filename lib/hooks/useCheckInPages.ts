import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readLatestCheckIns } from '@/lib/database/checkIns';
import { addDays, type CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { HISTORY_PAGE_SIZE } from '@/lib/queries/historySummary';

import { useDatabaseQueue } from './DatabaseContext';

function getNextEndDate(page: CheckIn[]): CalendarDate | undefined {
  const lastCheckIn = page[HISTORY_PAGE_SIZE - 1];
  return lastCheckIn && addDays(lastCheckIn.date, -1);
}

function flattenPages({ pages }: InfiniteData<CheckIn[]>): CheckIn[] {
  return pages.flat();
}

/** Reads the check-ins newest first, one page at a time. */
export function useCheckInPages(): UseInfiniteQueryResult<CheckIn[]> {
  const database = useDatabaseQueue();
  return useInfiniteQuery({
    queryKey: ['checkInPages'],
    queryFn: ({ pageParam: endDate }) =>
      database.read((connection) => readLatestCheckIns(connection, HISTORY_PAGE_SIZE, endDate)),
    initialPageParam: undefined as CalendarDate | undefined,
    getNextPageParam: getNextEndDate,
    select: flattenPages,
  });
}
