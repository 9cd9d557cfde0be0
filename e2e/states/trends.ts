import type { Page } from '@playwright/test';

import { pressRadio } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const openTrends = (page: Page) => pressRadio(page, 'Trends');

function createChartState(scenario: string, periodLabel: string, dayCount: number): ScreenState {
  return {
    name: `trends-${scenario}-${periodLabel.toLowerCase().replace(' ', '-')}`,
    url: `/history?scenario=${scenario}`,
    prepare: async (page) => {
      await openTrends(page);
      await pressRadio(page, periodLabel);
    },
    expectedText: `of the last ${dayCount} days`,
  };
}

export const TRENDS_STATES: ScreenState[] = [
  createChartState('one-day', '30 days', 7),
  createChartState('five-days', '30 days', 7),
  createChartState('sixty-days', '30 days', 30),
  createChartState('quick-only', '30 days', 30),
  createChartState('ten-years', '90 days', 90),
  createChartState('ten-years', 'Year', 365),
  {
    name: 'trends-empty-period',
    url: '/history?scenario=five-days',
    prepare: async (page) => {
      await openTrends(page);
      await page.clock.setSystemTime('2027-03-01T12:00:00Z');
      await page.clock.runFor(60_000);
    },
    expectedText: 'Show the last 90 days',
  },
  {
    name: 'trends-loading',
    url: '/history?scenario=five-days',
    faults: { pendingStatements: 'WHERE date BETWEEN' },
    prepare: openTrends,
    expectedText: 'Loading',
  },
  {
    name: 'trends-error',
    url: '/history?scenario=five-days',
    faults: { failingStatements: 'WHERE date BETWEEN' },
    prepare: openTrends,
    expectedText: 'Try again',
  },
];
