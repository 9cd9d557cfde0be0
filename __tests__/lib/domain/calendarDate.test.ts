import * as fc from 'fast-check';

import {
  addDays,
  getWeekdayIndex,
  getWeekStart,
  isCalendarDate,
  listDatesEndingOn,
  toDayNumber,
} from '@/lib/domain/calendarDate';

import { dateArbitrary } from '../../support/arbitraries';

const dayCountArbitrary = fc.integer({ min: -4000, max: 4000 });

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2026-03-28', 2, '2026-03-30'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each(['2026-02-30', '2026-13-01', '2026-6-3', '03/06/2026', '2026-06-03T00:00', ''])(
  'rejects the date "%s"',
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test('lists consecutive dates across a month boundary', () => {
  expect(listDatesEndingOn('2026-06-01', 3)).toEqual(['2026-05-30', '2026-05-31', '2026-06-01']);
});

test('subtracting days reverses adding them', () => {
  fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(addDays(addDays(date, dayCount), -dayCount)).toBe(date);
    }),
  );
});

test('string order equals chronological order', () => {
  fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(addDays(date, dayCount) > date).toBe(dayCount > 0);
    }),
  );
});

test('a week starts on the first weekday, at most six days earlier', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.nat(6), (date, firstWeekdayIndex) => {
      const weekStart = getWeekStart(date, firstWeekdayIndex);

      expect(getWeekdayIndex(weekStart)).toBe(firstWeekdayIndex);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(toDayNumber(date) - toDayNumber(weekStart));
    }),
  );
});
