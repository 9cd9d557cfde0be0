import { toHourAndMinute, type ClockTime } from '@/lib/domain/clockTime';

function getDayPeriod(time: ClockTime): 'AM' | 'PM' {
  return time < '12:00' ? 'AM' : 'PM';
}

function format12HourDigits(time: ClockTime): string {
  return `${toHourAndMinute(time).hour % 12 || 12}:${time.slice(3)}`;
}

/** Returns "23:30" or "11:30 PM", with a no-break space. */
export function formatClockTime(time: ClockTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : `${format12HourDigits(time)}\u00A0${getDayPeriod(time)}`;
}

/** Returns "10:00–14:00", "10:00 AM–2:00 PM", or "9:30–11:30 AM" within one half of a day. */
export function formatClockTimeRange(
  startTime: ClockTime,
  endTime: ClockTime,
  uses24HourClock: boolean,
): string {
  if (uses24HourClock) return `${startTime}–${endTime}`;
  const sharesDayPeriod = startTime < endTime && getDayPeriod(startTime) === getDayPeriod(endTime);
  const startText = sharesDayPeriod
    ? format12HourDigits(startTime)
    : formatClockTime(startTime, false);
  return `${startText}–${formatClockTime(endTime, false)}`;
}
