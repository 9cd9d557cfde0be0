import type { ReactElement } from 'react';

import { OnboardingPager } from '@/components/onboarding/OnboardingPager';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { useOnboardingCompletion } from '@/lib/hooks/useOnboardingCompletion';

export default function OnboardingRoute(): ReactElement {
  const completeOnboarding = useOnboardingCompletion();
  return (
    <ScreenContainer>
      <OnboardingPager
        onTakeQuiz={() => completeOnboarding('quiz')}
        onSkip={() => completeOnboarding('today')}
      />
    </ScreenContainer>
  );
}
