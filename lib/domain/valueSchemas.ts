import * as v from 'valibot';

import { isCalendarDate } from './calendarDate';
import { isClockTime } from './clockTime';

export interface IntegerRange {
  min: number;
  max: number;
}

export function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Accepts null, and reads an absent key as null. */
export function createNullableSchema<Schema extends v.GenericSchema>(
  schema: Schema,
): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate));
export const clockTimeSchema = v.pipe(v.string(), v.check(isClockTime));

/** An ISO 8601 instant, normalised to UTC so that string order equals chronological order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => isCalendarDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value))),
  v.transform((value) => new Date(value).toISOString()),
);
