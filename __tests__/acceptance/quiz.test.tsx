import { screen } from 'expo-router/testing-library';

import { answerQuiz, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('acceptance 9: four Wolf answers give Wolf, with focus 17:00–21:00 and bed 00:00', async () => {
  await renderApp();
  await pressButton(/^Find your rhythm/);

  await answerQuiz([0, 2, 2, 2, 2]);

  expect(screen.getByText('You’re a Wolf')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best focus, 17:00–21:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bedtime, 00:00')).toBeOnTheScreen();
});
