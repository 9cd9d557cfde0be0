import { readCheckInDates } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { filterSelectableDates, findLatestMissedDate } from '@/lib/domain/checkInDates';
import { computeStreaks } from '@/lib/domain/streak';

export interface HistorySummary {
  /** Every date that has a check-in, ascending. */
  loggedDates: CalendarDate[];
  entryCount: number;
  longestStreak: number;
  latestMissedDate: CalendarDate | null;
}

export async function readHistorySummary(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<HistorySummary> {
  const dates = await readCheckInDates(connection);
  return {
    loggedDates: dates,
    entryCount: dates.length,
    longestStreak: computeStreaks(dates, today).longestStreak,
    latestMissedDate: findLatestMissedDate(filterSelectableDates(dates, today), today),
  };
}
