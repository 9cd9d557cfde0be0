import { getCalendars, Weekday } from 'expo-localization';

import type { Clock } from '../services';

/**
 * Android can report an offset such as `GMT+08:00`, which `Intl` on Hermes rejects. The IANA name of
 * an offset has the opposite sign, and only whole hours.
 */
function toIanaTimeZone(timeZone: string): string {
  const [, sign, hours] = /^GMT([+-])(\d\d):\d\d$/.exec(timeZone) ?? [];
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timeZone;
}

export const deviceClock: Clock = {
  getInstant: () => new Date(),

  getCalendarPreferences() {
    // The library types these as nullable for browsers. iOS and Android always report them.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      timeZone: toIanaTimeZone(timeZone ?? 'UTC'),
      uses24HourClock: uses24hourClock ?? true,
      firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
