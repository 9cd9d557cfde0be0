import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppLogo } from '@/components/ui/AppLogo';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RADIUS } from '@/lib/constants/layout';
import { useToday } from '@/lib/hooks/useClock';
import { openCheckInForm } from '@/lib/utils/navigation';

export function HistoryEmptyState(): ReactElement {
  const today = useToday();
  return (
    <EmptyState
      illustration={<AppLogo size={104} borderRadius={RADIUS.full} />}
      title="No check-ins yet"
      message="Your days will line up here. The first one takes about two minutes."
    >
      <Button label="Start a check-in" onPress={() => openCheckInForm(today)} />
      <Button
        variant="text"
        label="Restore from an export"
        onPress={() => router.navigate('/restore')}
      />
    </EmptyState>
  );
}
