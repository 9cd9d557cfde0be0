import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { TrendPeriod } from '@/lib/domain/trendPeriod';
import { readTrends, type Trends } from '@/lib/queries/trends';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The result keeps the previous period until `period` has loaded. */
export function useTrends(period: TrendPeriod): UseQueryResult<Trends> {
  return useDatabaseQuery(['trends', period], (connection) => readTrends(connection, period), {
    placeholderData: keepPreviousData,
  });
}
