import { AxeBuilder } from '@axe-core/playwright';

import { SCREEN_STATES } from './states';
import { applyFontScale } from './support/fontScale';
import { findClippedTexts, findSmallTargets } from './support/layoutChecks';
import { openScreenState } from './support/screenState';
import { expect, test } from './support/test';

for (const state of SCREEN_STATES) {
  test.describe(state.name, () => {
    for (const colorScheme of ['light', 'dark'] as const) {
      test(`has no axe violation in ${colorScheme}`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openScreenState(page, state);
        await page.clock.resume();

        const { violations } = await new AxeBuilder({ page }).analyze();

        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        ).toEqual([]);
      });
    }

    test.describe('at 320 points', () => {
      test.use({ viewport: { width: 320, height: 568 }, locale: 'en-US' });

      test('has 44-point targets', async ({ page }) => {
        await openScreenState(page, state);

        expect(await findSmallTargets(page)).toEqual([]);
      });

      test('clips no text at 200% text size', async ({ page }) => {
        await openScreenState(page, state);
        await applyFontScale(page, 2);

        expect(await findClippedTexts(page)).toEqual([]);
      });
    });
  });
}
