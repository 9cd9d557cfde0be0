import { screen } from '@testing-library/react-native';

import { PatternCard } from '@/components/insights/patterns/PatternCard';
import type { Comparison, MeanComparison } from '@/lib/domain/insights/comparison';
import type { PatternId } from '@/lib/domain/insights/patterns';

import { renderInsight } from '../../../support/renderInsight';

function createComparison(kind: MeanComparison['kind'], withHabit: number, withoutHabit: number) {
  return {
    kind,
    withHabit: { mean: withHabit, dayCount: 14 },
    withoutHabit: { mean: withoutHabit, dayCount: 26 },
  };
}

function renderCard(patternId: PatternId, comparison: Comparison, isExample?: boolean) {
  return renderInsight(
    <PatternCard {...{ patternId, comparison, isExample }} caffeineCutoffTime="14:00" />,
  );
}

test.each([
  [
    'caffeineSleep',
    408,
    456,
    'Caffeine after 14:00 tends to go with 48 min less sleep that night.',
  ],
  [
    'caffeineSleep',
    500,
    430,
    'Caffeine after 14:00 tends to go with 1 h 10 min more sleep that night.',
  ],
  [
    'caffeineSleepQuality',
    3,
    4,
    'Caffeine after 14:00 tends to go with 1.0 points lower sleep quality that night.',
  ],
  ['morningLight', 3.8, 3.2, 'Morning light tends to go with 0.6 points more morning energy.'],
  ['exercise', 4, 3.5, 'Exercising 20 minutes or more tends to go with 0.5 points higher mood.'],
] as const)(
  'words %s with means %d and %d',
  async (patternId, withHabit, withoutHabit, expectedText) => {
    await renderCard(patternId, createComparison('consistent', withHabit, withoutHabit));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['consistent', 'Consistent'],
  ['earlyHint', 'Early hint'],
] as const)('labels %s as "%s"', async (kind, expectedLabel) => {
  await renderCard('exercise', createComparison(kind, 4, 3));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('says that an early hint could be chance', async () => {
  await renderCard('exercise', createComparison('earlyHint', 4, 3));

  expect(screen.getByText(/This could still be chance\.$/)).toBeOnTheScreen();
});

test('says "no clear difference yet", without a label, under the threshold', async () => {
  await renderCard('exercise', createComparison('noDifference', 3.2, 3));

  expect(screen.getByText(/no clear difference yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/Consistent|Early hint/)).toBeNull();
});

test.each(['consistent', 'earlyHint', 'noDifference'] as const)(
  'gives both means and both day counts for %s',
  async (kind) => {
    await renderCard('caffeineSleep', createComparison(kind, 408, 456));

    expect(screen.getByLabelText('After 14:00, 14 days, average 6.8 hours')).toHaveTextContent(
      'After 14:00 · 14 days6.8 h',
    );
    expect(screen.getByLabelText('Earlier or none, 26 days, average 7.6 hours')).toBeOnTheScreen();
  },
);

test('shows "Example" in place of the evidence label', async () => {
  await renderCard('caffeineSleep', createComparison('consistent', 408, 456), true);

  expect(screen.getByText('Example')).toBeOnTheScreen();
  expect(screen.queryByText('Consistent')).toBeNull();
});

test.each([
  [
    'exercise',
    1,
    9,
    'Needs 2 more days with at least 20 minutes of exercise, logged in Standard mode.',
  ],
  ['morningLight', 9, 2, 'Needs 1 more day with no morning light, logged in Standard mode.'],
  [
    'morningLight',
    0,
    1,
    'Needs 3 more days with morning light and 2 more days with no morning light, logged in Standard mode.',
  ],
  [
    'caffeineSleep',
    3,
    2,
    'Needs 1 more day with no late caffeine, logged in Standard mode and followed by a check-in the next day.',
  ],
  [
    'caffeineSleepQuality',
    2,
    3,
    'Needs 1 more day with caffeine after 14:00, logged in Standard mode and followed by a Deep check-in the next day.',
  ],
] as const)(
  'says what %s needs after %i and %i days',
  async (patternId, withCount, withoutCount, expectedText) => {
    await renderCard(patternId, {
      kind: 'insufficient',
      withHabit: { dayCount: withCount },
      withoutHabit: { dayCount: withoutCount },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
