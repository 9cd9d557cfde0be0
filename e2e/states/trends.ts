import type { ScreenState } from '../support/screenState';

export const TRENDS_STATES: ScreenState[] = [];
