import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinutes, type ClockTime } from './clockTime';

const MIN_PLAUSIBLE_SLEEP_MINUTES = 2 * MINUTES_PER_HOUR;
const MAX_PLAUSIBLE_SLEEP_MINUTES = 16 * MINUTES_PER_HOUR;

interface SleepTimes {
  bedTime: ClockTime;
  wakeTime: ClockTime;
}

/** Returns 1–1440. A `wakeTime` at or before `bedTime` is on the next day. */
export function computeSleepMinutes({ bedTime, wakeTime }: SleepTimes): number {
  const differenceMinutes = toMinutes(wakeTime) - toMinutes(bedTime);
  return differenceMinutes > 0 ? differenceMinutes : differenceMinutes + MINUTES_PER_DAY;
}

/** Exactly 2 h and exactly 16 h are plausible. */
export function isPlausibleSleep(sleepMinutes: number): boolean {
  return sleepMinutes >= MIN_PLAUSIBLE_SLEEP_MINUTES && sleepMinutes <= MAX_PLAUSIBLE_SLEEP_MINUTES;
}
