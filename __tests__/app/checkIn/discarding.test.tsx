import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pickValue, pressButton, pressRadio, selectRating, typeText } from '../../support/actions';
import { createCheckIn } from '../../support/checkIns';
import { flushUpdates, renderApp, YESTERDAY } from '../../support/renderApp';

async function openEditedForm() {
  await renderApp({ checkIns: [createCheckIn(YESTERDAY, { mood: 1 })] });
  await pressButton(/^Quick check-in/);
  await selectRating('Mood', 4);
}

/** The back gesture and Android's back button dispatch the same action. */
async function navigateBack() {
  act(() => router.back());
  await flushUpdates();
}

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Close', () => pressButton('Close')],
  ['going back', navigateBack],
  ['choosing a logged date', () => pickValue('Date', YESTERDAY)],
])('after %s', (_description, leaveForm) => {
  test('"Keep editing" keeps the input', async () => {
    await openEditedForm();
    await leaveForm();

    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: /^Mood, 4/ })).toBeChecked();
  });

  test('"Discard" drops the input', async () => {
    await openEditedForm();
    await leaveForm();

    await pressButton('Discard');

    expect(screen.queryByRole('radio', { name: /^Mood, 4/, checked: true })).toBeNull();
  });
});

test('closes without asking when only the mode of a new check-in changed', async () => {
  await renderApp({ url: '/check-in' });
  await pressRadio('Deep');

  await pressButton('Cancel');

  expect(screen).toHavePathname('/');
});

test('closes without asking when a note was typed and erased', async () => {
  await renderApp({ url: '/check-in' });
  await pressButton('Add a note');
  await typeText('Note', 'Tired');
  await typeText('Note', '');

  await pressButton('Cancel');

  expect(screen).toHavePathname('/');
});

test('asks about an edit that the mode hides', async () => {
  await renderApp({ url: '/check-in?mode=standard' });
  await selectRating('Stress', 4);
  await pressRadio('Quick');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
