import type { CheckIn } from '@/lib/domain/checkIn';
import { readInsightsSummary } from '@/lib/queries/insightsSummary';

import { createCheckIn, createConsecutiveCheckIns, DEEP_ANSWERS } from '../../support/checkIns';
import { END_DATE } from '../../support/insightData';
import { TestDatabase } from '../../support/TestDatabase';

async function readSummary(checkIns: CheckIn[]) {
  const { connection } = await TestDatabase.create({ checkIns });
  return readInsightsSummary(connection, END_DATE);
}

test('is locked with 13 check-ins', async () => {
  expect(await readSummary(createConsecutiveCheckIns(13, END_DATE))).toEqual({
    kind: 'locked',
    entryCount: 13,
  });
});

test('counts a future-dated check-in towards the unlock', async () => {
  const summary = await readSummary(createConsecutiveCheckIns(14, '2026-06-04'));

  expect(summary.kind).toBe('unlocked');
});

test('leaves a future-dated check-in out of every insight', async () => {
  const checkIns = createConsecutiveCheckIns(14, END_DATE, DEEP_ANSWERS);
  const futureCheckIn = createCheckIn('2026-06-04', { ...DEEP_ANSWERS, wakeTime: '11:00' });

  expect(await readSummary([...checkIns, futureCheckIn])).toEqual(await readSummary(checkIns));
});

test('fills the 60-day window although later check-ins exist', async () => {
  const summary = await readSummary(createConsecutiveCheckIns(100, '2026-06-13', DEEP_ANSWERS));

  expect(summary).toHaveProperty('insights.patterns.2.comparison.withHabit.dayCount', 60);
});

test.each([365, 3650])('reads 60 check-ins and one count of a %i-day history', async (count) => {
  const { connection } = await TestDatabase.create({
    checkIns: createConsecutiveCheckIns(count, END_DATE),
  });
  const getAllSpy = jest.spyOn(connection, 'getAllAsync');

  await readInsightsSummary(connection, END_DATE);

  const rowSets = await Promise.all(getAllSpy.mock.results.map(({ value }) => value));
  expect(rowSets.flat()).toHaveLength(61);
});
