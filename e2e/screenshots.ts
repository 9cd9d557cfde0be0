import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { applyFontScale } from './support/fontScale';
import { openScreenState } from './support/screenState';
import { test } from './support/test';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LOCALES_BY_HOUR_CYCLE = { '24h': 'en-GB', '12h': 'en-US' };
const MAX_SCREENSHOT_HEIGHT = 3600;

const VARIANTS = [
  ...(['light', 'dark'] as const).flatMap((colorScheme) =>
    [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap((viewport) =>
      Object.entries(LOCALES_BY_HOUR_CYCLE).map(([hourCycle, locale]) => ({
        name: `${colorScheme}-${viewport.width}-${hourCycle}`,
        options: { colorScheme, viewport, locale },
        fontScale: 1,
      })),
    ),
  ),
  { name: 'large-text-320', options: { viewport: SMALL_VIEWPORT, locale: 'en-US' }, fontScale: 2 },
];

/** `onLayout` needs real frames, and then a timer of the paused clock. */
async function waitForLayout(page: Page) {
  await page.waitForTimeout(200);
  await page.clock.runFor(100);
}

/** Makes the viewport tall enough to show a scrolling screen whole. An overlay keeps the real size. */
async function extendViewport(page: Page) {
  if ((await page.locator('[role="dialog"], [role="alert"]').count()) > 0) return;
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('main div')]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_SCREENSHOT_HEIGHT),
  });
}

for (const { name, options, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state);
        await applyFontScale(page, fontScale);
        await waitForLayout(page);
        await extendViewport(page);
        await waitForLayout(page);
        await page.screenshot({ path: `screenshots/${name}/${state.name}.png` });
      });
    }
  });
}
