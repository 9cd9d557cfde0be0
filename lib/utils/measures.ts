import { RATING_RANGE } from '@/lib/domain/checkIn';
import { MINUTES_PER_HOUR } from '@/lib/domain/clockTime';
import type { Metric } from '@/lib/domain/metrics';

import {
  formatAverageRating,
  formatDuration,
  formatHours,
  formatSpokenHours,
  formatSpokenRating,
} from './numberFormat';

/** How a kind of value is written and drawn. */
export interface Measure {
  format(value: number): string;
  formatSpoken(value: number): string;
  /** `difference` must be positive. */
  formatDifference(difference: number): string;
  /** The value of a full bar, unless the data exceeds it. */
  axisMax: number;
}

export const RATING_MEASURE: Measure = {
  format: formatAverageRating,
  formatSpoken: formatSpokenRating,
  formatDifference: (points) => `${formatAverageRating(points)}\u00A0points`,
  axisMax: RATING_RANGE.max,
};

export const SLEEP_MEASURE: Measure = {
  format: formatHours,
  formatSpoken: formatSpokenHours,
  formatDifference: (minutes) => formatDuration(Math.round(minutes)),
  axisMax: 10 * MINUTES_PER_HOUR,
};

export function getMeasure(metric: Metric): Measure {
  return metric === 'sleep' ? SLEEP_MEASURE : RATING_MEASURE;
}
