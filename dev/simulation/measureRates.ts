import type { Comparison } from '@/lib/domain/insights/comparison';
import { computePattern, DEFAULT_CAFFEINE_CUTOFF_TIME } from '@/lib/domain/insights/patterns';

import type { Experiment } from './experiments';
import { simulateUser } from './userModel';
import { createRandomSource } from '../sample-data/random';

interface Rates {
  /** The share of users with enough days in both groups. The other rates are shares of these. */
  comparedRate: number;
  shownRate: number;
  consistentRate: number;
}

/** Runs the app's own comparison on `userCount` simulated users. */
export function measureRates(
  { patternId, effects, dayCount }: Experiment,
  userCount: number,
  seed: number,
): Rates {
  const random = createRandomSource(seed);
  const counts: Record<Comparison['kind'], number> = {
    insufficient: 0,
    noDifference: 0,
    earlyHint: 0,
    consistent: 0,
  };
  for (let userIndex = 0; userIndex < userCount; userIndex++) {
    const { checkIns, today } = simulateUser(random, dayCount, effects);
    counts[computePattern(patternId, checkIns, today, DEFAULT_CAFFEINE_CUTOFF_TIME).kind] += 1;
  }
  const comparedCount = userCount - counts.insufficient;
  return {
    comparedRate: comparedCount / userCount,
    shownRate: (counts.earlyHint + counts.consistent) / comparedCount,
    consistentRate: counts.consistent / comparedCount,
  };
}
