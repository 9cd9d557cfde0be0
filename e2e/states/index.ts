import { CALENDAR_STATES } from './calendar';
import { CHECK_IN_STATES } from './checkIn';
import { HISTORY_STATES } from './history';
import { INSIGHTS_STATES } from './insights';
import { LAUNCH_STATES } from './launch';
import { ONBOARDING_STATES } from './onboarding';
import { QUIZ_STATES } from './quiz';
import { RESTORE_STATES } from './restore';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';
import { TRENDS_STATES } from './trends';

export const SCREEN_STATES = [
  ...LAUNCH_STATES,
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...CHECK_IN_STATES,
  ...HISTORY_STATES,
  ...CALENDAR_STATES,
  ...TRENDS_STATES,
  ...INSIGHTS_STATES,
  ...QUIZ_STATES,
  ...SETTINGS_STATES,
  ...RESTORE_STATES,
];
