import { getCalendars, Weekday } from 'expo-localization';

import type { Clock } from '../services';

export const deviceClock: Clock = {
  getInstant: () => new Date(),

  getCalendarPreferences() {
    // The library types these as nullable for browsers. iOS and Android always report them.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
      firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
