import type { ComponentProps, ReactElement } from 'react';

import { RatingSlider } from '@/components/ui/RatingSlider';

import { useFormField } from './CheckInFormContext';
import { FieldContainer } from './FieldContainer';

interface RatingFieldProps extends Omit<ComponentProps<typeof RatingSlider>, 'value' | 'onChange'> {
  name:
    | 'energyMorning'
    | 'energyAfternoon'
    | 'energyEvening'
    | 'mood'
    | 'focus'
    | 'stress'
    | 'sleepQuality';
}

export function RatingField({ name, ...sliderProps }: RatingFieldProps): ReactElement {
  const { value, setValue, isInvalid } = useFormField(name);
  return (
    <FieldContainer name={name} isInvalid={isInvalid} style={{ gap: 0 }}>
      <RatingSlider {...sliderProps} value={value} onChange={setValue} />
    </FieldContainer>
  );
}
