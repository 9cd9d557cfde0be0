import * as v from 'valibot';

import { createIntegerSchema, idSchema, timestampSchema } from './valueSchemas';

/** A quiz answer is an index into this array. */
export const CHRONOTYPES = ['lion', 'bear', 'wolf', 'dolphin'] as const;
export type Chronotype = (typeof CHRONOTYPES)[number];

export const QUIZ_QUESTION_COUNT = 5;

export const chronotypeResultSchema = v.object({
  id: idSchema,
  type: v.picklist(CHRONOTYPES),
  answers: v.pipe(
    v.array(createIntegerSchema({ min: 0, max: CHRONOTYPES.length - 1 })),
    v.length(QUIZ_QUESTION_COUNT),
  ),
  takenAt: timestampSchema,
});

export type ChronotypeResult = v.InferOutput<typeof chronotypeResultSchema>;
