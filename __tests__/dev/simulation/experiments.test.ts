import { isWithinBounds, type Experiment } from '@/dev/simulation/experiments';

const EXPERIMENT: Experiment = {
  patternId: 'morningLight',
  effects: { ratingPoints: 0, sleepMinutes: 0 },
  dayCount: 14,
};

test.each([
  [{ maxConsistentRate: 0.05 }, 0.05, true],
  [{ maxConsistentRate: 0.05 }, 0.051, false],
  [{ minConsistentRate: 0.85 }, 0.85, true],
  [{ minConsistentRate: 0.85 }, 0.849, false],
  [{ maxConsistentRate: 0.05 }, NaN, false],
])('with %j, isWithinBounds of %d is %s', (bounds, consistentRate, expected) => {
  expect(isWithinBounds({ ...EXPERIMENT, ...bounds }, consistentRate)).toBe(expected);
});
