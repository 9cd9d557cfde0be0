import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { RATING_LABELS } from '@/lib/constants/labels';

import { RatingField } from './RatingField';

export function EnergyCard(): ReactElement {
  return (
    <Card>
      <CardHeader icon="flash" tone="energy" title="Energy" />
      <RatingField
        name="energyMorning"
        label="Morning"
        spokenLabel="Morning energy"
        ratingLabels={RATING_LABELS.energy}
      />
      <RatingField
        name="energyAfternoon"
        label="Afternoon"
        spokenLabel="Afternoon energy"
        ratingLabels={RATING_LABELS.energy}
      />
      <RatingField
        name="energyEvening"
        label="Evening"
        spokenLabel="Evening energy"
        ratingLabels={RATING_LABELS.energy}
      />
    </Card>
  );
}
