import { addDays } from '@/lib/domain/calendarDate';
import { getTrendPeriod } from '@/lib/domain/trendPeriod';
import { computeTrendSeries } from '@/lib/domain/trendSeries';

import { createCheckIn } from '../../support/checkIns';

const JUNE = getTrendPeriod(30, '2020-01-01', '2026-06-30');

/** `ratings` are on consecutive days from `firstDate`. Null is a check-in without stress. */
function computeStressSeries(ratings: (number | null)[], firstDate = '2026-06-01') {
  const checkIns = ratings.map((stress, index) =>
    createCheckIn(addDays(firstDate, index), { stress }),
  );
  return computeTrendSeries(checkIns, 'stress', JUNE);
}

function listSegmentDayIndices(ratings: (number | null)[]) {
  return computeStressSeries(ratings)!.averageSegments.map((segment) =>
    segment.map((point) => point.dayIndex),
  );
}

test('a day without a value has no point', () => {
  expect(computeStressSeries([2, null, 4])!.dailyPoints).toEqual([
    { dayIndex: 0, value: 2 },
    { dayIndex: 2, value: 4 },
  ]);
});

test('a metric without a value in the period has no series', () => {
  expect(computeStressSeries([3, null], '2026-05-31')).toBeNull();
});

test('a check-in after the period has no point', () => {
  expect(computeStressSeries([1, 5], '2026-06-30')!.dailyPoints).toEqual([
    { dayIndex: 29, value: 1 },
  ]);
});

test('the period average counts only the values in the period', () => {
  expect(computeStressSeries([5, 1, null, 2], '2026-05-31')!.periodAverage).toBe(1.5);
});

describe('the moving average', () => {
  test('starts at the third value', () => {
    expect(computeStressSeries([1, 2, 3, 4])!.averageSegments).toEqual([
      [
        { dayIndex: 2, value: 2 },
        { dayIndex: 3, value: 2.5 },
      ],
    ]);
  });

  test('covers its day and the six calendar days before it', () => {
    const [segment] = computeStressSeries([5, 1, null, null, null, 1, 2, 4])!.averageSegments;

    expect(segment!.slice(-2)).toEqual([
      { dayIndex: 6, value: 2.25 },
      { dayIndex: 7, value: 2 },
    ]);
  });

  test('uses the days before the period for its first point', () => {
    const [segment] = computeStressSeries([5, 5, 2, 2], '2026-05-30')!.averageSegments;

    expect(segment![0]).toEqual({ dayIndex: 0, value: 4 });
  });

  test('breaks at a day without a value', () => {
    expect(listSegmentDayIndices([3, 3, 3, 3, null, 3, 3])).toEqual([
      [2, 3],
      [5, 6],
    ]);
  });

  test('has no segment for a single day between two gaps', () => {
    expect(listSegmentDayIndices([3, 3, 3, 3, null, 3, null])).toEqual([[2, 3]]);
  });

  test('needs three new values after a gap of a week', () => {
    expect(listSegmentDayIndices([3, 3, ...Array(7).fill(null), 3, 3, 3, 3])).toEqual([[11, 12]]);
  });
});
