import type { Chronotype } from './chronotypeResult';
import { toClockTime, toMinutes, type ClockTime } from './clockTime';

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
