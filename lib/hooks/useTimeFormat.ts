import type { ClockTime } from '@/lib/domain/clockTime';
import { formatClockTime, formatClockTimeRange } from '@/lib/utils/timeFormat';

import { useCalendarPreferences } from './useClock';

export interface TimeFormat {
  format(time: ClockTime): string;
  formatRange(startTime: ClockTime, endTime: ClockTime): string;
}

/** Formats times in the phone's 12- or 24-hour style. */
export function useTimeFormat(): TimeFormat {
  const { uses24HourClock } = useCalendarPreferences();
  return {
    format: (time) => formatClockTime(time, uses24HourClock),
    formatRange: (startTime, endTime) => formatClockTimeRange(startTime, endTime, uses24HourClock),
  };
}
