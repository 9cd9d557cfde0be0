import type { Metric } from '@/lib/domain/metrics';

import {
  formatAverageRating,
  formatHours,
  formatSpokenHours,
  formatSpokenRating,
} from './numberFormat';

export const METRIC_LABELS: Record<Metric, string> = {
  sleep: 'Sleep',
  energy: 'Energy',
  mood: 'Mood',
  focus: 'Focus',
  stress: 'Stress',
};

/** Returns "7.5 h" or "3.0". */
export function formatMetricAverage(metric: Metric, average: number): string {
  return metric === 'sleep' ? formatHours(average) : formatAverageRating(average);
}

/** Returns "7.5 hours", "3.7 of 5" or "3 of 5", for screen readers. */
export function formatSpokenMetricValue(metric: Metric, value: number): string {
  return metric === 'sleep' ? formatSpokenHours(value) : formatSpokenRating(value);
}
