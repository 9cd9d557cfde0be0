import { getWeekdayIndex, type CalendarDate } from '@/lib/domain/calendarDate';

const WEEKEND_WEEKDAY_INDICES = [0, 6];

/** Saturday and Sunday, whichever day the phone's week starts on. */
export function isWeekend(date: CalendarDate): boolean {
  return WEEKEND_WEEKDAY_INDICES.includes(getWeekdayIndex(date));
}
