import * as v from 'valibot';

import {
  ANSWER_FIELDS,
  ANSWER_SCHEMAS,
  hasCaffeine,
  hasSlump,
  hasValidPresence,
  isFieldInMode,
  type AnswerField,
  type CheckIn,
  type CheckInFormValues,
  type CheckInMode,
} from './checkIn';

const DEFAULT_MEAL_COUNT = 3;

/** Fields that are only valid together, and so revert together. */
const CAFFEINE_FIELDS: AnswerField[] = ['caffeineCount', 'lastCaffeineTime'];

type Answers = Pick<CheckInFormValues, AnswerField>;

/** Returns the `fields` of `checkIn`, or null for each when `checkIn` is null. */
function pickAnswers(checkIn: CheckIn | null, fields: AnswerField[]): Partial<Answers> {
  return Object.fromEntries(fields.map((field) => [field, checkIn?.[field] ?? null]));
}

export function createValuesFromCheckIn(checkIn: CheckIn): CheckInFormValues {
  return { ...(pickAnswers(checkIn, ANSWER_FIELDS) as Answers), mode: checkIn.mode };
}

/** Every answer starts unset except `meals`, which repeats `lastCheckIn`. */
export function createEmptyValues(
  mode: CheckInMode,
  lastCheckIn: CheckIn | undefined,
): CheckInFormValues {
  const meals = lastCheckIn?.meals ?? DEFAULT_MEAL_COUNT;
  return { ...(pickAnswers(null, ANSWER_FIELDS) as Answers), mode, meals };
}

function clearInapplicableValues(values: CheckInFormValues): CheckInFormValues {
  return {
    ...values,
    lastCaffeineTime: hasCaffeine(values.caffeineCount) ? values.lastCaffeineTime : null,
    slumpTime: hasSlump(values.slump) ? values.slumpTime : null,
    note: values.note?.trim() || null,
  };
}

function findInvalidFields(values: CheckInFormValues): AnswerField[] {
  return ANSWER_FIELDS.filter(
    (field) => !v.is(ANSWER_SCHEMAS[field], values[field]) || !hasValidPresence(values, field),
  );
}

interface ValidationResult {
  /** The values to store when `invalidFields` is empty. */
  values: CheckInFormValues;
  /** In the order of the form. Holds only fields that the mode shows. */
  invalidFields: AnswerField[];
}

/**
 * Normalises and validates `formValues`. An invalid value that the mode hides never blocks saving:
 * it reverts to the value in `storedCheckIn`, or to null.
 */
export function validateFormValues(
  formValues: CheckInFormValues,
  storedCheckIn: CheckIn | null,
): ValidationResult {
  const normalizedValues = clearInapplicableValues(formValues);
  const revertedFields = findInvalidFields(normalizedValues)
    .filter((field) => !isFieldInMode(field, formValues.mode))
    .flatMap((field) => (CAFFEINE_FIELDS.includes(field) ? CAFFEINE_FIELDS : [field]));
  const values = { ...normalizedValues, ...pickAnswers(storedCheckIn, revertedFields) };
  return { values, invalidFields: findInvalidFields(values) };
}
