import { screen } from 'expo-router/testing-library';

import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';

import { pressButton, swipeToOnboardingPanel } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function openLastPanel(reminderScheduler = new FakeReminderScheduler()) {
  const app = await renderApp({ settings: { onboardingDone: false }, reminderScheduler });
  await swipeToOnboardingPanel(2);
  return app;
}

test('asks for no permission before the user finishes', async () => {
  const { reminderScheduler } = await openLastPanel();

  expect(reminderScheduler.promptCount).toBe(0);
});

test('schedules 20:00 when permission is granted', async () => {
  const { reminderScheduler } = await openLastPanel();

  await pressButton('Skip');

  expect(reminderScheduler.pendingReminders).toEqual([{ time: '20:00', skipToday: false }]);
});

test('finishes with the reminder off when permission is denied', async () => {
  const { database } = await openLastPanel(new FakeReminderScheduler('undetermined', 'denied'));

  await pressButton('Skip');

  expect(await database.readSettings()).toMatchObject({
    onboardingDone: true,
    reminderEnabled: false,
  });
});

test('finishes when the permission request throws', async () => {
  const { reminderScheduler } = await openLastPanel();
  jest
    .spyOn(reminderScheduler, 'requestPermission')
    .mockRejectedValue(new Error('Injected failure'));

  await pressButton('Skip');

  expect(screen).toHavePathname('/');
});

test('opens the quiz above Today', async () => {
  await openLastPanel();
  await pressButton('Take chronotype quiz');
  expect(screen).toHavePathname('/quiz');

  await pressButton('Close');

  expect(screen.getByText('How was today?')).toBeOnTheScreen();
});

test('shows on the first launch only', async () => {
  const { relaunchApp } = await openLastPanel();
  await pressButton('Skip');

  await relaunchApp();

  expect(screen.getByText('How was today?')).toBeOnTheScreen();
});

test('stays open after a write error', async () => {
  const { database } = await openLastPanel();
  database.failStatements(/UPDATE settings/);

  await pressButton('Skip');

  expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/onboarding');
});
