import type { ScreenState } from '../support/screenState';

export const CALENDAR_STATES: ScreenState[] = [];
