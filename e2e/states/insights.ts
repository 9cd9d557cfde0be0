import { pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

export const INSIGHTS_STATES: ScreenState[] = [
  { name: 'insights-empty', url: '/insights?scenario=empty', expectedText: '14 check-ins to go' },
  { name: 'insights-locked', url: '/insights?scenario=locked', expectedText: '8 more check-ins' },
  {
    name: 'insights-just-unlocked',
    url: '/insights?scenario=just-unlocked',
    expectedText: 'to see your trend',
  },
  { name: 'insights-full', url: '/insights?scenario=sixty-days', expectedText: 'Early hint' },
  { name: 'insights-ten-years', url: '/insights?scenario=ten-years', expectedText: 'Consistent' },
  {
    name: 'insights-quick-only',
    url: '/insights?scenario=quick-only',
    expectedText: 'Highest energy over 30 check-ins',
  },
  {
    name: 'insights-night-shift',
    url: '/insights?scenario=night-shift',
    expectedText: 'count as late at night',
  },
  {
    name: 'insights-dispersed-peaks',
    url: '/insights?scenario=dispersed-peaks',
    expectedText: 'Your peak varies a lot',
  },
  {
    name: 'insights-identical-days',
    url: '/insights?scenario=identical-days',
    expectedText: 'Morning, afternoon and evening',
  },
  {
    name: 'insights-future-dated',
    url: '/insights?scenario=future-dated',
    expectedText: 'dated after today',
  },
  {
    name: 'insights-help',
    url: '/insights?scenario=sixty-days',
    prepare: (page) => pressButton(page, 'How to read these'),
    expectedText: 'Got it',
  },
  {
    name: 'insights-loading',
    url: '/insights?scenario=locked',
    faults: { pendingStatements: 'count\\(\\*\\)' },
    expectedText: 'Loading',
  },
  {
    name: 'insights-error',
    url: '/insights?scenario=locked',
    faults: { failingStatements: 'count\\(\\*\\)' },
    expectedText: 'Try again',
  },
];
