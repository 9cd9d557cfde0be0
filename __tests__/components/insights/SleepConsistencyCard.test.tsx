import { screen } from '@testing-library/react-native';

import { SleepConsistencyCard } from '@/components/insights/SleepConsistencyCard';
import { computeSleepConsistency } from '@/lib/domain/insights/sleepConsistency';

import { createNewestFirst, repeat } from '../../support/insightData';
import { renderInsight } from '../../support/renderInsight';

const REGULAR_TIMES = repeat(14, '07:00');
const VARIED_TIMES = repeat(7, ['06:30', '07:30']).flat();

function renderCard(wakeTimes: string[]) {
  const checkIns = createNewestFirst(wakeTimes.map((wakeTime) => ({ wakeTime })));
  return renderInsight(<SleepConsistencyCard insight={computeSleepConsistency(checkIns)} />);
}

test('describes the mean and the deviation', async () => {
  await renderCard(VARIED_TIMES);

  expect(screen.getByText('You wake around 07:00, give or take 30 min')).toBeOnTheScreen();
});

test('omits a deviation of 0', async () => {
  await renderCard(REGULAR_TIMES);

  expect(screen.getByText('You wake around 07:00 every day')).toBeOnTheScreen();
});

test('explains the 04:00 rule in place of the mean when times fall on both sides', async () => {
  await renderCard(repeat(7, ['03:50', '04:10']).flat());

  expect(screen.getByText('Times before 04:00 count as late at night')).toBeOnTheScreen();
  expect(screen.queryByText(/You wake around/)).toBeNull();
});

test('speaks the chart’s values', async () => {
  await renderCard(VARIED_TIMES);

  expect(screen.getByRole('img')).toHaveAccessibleName(/^Wake times, oldest first: 07:30, 06:30, /);
});

test.each([
  ['Up 33 on the 14 check-ins before', REGULAR_TIMES, VARIED_TIMES],
  ['Down 33 on the 14 check-ins before', VARIED_TIMES, REGULAR_TIMES],
  ['Same as the 14 check-ins before', VARIED_TIMES, VARIED_TIMES],
  ['Log your wake time in any mode on 14 more days to see your trend.', VARIED_TIMES, []],
])('shows the trend as "%s"', async (expectedText, latestTimes, previousTimes) => {
  await renderCard([...latestTimes, ...previousTimes]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
