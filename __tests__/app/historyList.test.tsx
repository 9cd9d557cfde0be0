import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns } from '../support/checkIns';
import { flushUpdates, renderApp, TODAY, YESTERDAY } from '../support/renderApp';

const url = '/history';

async function scrollToEnd() {
  fireEvent(screen.getByTestId('check-in list'), 'endReached');
  await flushUpdates();
}

function listLoadedDates() {
  const { data: sections } = screen.getByTestId('check-in list').props;
  return sections.flatMap((section) => section.data.map((checkIn) => checkIn.date));
}

test('the empty state starts a check-in', async () => {
  await renderApp({ url });

  await pressButton('Start a check-in');

  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
});

test('a row speaks its date, mode, sleep, energy, mood and note', async () => {
  await renderApp({
    url,
    checkIns: [createCheckIn(YESTERDAY, { energyMorning: 5, note: 'Tired' })],
  });

  expect(
    screen.getByRole('button', {
      name: 'Tuesday 2 June. Quick. Sleep 8 hours. Energy 3.7 of 5. Mood 3 of 5. Has a note',
    }),
  ).toBeOnTheScreen();
});

test('lists groups newest first', async () => {
  const checkIns = ['2025-12-24', '2026-05-26', TODAY, '2026-06-04'].map((date) =>
    createCheckIn(date),
  );
  await renderApp({ url, checkIns });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual([
    'History',
    'Ahead of today',
    'This week',
    'Last week',
    'December 2025',
  ]);
});

test('counts a future check-in but leaves it out of the longest streak', async () => {
  await renderApp({ url, checkIns: createConsecutiveCheckIns(4, '2026-06-04') });

  expect(screen.getByText('4 check-ins · longest streak 3')).toBeOnTheScreen();
});

test('"Add a missed day" opens the latest empty day', async () => {
  await renderApp({ url, checkIns: [createCheckIn(YESTERDAY)] });

  await pressButton('Add a missed day');

  expect(screen.getByRole('button', { name: 'Date, Mon 1 Jun' })).toBeOnTheScreen();
});

test('deletes an old check-in after confirmation', async () => {
  await renderApp({ url, checkIns: [createCheckIn('2025-12-24')] });

  await pressButton('Delete Wednesday 24 December 2025');
  await pressButton('Delete');

  expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
});

test('keeps the check-in when the deletion is cancelled', async () => {
  const { database } = await renderApp({ url, checkIns: [createCheckIn(YESTERDAY)] });

  await pressButton('Delete Tuesday 2 June');
  await pressButton('Cancel');

  expect(await database.readCheckIns()).toHaveLength(1);
});

test('mounts a bounded number of rows for ten years of check-ins', async () => {
  await renderApp({ url, checkIns: createConsecutiveCheckIns(3650, TODAY) });

  await scrollToEnd();
  await scrollToEnd();

  expect(screen.getAllByRole('button', { name: /^Delete/ }).length).toBeLessThanOrEqual(30);
});

test('pages through every check-in once', async () => {
  const checkIns = createConsecutiveCheckIns(65, TODAY);
  await renderApp({ url, checkIns });

  await scrollToEnd();
  await scrollToEnd();

  expect(listLoadedDates()).toEqual(checkIns.map(({ date }) => date).reverse());
});

test('retries a page that failed to load', async () => {
  const { database } = await renderApp({ url, checkIns: createConsecutiveCheckIns(40, TODAY) });
  database.failStatements(/LIMIT/);
  await scrollToEnd();
  database.clearFaults();

  await pressButton('Try again');

  expect(listLoadedDates()).toHaveLength(40);
});
