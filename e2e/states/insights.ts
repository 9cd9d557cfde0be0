import type { ScreenState } from '../support/screenState';

export const INSIGHTS_STATES: ScreenState[] = [];
