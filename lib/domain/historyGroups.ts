import {
  addDays,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from './calendarDate';
import type { CheckIn } from './checkIn';

export interface HistoryGroup {
  period: 'future' | 'thisWeek' | 'lastWeek' | 'month';
  startDate: CalendarDate;
  checkIns: CheckIn[];
}

/** Groups `checkIns`, which must be newest first, by this week, last week and then by month. */
export function groupCheckInsByPeriod(
  checkIns: CheckIn[],
  today: CalendarDate,
  firstWeekdayIndex: number,
): HistoryGroup[] {
  const thisWeekStart = getWeekStart(today, firstWeekdayIndex);
  const recentPeriods = [
    { period: 'future', startDate: addDays(today, 1) },
    { period: 'thisWeek', startDate: thisWeekStart },
    { period: 'lastWeek', startDate: addDays(thisWeekStart, -DAYS_PER_WEEK) },
  ] as const;

  const groups: HistoryGroup[] = [];
  for (const checkIn of checkIns) {
    const lastGroup = groups.at(-1);
    if (lastGroup && checkIn.date >= lastGroup.startDate) {
      lastGroup.checkIns.push(checkIn);
      continue;
    }
    const recentPeriod = recentPeriods.find(({ startDate }) => checkIn.date >= startDate);
    const period = recentPeriod ?? { period: 'month', startDate: getMonthStart(checkIn.date) };
    groups.push({ ...period, checkIns: [checkIn] });
  }
  return groups;
}
