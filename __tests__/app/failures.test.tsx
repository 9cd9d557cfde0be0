import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { renderApp, TODAY } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';

test.each([
  ['/', /FROM check_ins/, 'Checked in'],
  ['/history', /FROM check_ins/, 'Sleep 8 h'],
  ['/check-in', /FROM check_ins/, 'Last night’s sleep'],
  ['/', /user_version/, 'Checked in'],
])(
  '%s recovers through "Try again" from a failure of %s',
  async (url, failingStatements, expectedText) => {
    const database = await TestDatabase.create({ checkIns: [createCheckIn(TODAY)] });
    database.failStatements(failingStatements);
    await renderApp({ url, database });
    database.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a database from a newer version asks for an update', async () => {
  const database = await TestDatabase.create();
  database.engine.exec('PRAGMA user_version = 2');

  await renderApp({ database });

  expect(screen.getByText('Daycrest needs an update')).toBeOnTheScreen();
});

test('a database that will not open is reported', async () => {
  await renderApp({
    services: { openConnection: () => Promise.reject(new Error('Injected failure')) },
  });

  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
});

test.each([
  '/unknown',
  '/check-in?date=2026-02-30',
  '/check-in?mode=turbo',
  '/check-in?date=2026-06-04',
  '/check-in?date=2026-05-26',
])('the link %s offers a way back to Today', async (url) => {
  await renderApp({ url });

  await pressButton('Back to Today');

  expect(screen.getByText('How was today?')).toBeOnTheScreen();
});
