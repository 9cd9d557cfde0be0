import { listDatesEndingOn } from '@/lib/domain/calendarDate';
import {
  findLateNightDate,
  findLatestMissedDate,
  isSelectableDate,
} from '@/lib/domain/checkInDates';

test.each([
  ['2026-06-02', false],
  ['2026-06-03', true],
  ['2026-06-10', true],
  ['2026-06-11', false],
])('on 10 June, isSelectableDate(%s) is %s', (date, expected) => {
  expect(isSelectableDate(date, '2026-06-10')).toBe(expected);
});

test('finds the latest missed date before today', () => {
  expect(findLatestMissedDate(['2026-06-07', '2026-06-09'], '2026-06-10')).toBe('2026-06-08');
});

test('finds no missed date when the last seven days are logged', () => {
  expect(findLatestMissedDate(listDatesEndingOn('2026-06-09', 7), '2026-06-10')).toBeNull();
});

test.each([
  ['03:59', [], '2026-06-09'],
  ['04:00', [], null],
  ['01:00', ['2026-06-09'], null],
])('at %s with logged dates %j, the late-night date is %s', (time, loggedDates, expected) => {
  expect(findLateNightDate(loggedDates, { date: '2026-06-10', time })).toBe(expected);
});
