import { screen } from '@testing-library/react-native';

import { PeakEnergyCard } from '@/components/insights/PeakEnergyCard';
import type { CheckIn } from '@/lib/domain/checkIn';
import { computePeakEnergy } from '@/lib/domain/insights/peakEnergy';

import { createNewestFirst, repeat } from '../../support/insightData';
import { renderInsight } from '../../support/renderInsight';

const MIDNIGHT_PEAKS = createPeakDays(['23:00', '23:30', '00:00', '00:30', '01:00']);

function createPeakDays(peakTimes: string[]) {
  return peakTimes.map((peakEnergyTime) => ({ peakEnergyTime }));
}

function renderCard(days: Partial<CheckIn>[], uses24HourClock?: boolean) {
  const insight = computePeakEnergy(createNewestFirst(days));
  return renderInsight(<PeakEnergyCard insight={insight} />, uses24HourClock);
}

test.each([
  [true, '23:00–01:00'],
  [false, '11:00 PM–1:00 AM'],
])('with uses24HourClock %s, shows the window as %s', async (uses24HourClock, expectedText) => {
  await renderCard(MIDNIGHT_PEAKS, uses24HourClock);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('speaks the chart’s values', async () => {
  await renderCard(MIDNIGHT_PEAKS);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Peak times, earliest first: 23:00, 23:30, 00:00, 00:30, 01:00',
  );
});

test('says that a dispersed peak varies a lot', async () => {
  await renderCard(createPeakDays(['06:00', '09:00', '12:00', '15:00', '18:00']));

  expect(screen.getByText(/Your peak varies a lot/)).toBeOnTheScreen();
});

test.each([
  [{ energyAfternoon: 1 }, 'Morning and evening'],
  [{}, 'Morning, afternoon and evening'],
])('names the tied dayparts of %j as "%s"', async (day, expectedText) => {
  await renderCard(repeat(14, day));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says how many Deep check-ins the window still needs', async () => {
  await renderCard([...createPeakDays(repeat(4, '10:00')), ...repeat(10, {})]);

  expect(screen.getByText(/^Log peak time in Deep mode on 1 more day to/)).toBeOnTheScreen();
});
