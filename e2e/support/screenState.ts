import { expect, type Page } from '@playwright/test';

import type { PreviewFaults } from '@/dev/browser/previewFaults';

/** One state of one screen. The screenshots and the accessibility tests both visit each state. */
export interface ScreenState {
  name: string;
  url: string;
  /** The local time of day on Monday 2027-01-11. */
  time?: string;
  /** Active from launch. */
  faults?: PreviewFaults;
  prepare?: (page: Page) => Promise<unknown>;
  /** Text, or an accessible label, that is visible once the state is reached. */
  expectedText: string | RegExp;
}

export async function openScreenState(page: Page, state: ScreenState) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: `2027-01-11T${state.time ?? '19:10'}:00Z` });
  await page.addInitScript(
    (previewFaults) => Object.assign(window, { previewFaults }),
    state.faults,
  );
  await page.goto(state.url);
  await state.prepare?.(page);
  const marker = page.getByText(state.expectedText).or(page.getByLabel(state.expectedText));
  await expect(marker.filter({ visible: true }).first()).toBeVisible();
  // Lets the spinner's delay and the chart layouts finish.
  await page.clock.runFor(400);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}
