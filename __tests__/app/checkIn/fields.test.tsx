import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { pickValue, pressButton, pressRadio, selectRating, typeText } from '../../support/actions';
import { createCheckIn, DEEP_ANSWERS } from '../../support/checkIns';
import { flushUpdates, renderApp, TODAY, YESTERDAY } from '../../support/renderApp';

const url = '/check-in?mode=deep';

test('starts with only the mode selected', async () => {
  await renderApp({ url, checkIns: [createCheckIn(YESTERDAY, DEEP_ANSWERS)] });

  expect(screen.getAllByRole('radio', { checked: true })).toEqual([
    screen.getByRole('radio', { name: 'Deep' }),
  ]);
  expect(screen.getAllByText('Set time')).toHaveLength(3);
});

test.each([
  ['3 without a check-in', [], '3'],
  ['the last check-in’s count', [createCheckIn(YESTERDAY, { meals: 5 })], '5'],
])('starts meals at %s', async (_description, checkIns, expected) => {
  await renderApp({ url, checkIns });

  expect(screen.getByLabelText('Meals')).toHaveDisplayValue(expected);
});

test('opens a picker at the last logged value', async () => {
  await renderApp({
    url,
    checkIns: [createCheckIn('2026-06-01', DEEP_ANSWERS), createCheckIn(YESTERDAY)],
  });

  await pressButton(/^Peak energy/);

  expect(screen.getByLabelText('Picker value')).toHaveDisplayValue('10:30');
});

test('leaves a time unset when its picker is cancelled', async () => {
  await renderApp({ url });
  await pressButton(/^Bedtime/);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Bedtime, not set' })).toBeOnTheScreen();
});

test('shows times in the 12-hour style of the phone', async () => {
  await renderApp({ url, preferences: { uses24HourClock: false } });

  await pickValue('Bedtime', '23:30');

  expect(screen.getByText('11:30 PM')).toBeOnTheScreen();
});

test('decreasing an unset count gives 0', async () => {
  await renderApp({ url });

  await pressButton('Decrease caffeine drinks');

  expect(screen.getByLabelText('Caffeine drinks')).toHaveDisplayValue('0');
});

test('increases a typed count', async () => {
  await renderApp({ url });
  await typeText('Exercise minutes', '42');

  await pressButton('Increase exercise minutes');

  expect(screen.getByLabelText('Exercise minutes')).toHaveDisplayValue('47');
});

async function emitSliderEvent(eventName: string, value: number) {
  fireEvent(screen.getByTestId('Mood slider', { includeHiddenElements: true }), eventName, value);
  await flushUpdates();
}

test('sets a rating when its slider moves', async () => {
  await renderApp({ url });

  await emitSliderEvent('valueChange', 2);

  expect(screen.getByRole('radio', { name: 'Mood, 2 of 5, Low' })).toBeChecked();
});

test('a touch that ends on the unset thumb is a tap on Android and a cancel on iOS', async () => {
  await renderApp({ url });

  await emitSliderEvent('slidingComplete', 1);

  expect(screen.queryAllByText('Very low')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('shows an empty count, not NaN, when invalid text was hidden and shown again', async () => {
  await renderApp({ url });
  await typeText('Exercise minutes', '2.5');

  await pressRadio('Quick');
  await pressRadio('Standard');

  expect(screen.getByLabelText('Exercise minutes')).toHaveDisplayValue('');
});

test('keeps the note input while a stored note is erased', async () => {
  await renderApp({ url, checkIns: [createCheckIn(TODAY, { note: 'Tired' })] });

  await typeText('Note', '');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('plays a haptic for a rating', async () => {
  const { services } = await renderApp({ url });

  await selectRating('Mood', 4);

  expect(services.playHaptic).toHaveBeenCalledTimes(1);
});

test('keeps the values of a higher mode while it is hidden', async () => {
  await renderApp({ url });
  await selectRating('Stress', 4);

  await pressRadio('Quick');
  await pressRadio('Standard');

  expect(screen.getByRole('radio', { name: /^Stress, 4/ })).toBeChecked();
});

test('clears the optional slump time', async () => {
  const { database } = await renderApp({ url, checkIns: [createCheckIn(TODAY, DEEP_ANSWERS)] });

  await pressButton('Clear slump time');
  await pressButton('Save');

  expect(await database.readCheckIns()).toMatchObject([{ slump: 'mild', slumpTime: null }]);
});
