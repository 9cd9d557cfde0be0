import { addDays, DAYS_PER_WEEK, toDayNumber, type CalendarDate } from './calendarDate';

export const TREND_DAY_COUNTS = [30, 90, 365] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

/** Both dates are included. */
export interface TrendPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Less than `requestedDayCount` while the history is shorter than that. */
  dayCount: number;
  requestedDayCount: TrendDayCount;
}

function countDaysThrough(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate) + 1;
}

/**
 * Returns the last `requestedDayCount` days. When `firstLoggedDate` is inside them the period
 * starts there, so that a short history fills the chart, but it spans at least a week.
 */
export function getTrendPeriod(
  requestedDayCount: TrendDayCount,
  firstLoggedDate: CalendarDate,
  today: CalendarDate,
): TrendPeriod {
  const historyDayCount = Math.max(DAYS_PER_WEEK, countDaysThrough(firstLoggedDate, today));
  const dayCount = Math.min(requestedDayCount, historyDayCount);
  return { startDate: addDays(today, 1 - dayCount), endDate: today, dayCount, requestedDayCount };
}

/** Returns the shortest day count that reaches back from `today` to `date`, or null. */
export function findDayCountIncluding(
  date: CalendarDate,
  today: CalendarDate,
): TrendDayCount | null {
  return TREND_DAY_COUNTS.find((dayCount) => dayCount >= countDaysThrough(date, today)) ?? null;
}
