import { isLateNight, MINUTES_PER_DAY, toMinutes, type ClockTime } from '@/lib/domain/clockTime';

/** Returns 240–1679: times before 04:00 follow midnight, so 00:10 is 20 minutes after 23:50. */
export function toUnwrappedMinutes(time: ClockTime): number {
  return toMinutes(time) + (isLateNight(time) ? MINUTES_PER_DAY : 0);
}
