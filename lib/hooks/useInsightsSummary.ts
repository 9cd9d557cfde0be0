import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { readInsightsSummary, type InsightsSummary } from '@/lib/queries/insightsSummary';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useInsightsSummary(): UseQueryResult<InsightsSummary> {
  const today = useToday();
  return useDatabaseQuery(
    ['insightsSummary', today],
    (connection) => readInsightsSummary(connection, today),
    { placeholderData: keepPreviousData },
  );
}
