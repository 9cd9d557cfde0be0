import type { ScreenState } from '../support/screenState';

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-error',
    url: '/?scenario=empty',
    faults: { failingStatements: 'user_version' },
    expectedText: 'Could not open your data',
  },
  { name: 'launch-unknown-link', url: '/unknown?scenario=empty', expectedText: 'Nothing here' },
];
