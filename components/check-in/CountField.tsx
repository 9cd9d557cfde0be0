import type { ReactElement } from 'react';

import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Stepper } from '@/components/ui/Stepper';
import { COUNT_RANGES } from '@/lib/domain/checkIn';

import { useFormField } from './CheckInFormContext';
import { FieldContainer } from './FieldContainer';

interface CountFieldProps {
  name: keyof typeof COUNT_RANGES;
  label: string;
  spokenLabel?: string;
  step?: number;
  presets?: Choice<number>[];
}

export function CountField({ name, presets, ...stepperProps }: CountFieldProps): ReactElement {
  const { value, setValue, isInvalid } = useFormField(name);
  return (
    <FieldContainer name={name} isInvalid={isInvalid}>
      <Stepper {...stepperProps} range={COUNT_RANGES[name]} value={value} onChange={setValue} />
      {presets && (
        <ChoiceGroup
          label={`${stepperProps.label} presets`}
          choices={presets}
          value={value}
          onChange={setValue}
        />
      )}
    </FieldContainer>
  );
}
