import type { TrendDayCount } from '@/lib/domain/trendPeriod';

/** `phrase` completes "the last …". */
export const PERIOD_LABELS: Record<TrendDayCount, { title: string; phrase: string }> = {
  30: { title: '30 days', phrase: '30\u00A0days' },
  90: { title: '90 days', phrase: '90\u00A0days' },
  365: { title: 'Year', phrase: 'year' },
};
