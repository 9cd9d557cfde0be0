import {
  addDays,
  getDayOfMonth,
  getWeekdayIndex,
  type CalendarDate,
} from '@/lib/domain/calendarDate';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Returns "Monday", or its first `length` letters. */
export function formatWeekday(date: CalendarDate, length?: number): string {
  return (WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '').slice(0, length);
}

/** Returns "January", or its first `length` letters. */
export function formatMonth(date: CalendarDate, length?: number): string {
  return (MONTH_NAMES[new Date(date).getUTCMonth()] ?? '').slice(0, length);
}

export function formatYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

function formatYearSuffix(date: CalendarDate, today: CalendarDate): string {
  return formatYear(date) === formatYear(today) ? '' : ` ${formatYear(date)}`;
}

/** Returns "Monday 11 January", with the year when it is not the year of `today`. */
export function formatCalendarDate(date: CalendarDate, today: CalendarDate): string {
  return `${formatWeekday(date)} ${getDayOfMonth(date)} ${formatMonth(date)}${formatYearSuffix(date, today)}`;
}

/** Returns "11 Jan", with the year when it is not the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return `${getDayOfMonth(date)} ${formatMonth(date, 3)}${formatYearSuffix(date, today)}`;
}

/** Returns "Today", "Yesterday" or "Thu 7 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return `${formatWeekday(date, 3)} ${formatShortDate(date, today)}`;
}

/** Returns "January 2027". */
export function formatMonthAndYear(date: CalendarDate): string {
  return `${formatMonth(date)} ${formatYear(date)}`;
}
