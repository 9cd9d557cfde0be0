import { screen } from 'expo-router/testing-library';

import {
  fillQuickFields,
  logQuickCheckIn,
  pickValue,
  pressButton,
  selectRating,
} from '../../support/actions';
import { createCheckIn } from '../../support/checkIns';
import { renderApp, TODAY, YESTERDAY } from '../../support/renderApp';

const url = '/check-in';

test.each([
  ['Europe/Berlin', '2026-06-02T23:37:00Z'],
  ['America/New_York', '2026-06-04T01:30:00Z'],
])('saves to the local date in %s', async (timeZone, now) => {
  const { database } = await renderApp({ now, preferences: { timeZone } });

  await logQuickCheckIn();

  expect(await database.readCheckIns()).toMatchObject([{ date: '2026-06-03' }]);
});

test('a form opened at 23:58 and saved at 00:02 keeps its date', async () => {
  const { database, advanceMinutes } = await renderApp({ url, now: '2026-06-03T23:58:00Z' });
  await fillQuickFields();

  await advanceMinutes(4);
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ date: '2026-06-03' }]);
});

test.each([
  [TODAY, 'Last night’s sleep'],
  ['2026-05-28', 'Wednesday night’s sleep'],
])('titles the sleep card of %s "%s"', async (date, expected) => {
  await renderApp({ url: `/check-in?date=${date}` });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offers the dates from seven days ago through today', async () => {
  await renderApp({ url });

  await pressButton('Date, Today');

  expect(screen.getByText('Type a date from 2026-05-27 to 2026-06-03')).toBeOnTheScreen();
});

test('edits an older check-in with its date locked', async () => {
  const { database } = await renderApp({
    url: '/check-in?date=2025-12-24',
    checkIns: [createCheckIn('2025-12-24')],
  });
  expect(screen.getByLabelText('Date, Wed 24 Dec 2025, locked')).toBeOnTheScreen();

  await selectRating('Mood', 1);
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ date: '2025-12-24', mood: 1 }]);
});

test('loads the check-in of a chosen date', async () => {
  await renderApp({ url, checkIns: [createCheckIn(YESTERDAY, { mood: 5 })] });

  await pickValue('Date', YESTERDAY);

  expect(screen.getByRole('radio', { name: /^Mood, 5/ })).toBeChecked();
});

test('carries the input of a new check-in over to an empty date', async () => {
  const { database } = await renderApp({ url });
  await fillQuickFields();

  await pickValue('Date', YESTERDAY);
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ date: YESTERDAY, mood: 4 }]);
});

test('never carries a stored check-in over to an empty date', async () => {
  await renderApp({ url, checkIns: [createCheckIn(TODAY, { note: 'Private' })] });

  await pickValue('Date', YESTERDAY);

  expect(screen.getAllByText('Not set')).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'Bedtime, not set' })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Private')).toBeNull();
});

test('keeps the date and the input when the chosen date cannot be read', async () => {
  const { database } = await renderApp({ url });
  await selectRating('Mood', 4);
  database.failStatements(/SELECT/);

  await pickValue('Date', YESTERDAY);

  expect(
    screen.getByRole('alert', { name: 'Could not open that day, try again' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Mood, 4/ })).toBeChecked();
});

test('offers yesterday before 04:00', async () => {
  await renderApp({ url, now: '2026-06-02T01:00:00Z' });

  await pressButton(/^Log Monday instead/);

  expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
});
