import { getTrendPeriod } from '@/lib/domain/trendPeriod';
import { readTrends } from '@/lib/queries/trends';

import { createConsecutiveCheckIns } from '../../support/checkIns';
import { TestDatabase } from '../../support/TestDatabase';

test('reads only the period and the six days before it', async () => {
  const checkIns = createConsecutiveCheckIns(800, '2026-07-05');
  const { connection } = await TestDatabase.create({ checkIns });
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');

  await readTrends(connection, getTrendPeriod(365, checkIns[0]!.date, '2026-06-30'));

  const rowSets = await Promise.all(getAllAsync.mock.results.map((result) => result.value));
  expect(rowSets.flat()).toHaveLength(371);
});
