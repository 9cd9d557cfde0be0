import * as fc from 'fast-check';

import { addDays } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';

import { clockTimeArbitrary, ratingArbitrary } from './arbitraries';
import { createCheckIn } from './checkIns';
import { END_DATE } from './insightData';

const timeArbitrary = fc.oneof(
  clockTimeArbitrary,
  fc.constantFrom('23:59', '00:00', '03:59', '04:00'),
);

const answersArbitrary: fc.Arbitrary<Partial<CheckIn>> = fc
  .record({
    bedTime: timeArbitrary,
    wakeTime: timeArbitrary,
    energyMorning: ratingArbitrary,
    energyAfternoon: ratingArbitrary,
    energyEvening: ratingArbitrary,
    mood: ratingArbitrary,
    caffeineCount: fc.constantFrom(null, 0, 1, 15),
    lastCaffeineTime: timeArbitrary,
    morningLight: fc.option(fc.boolean()),
    exerciseMinutes: fc.constantFrom(null, 0, 20, 600),
    peakEnergyTime: fc.option(timeArbitrary, { freq: 3 }),
    sleepQuality: fc.option(ratingArbitrary),
  })
  .map((answers) => ({
    ...answers,
    lastCaffeineTime: answers.caffeineCount ? answers.lastCaffeineTime : null,
  }));

/**
 * Up to 60 check-ins with gaps, newest first from `END_DATE`. Days repeat a pool of answers, so a
 * small pool gives identical values and comparisons with one group only.
 */
export const historyArbitrary: fc.Arbitrary<CheckIn[]> = fc
  .array(answersArbitrary, { minLength: 1, maxLength: 12 })
  .chain((answerPool) =>
    fc.array(
      fc.record({
        answers: fc.constantFrom(...answerPool),
        gapDayCount: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 7),
      }),
      { maxLength: 60, size: 'max' },
    ),
  )
  .map((days) => {
    let date = addDays(END_DATE, 1);
    return days.map(({ answers, gapDayCount }) => {
      date = addDays(date, -1 - gapDayCount);
      return createCheckIn(date, answers);
    });
  });
