import type { CalendarPreferences, Clock } from '@/lib/services/services';

/** A clock that stands still until `instant` is assigned. */
export class FakeClock implements Clock {
  constructor(
    public instant: Date,
    public preferences: CalendarPreferences,
  ) {}

  getInstant(): Date {
    return this.instant;
  }

  getCalendarPreferences(): CalendarPreferences {
    return this.preferences;
  }
}
