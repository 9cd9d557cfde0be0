import { fireEvent, screen } from 'expo-router/testing-library';

import * as cardModule from '@/components/ui/Card';
import * as ratingSliderModule from '@/components/ui/RatingSlider';

import { flushUpdates, renderApp } from '../../support/renderApp';

test('moving one slider re-renders only that slider and no card', async () => {
  const cardSpy = jest.spyOn(cardModule, 'Card');
  const sliderSpy = jest.spyOn(ratingSliderModule, 'RatingSlider');
  await renderApp({ url: '/check-in?mode=deep' });
  expect(cardSpy).toHaveBeenCalled();
  cardSpy.mockClear();
  sliderSpy.mockClear();

  fireEvent(screen.getByTestId('Mood slider', { includeHiddenElements: true }), 'valueChange', 4);
  await flushUpdates();

  expect(new Set(sliderSpy.mock.calls.map(([props]) => props.label))).toEqual(new Set(['Mood']));
  expect(cardSpy).not.toHaveBeenCalled();
});
