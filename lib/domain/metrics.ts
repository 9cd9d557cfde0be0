import { mean } from 'simple-statistics';

import type { CheckIn } from './checkIn';
import { computeAverageEnergy } from './energy';
import { computeSleepMinutes } from './sleep';

export const METRICS = ['sleep', 'energy', 'mood', 'focus', 'stress'] as const;
export type Metric = (typeof METRICS)[number];

/** Returns minutes for sleep and 1–5 for the other metrics. Only stress can be null. */
export function getMetricValue(checkIn: CheckIn, metric: Metric): number | null {
  switch (metric) {
    case 'sleep':
      return computeSleepMinutes(checkIn);
    case 'energy':
      return computeAverageEnergy(checkIn);
    default:
      return checkIn[metric];
  }
}

/** Returns the mean of the logged values, or null when there is none. */
export function computeMetricAverage(checkIns: CheckIn[], metric: Metric): number | null {
  const values = checkIns.flatMap((checkIn) => getMetricValue(checkIn, metric) ?? []);
  return values.length > 0 ? mean(values) : null;
}
