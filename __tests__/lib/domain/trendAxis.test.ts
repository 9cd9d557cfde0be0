import { computeValueAxis } from '@/lib/domain/trendAxis';
import type { TrendSeries } from '@/lib/domain/trendSeries';

function createSleepSeries(hours: number[]): TrendSeries {
  return {
    metric: 'sleep',
    dailyPoints: hours.map((value, dayIndex) => ({ dayIndex, value: value * 60 })),
    averageSegments: [],
    periodAverage: 0,
  };
}

test.each([
  { hours: [7.5], minHours: 5, maxHours: 9 },
  { hours: [5, 9], minHours: 5, maxHours: 9 },
  { hours: [9.5], minHours: 4, maxHours: 10 },
  { hours: [3.2, 10.1], minHours: 3, maxHours: 11 },
  { hours: [0.1], minHours: 0, maxHours: 10 },
  { hours: [24], minHours: 4, maxHours: 24 },
])('sleep of $hours h spans $minHours–$maxHours h', ({ hours, minHours, maxHours }) => {
  expect(computeValueAxis(createSleepSeries(hours))).toEqual({
    min: minHours * 60,
    max: maxHours * 60,
  });
});

test('the sleep axis holds an average that earlier days raised above every dot', () => {
  const series = { ...createSleepSeries([7]), averageSegments: [[{ dayIndex: 0, value: 650 }]] };

  expect(computeValueAxis(series).max).toBe(660);
});

test('a rating spans 1–5 whatever its values', () => {
  const dailyPoints = [{ dayIndex: 0, value: 3 }];

  expect(
    computeValueAxis({ metric: 'mood', dailyPoints, averageSegments: [], periodAverage: 3 }),
  ).toEqual({ min: 1, max: 5 });
});
