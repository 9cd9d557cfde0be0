import { pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-error',
    url: '/?scenario=empty',
    faults: { failingStatements: 'user_version' },
    expectedText: 'Could not open your data',
  },
  { name: 'launch-unknown-link', url: '/unknown?scenario=empty', expectedText: 'Nothing here' },
  {
    name: 'launch-newer-database',
    url: '/?scenario=empty',
    faults: { isDatabaseNewer: true },
    expectedText: 'Daycrest needs an update',
  },
  {
    name: 'launch-crash',
    url: '/check-in?scenario=empty',
    faults: { isPickerBroken: true },
    prepare: (page) => pressButton(page, /^Bedtime/),
    expectedText: 'Something went wrong',
  },
];
