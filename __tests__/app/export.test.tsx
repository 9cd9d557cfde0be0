import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns } from '../support/checkIns';
import { renderApp, TODAY } from '../support/renderApp';

const url = '/settings';

test.each([
  ['JSON', 'checkins-2026-06-03.json', 'application/json'],
  ['CSV', 'checkins-2026-06-03.csv', 'text/csv'],
])('names the %s file after the local date', async (format, name, mimeType) => {
  const { fileService } = await renderApp({
    url,
    now: '2026-06-02T23:37:00Z',
    preferences: { timeZone: 'Europe/Berlin' },
  });

  await pressButton(new RegExp(`^Export ${format}`));

  expect(fileService.cachedFile).toMatchObject({ name, mimeType });
});

test('exports an empty app with empty arrays', async () => {
  const { fileService } = await renderApp({ url });

  await pressButton(/^Export JSON/);

  expect(JSON.parse(fileService.cachedFile!.content)).toEqual({
    exportedAt: '2026-06-03T12:00:00.000Z',
    schemaVersion: 1,
    settings: {
      appearance: 'system',
      reminderEnabled: false,
      reminderTime: '20:00',
      notificationId: null,
      onboardingDone: true,
      schemaVersion: 1,
      celebratedAt: null,
      lastExportedAt: null,
    },
    chronotype: [],
    checkIns: [],
  });
});

test.each(['shared', 'unknown'] as const)(
  'shows the date of an export with outcome %s',
  async (shareOutcome) => {
    const { fileService } = await renderApp({ url });
    fileService.shareOutcome = shareOutcome;

    await pressButton(/^Export JSON/);

    expect(screen.getByText(/Last export: 3 Jun/)).toBeOnTheScreen();
  },
);

test('claims no success when the outcome is unknown', async () => {
  const { fileService } = await renderApp({ url });
  fileService.shareOutcome = 'unknown';

  await pressButton(/^Export JSON/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a CSV export does not count as a backup', async () => {
  await renderApp({ url });

  await pressButton(/^Export CSV/);

  expect(screen.getByText(/No export yet/)).toBeOnTheScreen();
});

test.each([
  ['a cancel', ({ fileService }) => (fileService.shareOutcome = 'cancelled')],
  [
    'a sharing error',
    ({ fileService }) =>
      jest.spyOn(fileService, 'shareFile').mockRejectedValue(new Error('Injected failure')),
  ],
  ['a read error', ({ database }) => database.failStatements(/FROM check_ins/)],
])('%s is reported and records no export', async (_description, arrangeFailure) => {
  const app = await renderApp({ url });
  arrangeFailure(app);

  await pressButton(/^Export JSON/);

  expect(screen.getByRole('alert', { name: 'Export not completed' })).toBeOnTheScreen();
  expect(await app.database.readSettings()).toMatchObject({ lastExportedAt: null });
});

test('a double tap opens one share sheet', async () => {
  const { fileService } = await renderApp({ url });
  const shareFile = jest.spyOn(fileService, 'shareFile');

  await pressButton(/^Export JSON/);
  await pressButton(/^Export JSON/);

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('can export again when the share sheet never settles', async () => {
  const { fileService, advanceMinutes } = await renderApp({ url });
  jest.spyOn(fileService, 'shareFile').mockReturnValueOnce(new Promise(() => {}));
  await pressButton(/^Export JSON/);
  await advanceMinutes(1);

  await pressButton(/^Export JSON/);

  expect(screen.getByRole('alert', { name: 'Export completed' })).toBeOnTheScreen();
});

test('removes the cached export at the next launch', async () => {
  const { fileService, relaunchApp } = await renderApp({ url, checkIns: [createCheckIn(TODAY)] });
  await pressButton(/^Export JSON/);

  await relaunchApp();

  expect(fileService.cachedFile).toBeNull();
});

describe('the suggestion on Today', () => {
  const SUGGESTION = 'Export a copy of your check-ins';

  function renderToday(lastExportedAt: string | null) {
    const settings = { lastExportedAt, celebratedAt: '2026-01-01T00:00:00.000Z' };
    return renderApp({ checkIns: createConsecutiveCheckIns(40, TODAY), settings });
  }

  test.each([
    ['30', '2026-05-04T12:00:00.000Z', 1],
    ['29', '2026-05-05T12:00:00.000Z', 0],
  ])(
    'with %s check-ins newer than %s appears %i times',
    async (_count, lastExportedAt, expectedCount) => {
      await renderToday(lastExportedAt);

      expect(screen.queryAllByText(SUGGESTION)).toHaveLength(expectedCount);
    },
  );

  test('goes away after exporting', async () => {
    await renderToday(null);

    await pressButton(SUGGESTION);

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});
