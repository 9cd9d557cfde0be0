import { screen } from 'expo-router/testing-library';

import { pressButton, pressTab, swipeToOnboardingPanel } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';

test('acceptance 1: a fresh install that skips the quiz shows 0 / 21 and a locked 0 / 14', async () => {
  await renderApp({ database: await TestDatabase.create(null) });

  await swipeToOnboardingPanel(2);
  await pressButton('Skip');

  expect(screen.getByText('0 / 21')).toBeOnTheScreen();
  await pressTab('Insights');
  expect(screen.getByText('0 / 14')).toBeOnTheScreen();
});
