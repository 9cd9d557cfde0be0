import type { Page } from '@playwright/test';

import { pressButton, pressTab } from './support/actions';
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

test('unmounts the rows that are far above the viewport', async ({ page }) => {
  await scrollToNovember(page);

  await expect(async () => {
    await page.getByTestId('check-in list').evaluate((list) => (list.scrollTop += 1500));
    await expect(page.getByRole('heading', { name: 'June 2026' })).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await expect.poll(() => page.getByRole('button', { name: /^Delete / }).count()).toBeLessThan(100);
});

test('a press on the backdrop cancels the delete dialog', async ({ page }) => {
  await page.goto('/history?scenario=one-day');
  await pressButton(page, /^Delete /);
  await expect(page.getByText('Delete this check-in?')).toBeVisible();
  await expect(page.getByTestId('tap guard')).toHaveCount(0);

  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('1 check-in ·')).toBeVisible();
});
