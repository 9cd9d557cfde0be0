import { readMonthCheckIns } from '@/lib/queries/monthCheckIns';

import { createCheckIn } from '../../support/checkIns';
import { TestDatabase } from '../../support/TestDatabase';

test('reads the first through the last day of the month', async () => {
  const dates = ['2026-04-30', '2026-05-01', '2026-05-31', '2026-06-01'];
  const { connection } = await TestDatabase.create({
    checkIns: dates.map((date) => createCheckIn(date)),
  });

  const { checkIns } = await readMonthCheckIns(connection, '2026-05-01');

  expect(checkIns.map((checkIn) => checkIn.date)).toEqual(['2026-05-01', '2026-05-31']);
});
