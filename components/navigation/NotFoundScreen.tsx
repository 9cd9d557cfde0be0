import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { returnToToday } from '@/lib/utils/navigation';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  message = 'This link doesn’t lead anywhere in Daycrest.',
}: NotFoundScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <EmptyState
        illustration={<IconBadge icon="compass-outline" size="large" />}
        title={title}
        message={message}
      >
        <Button label="Back to Today" onPress={returnToToday} />
      </EmptyState>
    </ScreenContainer>
  );
}
