/** A local time of day as `HH:mm`, from `00:00` to `23:59`. */
export type ClockTime = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

const LATE_NIGHT_END: ClockTime = '04:00';

export function isClockTime(value: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function toHourAndMinute(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns the minutes since midnight. */
export function toMinutes(time: ClockTime): number {
  const { hour, minute } = toHourAndMinute(time);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Converts whole minutes since midnight, wrapping values outside 0–1439. */
export function toClockTime(minutes: number): ClockTime {
  const wrappedMinutes = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(wrappedMinutes / MINUTES_PER_HOUR), wrappedMinutes % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Times from 00:00 to 03:59 count as the end of the previous day. */
export function isLateNight(time: ClockTime): boolean {
  return time < LATE_NIGHT_END;
}
