import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { RATING_LABELS } from '@/lib/constants/labels';

import { ChoiceField } from './ChoiceField';
import { CountField } from './CountField';
import { RatingField } from './RatingField';

const MORNING_LIGHT_CHOICES = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const EXERCISE_PRESETS = [0, 15, 30, 45, 60].map((minutes) => ({
  value: minutes,
  label: String(minutes),
  spokenLabel: `${minutes} minutes`,
}));

export function HabitsCard(): ReactElement {
  return (
    <Card>
      <CardHeader icon="walk" title="Light, exercise and stress" />
      <ChoiceField
        name="morningLight"
        label="Daylight within an hour of waking?"
        choices={MORNING_LIGHT_CHOICES}
      />
      <Divider />
      <CountField
        name="exerciseMinutes"
        label="Exercise (minutes)"
        spokenLabel="Exercise minutes"
        step={5}
        presets={EXERCISE_PRESETS}
      />
      <Divider />
      <RatingField name="stress" label="Stress" ratingLabels={RATING_LABELS.stress} />
    </Card>
  );
}
