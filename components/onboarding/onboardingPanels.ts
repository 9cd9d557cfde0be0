import type { ComponentType } from 'react';

import { PatternExample } from './PatternExample';
import { PrivacySummary } from './PrivacySummary';
import { RatingExample } from './RatingExample';

interface OnboardingPanel {
  title: string;
  message: string;
  Illustration: ComponentType;
}

export const ONBOARDING_PANELS: OnboardingPanel[] = [
  {
    title: 'Two minutes a day',
    message: 'Note how you slept and how you felt. Go deeper on days when you have the time.',
    Illustration: RatingExample,
  },
  {
    title: 'See what goes with your good days',
    message:
      'After 14 check-ins you’ll see when your energy peaks and how your habits line up with it.',
    Illustration: PatternExample,
  },
  {
    title: 'It stays on your phone',
    message:
      'Your check-ins leave this phone only when you export them. An export is your only backup, and the way to a new phone.',
    Illustration: PrivacySummary,
  },
];
