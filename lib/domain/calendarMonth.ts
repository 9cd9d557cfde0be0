import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthStart,
  getWeekStart,
  listDatesEndingOn,
  toDayNumber,
  toUtcCalendarDate,
  type CalendarDate,
} from './calendarDate';
import { getEarliestSelectableDate } from './checkInDates';

/** A month, identified by its first day: `YYYY-MM-01`. */
export type CalendarMonth = CalendarDate;

export interface MonthBounds {
  minMonth: CalendarMonth;
  maxMonth: CalendarMonth;
}

const MONTHS_PER_YEAR = 12;

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const instant = new Date(month);
  instant.setUTCMonth(instant.getUTCMonth() + monthCount);
  return toUtcCalendarDate(instant);
}

export function getMonthEnd(month: CalendarMonth): CalendarDate {
  const instant = new Date(month);
  // Day 0 of a month is the last day of the month before it.
  instant.setUTCMonth(instant.getUTCMonth() + 1, 0);
  return toUtcCalendarDate(instant);
}

/** Returns January of the year of `date`. */
export function getYearStart(date: CalendarDate): CalendarMonth {
  return `${date.slice(0, 4)}-01-01`;
}

export function listMonthsOfYear(yearStart: CalendarMonth): CalendarMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(yearStart, index));
}

/** Returns January of each distinct year in `dates`, ascending. */
export function listYearStarts(dates: CalendarDate[]): CalendarMonth[] {
  return [...new Set(dates.map(getYearStart))].sort();
}

/** Returns the dates of `month` in rows of seven. A position outside the month is null. */
export function listMonthWeeks(
  month: CalendarMonth,
  firstWeekdayIndex: number,
): (CalendarDate | null)[][] {
  const monthEnd = getMonthEnd(month);
  const dates = listDatesEndingOn(monthEnd, getDayOfMonth(monthEnd));
  const columnOffset = toDayNumber(month) - toDayNumber(getWeekStart(month, firstWeekdayIndex));
  const rowCount = Math.ceil((columnOffset + dates.length) / DAYS_PER_WEEK);

  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_column, columnIndex) =>
        dates[rowIndex * DAYS_PER_WEEK + columnIndex - columnOffset] ?? null,
    ),
  );
}

/** Returns the bounds that hold `loggedDates`, which must ascend, and every selectable date. */
export function getMonthBounds(loggedDates: CalendarDate[], today: CalendarDate): MonthBounds {
  const earliestSelectableDate = getEarliestSelectableDate(today);
  const firstDate = loggedDates[0] ?? today;
  const lastDate = loggedDates.at(-1) ?? today;
  return {
    minMonth: getMonthStart(
      firstDate < earliestSelectableDate ? firstDate : earliestSelectableDate,
    ),
    maxMonth: getMonthStart(lastDate > today ? lastDate : today),
  };
}

export function clampMonth(
  month: CalendarMonth,
  { minMonth, maxMonth }: MonthBounds,
): CalendarMonth {
  if (month < minMonth) return minMonth;
  return month > maxMonth ? maxMonth : month;
}
