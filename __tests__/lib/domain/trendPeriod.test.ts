import { findDayCountIncluding, getTrendPeriod } from '@/lib/domain/trendPeriod';

const TODAY = '2026-06-30';

test('a long history gives the requested days, ending today', () => {
  expect(getTrendPeriod(30, '2020-01-01', TODAY)).toEqual({
    startDate: '2026-06-01',
    endDate: '2026-06-30',
    dayCount: 30,
    requestedDayCount: 30,
  });
});

test('a short history starts at its first check-in', () => {
  expect(getTrendPeriod(365, '2026-06-11', TODAY)).toMatchObject({
    startDate: '2026-06-11',
    dayCount: 20,
  });
});

test.each(['2026-06-30', '2026-07-01'])('a history that starts on %s spans a week', (firstDate) => {
  expect(getTrendPeriod(30, firstDate, TODAY).startDate).toBe('2026-06-24');
});

test.each([
  ['2026-06-01', 30],
  ['2026-05-31', 90],
  ['2025-07-01', 365],
  ['2025-06-30', null],
])('the shortest period that includes %s is %s', (date, expectedDayCount) => {
  expect(findDayCountIncluding(date, TODAY)).toBe(expectedDayCount);
});
