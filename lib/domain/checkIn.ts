import * as v from 'valibot';

import {
  calendarDateSchema,
  clockTimeSchema,
  createIntegerSchema,
  createNullableSchema,
  idSchema,
  timestampSchema,
  type IntegerRange,
} from './valueSchemas';

/** In order of increasing depth: each mode includes the fields of those before it. */
export const CHECK_IN_MODES = ['quick', 'standard', 'deep'] as const;
export type CheckInMode = (typeof CHECK_IN_MODES)[number];

const SLUMP_LEVELS = ['none', 'mild', 'strong'] as const;
export type SlumpLevel = (typeof SLUMP_LEVELS)[number];

export const RATING_RANGE: IntegerRange = { min: 1, max: 5 };
export const COUNT_RANGES = {
  meals: { min: 0, max: 8 },
  caffeineCount: { min: 0, max: 15 },
  exerciseMinutes: { min: 0, max: 600 },
} satisfies Record<string, IntegerRange>;
export const MAX_NOTE_LENGTH = 500;

const ratingSchema = createIntegerSchema(RATING_RANGE);

export const ANSWER_SCHEMAS = {
  bedTime: clockTimeSchema,
  wakeTime: clockTimeSchema,
  meals: createIntegerSchema(COUNT_RANGES.meals),
  energyMorning: ratingSchema,
  energyAfternoon: ratingSchema,
  energyEvening: ratingSchema,
  mood: ratingSchema,
  focus: ratingSchema,
  caffeineCount: createNullableSchema(createIntegerSchema(COUNT_RANGES.caffeineCount)),
  lastCaffeineTime: createNullableSchema(clockTimeSchema),
  morningLight: createNullableSchema(v.boolean()),
  exerciseMinutes: createNullableSchema(createIntegerSchema(COUNT_RANGES.exerciseMinutes)),
  stress: createNullableSchema(ratingSchema),
  peakEnergyTime: createNullableSchema(clockTimeSchema),
  slump: createNullableSchema(v.picklist(SLUMP_LEVELS)),
  slumpTime: createNullableSchema(clockTimeSchema),
  sleepQuality: createNullableSchema(ratingSchema),
  // The SQLite bindings truncate text at a NUL character.
  note: createNullableSchema(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH), v.excludes('\0'))),
};

export type AnswerField = keyof typeof ANSWER_SCHEMAS;

/** A check-in's mode and answers before validation. Null means not answered. */
export type CheckInFormValues = { mode: CheckInMode } & {
  [Field in AnswerField]: v.InferOutput<(typeof ANSWER_SCHEMAS)[Field]> | null;
};

/** The lowest mode that shows each field, in the order of the form. */
const FIELD_MODES: Record<AnswerField, CheckInMode> = {
  bedTime: 'quick',
  wakeTime: 'quick',
  energyMorning: 'quick',
  energyAfternoon: 'quick',
  energyEvening: 'quick',
  mood: 'quick',
  focus: 'quick',
  meals: 'quick',
  caffeineCount: 'standard',
  lastCaffeineTime: 'standard',
  morningLight: 'standard',
  exerciseMinutes: 'standard',
  stress: 'standard',
  peakEnergyTime: 'deep',
  slump: 'deep',
  slumpTime: 'deep',
  sleepQuality: 'deep',
  note: 'quick',
};

/** In the order of the form. */
export const ANSWER_FIELDS = Object.keys(FIELD_MODES) as AnswerField[];

export function includesMode(mode: CheckInMode, includedMode: CheckInMode): boolean {
  return CHECK_IN_MODES.indexOf(mode) >= CHECK_IN_MODES.indexOf(includedMode);
}

export function isFieldInMode(field: AnswerField, mode: CheckInMode): boolean {
  return includesMode(mode, FIELD_MODES[field]);
}

export function hasCaffeine(caffeineCount: number | null): boolean {
  return caffeineCount !== null && caffeineCount > 0;
}

export function hasSlump(slump: SlumpLevel | null): boolean {
  return slump !== null && slump !== 'none';
}

/** Checks whether `field` is present or null as the mode and the other answers require. */
export function hasValidPresence(values: CheckInFormValues, field: AnswerField): boolean {
  const isPresent = values[field] !== null;
  switch (field) {
    case 'lastCaffeineTime':
      return isPresent === hasCaffeine(values.caffeineCount);
    case 'slumpTime':
      return !isPresent || hasSlump(values.slump);
    case 'note':
      return true;
    default:
      return isPresent || !isFieldInMode(field, values.mode);
  }
}

const checkInObjectSchema = v.object({
  id: idSchema,
  date: calendarDateSchema,
  mode: v.picklist(CHECK_IN_MODES),
  ...ANSWER_SCHEMAS,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type CheckIn = v.InferOutput<typeof checkInObjectSchema>;

/** In the order of the table's columns and of the exports. */
export const CHECK_IN_FIELDS = Object.keys(checkInObjectSchema.entries) as (keyof CheckIn)[];

/** The record schema of the form, the table rows and restore. It accepts any calendar date. */
export const checkInSchema = v.pipe(
  checkInObjectSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    const key = ANSWER_FIELDS.find((field) => !hasValidPresence(input, field));
    if (key === undefined) return;
    addIssue({
      message: `${key} ${input[key]} conflicts with mode ${input.mode} or a related field`,
      path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
    });
  }),
);
