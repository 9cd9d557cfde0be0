import {
  readCheckInByDate,
  readCheckInDates,
  readCountCreatedAfter,
} from '@/lib/database/checkIns';
import { readLatestChronotypeResult } from '@/lib/database/chronotypeResults';
import type { SqlConnection } from '@/lib/database/connection';
import { readSettings } from '@/lib/database/settings';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { filterSelectableDates } from '@/lib/domain/checkInDates';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import { computeStreaks, isCelebrationDue } from '@/lib/domain/streak';

const EXPORT_SUGGESTION_COUNT = 30;

export interface TodaySummary {
  today: CalendarDate;
  checkIn: CheckIn | null;
  /** The selectable dates that have a check-in. */
  recentDates: CalendarDate[];
  currentStreak: number;
  isCelebrationDue: boolean;
  chronotype: Chronotype | null;
  isExportSuggested: boolean;
}

export async function readTodaySummary(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<TodaySummary> {
  const dates = await readCheckInDates(connection);
  const settings = await readSettings(connection);
  const { currentStreak } = computeStreaks(dates, today);
  const unexportedCount = await readCountCreatedAfter(
    connection,
    settings.lastExportedAt,
    EXPORT_SUGGESTION_COUNT,
  );
  return {
    today,
    checkIn: await readCheckInByDate(connection, today),
    recentDates: filterSelectableDates(dates, today),
    currentStreak,
    isCelebrationDue: isCelebrationDue(currentStreak, settings.celebratedAt),
    chronotype: (await readLatestChronotypeResult(connection))?.type ?? null,
    isExportSuggested: unexportedCount >= EXPORT_SUGGESTION_COUNT,
  };
}
