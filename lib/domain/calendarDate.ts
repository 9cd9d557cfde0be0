/** A local calendar day as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the days since 1970-01-01. All date arithmetic is in UTC, which has no clock changes. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns the calendar date of `instant` in UTC. */
export function toUtcCalendarDate(instant: Date): CalendarDate {
  return instant.toISOString().slice(0, 10);
}

/** Rejects other formats and days that do not exist, such as `2026-02-30`. */
export function isCalendarDate(value: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const instant = new Date(value);
  return !Number.isNaN(instant.getTime()) && toUtcCalendarDate(instant) === value;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcCalendarDate(new Date((toDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY));
}

/** Returns `dayCount` consecutive dates in ascending order, the last being `endDate`. */
export function listDatesEndingOn(endDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the latest date on or before `date` whose weekday index is `firstWeekdayIndex`. */
export function getWeekStart(date: CalendarDate, firstWeekdayIndex: number): CalendarDate {
  const dayOffset = (getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayOffset);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}
