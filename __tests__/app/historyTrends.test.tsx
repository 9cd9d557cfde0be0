import { screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import type { CheckIn } from '@/lib/domain/checkIn';

import {
  layOutViews,
  logQuickCheckIn,
  pressButton,
  pressRadio,
  pressTab,
} from '../support/actions';
import { createCheckIn, createConsecutiveCheckIns, STANDARD_ANSWERS } from '../support/checkIns';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';

async function openTrends(checkIns: CheckIn[]) {
  const app = await renderApp({ url: '/history', checkIns });
  await pressRadio('Trends');
  return app;
}

const getChart = (name: string | RegExp) => screen.getByRole('img', { name });

describe('charts', () => {
  test('Quick check-ins give four charts and none for stress', async () => {
    await openTrends([createCheckIn(TODAY)]);

    expect(screen.getAllByRole('img', { name: /^(Sleep|Energy|Mood|Focus),/ })).toHaveLength(4);
    expect(screen.queryByText('Stress')).toBeNull();
  });

  test('stress counts only the days on which it was logged', async () => {
    await openTrends([createCheckIn(YESTERDAY, STANDARD_ANSWERS), createCheckIn(TODAY)]);

    expect(getChart('Stress, logged on 1 of the last 7 days. Average 2 of 5.')).toBeOnTheScreen();
  });

  test('a chart speaks its coverage, average, extremes and moving average', async () => {
    await openTrends([
      createCheckIn('2026-01-01'),
      ...createConsecutiveCheckIns(3, YESTERDAY, { wakeTime: '06:00' }),
      createCheckIn(TODAY, { wakeTime: '08:00' }),
    ]);

    expect(
      getChart(
        'Sleep, logged on 4 of the last 30 days. Average 7.5 hours. Lowest 7 hours, highest 9 hours. ' +
          'The 7-day average starts at 7 hours and ends at 7.5 hours.',
      ),
    ).toBeOnTheScreen();
  });

  test('the sleep axis extends to a long night', async () => {
    await openTrends([
      createCheckIn(YESTERDAY),
      createCheckIn(TODAY, { bedTime: '20:00', wakeTime: '08:30' }),
    ]);

    expect(screen.getByText('13 h')).toBeOnTheScreen();
  });

  test('a year of five metrics is three SVG paths a chart', async () => {
    await openTrends(createConsecutiveCheckIns(400, TODAY, STANDARD_ANSWERS));

    await pressRadio('Year');
    await layOutViews();

    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(15);
  });

  test('the footnote says when the line appears while there is none', async () => {
    await openTrends([createCheckIn(TODAY)]);

    expect(screen.getByText(/appears as a line after a few days in a row/)).toBeOnTheScreen();
  });

  test('a new check-in shows on return to Trends', async () => {
    await openTrends([createCheckIn(YESTERDAY)]);
    await pressTab('Today');

    await logQuickCheckIn();
    await pressTab('History');

    expect(getChart(/^Mood, logged on 2 of/)).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test.each([
    ['30 days', 30],
    ['90 days', 90],
    ['Year', 365],
  ])('%s covers %i days', async (periodLabel, dayCount) => {
    await openTrends(createConsecutiveCheckIns(400, TODAY));

    await pressRadio(periodLabel);

    expect(
      getChart(new RegExp(`^Mood, logged on ${dayCount} of the last ${dayCount} days`)),
    ).toBeOnTheScreen();
  });

  test('a history shorter than the period says that it is shown whole', async () => {
    await openTrends(createConsecutiveCheckIns(12, TODAY));

    expect(screen.getByText(/^This is your whole history so far/)).toBeOnTheScreen();
  });
});

describe('a period without a check-in', () => {
  test('names the latest check-in', async () => {
    await openTrends([createCheckIn('2026-04-01'), createCheckIn('2026-06-04')]);

    expect(screen.getByText(/^Your latest was on Wednesday 1 April\./)).toBeOnTheScreen();
  });

  test('offers the shortest period that has a check-in', async () => {
    await openTrends([createCheckIn('2026-01-15')]);

    await pressButton('Show the last year');

    expect(getChart(/^Mood, logged on 1 of/)).toBeOnTheScreen();
  });

  test('offers no other period when the latest check-in is over a year old', async () => {
    await openTrends([createCheckIn('2024-01-15')]);

    expect(screen.queryByRole('button', { name: /^Show the last/ })).toBeNull();
  });

  test('starts a check-in for today', async () => {
    await openTrends([createCheckIn('2026-04-01')]);

    await pressButton('Start a check-in');

    expect(screen).toHavePathnameWithParams('/check-in?date=2026-06-03&mode=quick');
  });

  test('explains a history that is all after today', async () => {
    await openTrends([createCheckIn('2026-06-04')]);

    expect(screen.getByText(/^A check-in dated after today/)).toBeOnTheScreen();
  });
});

test('Try again loads the period that failed to load', async () => {
  const { database } = await openTrends(createConsecutiveCheckIns(40, TODAY));
  database.failStatements(/BETWEEN/);
  await pressRadio('90 days');
  database.clearFaults();

  await pressButton('Try again');

  expect(getChart(/^Mood, logged on 40 of/)).toBeOnTheScreen();
});
