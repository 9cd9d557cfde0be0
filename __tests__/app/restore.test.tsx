import { screen } from 'expo-router/testing-library';

import { interceptStatements } from '@/dev/fakes/interceptStatements';

import { pressButton } from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns } from '../support/checkIns';
import { BEAR_RESULT, createExportText } from '../support/exports';
import { renderApp, TODAY, YESTERDAY, type AppOptions } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';

const url = '/restore';
const injectedError = new Error('Injected failure');

async function chooseFile(text: string | null, options: AppOptions = {}) {
  const app = await renderApp({ url, ...options });
  app.fileService.pickedText = text;
  await pressButton('Choose a file');
  return app;
}

async function createEditedExport(editDocument: (document: any) => unknown) {
  const document = JSON.parse(
    await createExportText({ checkIns: createConsecutiveCheckIns(3, TODAY) }),
  );
  editDocument(document);
  return JSON.stringify(document);
}

test.each(['/history', '/settings'])('is offered on %s', async (originUrl) => {
  await renderApp({ url: originUrl });

  await pressButton('Restore from an export');

  expect(screen).toHavePathname('/restore');
});

describe('with a file that has new, newer and unchanged check-ins', () => {
  const storedCheckIns = createConsecutiveCheckIns(3, TODAY);

  async function openPreview() {
    const checkIns = createConsecutiveCheckIns(7, TODAY).map((checkIn) =>
      checkIn.date === YESTERDAY
        ? { ...checkIn, mood: 5, updatedAt: `${TODAY}T08:00:00.000Z` }
        : checkIn,
    );
    return chooseFile(await createExportText({ checkIns }), { checkIns: storedCheckIns });
  }

  test('shows the counts and the dates to replace', async () => {
    await openPreview();

    expect(screen.getByLabelText('New, 4 check-ins')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unchanged, 2 check-ins')).toBeOnTheScreen();
    expect(screen.getByText('2 Jun')).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const { database } = await openPreview();

    await pressButton('Cancel');

    expect(await database.readCheckIns()).toEqual(storedCheckIns);
  });

  test('says how many were restored', async () => {
    await openPreview();

    await pressButton('Restore');

    expect(screen.getByText('5 check-ins restored')).toBeOnTheScreen();
  });

  test('leads to the merged History', async () => {
    await openPreview();
    await pressButton('Restore');

    await pressButton('See my history');

    expect(screen.getByText('7 check-ins · longest streak 7')).toBeOnTheScreen();
  });
});

test('does not count check-ins when only a quiz result is restored', async () => {
  await chooseFile(await createExportText({ chronotypeResults: [BEAR_RESULT] }));

  await pressButton('Restore');

  expect(screen.getByText('Restore complete')).toBeOnTheScreen();
});

test('says when a file holds nothing new', async () => {
  const checkIns = [createCheckIn(TODAY)];

  await chooseFile(await createExportText({ checkIns }), { checkIns });

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('shows the progress of a long restore', async () => {
  const database = await TestDatabase.create();
  let insertCount = 0;
  const blockThirdInsert = (sql: string) =>
    sql.startsWith('INSERT') && ++insertCount === 3 ? new Promise<void>(() => {}) : undefined;
  const exportText = await createExportText({ checkIns: createConsecutiveCheckIns(1000, TODAY) });
  await chooseFile(exportText, {
    services: {
      openConnection: async () => interceptStatements(database.connection, blockThirdInsert),
    },
  });

  await pressButton('Restore');

  expect(screen.getByText('400 of 1,000 check-ins')).toBeOnTheScreen();
});

test('stays at the start when the file picker is cancelled', async () => {
  await chooseFile(null);

  expect(screen.getByText('Bring your check-ins back')).toBeOnTheScreen();
});

test.each([
  ['truncated', async () => (await createExportText({})).slice(0, 100), /cut off or damaged/],
  ['empty', () => '', /This file is empty/],
  ['a CSV', () => 'id,date,mode', /isn’t a UTF-8 JSON file/],
  ['from another app', () => '{"entries": []}', /from another app/],
  [
    'from a newer version',
    () => createEditedExport((document) => (document.schemaVersion = 2)),
    /newer Daycrest/,
  ],
  ['over 25 MB', () => ' '.repeat(25_000_001), /over 25 MB/],
  [
    'invalid in one record',
    () => createEditedExport(({ checkIns }) => (checkIns[1].mood = 6)),
    /The check-in for 2026-06-02 has a missing or invalid “mood”/,
  ],
  [
    'duplicated in one record',
    () => createEditedExport(({ checkIns }) => checkIns.push(checkIns[0])),
    /The check-in for 2026-06-01 has the same “date”/,
  ],
])(
  'a file that is %s changes nothing and gets its cause named',
  async (_description, createText, expectedText) => {
    const checkIns = [createCheckIn('2026-05-01')];

    const { database } = await chooseFile(await createText(), { checkIns });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await database.readCheckIns()).toEqual(checkIns);
  },
);

test.each([
  ['pickJsonFile', () => Promise.reject(injectedError)],
  [
    'readText',
    async () => ({
      sizeBytes: 1,
      readText: () => Promise.reject(injectedError),
      release: async () => {},
    }),
  ],
])('a failure in %s is reported', async (_method, pickJsonFile) => {
  const { fileService } = await renderApp({ url });
  fileService.pickJsonFile = pickJsonFile;

  await pressButton('Choose a file');

  expect(screen.getByText('Could not read this file')).toBeOnTheScreen();
});

test('a database read error is not blamed on the file', async () => {
  const exportText = await createExportText({});
  const { database, fileService } = await renderApp({ url });
  fileService.pickedText = exportText;
  database.failStatements(/SELECT/);

  await pressButton('Choose a file');

  expect(screen.getByText('Could not check this phone’s data')).toBeOnTheScreen();
});
