import type { Effects } from './userModel';

const DAY_COUNTS = [14, 30, 60];
const MAX_FALSE_CONSISTENT_RATE = 0.05;
const MIN_TRUE_CONSISTENT_RATE = 0.85;

const NO_EFFECTS: Effects = { ratingPoints: 0, sleepMinutes: 0 };
/** 1.05 leaves about 1 point after ratings are clamped to 1–5. */
const REAL_EFFECTS: Effects = { ratingPoints: 1.05, sleepMinutes: 45 };

export interface Experiment {
  patternId: 'morningLight' | 'caffeineSleep';
  effects: Effects;
  dayCount: number;
  /** The bounds on the share of comparisons that are labelled "Consistent". */
  minConsistentRate?: number;
  maxConsistentRate?: number;
}

export const EXPERIMENTS = (['morningLight', 'caffeineSleep'] as const).flatMap(
  (patternId): Experiment[] => [
    ...DAY_COUNTS.map((dayCount) => ({
      patternId,
      effects: NO_EFFECTS,
      dayCount,
      maxConsistentRate: MAX_FALSE_CONSISTENT_RATE,
    })),
    ...DAY_COUNTS.map((dayCount) => ({
      patternId,
      effects: REAL_EFFECTS,
      dayCount,
      minConsistentRate:
        patternId === 'morningLight' && dayCount === 60 ? MIN_TRUE_CONSISTENT_RATE : undefined,
    })),
  ],
);

export function isWithinBounds(experiment: Experiment, consistentRate: number): boolean {
  const { minConsistentRate = 0, maxConsistentRate = 1 } = experiment;
  return consistentRate >= minConsistentRate && consistentRate <= maxConsistentRate;
}
