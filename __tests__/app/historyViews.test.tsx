import { screen } from 'expo-router/testing-library';

import { pressRadio } from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { renderApp, TODAY } from '../support/renderApp';

test('offers all three views from the first check-in, starting on the list', async () => {
  await renderApp({ url: '/history', checkIns: [createCheckIn(TODAY)] });

  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Calendar' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Trends' })).not.toBeChecked();
});

test('shows one view at a time', async () => {
  await renderApp({ url: '/history', checkIns: [createCheckIn(TODAY)] });

  await pressRadio('Calendar');

  expect(screen.getByText('June 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Add a missed day')).toBeNull();
});

test('offers no view without a check-in', async () => {
  await renderApp({ url: '/history' });

  expect(screen.queryByRole('radio', { name: 'Calendar' })).toBeNull();
});
