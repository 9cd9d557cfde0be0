import { mean, sampleStandardDeviation } from 'simple-statistics';

import { groupOutcomes, type Observation } from './observation';
import { isWeekend } from './weekend';

export const MIN_CONSISTENT_DAY_COUNT = 5;

const MIN_CONSISTENT_T_STATISTIC = 2.5;

export type Evidence = 'consistent' | 'earlyHint';

function subtractMean(observations: Observation[]): Observation[] {
  if (observations.length === 0) return [];
  const meanOutcome = mean(observations.map(({ outcome }) => outcome));
  return observations.map((observation) => ({
    ...observation,
    outcome: observation.outcome - meanOutcome,
  }));
}

/** Weekends shift both habits and outcomes, which would otherwise pass for a link between them. */
function removeWeekendEffect(observations: Observation[]): Observation[] {
  return [
    ...subtractMean(observations.filter(({ date }) => isWeekend(date))),
    ...subtractMean(observations.filter(({ date }) => !isWeekend(date))),
  ];
}

/** `minDeviation` keeps the statistic finite and moderate when a group's values are identical. */
function computeWelchStatistic(first: number[], second: number[], minDeviation: number): number {
  const computeVarianceOfMean = (values: number[]): number =>
    Math.max(sampleStandardDeviation(values), minDeviation) ** 2 / values.length;
  const standardError = Math.sqrt(computeVarianceOfMean(first) + computeVarianceOfMean(second));
  return (mean(first) - mean(second)) / standardError;
}

/** `difference` is the displayed one: the mean with the habit minus the mean without it. */
export function classifyEvidence(
  observations: Observation[],
  difference: number,
  minDeviation: number,
): Evidence {
  const { withHabit, withoutHabit } = groupOutcomes(removeWeekendEffect(observations));
  if (Math.min(withHabit.length, withoutHabit.length) < MIN_CONSISTENT_DAY_COUNT) {
    return 'earlyHint';
  }
  const tStatistic = computeWelchStatistic(withHabit, withoutHabit, minDeviation);
  return tStatistic * Math.sign(difference) >= MIN_CONSISTENT_T_STATISTIC
    ? 'consistent'
    : 'earlyHint';
}
