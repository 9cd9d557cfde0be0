import type { ReactElement } from 'react';

import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Typography } from '@/components/ui/Typography';
import type { CheckInFormValues } from '@/lib/domain/checkIn';

import { useFormField } from './CheckInFormContext';
import { FieldContainer } from './FieldContainer';

interface ChoiceFieldProps<Name extends 'morningLight' | 'slump'> {
  name: Name;
  label: string;
  choices: Choice<CheckInFormValues[Name]>[];
}

export function ChoiceField<Name extends 'morningLight' | 'slump'>({
  name,
  label,
  choices,
}: ChoiceFieldProps<Name>): ReactElement {
  const { value, setValue, isInvalid } = useFormField(name);
  return (
    <FieldContainer name={name} isInvalid={isInvalid}>
      <Typography variant="label">{label}</Typography>
      <ChoiceGroup label={label} choices={choices} value={value} onChange={setValue} />
    </FieldContainer>
  );
}
