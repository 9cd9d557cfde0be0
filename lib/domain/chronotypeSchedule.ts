import type { Chronotype } from './chronotypeResult';
import { MINUTES_PER_DAY, toClockTime, toMinutes, type ClockTime } from './clockTime';

const WAKE_PERIOD_MINUTES = 60;
const WIND_DOWN_MINUTES = 60;
const REMINDER_LEAD_MINUTES = 60;

export interface ChronotypeSchedule {
  wakeTime: ClockTime;
  focusStartTime: ClockTime;
  focusEndTime: ClockTime;
  caffeineCutoffTime: ClockTime;
  windDownTime: ClockTime;
  bedTime: ClockTime;
  suggestedReminderTime: ClockTime;
}

const BASE_TIMES: Record<
  Chronotype,
  Omit<ChronotypeSchedule, 'windDownTime' | 'suggestedReminderTime'>
> = {
  lion: {
    wakeTime: '05:30',
    focusStartTime: '08:00',
    focusEndTime: '12:00',
    caffeineCutoffTime: '12:00',
    bedTime: '21:30',
  },
  bear: {
    wakeTime: '07:00',
    focusStartTime: '10:00',
    focusEndTime: '14:00',
    caffeineCutoffTime: '14:00',
    bedTime: '23:00',
  },
  wolf: {
    wakeTime: '07:30',
    focusStartTime: '17:00',
    focusEndTime: '21:00',
    caffeineCutoffTime: '15:00',
    bedTime: '00:00',
  },
  dolphin: {
    wakeTime: '06:30',
    focusStartTime: '15:00',
    focusEndTime: '21:00',
    caffeineCutoffTime: '13:00',
    bedTime: '23:30',
  },
};

export function getChronotypeSchedule(chronotype: Chronotype): ChronotypeSchedule {
  const baseTimes = BASE_TIMES[chronotype];
  const windDownMinutes = toMinutes(baseTimes.bedTime) - WIND_DOWN_MINUTES;
  return {
    ...baseTimes,
    windDownTime: toClockTime(windDownMinutes),
    suggestedReminderTime: toClockTime(windDownMinutes - REMINDER_LEAD_MINUTES),
  };
}

export type SchedulePeriod = 'wake' | 'focus' | 'caffeineCutoff' | 'windDown' | 'bed';

/**
 * Waking lasts an hour, the caffeine cut-off holds until wind-down, and the focus window takes
 * precedence over it. Returns null between periods.
 */
export function findCurrentPeriod(
  schedule: ChronotypeSchedule,
  time: ClockTime,
): SchedulePeriod | null {
  const getMinutesAwake = (clockTime: ClockTime): number =>
    (toMinutes(clockTime) - toMinutes(schedule.wakeTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hasReached = (clockTime: ClockTime): boolean =>
    getMinutesAwake(time) >= getMinutesAwake(clockTime);

  if (hasReached(schedule.bedTime)) return 'bed';
  if (hasReached(schedule.windDownTime)) return 'windDown';
  if (hasReached(schedule.focusStartTime) && !hasReached(schedule.focusEndTime)) return 'focus';
  if (hasReached(schedule.caffeineCutoffTime)) return 'caffeineCutoff';
  return getMinutesAwake(time) < WAKE_PERIOD_MINUTES ? 'wake' : null;
}
