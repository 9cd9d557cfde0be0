import { DAYS_PER_WEEK, listDatesEndingOn, type CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';

import { DAYPARTS, getDaypartEnergy, type Daypart } from './dayparts';

export interface HeatmapColumn {
  date: CalendarDate;
  /** Morning to evening. `energy` is null when `date` has no check-in. */
  cells: { daypart: Daypart; energy: number | null }[];
}

/** Returns seven columns, oldest first, the last being `today`. */
export function computeEnergyHeatmap(checkIns: CheckIn[], today: CalendarDate): HeatmapColumn[] {
  return listDatesEndingOn(today, DAYS_PER_WEEK).map((date) => {
    const checkIn = checkIns.find((candidate) => candidate.date === date);
    const cells = DAYPARTS.map((daypart) => ({
      daypart,
      energy: checkIn ? getDaypartEnergy(checkIn, daypart) : null,
    }));
    return { date, cells };
  });
}
