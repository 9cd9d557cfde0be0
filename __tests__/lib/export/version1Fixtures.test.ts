import { readFileSync } from 'node:fs';

import { openSqlJsDatabase } from '@/dev/fakes/sqlJsConnection';
import { readAllData } from '@/lib/database/allData';

import { restoreText } from '../../support/exports';
import { TestDatabase } from '../../support/TestDatabase';

// The fixtures stand for files on users' phones. Never regenerate them: add a migration instead.
const exportText = readFileSync('__tests__/fixtures/version-1/export.json', 'utf8');
const { checkIns, chronotype: chronotypeResults } = JSON.parse(exportText);

test('opens a version-1 database whole', async () => {
  const engine = await openSqlJsDatabase(readFileSync('__tests__/fixtures/version-1/daycrest.db'));

  expect(await new TestDatabase(engine).queue.read(readAllData)).toMatchObject({
    checkIns,
    chronotypeResults,
    settings: {
      appearance: 'dark',
      reminderEnabled: true,
      reminderTime: '21:00',
      onboardingDone: true,
      celebratedAt: '2026-05-21T19:00:00.000Z',
      lastExportedAt: '2026-05-30T08:00:00.000Z',
    },
  });
});

test('restores a version-1 export whole', async () => {
  const database = await TestDatabase.create();

  await restoreText(database, exportText);

  expect(checkIns).toHaveLength(4);
  expect(await database.readContents()).toMatchObject({ checkIns, chronotypeResults });
});
