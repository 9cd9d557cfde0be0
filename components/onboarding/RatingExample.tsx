import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { RatingSlider } from '@/components/ui/RatingSlider';
import { Tag } from '@/components/ui/Tag';
import { RATING_LABELS } from '@/lib/constants/labels';

/** The sliders work, but their values are never stored. */
export function RatingExample(): ReactElement {
  const [morningEnergy, setMorningEnergy] = useState(4);
  const [afternoonEnergy, setAfternoonEnergy] = useState(3);
  return (
    <Card>
      <CardHeader icon="flash" tone="energy" title="Energy" trailing={<Tag label="Example" />} />
      <RatingSlider
        label="Morning"
        ratingLabels={RATING_LABELS.energy}
        value={morningEnergy}
        onChange={setMorningEnergy}
      />
      <RatingSlider
        label="Afternoon"
        ratingLabels={RATING_LABELS.energy}
        value={afternoonEnergy}
        onChange={setAfternoonEnergy}
      />
    </Card>
  );
}
