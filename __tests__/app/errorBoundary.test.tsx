import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

function CrashingPicker(): never {
  throw new Error('Injected rendering error');
}

test('a rendering error shows a screen from which "Try again" recovers', async () => {
  await renderApp({ url: '/check-in', services: { Picker: CrashingPicker } });
  // React logs the errors that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressButton(/^Bedtime/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('How was today?')).toBeOnTheScreen();
});
