import { readCheckInsInRange } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import { addDays } from '@/lib/domain/calendarDate';
import { METRICS } from '@/lib/domain/metrics';
import type { TrendPeriod } from '@/lib/domain/trendPeriod';
import {
  computeTrendSeries,
  MOVING_AVERAGE_DAY_COUNT,
  type TrendSeries,
} from '@/lib/domain/trendSeries';

export interface Trends {
  period: TrendPeriod;
  /** One series for each metric that has a value in `period`. */
  seriesList: TrendSeries[];
}

export async function readTrends(connection: SqlConnection, period: TrendPeriod): Promise<Trends> {
  const firstWindowStart = addDays(period.startDate, 1 - MOVING_AVERAGE_DAY_COUNT);
  const checkIns = await readCheckInsInRange(connection, firstWindowStart, period.endDate);
  return {
    period,
    seriesList: METRICS.flatMap((metric) => computeTrendSeries(checkIns, metric, period) ?? []),
  };
}
