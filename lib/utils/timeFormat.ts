import { toHourAndMinute, type ClockTime } from '@/lib/domain/clockTime';

/** Returns "23:30" or "11:30 PM", with a no-break space. */
export function formatClockTime(time: ClockTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const { hour } = toHourAndMinute(time);
  return `${hour % 12 || 12}:${time.slice(3)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns "10:00–14:00" or "10:00 AM–2:00 PM". */
export function formatClockTimeRange(
  startTime: ClockTime,
  endTime: ClockTime,
  uses24HourClock: boolean,
): string {
  return [startTime, endTime].map((time) => formatClockTime(time, uses24HourClock)).join('–');
}
