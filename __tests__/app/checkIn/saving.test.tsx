import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  fillQuickFields,
  pickValue,
  pressButton,
  pressRadio,
  rateQuickFields,
  selectRating,
  typeText,
} from '../../support/actions';
import { createCheckIn, DEEP_ANSWERS } from '../../support/checkIns';
import { flushUpdates, renderApp, TODAY, YESTERDAY } from '../../support/renderApp';

const url = '/check-in';

test('logs a Deep check-in by roles and labels alone', async () => {
  const { database } = await renderApp();

  await pressButton(/^Deep check-in/);
  await fillQuickFields();
  await pressButton('Increase meals');
  await pressButton('Increase caffeine drinks');
  await pickValue('Last drink', '09:00');
  await pressRadio('Yes');
  await pressRadio('30 minutes');
  await selectRating('Stress', 2);
  await pickValue('Peak energy', '10:30');
  await pressRadio('Mild slump');
  await pickValue('Slump time', '15:00');
  await selectRating('Sleep quality', 4);
  await pressButton('Add a note');
  await typeText('Note', 'Slept with the window open 😴');
  await pressButton('Save');

  expect(await database.readCheckIns()).toEqual([
    createCheckIn(TODAY, {
      ...DEEP_ANSWERS,
      id: expect.any(String),
      bedTime: '23:30',
      meals: 4,
      energyMorning: 4,
      energyAfternoon: 2,
      mood: 4,
      note: 'Slept with the window open 😴',
      createdAt: '2026-06-03T12:00:00.000Z',
      updatedAt: '2026-06-03T12:00:00.000Z',
    }),
  ]);
});

test('logs a Quick check-in in 8 taps when the sleep times are unchanged', async () => {
  const { database } = await renderApp({
    checkIns: [createCheckIn(YESTERDAY, { bedTime: '23:15', wakeTime: '06:45' })],
  });

  await pressButton(/^Quick check-in/);
  await pressButton('Same as last time (23:15–06:45)');
  await rateQuickFields();
  await pressButton('Save');

  expect((await database.readCheckIns())[1]).toMatchObject({
    date: TODAY,
    bedTime: '23:15',
    wakeTime: '06:45',
  });
});

test('returns to Today with a toast', async () => {
  await renderApp({ url: '/history', checkIns: [createCheckIn(YESTERDAY)] });
  await pressButton(/^Tuesday 2 June/);

  await pressButton('Save');

  expect(screen).toHavePathname('/');
  expect(screen.getByRole('alert', { name: 'Check-in saved' })).toBeOnTheScreen();
});

test('an edit keeps id and createdAt', async () => {
  const stored = createCheckIn(TODAY);
  const { database } = await renderApp({ url, checkIns: [stored] });

  await selectRating('Focus', 5);
  await pressButton('Save');

  expect(await database.readCheckIns()).toEqual([
    { ...stored, focus: 5, updatedAt: '2026-06-03T12:00:00.000Z' },
  ]);
});

test('reopens with the values just saved', async () => {
  await renderApp({ checkIns: [createCheckIn(TODAY)] });
  await pressButton('Edit');
  await selectRating('Focus', 5);
  await pressButton('Save');

  await pressButton('Edit');

  expect(screen.getByRole('radio', { name: /^Focus, 5/ })).toBeChecked();
});

test('saving in a lower mode keeps the extra fields', async () => {
  const { database } = await renderApp({ url, checkIns: [createCheckIn(TODAY, DEEP_ANSWERS)] });

  await pressRadio('Quick');
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ ...DEEP_ANSWERS, mode: 'quick' }]);
});

test('a double tap on Save writes once', async () => {
  const { database } = await renderApp({ url, checkIns: [createCheckIn(TODAY)] });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(database.statements.filter((sql) => sql.startsWith('INSERT'))).toHaveLength(1);
});

describe('a failed validation', () => {
  test('marks every field at fault', async () => {
    await renderApp({ url });
    await pickValue('Bedtime', '23:00');

    await pressButton('Save');

    expect(screen.getByText('Add wake time')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Rate your/)).toHaveLength(5);
  });

  test('announces the first error', async () => {
    await renderApp({ url });

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not saved. Add bedtime',
    );
  });

  test('removes a mark once the field is corrected', async () => {
    await renderApp({ url });
    await pressButton('Save');

    await selectRating('Mood', 3);

    expect(screen.queryByText('Rate your mood')).toBeNull();
  });

  test.each(['9', '2.5', '-1', ''])('names the range of a count typed as "%s"', async (text) => {
    await renderApp({ url, checkIns: [createCheckIn(TODAY)] });
    await typeText('Meals', text);

    await pressButton('Save');

    expect(screen.getByText('Enter 0 to 8 meals, as a whole number')).toBeOnTheScreen();
  });
});

describe('a sleep length of 23 h', () => {
  async function openWarning() {
    const app = await renderApp({ url });
    await fillQuickFields('08:00', '07:00');
    await pressButton('Save');
    expect(screen.getByText('23 h of sleep?')).toBeOnTheScreen();
    return app;
  }

  test('is saved after confirmation', async () => {
    const { database } = await openWarning();

    await pressButton('Save anyway');

    expect(await database.readCheckIns()).toMatchObject([{ bedTime: '08:00' }]);
  });

  test('is not saved when the user goes back to fix it', async () => {
    const { database } = await openWarning();

    await pressButton('Fix times');

    expect(await database.readCheckIns()).toEqual([]);
  });
});

test('a write error keeps the input for another attempt', async () => {
  const { database } = await renderApp({ url });
  await fillQuickFields();
  database.failStatements(/INSERT/);
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();

  database.clearFaults();
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ bedTime: '23:30', mood: 4 }]);
});
