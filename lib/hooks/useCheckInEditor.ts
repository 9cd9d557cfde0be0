import { useState } from 'react';
import { useForm, useFormState, type Resolver, type UseFormReturn } from 'react-hook-form';

import type { CalendarDate } from '@/lib/domain/calendarDate';
import { ANSWER_FIELDS, type CheckInFormValues, type CheckInMode } from '@/lib/domain/checkIn';
import { BACKFILL_DAY_COUNT, isSelectableDate } from '@/lib/domain/checkInDates';
import {
  createEmptyValues,
  createValuesFromCheckIn,
  validateFormValues,
} from '@/lib/domain/checkInForm';
import { readCheckInFormSource, type CheckInFormSource } from '@/lib/queries/checkInFormSource';

import { useDatabaseContext } from './DatabaseContext';
import { useToday } from './useClock';
import { useConfirmation } from './useConfirmation';
import { useToast } from './useToast';

export type CheckInFormApi = UseFormReturn<CheckInFormValues, CheckInFormSource>;

interface CheckInEditor {
  form: CheckInFormApi;
  source: CheckInFormSource;
  hasEdits: boolean;
  confirmDiscard: () => Promise<boolean>;
  changeDate: (date: CalendarDate) => Promise<void>;
}

const resolveValues: Resolver<CheckInFormValues, CheckInFormSource> = (formValues, source) => {
  const { values, invalidFields } = validateFormValues(formValues, source?.storedCheckIn ?? null);
  if (invalidFields.length === 0) return { values, errors: {} };
  const errorEntries = invalidFields.map((field) => [field, { type: 'invalid' }]);
  return { values: {}, errors: Object.fromEntries(errorEntries) };
};

function createInitialValues(
  { storedCheckIn, recentCheckIns }: CheckInFormSource,
  mode: CheckInMode,
): CheckInFormValues {
  return storedCheckIn
    ? createValuesFromCheckIn(storedCheckIn)
    : createEmptyValues(mode, recentCheckIns[0]);
}

/** Holds the form's date and values. `initialMode` applies only to a new check-in. */
export function useCheckInEditor(
  initialSource: CheckInFormSource,
  initialMode: CheckInMode,
): CheckInEditor {
  const database = useDatabaseContext();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const displayToast = useToast();
  const [source, setSource] = useState(initialSource);
  const form = useForm({
    defaultValues: createInitialValues(initialSource, initialMode),
    resolver: resolveValues,
    context: source,
    shouldFocusError: false,
  });

  const { dirtyFields } = useFormState({ control: form.control });
  // The mode of a new check-in is not input that could be lost.
  const hasEdits =
    ANSWER_FIELDS.some((field) => dirtyFields[field]) ||
    (source.storedCheckIn !== null && dirtyFields.mode === true);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function changeDate(date: CalendarDate): Promise<void> {
    if (date === source.date) return;
    if (!isSelectableDate(date, today)) {
      return displayToast(`Choose today or one of the ${BACKFILL_DAY_COUNT} days before`);
    }
    try {
      const nextSource = await database.read((connection) =>
        readCheckInFormSource(connection, date),
      );
      const retainsValues = !source.storedCheckIn && !nextSource.storedCheckIn;
      if (!retainsValues) {
        if (hasEdits && !(await confirmDiscard())) return;
        form.reset(createInitialValues(nextSource, form.getValues('mode')));
      }
      setSource(nextSource);
    } catch {
      displayToast('Could not open that day, try again');
    }
  }

  return { form, source, hasEdits, confirmDiscard, changeDate };
}
