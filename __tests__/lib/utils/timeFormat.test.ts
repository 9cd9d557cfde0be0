import { formatClockTime, formatClockTimeRange } from '@/lib/utils/timeFormat';

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['07:00', '7:00\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:30', '11:30\u00A0PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatClockTime(time, false)).toBe(expected);
});

test.each([
  ['09:30', '11:30', '9:30–11:30\u00A0AM'],
  ['10:00', '14:00', '10:00\u00A0AM–2:00\u00A0PM'],
  ['08:00', '07:00', '8:00\u00A0AM–7:00\u00A0AM'],
])('formats the range from %s to %s as %s on a 12-hour clock', (startTime, endTime, expected) => {
  expect(formatClockTimeRange(startTime, endTime, false)).toBe(expected);
});
