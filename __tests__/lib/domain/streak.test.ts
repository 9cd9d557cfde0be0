import * as fc from 'fast-check';

import { addDays, listDatesEndingOn } from '@/lib/domain/calendarDate';
import { toInstant, toLocalDateTime } from '@/lib/domain/localDateTime';
import { computeStreaks } from '@/lib/domain/streak';

import { dateArbitrary, timeZoneArbitrary } from '../../support/arbitraries';

const toJuneDates = (...days: number[]) => days.map((day) => `2026-06-0${day}`);

test('is 0 with no check-ins', () => {
  expect(computeStreaks([], '2026-06-03')).toEqual({ currentStreak: 0, longestStreak: 0 });
});

test('ends yesterday while today has no check-in', () => {
  expect(computeStreaks(toJuneDates(1, 2, 3, 5, 6), '2026-06-07').currentStreak).toBe(2);
});

test('is restored by backfilling the gap', () => {
  expect(computeStreaks(toJuneDates(1, 2, 3, 4, 5, 6), '2026-06-07').currentStreak).toBe(6);
});

test('is 0 after a whole day without a check-in', () => {
  expect(computeStreaks(toJuneDates(1, 2, 3), '2026-06-05').currentStreak).toBe(0);
});

test('leaves out a check-in dated after today', () => {
  expect(computeStreaks(toJuneDates(1, 2, 3, 4), '2026-06-03')).toEqual({
    currentStreak: 3,
    longestStreak: 3,
  });
});

test('equals the run lengths of a random logged/missed sequence', () => {
  const flagsArbitrary = fc.array(fc.constantFrom('x', 'x', 'x', '-'), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(dateArbitrary, flagsArbitrary, (today, flags) => {
      const dates = listDatesEndingOn(today, flags.length).filter(
        (_, index) => flags[index] === 'x',
      );
      const runLengths = flags
        .join('')
        .replace(/-$/, '')
        .split('-')
        .map((run) => run.length);

      expect(computeStreaks(dates, today)).toEqual({
        currentStreak: runLengths.at(-1),
        longestStreak: Math.max(...runLengths),
      });
    }),
  );
});

test('a year of check-ins at 23:30 local time is one streak in every zone', () => {
  fc.assert(
    fc.property(dateArbitrary, timeZoneArbitrary, (endDate, timeZone) => {
      const dates = listDatesEndingOn(endDate, 366)
        .map((date) => toInstant({ date, time: '23:30' }, timeZone))
        .map((instant) => toLocalDateTime(instant, timeZone).date);

      expect(computeStreaks(dates, addDays(endDate, 1)).currentStreak).toBe(366);
    }),
    { numRuns: 16 },
  );
});
