import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function pickValue(page: Page, fieldLabel: string, value: string) {
  await pressButton(page, new RegExp(`^${fieldLabel},`));
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
  await expect(page.getByLabel('Picker value')).toBeHidden();
}

export async function rateQuickFields(page: Page) {
  await pressRadio(page, /^Morning energy, 4/);
  await pressRadio(page, /^Afternoon energy, 2/);
  await pressRadio(page, /^Evening energy, 3/);
  await pressRadio(page, /^Mood, 4/);
  await pressRadio(page, /^Focus, 3/);
}

export async function fillQuickFields(page: Page, bedTime = '23:30', wakeTime = '07:00') {
  await pickValue(page, 'Bedtime', bedTime);
  await pickValue(page, 'Wake time', wakeTime);
  await rateQuickFields(page);
}

export async function advanceOnboarding(page: Page, pageNumber: number) {
  for (let nextNumber = 2; nextNumber <= pageNumber; nextNumber++) {
    await pressButton(page, 'Next');
    await expect(page.getByLabel(`Page ${nextNumber} of 3`)).toBeVisible();
  }
}

export async function answerQuiz(page: Page, answers: number[]) {
  for (const [index, answer] of answers.entries()) {
    await expect(page.getByText(`${index + 1} of 5`)).toBeVisible();
    await page.getByRole('radio').nth(answer).click();
    await pressButton(page, 'Next');
  }
}

export async function chooseFile(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'checkins.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function typeDeleteConfirmation(page: Page) {
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
}
