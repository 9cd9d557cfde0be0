import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Could not load this',
  message = 'Nothing has been changed or deleted.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconBadge icon="partly-sunny-outline" tone="energy" size="large" />}
      title={title}
      message={message}
      isAnnounced
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
