import { addDays, listDatesEndingOn, type CalendarDate } from './calendarDate';
import { isLateNight } from './clockTime';
import type { LocalDateTime } from './localDateTime';

export const BACKFILL_DAY_COUNT = 7;

export function getEarliestSelectableDate(today: CalendarDate): CalendarDate {
  return addDays(today, -BACKFILL_DAY_COUNT);
}

/** A new check-in can be dated from `today` − 7 through `today`. */
export function filterSelectableDates(dates: CalendarDate[], today: CalendarDate): CalendarDate[] {
  const earliestDate = getEarliestSelectableDate(today);
  return dates.filter((date) => date >= earliestDate && date <= today);
}

export function isSelectableDate(date: CalendarDate, today: CalendarDate): boolean {
  return filterSelectableDates([date], today).length > 0;
}

/** Returns the latest selectable date before `today` that has no check-in, or null. */
export function findLatestMissedDate(
  loggedDates: CalendarDate[],
  today: CalendarDate,
): CalendarDate | null {
  const pastDates = listDatesEndingOn(addDays(today, -1), BACKFILL_DAY_COUNT).reverse();
  return pastDates.find((date) => !loggedDates.includes(date)) ?? null;
}

/** Returns yesterday when `now` is before 04:00 and yesterday has no check-in, else null. */
export function findLateNightDate(
  loggedDates: CalendarDate[],
  now: LocalDateTime,
): CalendarDate | null {
  const yesterday = addDays(now.date, -1);
  return isLateNight(now.time) && !loggedDates.includes(yesterday) ? yesterday : null;
}
