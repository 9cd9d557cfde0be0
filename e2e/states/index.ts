import { CALENDAR_STATES } from './calendar';
import { CHECK_IN_STATES } from './checkIn';
import { HISTORY_STATES } from './history';
import { INSIGHTS_STATES } from './insights';
import { LAUNCH_STATES } from './launch';
import { TODAY_STATES } from './today';
import { TRENDS_STATES } from './trends';

export const SCREEN_STATES = [
  ...LAUNCH_STATES,
  ...TODAY_STATES,
  ...CHECK_IN_STATES,
  ...HISTORY_STATES,
  ...CALENDAR_STATES,
  ...TRENDS_STATES,
  ...INSIGHTS_STATES,
];
