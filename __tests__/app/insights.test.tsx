import { screen } from 'expo-router/testing-library';

import { pressButton, pressTab } from '../support/actions';
import { createConsecutiveCheckIns } from '../support/checkIns';
import { WOLF_RESULT } from '../support/insightData';
import { renderApp, TODAY, type AppOptions } from '../support/renderApp';

const FOURTEEN_CHECK_INS = createConsecutiveCheckIns(14, TODAY);

function renderInsightsTab(options: AppOptions) {
  return renderApp({ url: '/insights', ...options });
}

test.each([
  [0, '14 check-ins to go'],
  [6, '8 more check-ins to go'],
  [13, '1 more check-in to go'],
])('with %i check-ins, says "%s"', async (count, expectedText) => {
  await renderInsightsTab({ checkIns: createConsecutiveCheckIns(count, TODAY) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the progress towards 14 while locked', async () => {
  await renderInsightsTab({ checkIns: createConsecutiveCheckIns(6, TODAY) });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 6, max: 14 });
});

test('locks again when a deletion leaves 13 check-ins', async () => {
  await renderInsightsTab({ checkIns: FOURTEEN_CHECK_INS });

  await pressTab('History');
  await pressButton('Delete Wednesday 3 June');
  await pressButton('Delete');
  await pressTab('Insights');

  expect(screen.getByText('13 / 14')).toBeOnTheScreen();
});

test('says what each card needs when all 14 check-ins are future-dated', async () => {
  await renderInsightsTab({ checkIns: createConsecutiveCheckIns(14, '2026-06-17') });

  expect(screen.getByText(/^Log peak time in Deep mode on 5 more days/)).toBeOnTheScreen();
  expect(screen.getByText(/dated after today count once their day comes/)).toBeOnTheScreen();
  expect(screen.getByText(/^Log your energy today/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Needs 3 more days .+ and 3 more days /)).toHaveLength(4);
});

test('moves the heatmap on at midnight', async () => {
  const { advanceMinutes } = await renderInsightsTab({
    checkIns: FOURTEEN_CHECK_INS,
    now: `${TODAY}T23:59:00Z`,
  });

  await advanceMinutes(2);

  expect(screen.getByRole('img', { name: 'Thursday morning, no check-in' })).toBeOnTheScreen();
});

test('uses the saved chronotype’s caffeine cut-off in Patterns', async () => {
  await renderInsightsTab({ checkIns: FOURTEEN_CHECK_INS, chronotypeResults: [WOLF_RESULT] });

  expect(screen.getAllByText(/with caffeine after 15:00/)).toHaveLength(2);
});

test('explains both evidence labels in "How to read these"', async () => {
  await renderInsightsTab({ checkIns: FOURTEEN_CHECK_INS });

  await pressButton('How to read these');

  expect(screen.getByText('Consistent')).toBeOnTheScreen();
  expect(screen.getByText('Early hint')).toBeOnTheScreen();
});

test('closes "How to read these" with "Got it"', async () => {
  await renderInsightsTab({ checkIns: FOURTEEN_CHECK_INS });
  await pressButton('How to read these');

  await pressButton('Got it');

  expect(screen.queryByText('Early hint')).toBeNull();
});

test('recovers from a read error with "Try again"', async () => {
  const { database } = await renderApp({ checkIns: FOURTEEN_CHECK_INS });
  database.failStatements(/count\(\*\)/);
  await pressTab('Insights');
  database.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText('100 / 100')).toBeOnTheScreen();
});
