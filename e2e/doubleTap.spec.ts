import type { Locator, Page } from '@playwright/test';

import { advanceOnboarding, answerQuiz } from './support/actions';
import { expect, test } from './support/test';

async function getCenter(control: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/** The clock is paused, so exactly 150 ms pass. The second tap repeats the first by default. */
async function doubleTap(page: Page, control: Locator, nextText: string, secondControl?: Locator) {
  await control.hover();
  const firstPoint = await getCenter(control);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.mouse.click(...firstPoint);
  await expect(page.getByText(nextText)).toBeAttached();
  await page.clock.runFor(150);
  await page.mouse.click(...(secondControl ? await getCenter(secondControl) : firstPoint));
  await page.clock.runFor(1000);
  await page.clock.resume();
  await page.waitForTimeout(500);
}

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: '2027-01-11T12:00:00Z' });
});

test('a double tap on a row’s delete button does not dismiss its dialog', async ({ page }) => {
  await page.goto('/history?scenario=one-day');

  await doubleTap(page, page.getByRole('button', { name: /^Delete / }), 'Delete this check-in?');

  await expect(page.getByText('Delete this check-in?')).toBeVisible();
});

test('a second tap that lands on the dialog’s Delete button deletes nothing', async ({ page }) => {
  await page.goto('/history?scenario=one-day');
  const dialogButton = page.getByRole('button', { name: 'Delete', exact: true });

  await doubleTap(
    page,
    page.getByRole('button', { name: /^Delete / }),
    'Delete this check-in?',
    dialogButton,
  );

  await expect(page.getByText('Delete this check-in?')).toBeVisible();
});

test('a double tap on Next does not skip the last onboarding panel', async ({ page }) => {
  await page.goto('/?scenario=first-launch');
  await advanceOnboarding(page, 2);

  await doubleTap(page, page.getByRole('button', { name: 'Next' }), 'Take chronotype quiz');

  await expect(page.getByLabel('Page 3 of 3')).toBeVisible();
});

test('a double tap on the last Next does not save the quiz result', async ({ page }) => {
  await page.goto('/quiz?scenario=empty');
  await answerQuiz(page, [1, 1, 1, 1]);
  await page.getByRole('radio').first().click();

  await doubleTap(page, page.getByRole('button', { name: 'Next' }), 'Save result');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
