import { addDays } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { MINUTES_PER_HOUR, toClockTime, toMinutes, type ClockTime } from '@/lib/domain/clockTime';

import { generateCheckIns } from './generateCheckIns';
import type { DatabaseSeed, Scenario } from './seedDatabase';

function shiftTime(time: ClockTime, hourCount: number): ClockTime {
  return toClockTime(toMinutes(time) + hourCount * MINUTES_PER_HOUR);
}

/** Marks the celebration as seen, so that it does not cover the screen. */
function createSeed(checkIns: CheckIn[]): DatabaseSeed {
  return { checkIns, settings: { celebratedAt: checkIns[0]?.createdAt } };
}

/** Scenarios that reach the less common states of the Insights cards. */
export const INSIGHT_SCENARIOS: Record<string, Scenario> = {
  'just-unlocked': (today) => createSeed(generateCheckIns({ count: 14, endDate: today })),

  // Peaks around midnight. In the last week, wake times move to both sides of 04:00.
  'night-shift': (today) =>
    createSeed(
      generateCheckIns({ count: 30, endDate: today, modes: ['deep'] }).map((checkIn) => {
        const sleepShiftHours = checkIn.date > addDays(today, -7) ? -3 : 0;
        return {
          ...checkIn,
          bedTime: shiftTime(checkIn.bedTime, sleepShiftHours),
          wakeTime: shiftTime(checkIn.wakeTime, sleepShiftHours),
          peakEnergyTime: checkIn.peakEnergyTime && shiftTime(checkIn.peakEnergyTime, 13.5),
        };
      }),
    ),

  'dispersed-peaks': (today) =>
    createSeed(
      generateCheckIns({ count: 28, endDate: today, seed: 2 }).map((checkIn, index) => ({
        ...checkIn,
        peakEnergyTime:
          checkIn.peakEnergyTime && shiftTime(checkIn.peakEnergyTime, (index % 4) * 3),
      })),
    ),

  // Tied dayparts, a deviation of 0 and only one group in each comparison.
  'identical-days': (today) =>
    createSeed(
      generateCheckIns({ count: 28, endDate: today, modes: ['standard'] }).map((checkIn) => ({
        ...checkIn,
        wakeTime: '07:00',
        energyMorning: 3,
        energyAfternoon: 3,
        energyEvening: 3,
        caffeineCount: 0,
        lastCaffeineTime: null,
        morningLight: true,
        exerciseMinutes: 0,
      })),
    ),

  'future-dated': (today) =>
    createSeed(generateCheckIns({ count: 14, endDate: addDays(today, 14) })),
};
