import type { ScreenState } from '../support/screenState';

export const TODAY_STATES: ScreenState[] = [
  { name: 'today-empty', url: '/?scenario=empty', time: '08:00', expectedText: 'No check-in yet' },
  { name: 'today-pending', url: '/?scenario=locked', expectedText: 'No check-in yet' },
  {
    name: 'today-late-night',
    url: '/?scenario=empty',
    time: '01:30',
    expectedText: 'Log Sunday instead',
  },
  { name: 'today-done', url: '/?scenario=sixty-days', time: '22:10', expectedText: 'Checked in' },
  {
    name: 'today-ten-years',
    url: '/?scenario=ten-years',
    time: '13:00',
    expectedText: 'Checked in',
  },
  { name: 'today-export-suggestion', url: '/?scenario=quick-only', expectedText: 'Export a copy' },
  { name: 'today-celebration', url: '/?scenario=celebration', expectedText: 'Three full weeks' },
  {
    name: 'today-loading',
    url: '/?scenario=empty',
    faults: { pendingStatements: 'json_group_array' },
    expectedText: 'Loading',
  },
  {
    name: 'today-error',
    url: '/?scenario=empty',
    faults: { failingStatements: 'json_group_array' },
    expectedText: 'Try again',
  },
];
