import type { ReactElement } from 'react';

import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { TabHeader } from '@/components/ui/TabHeader';

export default function InsightsRoute(): ReactElement {
  return (
    <ScreenContainer isTab>
      <TabHeader title="Insights" />
    </ScreenContainer>
  );
}
