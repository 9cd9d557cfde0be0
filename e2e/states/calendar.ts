import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const openCalendar = (page: Page) => pressRadio(page, 'Calendar');

async function openMonthPicker(page: Page) {
  await openCalendar(page);
  await pressButton(page, /choose a month$/);
}

export const CALENDAR_STATES: ScreenState[] = [
  ...['one-day', 'five-days', 'ten-years'].map((scenario) => ({
    name: `calendar-${scenario}`,
    url: `/history?scenario=${scenario}`,
    prepare: openCalendar,
    expectedText: 'Average energy',
  })),
  {
    name: 'calendar-sixty-days',
    url: '/history?scenario=sixty-days',
    prepare: async (page) => {
      await openCalendar(page);
      await pressButton(page, 'Previous month');
      await pressRadio(page, 'Mood');
    },
    expectedText: 'Thursday 31 December 2026',
  },
  {
    name: 'calendar-empty-month',
    url: '/history?scenario=five-days',
    prepare: async (page) => {
      await openCalendar(page);
      await page.clock.fastForward(24 * 24 * 3_600_000);
    },
    expectedText: 'Average energy, none',
  },
  {
    name: 'calendar-month-picker',
    url: '/history?scenario=sixty-days',
    prepare: openMonthPicker,
    expectedText: 'Go to month',
  },
  {
    name: 'calendar-month-picker-ten-years',
    url: '/history?scenario=ten-years',
    prepare: async (page) => {
      await openMonthPicker(page);
      await pressRadio(page, '2019');
    },
    expectedText: 'March 2019',
  },
  {
    name: 'calendar-loading',
    url: '/history?scenario=five-days',
    faults: { pendingStatements: 'WHERE date BETWEEN' },
    prepare: openCalendar,
    expectedText: 'Loading',
  },
  {
    name: 'calendar-error',
    url: '/history?scenario=five-days',
    faults: { failingStatements: 'WHERE date BETWEEN' },
    prepare: openCalendar,
    expectedText: 'Try again',
  },
];
