import { EXPERIMENTS, isWithinBounds, type Experiment } from './experiments';
import { measureRates } from './measureRates';

const USER_COUNT = 10_000;
const SEED = 1;

function formatPercentage(rate: number): string {
  return `${(rate * 100).toFixed(1)}%`;
}

function formatEffect({ patternId, effects }: Experiment): string {
  return patternId === 'morningLight'
    ? `rating, ${effects.ratingPoints} points`
    : `sleep, ${effects.sleepMinutes} min`;
}

function formatBound({ minConsistentRate, maxConsistentRate }: Experiment): string {
  if (minConsistentRate !== undefined) return `≥ ${formatPercentage(minConsistentRate)}`;
  if (maxConsistentRate !== undefined) return `≤ ${formatPercentage(maxConsistentRate)}`;
  return '';
}

const rows = EXPERIMENTS.map((experiment) => {
  const { comparedRate, shownRate, consistentRate } = measureRates(experiment, USER_COUNT, SEED);
  return {
    effect: formatEffect(experiment),
    days: experiment.dayCount,
    compared: formatPercentage(comparedRate),
    shown: formatPercentage(shownRate),
    consistent: formatPercentage(consistentRate),
    bound: formatBound(experiment),
    passed: isWithinBounds(experiment, consistentRate),
  };
});

console.log(`${USER_COUNT} simulated users a row, seed ${SEED}`);
console.table(rows);

for (const { effect, days, consistent, bound } of rows.filter(({ passed }) => !passed)) {
  console.error(`consistentRate ${consistent} is not ${bound} (${effect}, ${days} days)`);
  process.exitCode = 1;
}
