import { addDays, DAYS_PER_WEEK, getWeekdayIndex } from '@/lib/domain/calendarDate';
import type { ClockTime } from '@/lib/domain/clockTime';
import { toInstant, toLocalDateTime } from '@/lib/domain/localDateTime';

const DATE_TRIGGER_WEEK_COUNT = 8;

export type PlannedTrigger =
  { kind: 'daily' } | { kind: 'weekly'; weekdayIndex: number } | { kind: 'date'; instant: Date };

interface TriggerInputs {
  time: ClockTime;
  skipToday: boolean;
  now: Date;
  timeZone: string;
}

/**
 * A daily trigger cannot skip a day. To skip today while the app may stay closed, the other six
 * weekdays repeat weekly and today's weekday gets one-off triggers for the next eight weeks.
 */
export function planTriggers({ time, skipToday, now, timeZone }: TriggerInputs): PlannedTrigger[] {
  const { date: today, time: currentTime } = toLocalDateTime(now, timeZone);
  if (!skipToday || time <= currentTime) return [{ kind: 'daily' }];

  const weeklyTriggers = Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index): PlannedTrigger => ({
    kind: 'weekly',
    weekdayIndex: getWeekdayIndex(addDays(today, index + 1)),
  }));
  const dateTriggers = Array.from(
    { length: DATE_TRIGGER_WEEK_COUNT },
    (_, index): PlannedTrigger => ({
      kind: 'date',
      instant: toInstant({ date: addDays(today, (index + 1) * DAYS_PER_WEEK), time }, timeZone),
    }),
  );
  return [...weeklyTriggers, ...dateTriggers];
}
