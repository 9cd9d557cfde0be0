import { screen } from 'expo-router/testing-library';

import { BrokenPicker } from '@/dev/fakes/FakePicker';

import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('a rendering error shows a screen from which "Try again" recovers', async () => {
  await renderApp({ url: '/check-in', services: { Picker: BrokenPicker } });
  // React logs the errors that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressButton(/^Bedtime/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('How was today?')).toBeOnTheScreen();
});
