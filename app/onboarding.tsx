import type { ReactElement } from 'react';

import { OnboardingPager } from '@/components/onboarding/OnboardingPager';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { useOnboardingCompletion } from '@/lib/hooks/useOnboardingCompletion';
import { useSettingsQuery } from '@/lib/hooks/useSettings';

export default function OnboardingRoute(): ReactElement {
  const settingsQuery = useSettingsQuery();
  const completeOnboarding = useOnboardingCompletion();
  return (
    <ScreenContainer>
      <QueryContent query={settingsQuery}>
        {() => (
          <OnboardingPager
            onTakeQuiz={() => completeOnboarding('quiz')}
            onSkip={() => completeOnboarding('today')}
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
