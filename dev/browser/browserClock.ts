import { DAYS_PER_WEEK } from '@/lib/domain/calendarDate';
import type { Clock } from '@/lib/services/services';

/** Takes the hour cycle and the first weekday from the browser's language. */
export const browserClock: Clock = {
  getInstant: () => new Date(),

  getCalendarPreferences() {
    const formatter = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
    const { timeZone, hour12 } = formatter.resolvedOptions();
    // `firstDay` is 1 for Monday through 7 for Sunday. Firefox lacks `getWeekInfo`.
    const firstDay = new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1;
    return { timeZone, uses24HourClock: !hour12, firstWeekdayIndex: firstDay % DAYS_PER_WEEK };
  },
};
