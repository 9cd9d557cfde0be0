import * as fc from 'fast-check';

import { createSampleId, generateCheckIns } from '@/dev/sample-data/generateCheckIns';
import { deleteAllData } from '@/lib/database/allData';
import { computeChronotype } from '@/lib/domain/chronotypeQuiz';
import { hasChanges } from '@/lib/export/restore';

import { createCheckInArbitrary } from '../../support/arbitraries';
import { createCheckIn } from '../../support/checkIns';
import { BEAR_RESULT, createExportText, exportDatabase, restoreText } from '../../support/exports';
import { TestDatabase } from '../../support/TestDatabase';

const DATE = '2026-06-03';

const seedArbitrary = fc.record({
  checkIns: fc.uniqueArray(createCheckInArbitrary(), {
    selector: ({ date }) => date,
    maxLength: 25,
  }),
  chronotypeResults: fc
    .array(fc.array(fc.nat(3), { minLength: 5, maxLength: 5 }), { maxLength: 3 })
    .map((answerLists) =>
      answerLists.map((answers, index) => ({
        ...BEAR_RESULT,
        id: createSampleId(9 - index),
        type: computeChronotype(answers),
        answers,
      })),
    ),
});

test('export, delete-all, restore and export give an identical file', async () => {
  await fc.assert(
    fc.asyncProperty(seedArbitrary, async (seed) => {
      const database = await TestDatabase.create(seed);
      const firstExport = await exportDatabase(database);

      await database.queue.write(deleteAllData);
      await restoreText(database, firstExport);

      expect(await exportDatabase(database)).toBe(firstExport);
    }),
  );
});

test('restoring twice changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(seedArbitrary, seedArbitrary, async (storedSeed, exportedSeed) => {
      const database = await TestDatabase.create(storedSeed);
      const text = await createExportText(exportedSeed);
      await restoreText(database, text);
      const contents = await database.readContents();

      const secondPlan = await restoreText(database, text);

      expect(hasChanges(secondPlan)).toBe(false);
      expect(await database.readContents()).toEqual(contents);
    }),
    { numRuns: 50 },
  );
});

test('restores 3,650 check-ins whole', async () => {
  const checkIns = generateCheckIns({ count: 3650, endDate: DATE });
  const database = await TestDatabase.create();

  await restoreText(database, await createExportText({ checkIns }));

  expect(await database.readCheckIns()).toEqual(checkIns);
});

test.each([
  ['09:59', 3],
  ['10:00', 3],
  ['10:01', 5],
])(
  'a check-in updated at %s, against a stored one from 10:00, leaves mood %i',
  async (time, expectedMood) => {
    const database = await TestDatabase.create({ checkIns: [createCheckIn(DATE)] });
    const exportedCheckIn = createCheckIn(DATE, {
      id: createSampleId(7),
      mood: 5,
      updatedAt: `${DATE}T${time}:00.000Z`,
    });

    await restoreText(database, await createExportText({ checkIns: [exportedCheckIn] }));

    expect(await database.readCheckIns()).toMatchObject([{ mood: expectedMood }]);
  },
);

test('merges chronotype results by id', async () => {
  const database = await TestDatabase.create({ chronotypeResults: [BEAR_RESULT] });
  const olderResult = {
    ...BEAR_RESULT,
    id: createSampleId(2),
    takenAt: '2025-01-01T00:00:00.000Z',
  };

  await restoreText(
    database,
    await createExportText({ chronotypeResults: [BEAR_RESULT, olderResult] }),
  );

  expect((await database.readContents()).chronotypeResults).toEqual([olderResult, BEAR_RESULT]);
});

test.each([
  ['the phone', '2026-01-21T00:00:00.000Z', null],
  ['the file', null, '2026-01-21T00:00:00.000Z'],
])('keeps celebratedAt from %s', async (_side, storedValue, exportedValue) => {
  const database = await TestDatabase.create({ settings: { celebratedAt: storedValue } });

  await restoreText(
    database,
    await createExportText({ settings: { celebratedAt: exportedValue } }),
  );

  expect(await database.readSettings()).toMatchObject({ celebratedAt: '2026-01-21T00:00:00.000Z' });
});

test('keeps the phone’s other settings', async () => {
  const database = await TestDatabase.create();
  const settings = await database.readSettings();

  await restoreText(
    database,
    await createExportText({
      settings: { appearance: 'dark', reminderEnabled: true, reminderTime: '08:00' },
    }),
  );

  expect(await database.readSettings()).toEqual(settings);
});

test('rejects a stored id on another date', async () => {
  const storedCheckIn = createCheckIn(DATE);
  const database = await TestDatabase.create({ checkIns: [storedCheckIn] });
  const text = await createExportText({ checkIns: [{ ...storedCheckIn, date: '2026-06-01' }] });

  await expect(restoreText(database, text)).rejects.toMatchObject({
    problem: { kind: 'duplicateRecord', date: '2026-06-01', field: 'id' },
  });
});
