import { computeSleepMinutes, isPlausibleSleep } from '@/lib/domain/sleep';

test.each([
  ['23:30', '07:00', 7.5],
  ['00:30', '07:00', 6.5],
  ['08:00', '07:00', 23],
  ['07:00', '07:00', 24],
])('bed at %s and waking at %s is %d h', (bedTime, wakeTime, expectedHours) => {
  expect(computeSleepMinutes({ bedTime, wakeTime }) / 60).toBe(expectedHours);
});

test.each([
  [119, false],
  [120, true],
  [960, true],
  [961, false],
])('isPlausibleSleep(%i) is %s', (sleepMinutes, expected) => {
  expect(isPlausibleSleep(sleepMinutes)).toBe(expected);
});
