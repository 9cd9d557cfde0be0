import { use, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TapGuard } from '@/components/ui/TapGuard';
import { Typography } from '@/components/ui/Typography';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/constants/layout';
import { ReduceMotionContext } from '@/lib/hooks/useMotion';

import { ONBOARDING_PANELS } from './onboardingPanels';
import { PageIndicator } from './PageIndicator';

interface OnboardingPagerProps {
  onTakeQuiz: () => void;
  onSkip: () => void;
}

export function OnboardingPager({ onTakeQuiz, onSkip }: OnboardingPagerProps): ReactElement {
  const isMotionReduced = use(ReduceMotionContext);
  const panelWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);

  function showNextPanel(): void {
    pagerRef.current?.scrollTo({ x: (panelIndex + 1) * panelWidth, animated: !isMotionReduced });
  }

  return (
    <>
      <View style={styles.brand}>
        <AppLogo size={28} borderRadius={SPACING.sm} />
        <Typography variant="heading" isCompact>
          Daycrest
        </Typography>
      </View>
      <ScrollView
        ref={pagerRef}
        testID="onboarding pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPanelIndex(Math.round(nativeEvent.contentOffset.x / panelWidth))
        }
      >
        {ONBOARDING_PANELS.map(({ title, message, Illustration }) => (
          <View key={title} style={{ width: panelWidth, height: '100%' }}>
            <ScrollContent style={styles.panel}>
              <Illustration />
              <Typography variant="title" role="heading" align="center" style={styles.title}>
                {title}
              </Typography>
              <Typography color="secondaryText" align="center">
                {message}
              </Typography>
            </ScrollContent>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PageIndicator pageIndex={panelIndex} pageCount={ONBOARDING_PANELS.length} />
        {panelIndex < ONBOARDING_PANELS.length - 1 ? (
          <Button label="Next" onPress={showNextPanel} isCompact />
        ) : (
          <TapGuard style={styles.buttons}>
            <Button label="Take chronotype quiz" onPress={onTakeQuiz} isCompact />
            <Button variant="secondary" label="Skip" onPress={onSkip} isCompact />
          </TapGuard>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  panel: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  title: { marginTop: SPACING.lg },
  buttons: { gap: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
