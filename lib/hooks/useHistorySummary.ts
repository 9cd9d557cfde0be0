import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { readHistorySummary, type HistorySummary } from '@/lib/queries/historySummary';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHistorySummary(): UseQueryResult<HistorySummary> {
  const today = useToday();
  return useDatabaseQuery(
    ['historySummary', today],
    (connection) => readHistorySummary(connection, today),
    {
      placeholderData: keepPreviousData,
    },
  );
}
