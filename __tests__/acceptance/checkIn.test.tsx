import { screen } from 'expo-router/testing-library';

import {
  fillQuickFields,
  logQuickCheckIn,
  pressButton,
  pressRadio,
  pressTab,
  selectRating,
  typeText,
} from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns } from '../support/checkIns';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';

test('acceptance 2: a Quick check-in of 23:30–07:00 shows as 7.5 h with a streak of 1', async () => {
  await renderApp();

  await logQuickCheckIn();

  expect(screen.getByText('1 / 21')).toBeOnTheScreen();
  await pressTab('History');
  expect(screen.getAllByText(/^Sleep /)).toHaveLength(1);
  expect(screen.getByText('Sleep 7.5 h')).toBeOnTheScreen();
});

test('acceptance 3: a logged day offers only Edit, which changes its one entry', async () => {
  await renderApp({ checkIns: [createCheckIn(TODAY, { mood: 2 })] });
  expect(screen.queryByRole('button', { name: /check-in, about/ })).toBeNull();

  await pressButton('Edit');
  await selectRating('Mood', 5);
  await pressButton('Save');

  await pressTab('History');
  expect(screen.getAllByText(/^Mood /)).toHaveLength(1);
  expect(screen.getByText('Mood 5')).toBeOnTheScreen();
});

test('acceptance 4: caffeine without a time blocks saving and marks the field', async () => {
  const { database } = await renderApp();
  await pressButton(/^Standard check-in/);
  await fillQuickFields();
  await typeText('Caffeine drinks', '2');
  await pressRadio('Yes');
  await pressRadio('30 minutes');
  await selectRating('Stress', 2);

  await pressButton('Save');

  expect(screen.getByText('Add the time of your last drink')).toBeOnTheScreen();
  expect(await database.readCheckIns()).toEqual([]);
});

test('acceptance 7: a streak of 5 ending yesterday is 0 two days later', async () => {
  const { resumeApp } = await renderApp({ checkIns: createConsecutiveCheckIns(5, YESTERDAY) });
  expect(screen.getByText('5 / 21')).toBeOnTheScreen();

  await resumeApp('2026-06-05T12:00:00Z');

  expect(screen.getByText('0 / 21')).toBeOnTheScreen();
});

test('acceptance 8: day 21 shows the celebration once', async () => {
  const { relaunchApp } = await renderApp({ checkIns: createConsecutiveCheckIns(20, YESTERDAY) });

  await logQuickCheckIn();

  expect(screen.getByText('Three full weeks')).toBeOnTheScreen();
  await pressButton('Close');
  await pressTab('History');
  await pressTab('Today');
  expect(screen.queryByText('Three full weeks')).toBeNull();
  await relaunchApp();
  expect(screen.getByText('21 / 21 ✓')).toBeOnTheScreen();
  expect(screen.queryByText('Three full weeks')).toBeNull();
});
