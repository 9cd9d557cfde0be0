import type { ReactElement } from 'react';

import { TodayContent } from '@/components/today/TodayContent';
import { TodayHeader } from '@/components/today/TodayHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { useTodaySummary } from '@/lib/hooks/useTodaySummary';

export default function TodayRoute(): ReactElement {
  const summaryQuery = useTodaySummary();
  return (
    <ScreenContainer isTab>
      <TodayHeader />
      <QueryContent query={summaryQuery}>
        {(summary) => <TodayContent summary={summary} />}
      </QueryContent>
    </ScreenContainer>
  );
}
