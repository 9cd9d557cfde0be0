import * as fc from 'fast-check';

import { addDays } from '@/lib/domain/calendarDate';
import {
  CHECK_IN_MODES,
  hasCaffeine,
  hasSlump,
  includesMode,
  type CheckIn,
} from '@/lib/domain/checkIn';
import { toClockTime } from '@/lib/domain/clockTime';

import { createCheckIn } from './checkIns';

/** Includes zones with half-hour offsets, a half-hour clock change and a change at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export function createDateArbitrary(startDate: string, dayCount: number) {
  return fc.nat(dayCount - 1).map((dayOffset) => addDays(startDate, dayOffset));
}

export const dateArbitrary = createDateArbitrary('2020-01-01', 15 * 365);
export const clockTimeArbitrary = fc.nat(1439).map(toClockTime);

export const ratingArbitrary = fc.integer({ min: 1, max: 5 });

const noteArbitrary = fc.string({
  unit: fc.constantFrom(
    'a',
    'é',
    ' ',
    ',',
    ';',
    '"',
    "'",
    '\\',
    '\n',
    '\r\n',
    '=',
    '😴',
    '👩‍👩‍👧',
    '睡',
    '?',
  ),
  minLength: 1,
  maxLength: 40,
});

/** Any valid check-in, including one that keeps values from a higher mode. */
export function createCheckInArbitrary(
  checkInDateArbitrary = dateArbitrary,
): fc.Arbitrary<CheckIn> {
  return fc
    .tuple(checkInDateArbitrary, fc.constantFrom(...CHECK_IN_MODES))
    .chain(([date, mode]) => {
      const fromMode = <Value>(fieldMode: 'standard' | 'deep', arbitrary: fc.Arbitrary<Value>) =>
        includesMode(mode, fieldMode) ? arbitrary : fc.option(arbitrary, { freq: 2 });
      return fc
        .record({
          bedTime: clockTimeArbitrary,
          wakeTime: clockTimeArbitrary,
          meals: fc.nat(8),
          energyMorning: ratingArbitrary,
          energyAfternoon: ratingArbitrary,
          energyEvening: ratingArbitrary,
          mood: ratingArbitrary,
          focus: ratingArbitrary,
          caffeineCount: fromMode('standard', fc.nat(15)),
          lastCaffeineTime: clockTimeArbitrary,
          morningLight: fromMode('standard', fc.boolean()),
          exerciseMinutes: fromMode('standard', fc.nat(600)),
          stress: fromMode('standard', ratingArbitrary),
          peakEnergyTime: fromMode('deep', clockTimeArbitrary),
          slump: fromMode('deep', fc.constantFrom('none', 'mild', 'strong' as const)),
          slumpTime: fc.option(clockTimeArbitrary),
          sleepQuality: fromMode('deep', ratingArbitrary),
          note: fc.option(noteArbitrary),
        })
        .map((answers) =>
          createCheckIn(date, {
            ...answers,
            mode,
            lastCaffeineTime: hasCaffeine(answers.caffeineCount) ? answers.lastCaffeineTime : null,
            slumpTime: hasSlump(answers.slump) ? answers.slumpTime : null,
          }),
        );
    });
}
