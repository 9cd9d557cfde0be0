import { METRIC_LABELS } from '@/lib/constants/labels';
import type { TrendSeries } from '@/lib/domain/trendSeries';
import { getMeasure } from '@/lib/utils/measures';
import { formatCount } from '@/lib/utils/numberFormat';

/** Returns the sentences that a screen reader speaks in place of the chart. */
export function formatTrendSummary(series: TrendSeries, dayCount: number): string {
  const formatValue = getMeasure(series.metric).formatSpoken;
  const values = series.dailyPoints.map((point) => point.value);
  const sentences = [
    `${METRIC_LABELS[series.metric]}, logged on ${values.length} of the last ${formatCount(dayCount, 'day')}.`,
    `Average ${formatValue(series.periodAverage)}.`,
  ];

  const lowestText = formatValue(Math.min(...values));
  const highestText = formatValue(Math.max(...values));
  if (lowestText !== highestText) sentences.push(`Lowest ${lowestText}, highest ${highestText}.`);

  const averagePoints = series.averageSegments.flat();
  const firstAverage = averagePoints[0];
  const lastAverage = averagePoints.at(-1);
  if (firstAverage && lastAverage) {
    sentences.push(
      `The 7-day average starts at ${formatValue(firstAverage.value)} and ends at ${formatValue(lastAverage.value)}.`,
    );
  }
  return sentences.join(' ');
}
