import { deleteAllData } from '@/lib/database/allData';
import { deleteCheckInByDate, replaceCheckIns, upsertCheckIn } from '@/lib/database/checkIns';
import { insertChronotypeResult } from '@/lib/database/chronotypeResults';
import { writeSettings } from '@/lib/database/settings';

import { createCheckIn, createConsecutiveCheckIns } from '../../support/checkIns';
import { BEAR_RESULT } from '../../support/exports';
import { TestDatabase } from '../../support/TestDatabase';

function readFileText({ engine }: TestDatabase) {
  return Buffer.from(engine.export()).toString('latin1');
}

async function createUsedDatabase() {
  const database = await TestDatabase.create(null);
  await database.queue.write(async (connection) => {
    await replaceCheckIns(
      connection,
      createConsecutiveCheckIns(500, '2026-06-03', { bedTime: '22:47', note: 'Confidential' }),
    );
    await upsertCheckIn(
      connection,
      createCheckIn('2026-01-15', { note: 'Confidential edit '.repeat(25) }),
    );
    await deleteCheckInByDate(connection, '2026-02-01');
    await insertChronotypeResult(connection, BEAR_RESULT);
    await writeSettings(connection, {
      appearance: 'dark',
      reminderTime: '21:13',
      celebratedAt: '2026-02-02T02:02:02.000Z',
    });
  });
  return database;
}

test('delete-all leaves the default settings, with onboarding done', async () => {
  const database = await createUsedDatabase();

  await database.queue.write(deleteAllData);

  expect(await database.readContents()).toEqual(
    await (await TestDatabase.create({})).readContents(),
  );
});

test('delete-all leaves no deleted value in the file', async () => {
  const storedValues = /Confidential|22:47|21:13|202\d-\d\d-\d\d|00000000-0000|\[1,1,0/;
  expect(readFileText(await createUsedDatabase())).toMatch(storedValues);
  const database = await createUsedDatabase();

  await database.queue.write(deleteAllData);

  expect(readFileText(database).match(storedValues)?.[0]).toBeUndefined();
});

test('deleting one check-in leaves no trace of its note in the file', async () => {
  const database = await createUsedDatabase();

  await database.queue.write((connection) => deleteCheckInByDate(connection, '2026-01-15'));

  expect(readFileText(database).includes('Confidential edit')).toBe(false);
});
