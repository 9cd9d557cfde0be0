import { mean } from 'simple-statistics';

import { classifyEvidence, type Evidence } from './evidence';
import { groupOutcomes, type Observation } from './observation';

export const MIN_GROUP_DAY_COUNT = 3;

/** 13/3 − 23/6 is exactly 0.5, but 0.4999… in floating point. */
const FLOATING_POINT_TOLERANCE = 1e-9;

interface Groups<Group> {
  withHabit: Group;
  withoutHabit: Group;
}

export interface InsufficientComparison extends Groups<{ dayCount: number }> {
  kind: 'insufficient';
}

export interface MeanComparison extends Groups<{ dayCount: number; mean: number }> {
  kind: 'noDifference' | Evidence;
}

export type Comparison = InsufficientComparison | MeanComparison;

/** `threshold` is the smallest difference of means that is shown, in the outcome's unit. */
export function compareGroups(observations: Observation[], threshold: number): Comparison {
  const outcomes = groupOutcomes(observations);
  const withHabit = { dayCount: outcomes.withHabit.length };
  const withoutHabit = { dayCount: outcomes.withoutHabit.length };
  if (Math.min(withHabit.dayCount, withoutHabit.dayCount) < MIN_GROUP_DAY_COUNT) {
    return { kind: 'insufficient', withHabit, withoutHabit };
  }

  const meanWithHabit = mean(outcomes.withHabit);
  const meanWithoutHabit = mean(outcomes.withoutHabit);
  const difference = meanWithHabit - meanWithoutHabit;
  const isShown = Math.abs(difference) >= threshold - FLOATING_POINT_TOLERANCE;
  return {
    kind: isShown ? classifyEvidence(observations, difference, threshold) : 'noDifference',
    withHabit: { ...withHabit, mean: meanWithHabit },
    withoutHabit: { ...withoutHabit, mean: meanWithoutHabit },
  };
}
