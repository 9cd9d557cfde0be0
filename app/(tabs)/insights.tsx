import type { ReactElement } from 'react';

import { LockedInsights } from '@/components/insights/LockedInsights';
import { UnlockedInsights } from '@/components/insights/UnlockedInsights';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { TabHeader } from '@/components/ui/TabHeader';
import { useInsightsSummary } from '@/lib/hooks/useInsightsSummary';

export default function InsightsRoute(): ReactElement {
  const summaryQuery = useInsightsSummary();
  const isUnlocked = summaryQuery.data?.kind === 'unlocked';

  return (
    <ScreenContainer isTab>
      <TabHeader
        title="Insights"
        subtitle={isUnlocked ? 'From your latest check-ins' : undefined}
      />
      <QueryContent query={summaryQuery}>
        {(summary) =>
          summary.kind === 'locked' ? (
            <LockedInsights entryCount={summary.entryCount} />
          ) : (
            <UnlockedInsights insights={summary.insights} />
          )
        }
      </QueryContent>
    </ScreenContainer>
  );
}
