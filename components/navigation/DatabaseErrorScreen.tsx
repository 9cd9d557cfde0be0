import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { NewerSchemaError } from '@/lib/database/migrations';

interface DatabaseErrorScreenProps {
  error: Error | null;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const text =
    error instanceof NewerSchemaError
      ? {
          title: 'Daycrest needs an update',
          message:
            'Your check-ins were saved by a newer version. They are untouched, and will open once you update the app.',
        }
      : {
          title: 'Could not open your data',
          message:
            'Nothing has been changed or deleted. If this keeps happening, check that your phone has free storage.',
        };

  return (
    <ScreenContainer>
      <ErrorState {...text} onRetry={onRetry} />
    </ScreenContainer>
  );
}
