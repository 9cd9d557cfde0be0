import { addDays } from '@/lib/domain/calendarDate';
import { compareGroups } from '@/lib/domain/insights/comparison';

import { repeat } from '../../../support/insightData';

const MONDAY = '2026-06-01';
const SATURDAY = '2026-06-06';
const SUNDAY = '2026-06-07';
const RATING_THRESHOLD = 0.5;

/** Dates the outcomes a week apart, so that all share the weekday of `firstDate`. */
function createObservations(firstDate: string, hasHabit: boolean, outcomes: number[]) {
  return outcomes.map((outcome, index) => ({
    date: addDays(firstDate, 7 * index),
    hasHabit,
    outcome,
  }));
}

function compareWeekdays(withHabit: number[], without: number[], threshold = RATING_THRESHOLD) {
  return compareGroups(
    [...createObservations(MONDAY, true, withHabit), ...createObservations(MONDAY, false, without)],
    threshold,
  );
}

describe('threshold', () => {
  test('needs 3 days in each group', () => {
    expect(compareWeekdays([5, 5], [1, 1, 1, 1])).toEqual({
      kind: 'insufficient',
      withHabit: { dayCount: 2 },
      withoutHabit: { dayCount: 4 },
    });
  });

  test('shows a difference of exactly 0.5 despite floating point', () => {
    expect(compareWeekdays([4, 4, 5], [4, 4, 4, 4, 4, 3]).kind).toBe('earlyHint');
  });

  test('shows a negative difference', () => {
    expect(compareWeekdays([2, 2, 2], [4, 4, 4]).kind).toBe('earlyHint');
  });

  test('keeps both means and day counts for a difference under the threshold', () => {
    expect(compareWeekdays([4, 4, 4, 5], [4, 4, 4])).toEqual({
      kind: 'noDifference',
      withHabit: { dayCount: 4, mean: 4.25 },
      withoutHabit: { dayCount: 3, mean: 4 },
    });
  });
});

describe('evidence label', () => {
  test('is consistent for a clear difference with 5 days in each group', () => {
    expect(compareWeekdays(repeat(5, 4), repeat(5, 3)).kind).toBe('consistent');
  });

  test('is consistent for a clear negative difference', () => {
    expect(compareWeekdays(repeat(5, 3), repeat(5, 4)).kind).toBe('consistent');
  });

  test('is an early hint with 4 days in a group, however large the difference', () => {
    expect(compareWeekdays(repeat(4, 5), repeat(30, 1)).kind).toBe('earlyHint');
  });

  test('is an early hint when the values vary more than the means differ', () => {
    expect(compareWeekdays([5, 5, 5, 2, 3], [1, 1, 3, 5, 5]).kind).toBe('earlyHint');
  });

  // With both deviations floored at 20 and 8 days a group, the standard error is exactly 10.
  test.each([
    [25, 'consistent'],
    [24, 'earlyHint'],
  ])('labels identical nights that differ by %i minutes as %s', (differenceMinutes, kind) => {
    expect(compareWeekdays(repeat(8, 420 + differenceMinutes), repeat(8, 420), 20).kind).toBe(kind);
  });

  test('is an early hint when the weekend explains the difference', () => {
    const observations = [
      ...createObservations(SATURDAY, true, repeat(4, 5)),
      ...createObservations(SUNDAY, true, repeat(4, 5)),
      ...createObservations(MONDAY, false, repeat(8, 3)),
    ];

    expect(compareGroups(observations, RATING_THRESHOLD).kind).toBe('earlyHint');
  });

  test('is an early hint when removing the weekend reverses the difference', () => {
    const observations = [
      ...createObservations(SATURDAY, true, repeat(24, 4)),
      ...createObservations(SUNDAY, false, repeat(6, 5)),
      ...createObservations(MONDAY, true, repeat(6, 1)),
      ...createObservations(MONDAY, false, repeat(24, 2)),
    ];

    expect(compareGroups(observations, RATING_THRESHOLD).kind).toBe('earlyHint');
  });
});
