import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { readTodaySummary, type TodaySummary } from '@/lib/queries/todaySummary';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTodaySummary(): UseQueryResult<TodaySummary> {
  const today = useToday();
  return useDatabaseQuery(
    ['todaySummary', today],
    (connection) => readTodaySummary(connection, today),
    {
      placeholderData: keepPreviousData,
    },
  );
}
