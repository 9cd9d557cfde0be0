import { toLocalDateTime, type LocalDateTime } from '@/lib/domain/localDateTime';

import type { CalendarPreferences, Clock } from './services';

/** Returns the current local date and time, with the preferences that they were derived from. */
export function readClock(clock: Clock): LocalDateTime & CalendarPreferences {
  const preferences = clock.getCalendarPreferences();
  return { ...preferences, ...toLocalDateTime(clock.getInstant(), preferences.timeZone) };
}
