import * as fc from 'fast-check';

import { readCheckInByDate, readCheckInDates, upsertCheckIn } from '@/lib/database/checkIns';

import { createCheckInArbitrary } from '../../support/arbitraries';
import { createCheckIn } from '../../support/checkIns';
import { TestDatabase } from '../../support/TestDatabase';

test('reads back every field of any check-in', async () => {
  const { connection } = await TestDatabase.create();
  await fc.assert(
    fc.asyncProperty(createCheckInArbitrary(), async (checkIn) => {
      await upsertCheckIn(connection, checkIn);

      expect(await readCheckInByDate(connection, checkIn.date)).toEqual(checkIn);
    }),
  );
});

test('keeps id and createdAt when a date is saved again', async () => {
  const original = createCheckIn('2026-06-03');
  const database = await TestDatabase.create({ checkIns: [original] });
  const edited = createCheckIn('2026-06-04', { date: '2026-06-03', mood: 5 });

  await upsertCheckIn(database.connection, edited);

  expect(await database.readCheckIns()).toEqual([
    { ...original, mood: 5, updatedAt: '2026-06-04T10:00:00.000Z' },
  ]);
});

test('stores SQL in a note as text', async () => {
  const database = await TestDatabase.create();
  const checkIn = createCheckIn('2026-06-03', { note: "'); DROP TABLE check_ins; --" });

  await upsertCheckIn(database.connection, checkIn);

  expect(await database.readCheckIns()).toEqual([checkIn]);
});

test('lists dates in ascending order whatever the insertion order', async () => {
  const checkIns = ['2026-06-03', '2026-05-30', '2026-06-01'].map((date) => createCheckIn(date));
  const { connection } = await TestDatabase.create({ checkIns });

  expect(await readCheckInDates(connection)).toEqual(['2026-05-30', '2026-06-01', '2026-06-03']);
});

test.each([{ mood: 6 }, { meals: -1 }, { date: '2026-02-30' }, { bedTime: '7:00' }])(
  'the table rejects %j',
  async (overrides) => {
    const { connection } = await TestDatabase.create();

    await expect(upsertCheckIn(connection, createCheckIn('2026-06-03', overrides))).rejects.toThrow(
      'CHECK constraint failed',
    );
  },
);
