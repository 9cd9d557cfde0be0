import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { hasCaffeine } from '@/lib/domain/checkIn';

import { useCheckInFormContext } from './CheckInFormContext';
import { CountField } from './CountField';
import { TimeRow } from './TimeRow';

export function CaffeineCard(): ReactElement {
  const { control } = useCheckInFormContext().form;
  const caffeineCount = useWatch({ control, name: 'caffeineCount' });
  return (
    <Card>
      <CardHeader icon="cafe" tone="energy" title="Caffeine" />
      <CountField name="caffeineCount" label="Drinks" spokenLabel="Caffeine drinks" />
      {hasCaffeine(caffeineCount) && <TimeRow name="lastCaffeineTime" label="Last drink" />}
    </Card>
  );
}
