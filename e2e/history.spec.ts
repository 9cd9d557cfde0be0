import type { Page } from '@playwright/test';

import { pressTab } from './support/actions';
import { expect, test } from './support/test';

async function scrollToNovember(page: Page) {
  await page.clock.install({ time: '2027-01-11T12:00:00Z' });
  await page.goto('/history?scenario=ten-years');
  await expect(async () => {
    await page.getByTestId('check-in list').evaluate((list) => (list.scrollTop += 300));
    await expect(page.getByRole('button', { name: /^Sunday 15 November/ })).toBeInViewport({
      timeout: 100,
    });
  }).toPass({ intervals: [50] });
}

test('keeps the month heading in view while scrolling', async ({ page }) => {
  await scrollToNovember(page);

  await expect(page.getByRole('heading', { name: 'November 2026' })).toBeInViewport();
});

test('pressing the selected tab returns to the newest check-in', async ({ page }) => {
  await scrollToNovember(page);

  await pressTab(page, 'History');

  await expect(page.getByRole('button', { name: /^Monday 11 January/ })).toBeInViewport();
});
