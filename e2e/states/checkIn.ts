import type { Page } from '@playwright/test';

import { fillQuickFields, pressButton, pressRadio, rateQuickFields } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const FORM_URL = '/check-in?scenario=locked';

async function saveQuickCheckIn(page: Page, bedTime?: string) {
  await fillQuickFields(page, bedTime);
  await pressButton(page, 'Save');
}

export const CHECK_IN_STATES: ScreenState[] = [
  { name: 'check-in-new', url: FORM_URL, expectedText: 'Same as last time' },
  {
    name: 'check-in-deep',
    url: `${FORM_URL}&mode=deep`,
    async prepare(page) {
      await fillQuickFields(page);
      await page.getByRole('textbox', { name: 'Caffeine drinks' }).fill('2');
      await pressRadio(page, 'Yes');
      await pressRadio(page, '30 minutes');
      await pressRadio(page, 'Mild slump');
      await pressButton(page, 'Add a note');
      await page.getByRole('textbox', { name: 'Note' }).fill('Long walk after lunch.');
    },
    expectedText: 'Slump time',
  },
  {
    name: 'check-in-invalid',
    url: `${FORM_URL}&mode=deep`,
    prepare: (page) => pressButton(page, 'Save'),
    expectedText: 'Add bedtime',
  },
  {
    name: 'check-in-locked-date',
    url: '/check-in?scenario=one-year&date=2026-11-04',
    expectedText: 'Tuesday night’s sleep',
  },
  {
    name: 'check-in-late-night',
    url: '/check-in?scenario=empty',
    time: '01:30',
    expectedText: 'Log Sunday instead',
  },
  {
    name: 'check-in-picker',
    url: FORM_URL,
    prepare: (page) => pressButton(page, /^Bedtime/),
    expectedText: 'Picker value',
  },
  {
    name: 'check-in-discard',
    url: FORM_URL,
    async prepare(page) {
      await rateQuickFields(page);
      await pressButton(page, 'Cancel');
    },
    expectedText: 'Discard your changes?',
  },
  {
    name: 'check-in-sleep-warning',
    url: FORM_URL,
    prepare: (page) => saveQuickCheckIn(page, '08:00'),
    expectedText: 'Save anyway',
  },
  {
    name: 'check-in-saved',
    url: FORM_URL,
    prepare: saveQuickCheckIn,
    expectedText: 'Checked in',
  },
  {
    name: 'check-in-save-error',
    url: FORM_URL,
    faults: { failingStatements: 'INSERT INTO check_ins' },
    prepare: saveQuickCheckIn,
    expectedText: 'Could not save, try again',
  },
  {
    name: 'check-in-read-error',
    url: FORM_URL,
    faults: { failingStatements: 'DESC LIMIT \\?' },
    expectedText: 'Try again',
  },
  {
    name: 'check-in-unavailable-date',
    url: `${FORM_URL}&date=2026-01-01`,
    expectedText: 'No check-in on that day',
  },
];
