import * as fc from 'fast-check';

import { addDays } from '@/lib/domain/calendarDate';
import { toInstant, toLocalDateTime } from '@/lib/domain/localDateTime';

import { clockTimeArbitrary, dateArbitrary, timeZoneArbitrary } from '../../support/arbitraries';

describe('toLocalDateTime', () => {
  test.each([
    ['2026-06-02T23:37:00Z', 'Europe/Berlin', '01:37'],
    ['2026-06-04T01:30:00Z', 'America/New_York', '21:30'],
    ['2026-06-03T00:05:00Z', 'UTC', '00:05'],
  ])('%s in %s is %s on 3 June', (instant, timeZone, time) => {
    expect(toLocalDateTime(new Date(instant), timeZone)).toEqual({ date: '2026-06-03', time });
  });

  test('local dates advance one day at a time through a year of clock changes', () => {
    fc.assert(
      fc.property(dateArbitrary, timeZoneArbitrary, (startDate, timeZone) => {
        const sampledDates = Array.from({ length: 2 * 366 }, (_, index) => {
          const instant = new Date(Date.parse(startDate) + index * 12 * 3_600_000);
          return toLocalDateTime(instant, timeZone).date;
        });
        const dates = [...new Set(sampledDates)];

        expect(dates.slice(1)).toEqual(dates.slice(0, -1).map((date) => addDays(date, 1)));
      }),
      { numRuns: 24 },
    );
  });
});

describe('toInstant', () => {
  test.each([
    ['2026-03-28', '2026-03-28T19:00:00.000Z'],
    ['2026-03-29', '2026-03-29T18:00:00.000Z'],
  ])('20:00 in Berlin on %s is %s', (date, expected) => {
    expect(toInstant({ date, time: '20:00' }, 'Europe/Berlin').toISOString()).toBe(expected);
  });

  test.each([
    ['Europe/Berlin', '2026-03-29', '02:30', '03:30'],
    ['America/New_York', '2026-03-08', '02:30', '03:30'],
    ['America/Santiago', '2026-09-06', '00:30', '01:30'],
  ])(
    'moves a time that the clock change in %s skips forward on the same date',
    (timeZone, date, time, expectedTime) => {
      expect(toLocalDateTime(toInstant({ date, time }, timeZone), timeZone)).toEqual({
        date,
        time: expectedTime,
      });
    },
  );

  test('is the inverse of toLocalDateTime for times that exist', () => {
    const existingTimeArbitrary = clockTimeArbitrary.filter((time) => time >= '04:00');
    fc.assert(
      fc.property(
        dateArbitrary,
        existingTimeArbitrary,
        timeZoneArbitrary,
        (date, time, timeZone) => {
          expect(toLocalDateTime(toInstant({ date, time }, timeZone), timeZone)).toEqual({
            date,
            time,
          });
        },
      ),
      { numRuns: 3000 },
    );
  });
});
