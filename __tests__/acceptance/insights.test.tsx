import { screen } from 'expo-router/testing-library';

import { logQuickCheckIn, pressTab } from '../support/actions';
import { createConsecutiveCheckIns } from '../support/checkIns';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';

test('acceptance 5: the 14th check-in unlocks a heatmap of 7 columns and 3 rows', async () => {
  await renderApp({ checkIns: createConsecutiveCheckIns(13, YESTERDAY) });
  await pressTab('Insights');
  expect(screen.getByText('13 / 14')).toBeOnTheScreen();

  await pressTab('Today');
  await logQuickCheckIn();
  await pressTab('Insights');

  expect(screen.queryByText('13 / 14')).toBeNull();
  for (const daypart of ['morning', 'afternoon', 'evening']) {
    const rowCells = screen.getAllByRole('img', { name: new RegExp(`day ${daypart}, \\d of 5$`) });
    expect(rowCells).toHaveLength(7);
  }
  expect(screen.getByRole('img', { name: 'Wednesday morning, 4 of 5' })).toBeOnTheScreen();
});

test('acceptance 6: 14 wake times of 07:00 score 100 for consistency', async () => {
  await renderApp({ checkIns: createConsecutiveCheckIns(14, TODAY, { wakeTime: '07:00' }) });

  await pressTab('Insights');

  expect(screen.getByText('100 / 100')).toBeOnTheScreen();
});
