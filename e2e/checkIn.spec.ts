import { fillQuickFields, pressButton, pressRadio } from './support/actions';
import { expect, test } from './support/test';

test('sets a rating by dragging its slider', async ({ page }) => {
  await page.goto('/check-in?scenario=empty');
  const slider = page.getByTestId('Morning energy slider');

  await slider.dragTo(slider, {
    sourcePosition: { x: 15, y: 18 },
    targetPosition: { x: 235, y: 18 },
  });

  await expect(page.getByRole('radio', { name: /^Morning energy, 4/ })).toBeChecked();
});

test('scrolls to the first invalid field', async ({ page }) => {
  await page.goto('/check-in?scenario=empty');
  await fillQuickFields(page);
  await pressRadio(page, 'Deep');

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter 0 to 15 drinks')).toBeInViewport();
});

test('"Fix times" scrolls to the sleep times', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/check-in?scenario=empty');
  await fillQuickFields(page, '08:00', '07:00');
  await pressButton(page, 'Save');

  await pressButton(page, 'Fix times');

  await expect(page.getByRole('button', { name: /^Bedtime/ })).toBeInViewport();
});
