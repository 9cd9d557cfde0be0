import { readCheckInCount, readLatestCheckIns } from '@/lib/database/checkIns';
import { readLatestChronotypeResult } from '@/lib/database/chronotypeResults';
import type { SqlConnection } from '@/lib/database/connection';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import {
  computeInsights,
  MAX_INSIGHT_CHECK_IN_COUNT,
  UNLOCK_ENTRY_COUNT,
  type Insights,
} from '@/lib/domain/insights/insights';

export type InsightsSummary =
  { kind: 'locked'; entryCount: number } | { kind: 'unlocked'; insights: Insights };

/** A check-in dated after `today` counts towards the unlock but enters no insight. */
export async function readInsightsSummary(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<InsightsSummary> {
  const entryCount = await readCheckInCount(connection);
  if (entryCount < UNLOCK_ENTRY_COUNT) return { kind: 'locked', entryCount };

  const checkIns = await readLatestCheckIns(connection, MAX_INSIGHT_CHECK_IN_COUNT, today);
  const chronotypeResult = await readLatestChronotypeResult(connection);
  return {
    kind: 'unlocked',
    insights: computeInsights(checkIns, today, chronotypeResult?.type ?? null),
  };
}
