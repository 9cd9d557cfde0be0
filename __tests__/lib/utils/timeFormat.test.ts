import { formatClockTime } from '@/lib/utils/timeFormat';

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['07:00', '7:00\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:30', '11:30\u00A0PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatClockTime(time, false)).toBe(expected);
});
