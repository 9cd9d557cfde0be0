import { addDays } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { computePattern, type PatternId } from '@/lib/domain/insights/patterns';

import { createCheckIn } from '../../../support/checkIns';
import { createNewestFirst, END_DATE, repeat } from '../../../support/insightData';

const LATE_CAFFEINE = { caffeineCount: 1, lastCaffeineTime: '16:00' };
const NO_CAFFEINE = { caffeineCount: 0 };

const WITH_HABIT = { withHabit: 1, withoutHabit: 0 };
const WITHOUT_HABIT = { withHabit: 0, withoutHabit: 1 };
const LEFT_OUT = { withHabit: 0, withoutHabit: 0 };

function compareDays(patternId: PatternId, daysOldestFirst: Partial<CheckIn>[]) {
  const checkIns = createNewestFirst([...daysOldestFirst].reverse());
  return computePattern(patternId, checkIns, END_DATE, '14:00');
}

function countDays(patternId: PatternId, checkIns: CheckIn[]) {
  const { withHabit, withoutHabit } = computePattern(patternId, checkIns, END_DATE, '14:00');
  return { withHabit: withHabit.dayCount, withoutHabit: withoutHabit.dayCount };
}

function countCaffeineDay(patternId: PatternId, day: Partial<CheckIn>, nextDay: Partial<CheckIn>) {
  return countDays(patternId, createNewestFirst([nextDay, day]));
}

describe('late caffeine', () => {
  test('is compared with the sleep in the next day’s check-in', () => {
    const dayPair = [LATE_CAFFEINE, { ...NO_CAFFEINE, bedTime: '00:00' }];

    expect(compareDays('caffeineSleep', repeat(4, dayPair).flat())).toMatchObject({
      withHabit: { dayCount: 4, mean: 420 },
      withoutHabit: { dayCount: 3, mean: 480 },
    });
  });

  test('is compared with the sleep quality in the next day’s check-in', () => {
    const dayPair = [
      { ...LATE_CAFFEINE, sleepQuality: 5 },
      { ...NO_CAFFEINE, sleepQuality: 2 },
    ];

    expect(compareDays('caffeineSleepQuality', repeat(4, dayPair).flat())).toMatchObject({
      withHabit: { mean: 2 },
      withoutHabit: { mean: 5 },
    });
  });

  test('has a separate 3-day minimum for sleep quality', () => {
    const days = repeat(4, [{ ...LATE_CAFFEINE, sleepQuality: 4 }, NO_CAFFEINE]).flat();

    expect(compareDays('caffeineSleepQuality', days)).toEqual({
      kind: 'insufficient',
      withHabit: { dayCount: 0 },
      withoutHabit: { dayCount: 3 },
    });
  });

  test.each([
    ['23:20', 'earlyHint'],
    ['23:19', 'noDifference'],
  ])('has a threshold of 20 minutes: bed at %s against 23:00 is %s', (bedTime, kind) => {
    const days = repeat(4, [LATE_CAFFEINE, { ...NO_CAFFEINE, bedTime }]).flat();

    expect(compareDays('caffeineSleep', days).kind).toBe(kind);
  });

  test('leaves out a day with no next check-in', () => {
    const checkIns = [createCheckIn('2026-06-03'), createCheckIn('2026-06-01', LATE_CAFFEINE)];

    expect(countDays('caffeineSleep', checkIns)).toEqual(LEFT_OUT);
  });

  test.each([
    ['14:01', '07:00', WITH_HABIT],
    ['14:00', '07:00', WITHOUT_HABIT],
    ['01:00', '07:00', WITH_HABIT],
    ['03:30', '03:00', WITHOUT_HABIT],
    ['04:00', '07:00', WITHOUT_HABIT],
  ])('groups a drink at %s after waking at %s as %j', (lastCaffeineTime, wakeTime, expected) => {
    const day = { caffeineCount: 1, lastCaffeineTime, wakeTime };

    expect(countCaffeineDay('caffeineSleep', day, {})).toEqual(expected);
  });

  test('groups a count of 0 as not late', () => {
    expect(countCaffeineDay('caffeineSleep', NO_CAFFEINE, {})).toEqual(WITHOUT_HABIT);
  });

  describe.each(['caffeineSleep', 'caffeineSleepQuality'] as const)('in %s', (patternId) => {
    test.each([
      ['05:01', LEFT_OUT],
      ['05:00', WITH_HABIT],
      ['15:00', WITH_HABIT],
      ['14:59', LEFT_OUT],
    ])('groups a night of %s–07:00 as %j', (bedTime, expected) => {
      const nextDay = { bedTime, sleepQuality: 3 };

      expect(countCaffeineDay(patternId, LATE_CAFFEINE, nextDay)).toEqual(expected);
    });
  });

  test('takes the weekend from the date of the sleep, not of the drink', () => {
    // 60 days from a Sunday: late caffeine on Fridays and Saturdays, long nights on weekends.
    const friday = LATE_CAFFEINE;
    const saturday = { ...LATE_CAFFEINE, bedTime: '21:00' };
    const sunday = { ...NO_CAFFEINE, bedTime: '21:00' };
    const week = [sunday, ...repeat(4, NO_CAFFEINE), friday, saturday];

    expect(compareDays('caffeineSleep', repeat(9, week).flat().slice(0, 60)).kind).toBe(
      'earlyHint',
    );
  });
});

test('compares morning light with the same day’s morning energy', () => {
  const days = repeat(3, [
    { morningLight: true, energyMorning: 5 },
    { morningLight: false },
  ]).flat();

  expect(compareDays('morningLight', days)).toMatchObject({
    withHabit: { mean: 5 },
    withoutHabit: { mean: 3 },
  });
});

test('compares exercise of 20 minutes or more with the same day’s mood', () => {
  const days = repeat(3, [{ exerciseMinutes: 20, mood: 4 }, { exerciseMinutes: 19 }]).flat();

  expect(compareDays('exercise', days)).toMatchObject({
    withHabit: { mean: 4 },
    withoutHabit: { mean: 3 },
  });
});

test.each(['caffeineSleep', 'morningLight', 'exercise'] as const)(
  '%s reads null as not logged',
  (patternId) => {
    expect(countDays(patternId, createNewestFirst(repeat(5, {})))).toEqual(LEFT_OUT);
  },
);

test.each([
  [-60, LEFT_OUT],
  [-59, WITH_HABIT],
  [0, WITH_HABIT],
  [1, LEFT_OUT],
])('groups a check-in %i days from today as %j', (dayOffset, expected) => {
  const checkIn = createCheckIn(addDays(END_DATE, dayOffset), { morningLight: true });

  expect(countDays('morningLight', [checkIn])).toEqual(expected);
});
