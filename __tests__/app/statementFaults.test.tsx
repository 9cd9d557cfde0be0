import { screen } from 'expo-router/testing-library';

import { confirmDeleteAll, pressButton, selectRating } from '../support/actions';
import { createConsecutiveCheckIns } from '../support/checkIns';
import { BEAR_RESULT, createExportText } from '../support/exports';
import { renderApp, TODAY } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';

const storedCheckIns = createConsecutiveCheckIns(3, TODAY);

async function arrangeRestore({ fileService }) {
  fileService.pickedText = await createExportText({
    checkIns: createConsecutiveCheckIns(250, TODAY, {
      mood: 5,
      updatedAt: `${TODAY}T11:00:00.000Z`,
    }),
    chronotypeResults: [BEAR_RESULT],
    settings: { celebratedAt: '2026-05-01T00:00:00.000Z' },
  });
  await pressButton('Choose a file');
}

async function confirmDeletion() {
  await pressButton('Delete Wednesday 3 June');
  await pressButton('Delete');
}

describe.each([
  {
    name: 'save',
    url: '/check-in',
    arrange: () => selectRating('Mood', 5),
    run: () => pressButton('Save'),
    statementCount: 3,
    message: 'Could not save, try again',
  },
  {
    name: 'delete',
    url: '/history',
    run: confirmDeletion,
    statementCount: 3,
    message: 'Could not delete, try again',
  },
  {
    name: 'delete-all',
    url: '/settings',
    run: confirmDeleteAll,
    statementCount: 6,
    message: 'Could not delete, try again',
  },
  {
    name: 'restore',
    url: '/restore',
    arrange: arrangeRestore,
    run: () => pressButton('Restore'),
    statementCount: 6,
    message: 'Nothing was restored, try again',
  },
])('$name', ({ url, arrange, run, statementCount, message }) => {
  async function arrangeApp() {
    const app = await renderApp({ url, checkIns: storedCheckIns });
    await arrange?.(app);
    return { database: app.database, originalContents: await app.database.readContents() };
  }

  test(`is one transaction of ${statementCount} statements`, async () => {
    const { database } = await arrangeApp();
    const startIndex = database.statements.length;

    await run();

    const statements = database.statements.slice(startIndex);
    expect([statements.indexOf('BEGIN IMMEDIATE'), statements.indexOf('COMMIT')]).toEqual([
      0,
      statementCount - 1,
    ]);
  });

  test.each([...Array(statementCount).keys()])(
    'reports a failure of statement %i and changes nothing',
    async (offset) => {
      const { database, originalContents } = await arrangeApp();
      database.failStatementAt(offset);

      await run();

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(await database.readContents()).toEqual(originalContents);
    },
  );

  test('does not report a failed refresh as a failed write', async () => {
    const { database, originalContents } = await arrangeApp();
    database.shouldFail = (sql) =>
      sql.startsWith('SELECT') && database.statements.includes('COMMIT');

    await run();

    expect(screen.queryByText(message)).toBeNull();
    expect(await database.readContents()).not.toEqual(originalContents);
  });
});

describe('migration', () => {
  const STATEMENT_COUNT = 11;

  test(`ends with COMMIT as statement ${STATEMENT_COUNT}`, async () => {
    const { database } = await renderApp({ database: await TestDatabase.create(null) });

    expect(database.statements.indexOf('COMMIT')).toBe(STATEMENT_COUNT - 1);
  });

  describe.each([...Array(STATEMENT_COUNT).keys()])('with a failure of statement %i', (offset) => {
    async function launchWithFault() {
      const database = await TestDatabase.create(null);
      database.shouldFail = (sql) => sql === database.statements[offset];
      await renderApp({ database });
      return database;
    }

    test('creates no table', async () => {
      const database = await launchWithFault();

      expect(await database.connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual(
        [],
      );
    });

    test('succeeds on "Try again"', async () => {
      (await launchWithFault()).clearFaults();

      await pressButton('Try again');

      expect(screen).toHavePathname('/onboarding');
    });
  });
});
