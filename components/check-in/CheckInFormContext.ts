import { useController } from 'react-hook-form';
import type { View } from 'react-native';

import type { AnswerField, CheckInFormValues } from '@/lib/domain/checkIn';
import type { CheckInFormApi } from '@/lib/hooks/useCheckInEditor';
import type { CheckInFormSource } from '@/lib/queries/checkInFormSource';
import { createRequiredContext } from '@/lib/utils/requiredContext';

interface CheckInFormContextValue {
  form: CheckInFormApi;
  source: CheckInFormSource;
  /** The mounted fields, for scrolling to the first invalid one. */
  fieldViews: Map<AnswerField, View | null>;
}

export const [CheckInFormContext, useCheckInFormContext] =
  createRequiredContext<CheckInFormContextValue>('CheckInFormContext');

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isInvalid: boolean;
}

/** Subscribes to one field, so that a change to another field does not re-render the caller. */
export function useFormField<Name extends keyof CheckInFormValues>(
  name: Name,
): FormField<CheckInFormValues[Name]> {
  const { control } = useCheckInFormContext().form;
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as CheckInFormValues[Name],
    setValue: field.onChange,
    isInvalid: fieldState.invalid,
  };
}
