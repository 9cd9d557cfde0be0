import { computeSleepConsistency } from '@/lib/domain/insights/sleepConsistency';

import { createNewestFirst, repeat } from '../../../support/insightData';

function computeFromWakeTimes(wakeTimes: string[]) {
  return computeSleepConsistency(createNewestFirst(wakeTimes.map((wakeTime) => ({ wakeTime }))));
}

function createTwoWeeks(firstTime: string, secondTime: string) {
  return [...repeat(7, firstTime), ...repeat(7, secondTime)];
}

test.each([
  ['07:00', '07:00', 100],
  ['06:30', '07:30', 67],
  ['23:50', '00:10', 89],
  ['05:30', '08:30', 0],
  ['05:00', '11:00', 0],
  ['03:59', '04:00', 0],
])('scores 7 × %s and 7 × %s as %i', (firstTime, secondTime, score) => {
  expect(computeFromWakeTimes(createTwoWeeks(firstTime, secondTime))).toMatchObject({ score });
});

test('reports the mean and the population standard deviation', () => {
  expect(computeFromWakeTimes(createTwoWeeks('06:30', '07:30'))).toMatchObject({
    meanMinutes: 420,
    deviationMinutes: 30,
  });
});

test('scores only the newest 14 check-ins', () => {
  expect(computeFromWakeTimes([...repeat(14, '07:00'), '11:00'])).toMatchObject({ score: 100 });
});

test('lists the wake times oldest first', () => {
  expect(computeFromWakeTimes(['08:00', ...repeat(13, '07:00')])).toMatchObject({
    wakeMinutes: [...repeat(13, 420), 480],
  });
});

test('has no score with 13 check-ins', () => {
  expect(computeFromWakeTimes(repeat(13, '07:00'))).toEqual({
    kind: 'insufficient',
    missingCount: 1,
  });
});

test('has no trend with 27 check-ins', () => {
  expect(computeFromWakeTimes(repeat(27, '07:00'))).toMatchObject({
    trend: { kind: 'insufficient', missingCount: 1 },
  });
});

test('compares the score with that of the previous 14 check-ins only', () => {
  const wakeTimes = [...repeat(14, '07:00'), ...createTwoWeeks('06:30', '07:30'), '12:00'];

  expect(computeFromWakeTimes(wakeTimes)).toMatchObject({
    trend: { kind: 'change', scoreChange: 33 },
  });
});

test.each([
  ['03:50', '04:10', true],
  ['03:30', '03:50', false],
  ['04:00', '04:10', false],
])('for %s and %s, spansLateNightBoundary is %s', (firstTime, secondTime, isSpanning) => {
  expect(computeFromWakeTimes(createTwoWeeks(firstTime, secondTime))).toMatchObject({
    spansLateNightBoundary: isSpanning,
  });
});
