import type { ReactElement } from 'react';

import type { HistorySummary } from '@/lib/queries/historySummary';

import { CheckInList } from './list/CheckInList';

export function HistoryViews({ summary }: { summary: HistorySummary }): ReactElement {
  return <CheckInList latestMissedDate={summary.latestMissedDate} />;
}
