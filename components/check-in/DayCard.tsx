import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { RATING_LABELS } from '@/lib/constants/labels';

import { CountField } from './CountField';
import { RatingField } from './RatingField';

export function DayCard(): ReactElement {
  return (
    <Card>
      <CardHeader icon="happy" title="Your day" />
      <RatingField name="mood" label="Mood" ratingLabels={RATING_LABELS.mood} />
      <RatingField name="focus" label="Focus" ratingLabels={RATING_LABELS.focus} />
      <Divider />
      <CountField name="meals" label="Meals" />
    </Card>
  );
}
