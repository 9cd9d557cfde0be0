import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  advanceOnboarding,
  answerQuiz,
  chooseFile,
  fillQuickFields,
  pressButton,
  pressRadio,
  pressTab,
  typeDeleteConfirmation,
} from './support/actions';
import { expect, test } from './support/test';

/** Runs on the persistent database, from a first launch. */
async function skipOnboardingAndCheckIn(page: Page) {
  await page.goto('/');
  await advanceOnboarding(page, 3);
  await pressButton(page, 'Skip');
  await pressButton(page, /^Quick check-in/);
  await fillQuickFields(page);
  await pressButton(page, 'Save');
  await expect(page.getByText('Checked in')).toBeVisible();
}

test('keeps a saved check-in after a reload', async ({ page }) => {
  await skipOnboardingAndCheckIn(page);

  await page.reload();

  await expect(page.getByRole('img', { name: 'Streak, 1 of 21 days' })).toBeVisible();
  await pressTab(page, 'History');
  await expect(page.getByText('Sleep 7.5 h')).toBeVisible();
});

test('restores an export after deleting all data', async ({ page }) => {
  await skipOnboardingAndCheckIn(page);
  await pressButton(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export JSON/),
  ]);
  await typeDeleteConfirmation(page);
  await pressButton(page, 'Delete');
  await expect(page.getByRole('img', { name: 'Streak, 0 of 21 days' })).toBeVisible();

  await pressTab(page, 'History');
  await pressButton(page, 'Restore from an export');
  await chooseFile(page, await readFile(await download.path(), 'utf8'));
  await pressButton(page, 'Restore');
  await pressButton(page, 'See my history');

  await expect(page.getByText('Sleep 7.5 h')).toBeVisible();
});

test('goes from onboarding through the quiz to Today', async ({ page }) => {
  await page.goto('/');
  await advanceOnboarding(page, 3);
  await pressButton(page, 'Take chronotype quiz');

  await answerQuiz(page, [2, 2, 0, 2, 2]);
  await pressButton(page, 'Save result');
  await pressButton(page, 'Use 22:00');

  await expect(page.getByText('Your day as a Wolf')).toBeVisible();
});

test.describe('appearance', () => {
  const DARK_TEXT_COLOR = 'rgb(230, 234, 230)';

  test('System follows the device live', async ({ page }) => {
    await page.goto('/settings?scenario=empty');
    const heading = page.getByRole('heading', { name: 'Settings' });
    await expect(heading).not.toHaveCSS('color', DARK_TEXT_COLOR);

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(heading).toHaveCSS('color', DARK_TEXT_COLOR);
  });

  test('Dark overrides a light device', async ({ page }) => {
    await page.goto('/settings?scenario=empty');

    await pressRadio(page, 'Dark');

    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      DARK_TEXT_COLOR,
    );
  });
});
