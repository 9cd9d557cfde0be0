import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { Choice } from '@/components/ui/ChoiceGroup';
import { Divider } from '@/components/ui/Divider';
import { RATING_LABELS } from '@/lib/constants/labels';
import { hasSlump, type SlumpLevel } from '@/lib/domain/checkIn';

import { useCheckInFormContext } from './CheckInFormContext';
import { ChoiceField } from './ChoiceField';
import { RatingField } from './RatingField';
import { TimeRow } from './TimeRow';

const SLUMP_CHOICES: Choice<SlumpLevel>[] = [
  { value: 'none', label: 'None', spokenLabel: 'No slump' },
  { value: 'mild', label: 'Mild', spokenLabel: 'Mild slump' },
  { value: 'strong', label: 'Strong', spokenLabel: 'Strong slump' },
];

export function RhythmCard(): ReactElement {
  const { control } = useCheckInFormContext().form;
  const slump = useWatch({ control, name: 'slump' });
  return (
    <Card>
      <CardHeader icon="pulse" tone="sleep" title="Your rhythm" />
      <TimeRow name="peakEnergyTime" label="Peak energy" />
      <Divider />
      <ChoiceField name="slump" label="Afternoon slump" choices={SLUMP_CHOICES} />
      {hasSlump(slump) && <TimeRow name="slumpTime" label="Slump time" isOptional />}
      <Divider />
      <RatingField
        name="sleepQuality"
        label="Sleep quality"
        ratingLabels={RATING_LABELS.sleepQuality}
      />
    </Card>
  );
}
