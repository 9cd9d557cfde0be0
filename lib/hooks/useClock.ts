import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { ClockTime } from '@/lib/domain/clockTime';
import type { CalendarPreferences } from '@/lib/services/services';
import { createRequiredContext } from '@/lib/utils/requiredContext';

// Separate contexts, so that the minute tick re-renders only the readers of the time of day.
export const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');

export const [TimeOfDayContext, useTimeOfDay] =
  createRequiredContext<ClockTime>('TimeOfDayContext');

export const [CalendarPreferencesContext, useCalendarPreferences] =
  createRequiredContext<CalendarPreferences>('CalendarPreferencesContext');
