import { expect, type Page } from '@playwright/test';

import { pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

async function deleteSunday(page: Page) {
  await pressButton(page, 'Delete Sunday 10 January');
  await pressButton(page, 'Delete');
}

async function scrollToFailingPage(page: Page) {
  await page.getByText('Last week').waitFor();
  await page.evaluate(() =>
    Object.assign(window, { previewFaults: { failingStatements: 'LIMIT' } }),
  );
  await expect(async () => {
    await page
      .getByTestId('check-in list')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport({
      ratio: 1,
      timeout: 300,
    });
  }).toPass();
}

export const HISTORY_STATES: ScreenState[] = [
  { name: 'history-empty', url: '/history?scenario=empty', expectedText: 'No check-ins yet' },
  { name: 'history-list', url: '/history?scenario=locked', expectedText: 'Add a missed day' },
  { name: 'history-list-long', url: '/history?scenario=ten-years', expectedText: 'Last week' },
  {
    name: 'history-delete',
    url: '/history?scenario=locked',
    prepare: (page) => pressButton(page, 'Delete Sunday 10 January'),
    expectedText: 'Delete this check-in?',
  },
  {
    name: 'history-loading',
    url: '/history?scenario=locked',
    faults: { pendingStatements: 'json_group_array' },
    expectedText: 'Loading',
  },
  {
    name: 'history-error',
    url: '/history?scenario=locked',
    faults: { failingStatements: 'DESC LIMIT \\?' },
    expectedText: 'Try again',
  },
  {
    name: 'history-deleted',
    url: '/history?scenario=locked',
    prepare: deleteSunday,
    expectedText: 'Check-in deleted',
  },
  {
    name: 'history-delete-error',
    url: '/history?scenario=locked',
    faults: { failingStatements: 'DELETE' },
    prepare: deleteSunday,
    expectedText: 'Could not delete',
  },
  {
    name: 'history-page-error',
    url: '/history?scenario=one-year',
    prepare: scrollToFailingPage,
    expectedText: 'Could not load older',
  },
];
