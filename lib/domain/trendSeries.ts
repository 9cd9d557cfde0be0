import { mean } from 'simple-statistics';

import { DAYS_PER_WEEK, toDayNumber } from './calendarDate';
import type { CheckIn } from './checkIn';
import { getMetricValue, type Metric } from './metrics';
import type { TrendPeriod } from './trendPeriod';

export const MOVING_AVERAGE_DAY_COUNT = DAYS_PER_WEEK;
const MIN_MOVING_AVERAGE_SAMPLE_COUNT = 3;

export interface TrendPoint {
  /** 0 is the start date of the period. */
  dayIndex: number;
  value: number;
}

export interface TrendSeries {
  metric: Metric;
  /** One point for each day that has a value, ascending. Never empty. */
  dailyPoints: TrendPoint[];
  /** The moving average, as runs of two or more consecutive days. */
  averageSegments: TrendPoint[][];
  periodAverage: number;
}

/** Averages each point with those of the six days before it, given at least three values. */
function computeMovingAverage(points: TrendPoint[]): TrendPoint[] {
  return points.flatMap(({ dayIndex }, index) => {
    const windowValues = points
      .slice(Math.max(0, index + 1 - MOVING_AVERAGE_DAY_COUNT), index + 1)
      .filter((point) => dayIndex - point.dayIndex < MOVING_AVERAGE_DAY_COUNT)
      .map((point) => point.value);
    return windowValues.length >= MIN_MOVING_AVERAGE_SAMPLE_COUNT
      ? { dayIndex, value: mean(windowValues) }
      : [];
  });
}

function splitAtGaps(points: TrendPoint[]): TrendPoint[][] {
  const segments: TrendPoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.at(-1)?.dayIndex === point.dayIndex - 1) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/**
 * Returns null when `period` has no value of `metric`. `checkIns` must be oldest first. Those
 * dated before `period` count only towards the moving average of its first days.
 */
export function computeTrendSeries(
  checkIns: CheckIn[],
  metric: Metric,
  period: TrendPeriod,
): TrendSeries | null {
  const startDayNumber = toDayNumber(period.startDate);
  const isInPeriod = ({ dayIndex }: TrendPoint): boolean =>
    dayIndex >= 0 && dayIndex < period.dayCount;

  const points = checkIns.flatMap((checkIn) => {
    const value = getMetricValue(checkIn, metric);
    return value === null ? [] : { dayIndex: toDayNumber(checkIn.date) - startDayNumber, value };
  });
  const dailyPoints = points.filter(isInPeriod);
  if (dailyPoints.length === 0) return null;

  const averagePoints = computeMovingAverage(points).filter(isInPeriod);
  return {
    metric,
    dailyPoints,
    averageSegments: splitAtGaps(averagePoints).filter((segment) => segment.length > 1),
    periodAverage: mean(dailyPoints.map((point) => point.value)),
  };
}
