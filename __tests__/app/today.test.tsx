import { screen } from 'expo-router/testing-library';

import { fillQuickFields, logQuickCheckIn, pressButton, pressTab } from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns } from '../support/checkIns';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';

test('shows the new date, the mode buttons and the same streak after midnight', async () => {
  const { advanceMinutes } = await renderApp({
    now: '2026-06-03T23:59:00Z',
    checkIns: createConsecutiveCheckIns(5, TODAY),
  });

  await advanceMinutes(2);

  expect(screen.getByText('Thursday 4 June')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /check-in, about/ })).toHaveLength(3);
  expect(screen.getByText('5 / 21')).toBeOnTheScreen();
});

test('follows a time zone change on return to the app', async () => {
  const { clock, resumeApp } = await renderApp({
    now: '2026-06-04T01:00:00Z',
    checkIns: createConsecutiveCheckIns(4, '2026-06-04'),
  });
  clock.preferences = { ...clock.preferences, timeZone: 'America/New_York' };

  await resumeApp();

  expect(screen.getByText('Wednesday 3 June')).toBeOnTheScreen();
  expect(screen.getByText('3 / 21')).toBeOnTheScreen();
});

test.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets at %s with "%s"', async (time, expected) => {
  await renderApp({ now: `${TODAY}T${time}:00Z` });

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('shows the mode of today’s check-in', async () => {
  await renderApp({ checkIns: [createCheckIn(TODAY)] });

  expect(screen.getByText('Quick')).toBeOnTheScreen();
});

test('backfilling an empty day restores the streak', async () => {
  await renderApp({
    now: '2026-06-07T12:00:00Z',
    checkIns: [
      ...createConsecutiveCheckIns(3, '2026-06-03'),
      ...createConsecutiveCheckIns(2, '2026-06-06'),
    ],
  });

  await pressButton('Thursday 4 June, add a check-in');
  await fillQuickFields();
  await pressButton('Save');

  expect(screen.getByRole('img', { name: 'Streak, 6 of 21 days' })).toBeOnTheScreen();
});

test('offers yesterday before 04:00', async () => {
  await renderApp({ now: '2026-06-02T03:59:00Z' });

  await pressButton(/^Log Monday instead/);

  expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
});

describe('the celebration', () => {
  const celebrated = { celebratedAt: '2026-01-21T12:00:00.000Z' };

  test('shows when a backfill jumps to 25', async () => {
    const checkIns = createConsecutiveCheckIns(25, TODAY).filter(
      ({ date }) => date !== '2026-05-29',
    );
    await renderApp({ checkIns, url: '/check-in?date=2026-05-29' });
    await fillQuickFields();

    await pressButton('Save');

    expect(screen.getByText(/^You checked in 25 days in a row/)).toBeOnTheScreen();
  });

  test('does not show again when day 21 is deleted and saved again', async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(21, TODAY) });
    await pressButton('Close');
    await pressTab('History');
    await pressButton('Delete Wednesday 3 June');
    await pressButton('Delete');
    await pressTab('Today');

    await logQuickCheckIn();

    expect(screen.getByText('21 / 21 ✓')).toBeOnTheScreen();
    expect(screen.queryByText('Three full weeks')).toBeNull();
  });

  test('does not show for a later streak', async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(24, YESTERDAY), settings: celebrated });

    expect(screen.getByText('24 / 21 ✓')).toBeOnTheScreen();
    expect(screen.queryByText('Three full weeks')).toBeNull();
  });

  test('leads to Insights', async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(21, TODAY) });

    await pressButton('See my insights');

    expect(screen).toHavePathname('/insights');
  });
});
