import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { CalendarMonth } from '@/lib/domain/calendarMonth';
import { readMonthCheckIns, type MonthCheckIns } from '@/lib/queries/monthCheckIns';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The result keeps the previous month until `month` has loaded. */
export function useMonthCheckIns(month: CalendarMonth): UseQueryResult<MonthCheckIns> {
  return useDatabaseQuery(
    ['monthCheckIns', month],
    (connection) => readMonthCheckIns(connection, month),
    { placeholderData: keepPreviousData },
  );
}
