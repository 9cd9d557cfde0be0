import * as fc from 'fast-check';

import {
  createEmptyValues,
  createValuesFromCheckIn,
  validateFormValues,
} from '@/lib/domain/checkInForm';

import { createCheckInArbitrary } from '../../support/arbitraries';
import { createCheckIn, DEEP_ANSWERS } from '../../support/checkIns';

const QUICK_FIELDS = [
  'bedTime',
  'wakeTime',
  'energyMorning',
  'energyAfternoon',
  'energyEvening',
  'mood',
  'focus',
];
const STANDARD_FIELDS = [
  ...QUICK_FIELDS,
  'caffeineCount',
  'morningLight',
  'exerciseMinutes',
  'stress',
];

const deepCheckIn = createCheckIn('2026-06-03', DEEP_ANSWERS);
const deepValues = createValuesFromCheckIn(deepCheckIn);

test.each([
  ['quick', QUICK_FIELDS],
  ['standard', STANDARD_FIELDS],
  ['deep', [...STANDARD_FIELDS, 'peakEnergyTime', 'slump', 'sleepQuality']],
] as const)('an empty %s form lacks the required fields of its mode', (mode, expected) => {
  expect(validateFormValues(createEmptyValues(mode, undefined), null).invalidFields).toEqual(
    expected,
  );
});

test.each([
  ['meals', 9],
  ['meals', NaN],
  ['caffeineCount', 16],
  ['exerciseMinutes', 601],
  ['note', 'x'.repeat(501)],
])('rejects an out-of-range %s', (field, value) => {
  expect(validateFormValues({ ...deepValues, [field]: value }, null).invalidFields).toEqual([
    field,
  ]);
});

test('clears the caffeine time when the count is 0', () => {
  expect(
    validateFormValues({ ...deepValues, caffeineCount: 0 }, null).values.lastCaffeineTime,
  ).toBeNull();
});

test('clears the slump time when the slump is none', () => {
  expect(validateFormValues({ ...deepValues, slump: 'none' }, null).values.slumpTime).toBeNull();
});

test('stores a blank note as null', () => {
  expect(validateFormValues({ ...deepValues, note: ' \n' }, null).values.note).toBeNull();
});

describe('in a lower mode', () => {
  const incompleteCaffeine = {
    ...deepValues,
    mode: 'quick',
    caffeineCount: 2,
    lastCaffeineTime: null,
  } as const;

  test('keeps valid hidden values', () => {
    expect(validateFormValues({ ...deepValues, mode: 'quick' }, null).values).toEqual({
      ...deepValues,
      mode: 'quick',
    });
  });

  test('reverts invalid caffeine values to the stored ones', () => {
    expect(validateFormValues(incompleteCaffeine, deepCheckIn)).toMatchObject({
      invalidFields: [],
      values: { caffeineCount: 1, lastCaffeineTime: '09:00' },
    });
  });

  test('reverts invalid caffeine values to null when nothing is stored', () => {
    expect(validateFormValues(incompleteCaffeine, null)).toMatchObject({
      invalidFields: [],
      values: { caffeineCount: null, lastCaffeineTime: null, stress: 2 },
    });
  });
});

test('every valid check-in passes the form', () => {
  fc.assert(
    fc.property(createCheckInArbitrary(), (checkIn) => {
      expect(validateFormValues(createValuesFromCheckIn(checkIn), checkIn).invalidFields).toEqual(
        [],
      );
    }),
  );
});
