import { computeMetricAverage, getMetricValue } from '@/lib/domain/metrics';

import { createCheckIn } from '../../support/checkIns';

test.each([
  ['sleep', 450],
  ['energy', 4],
  ['mood', 2],
  ['focus', 1],
  ['stress', null],
] as const)('reads %s from a Quick check-in as %s', (metric, expectedValue) => {
  const checkIn = createCheckIn('2026-06-01', {
    bedTime: '23:30',
    energyMorning: 5,
    energyAfternoon: 4,
    mood: 2,
    focus: 1,
  });

  expect(getMetricValue(checkIn, metric)).toBe(expectedValue);
});

test('leaves a value that was not logged out of the average', () => {
  const checkIns = [
    createCheckIn('2026-06-01', { stress: 2 }),
    createCheckIn('2026-06-02'),
    createCheckIn('2026-06-03', { stress: 5 }),
  ];

  expect(computeMetricAverage(checkIns, 'stress')).toBe(3.5);
});

test('has no average without a value', () => {
  expect(computeMetricAverage([], 'mood')).toBeNull();
});
