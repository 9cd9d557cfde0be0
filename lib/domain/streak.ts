import { toDayNumber, type CalendarDate } from './calendarDate';

export const STREAK_GOAL_DAYS = 21;

interface Streaks {
  /** The run that ends today, or yesterday while today has no check-in. */
  currentStreak: number;
  longestStreak: number;
}

/** `dates` must be unique and ascending. Dates after `today` are ignored. */
export function computeStreaks(dates: CalendarDate[], today: CalendarDate): Streaks {
  let longestStreak = 0;
  let runLength = 0;
  let runEndDayNumber = -Infinity;
  for (const date of dates) {
    if (date > today) break;
    const dayNumber = toDayNumber(date);
    runLength = dayNumber === runEndDayNumber + 1 ? runLength + 1 : 1;
    runEndDayNumber = dayNumber;
    longestStreak = Math.max(longestStreak, runLength);
  }
  const isRunCurrent = toDayNumber(today) - runEndDayNumber <= 1;
  return { currentStreak: isRunCurrent ? runLength : 0, longestStreak };
}

export function isCelebrationDue(currentStreak: number, celebratedAt: string | null): boolean {
  return currentStreak >= STREAK_GOAL_DAYS && celebratedAt === null;
}
