import { pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

export const HISTORY_STATES: ScreenState[] = [
  { name: 'history-empty', url: '/history?scenario=empty', expectedText: 'No check-ins yet' },
  { name: 'history-list', url: '/history?scenario=locked', expectedText: 'Add a missed day' },
  { name: 'history-list-long', url: '/history?scenario=ten-years', expectedText: 'Last week' },
  {
    name: 'history-delete',
    url: '/history?scenario=locked',
    prepare: (page) => pressButton(page, 'Delete Sunday 10 January'),
    expectedText: 'Delete this check-in?',
  },
  {
    name: 'history-loading',
    url: '/history?scenario=locked',
    faults: { pendingStatements: 'json_group_array' },
    expectedText: 'Loading',
  },
  {
    name: 'history-error',
    url: '/history?scenario=locked',
    faults: { failingStatements: 'DESC LIMIT \\?' },
    expectedText: 'Try again',
  },
];
