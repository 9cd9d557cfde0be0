import type { ReactElement } from 'react';

import { HistoryEmptyState } from '@/components/history/HistoryEmptyState';
import { HistoryViews } from '@/components/history/HistoryViews';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { TabHeader } from '@/components/ui/TabHeader';
import { useHistorySummary } from '@/lib/hooks/useHistorySummary';
import { formatCount, formatInteger } from '@/lib/utils/numberFormat';

export default function HistoryRoute(): ReactElement {
  const summaryQuery = useHistorySummary();
  const { entryCount, longestStreak = 0 } = summaryQuery.data ?? {};
  const subtitle = entryCount
    ? `${formatCount(entryCount, 'check-in')} · longest streak ${formatInteger(longestStreak)}`
    : undefined;

  return (
    <ScreenContainer isTab>
      <TabHeader title="History" subtitle={subtitle} />
      <QueryContent query={summaryQuery}>
        {(summary) =>
          summary.entryCount === 0 ? <HistoryEmptyState /> : <HistoryViews summary={summary} />
        }
      </QueryContent>
    </ScreenContainer>
  );
}
