import { readCheckInByDate, readCheckInDates } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import { readSettings } from '@/lib/database/settings';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { filterSelectableDates } from '@/lib/domain/checkInDates';
import { computeStreaks, isCelebrationDue } from '@/lib/domain/streak';

export interface TodaySummary {
  today: CalendarDate;
  checkIn: CheckIn | null;
  /** The selectable dates that have a check-in. */
  recentDates: CalendarDate[];
  currentStreak: number;
  isCelebrationDue: boolean;
}

export async function readTodaySummary(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<TodaySummary> {
  const dates = await readCheckInDates(connection);
  const settings = await readSettings(connection);
  const { currentStreak } = computeStreaks(dates, today);
  return {
    today,
    checkIn: await readCheckInByDate(connection, today),
    recentDates: filterSelectableDates(dates, today),
    currentStreak,
    isCelebrationDue: isCelebrationDue(currentStreak, settings.celebratedAt),
  };
}
