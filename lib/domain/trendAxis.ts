import { RATING_RANGE } from './checkIn';
import { MINUTES_PER_HOUR } from './clockTime';
import type { TrendSeries } from './trendSeries';
import type { IntegerRange } from './valueSchemas';

const DEFAULT_SLEEP_HOURS: IntegerRange = { min: 5, max: 9 };

/** Returns minutes. The span is an even number of hours, so its midpoint is a whole hour. */
function computeSleepAxis(sleepMinutes: number[]): IntegerRange {
  const hours = sleepMinutes.map((minutes) => minutes / MINUTES_PER_HOUR);
  let minHours = Math.floor(Math.min(DEFAULT_SLEEP_HOURS.min, ...hours));
  let maxHours = Math.ceil(Math.max(DEFAULT_SLEEP_HOURS.max, ...hours));
  if ((maxHours - minHours) % 2 === 1) {
    if (minHours > 0) minHours -= 1;
    else maxHours += 1;
  }
  return { min: minHours * MINUTES_PER_HOUR, max: maxHours * MINUTES_PER_HOUR };
}

/** Ratings always span 1–5. Sleep spans 5–9 h, extended to hold every point of `series`. */
export function computeValueAxis(series: TrendSeries): IntegerRange {
  if (series.metric !== 'sleep') return RATING_RANGE;
  const points = [...series.dailyPoints, ...series.averageSegments.flat()];
  return computeSleepAxis(points.map((point) => point.value));
}
