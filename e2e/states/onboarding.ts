import { advanceOnboarding } from '../support/actions';
import type { ScreenState } from '../support/screenState';

export const ONBOARDING_STATES: ScreenState[] = [1, 2, 3].map((pageNumber) => ({
  name: `onboarding-${pageNumber}`,
  url: '/?scenario=first-launch',
  prepare: (page) => advanceOnboarding(page, pageNumber),
  expectedText: `Page ${pageNumber} of 3`,
}));
