import { screen } from 'expo-router/testing-library';

import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';

import { answerQuiz, pressButton } from '../support/actions';
import { BEAR_RESULT } from '../support/exports';
import { renderApp, type AppOptions } from '../support/renderApp';

const url = '/quiz';

async function saveWolfResult(options: AppOptions = {}) {
  const app = await renderApp({ url, ...options });
  await answerQuiz([2, 2, 1, 2, 3]);
  await pressButton('Save result');
  return app;
}

function createActiveReminder() {
  return {
    settings: { reminderEnabled: true },
    reminderScheduler: new FakeReminderScheduler('granted'),
  };
}

test('needs an answer before Next', async () => {
  await renderApp({ url });

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('Back shows the previous answer', async () => {
  await renderApp({ url });
  await answerQuiz([3]);

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'It varies, and I wake often' })).toBeChecked();
});

test('Retake starts again with no answers', async () => {
  await renderApp({ url });
  await answerQuiz([1, 1, 1, 1, 1]);

  await pressButton('Retake');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('asks before discarding answers', async () => {
  await renderApp({ url });
  await answerQuiz([1]);

  await pressButton('Close');

  expect(screen.getByText('Leave the quiz?')).toBeOnTheScreen();
});

test('stores the answers with the result', async () => {
  const { database } = await saveWolfResult();

  expect((await database.readContents()).chronotypeResults).toEqual([
    {
      id: expect.any(String),
      type: 'wolf',
      answers: [2, 2, 1, 2, 3],
      takenAt: '2026-06-03T12:00:00.000Z',
    },
  ]);
});

test('the latest result sets the times on Today', async () => {
  await saveWolfResult({ chronotypeResults: [BEAR_RESULT] });

  await pressButton('Not now');

  expect(screen.getByText('Your day as a Wolf')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind down, 23:00')).toBeOnTheScreen();
});

test('Today highlights the current period', async () => {
  await renderApp({ chronotypeResults: [BEAR_RESULT], now: '2026-06-03T22:10:00Z' });

  expect(screen.getByLabelText(/, now$/)).toHaveAccessibleName('Wind down, 22:00, now');
});

test('keeps the result on screen after a write error', async () => {
  const { database } = await renderApp({ url });
  await answerQuiz([0, 0, 0, 0, 0]);
  database.failStatements(/INSERT/);

  await pressButton('Save result');

  expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();
  expect(screen.getByText('You’re a Lion')).toBeOnTheScreen();
});

describe('the suggested reminder time', () => {
  test('replaces the current time once confirmed', async () => {
    const { reminderScheduler } = await saveWolfResult(createActiveReminder());

    await pressButton('Use 22:00');

    expect(reminderScheduler.pendingReminders).toEqual([{ time: '22:00', skipToday: false }]);
  });

  test('keeps the current time when declined', async () => {
    const { reminderScheduler } = await saveWolfResult(createActiveReminder());

    await pressButton('Keep 20:00');

    expect(reminderScheduler.pendingReminders).toEqual([{ time: '20:00', skipToday: false }]);
  });

  test('reports denied permission', async () => {
    await saveWolfResult({ reminderScheduler: new FakeReminderScheduler('denied') });

    await pressButton('Use 22:00');

    expect(
      screen.getByRole('alert', { name: 'Notifications are off in system settings' }),
    ).toBeOnTheScreen();
  });
});
