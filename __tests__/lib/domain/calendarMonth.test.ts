import * as fc from 'fast-check';

import { getDayOfMonth, getWeekdayIndex } from '@/lib/domain/calendarDate';
import {
  addMonths,
  clampMonth,
  getMonthBounds,
  getMonthEnd,
  listMonthsOfYear,
  listMonthWeeks,
  listYearStarts,
} from '@/lib/domain/calendarMonth';

test.each([
  ['2026-12-01', 1, '2027-01-01'],
  ['2026-01-01', -1, '2025-12-01'],
])('addMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2026-02-01', '2026-02-28'],
  ['2028-02-01', '2028-02-29'],
  ['9999-12-01', '9999-12-31'],
])('the month %s ends on %s', (month, expectedDate) => {
  expect(getMonthEnd(month)).toBe(expectedDate);
});

test('lists the months of a year from January through December', () => {
  const months = listMonthsOfYear('2026-01-01');

  expect([months.length, months[0], months[11]]).toEqual([12, '2026-01-01', '2026-12-01']);
});

test('lists each year once, ascending', () => {
  expect(listYearStarts(['2026-06-03', '2019-12-31', '2026-01-01'])).toEqual([
    '2019-01-01',
    '2026-01-01',
  ]);
});

describe('listMonthWeeks', () => {
  test.each([
    ['Sunday', 0, 4],
    ['Monday', 1, 5],
  ])('February 2026 in weeks from %s (index %i) has %i rows', (_name, weekdayIndex, rowCount) => {
    expect(listMonthWeeks('2026-02-01', weekdayIndex)).toHaveLength(rowCount);
  });

  test('pads the first week with null', () => {
    const [firstWeek] = listMonthWeeks('2026-08-01', 1);

    expect(firstWeek).toEqual([null, null, null, null, null, '2026-08-01', '2026-08-02']);
  });

  const monthArbitrary = fc.nat(1200).map((monthCount) => addMonths('1990-01-01', monthCount));

  test('holds every day of the month once, in order', () => {
    fc.assert(
      fc.property(monthArbitrary, fc.nat(6), (month, firstWeekdayIndex) => {
        const dates = listMonthWeeks(month, firstWeekdayIndex)
          .flat()
          .filter((date) => date !== null);
        const dayCount = getDayOfMonth(getMonthEnd(month));

        expect(dates.map(getDayOfMonth)).toEqual(
          Array.from({ length: dayCount }, (_, index) => index + 1),
        );
      }),
    );
  });

  test('puts every date in the column of its weekday', () => {
    fc.assert(
      fc.property(monthArbitrary, fc.nat(6), (month, firstWeekdayIndex) => {
        const misplacedDates = listMonthWeeks(month, firstWeekdayIndex)
          .flat()
          .filter(
            (date, index) => date && getWeekdayIndex(date) !== (firstWeekdayIndex + index) % 7,
          );

        expect(misplacedDates).toEqual([]);
      }),
    );
  });
});

describe('getMonthBounds', () => {
  test('spans the first check-in through today', () => {
    expect(getMonthBounds(['2024-03-15', '2025-01-01'], '2026-06-20')).toEqual({
      minMonth: '2024-03-01',
      maxMonth: '2026-06-01',
    });
  });

  test.each([
    ['2026-06-07', '2026-05-01'],
    ['2026-06-08', '2026-06-01'],
  ])('on %s the 7-day window reaches back to %s', (today, expectedMonth) => {
    expect(getMonthBounds([today], today).minMonth).toBe(expectedMonth);
  });

  test('reaches a check-in dated after today', () => {
    expect(getMonthBounds(['2026-07-01'], '2026-06-30').maxMonth).toBe('2026-07-01');
  });
});

test.each([
  ['2026-01-01', '2026-03-01'],
  ['2026-04-01', '2026-04-01'],
  ['2027-01-01', '2026-06-01'],
])('clamps %s into March–June 2026 as %s', (month, expectedMonth) => {
  expect(clampMonth(month, { minMonth: '2026-03-01', maxMonth: '2026-06-01' })).toBe(expectedMonth);
});
