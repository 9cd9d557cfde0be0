import { pressButton, typeDeleteConfirmation } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const url = '/settings?scenario=sixty-days';

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', url, expectedText: 'Last export' },
  {
    name: 'settings-notifications-off',
    url: '/settings?scenario=empty',
    faults: { isPermissionDenied: true },
    expectedText: 'Notifications are off',
  },
  {
    name: 'settings-delete-all',
    url,
    prepare: typeDeleteConfirmation,
    expectedText: 'Delete all data?',
  },
  {
    name: 'settings-export-error',
    url,
    faults: { failingStatements: 'check_ins ORDER BY date$' },
    prepare: (page) => pressButton(page, /^Export JSON/),
    expectedText: 'Export not completed',
  },
  {
    name: 'settings-error',
    url,
    faults: { failingStatements: 'count\\(\\*\\) FROM check_ins' },
    expectedText: 'Try again',
  },
  {
    name: 'settings-loading',
    url,
    faults: { pendingStatements: 'count\\(\\*\\) FROM check_ins' },
    expectedText: 'Loading',
  },
  {
    name: 'settings-exported',
    url,
    prepare: (page) => pressButton(page, /^Export CSV/),
    expectedText: 'Export completed',
  },
  {
    name: 'settings-deleted',
    url,
    async prepare(page) {
      await typeDeleteConfirmation(page);
      await pressButton(page, 'Delete');
    },
    expectedText: 'All data deleted',
  },
];
