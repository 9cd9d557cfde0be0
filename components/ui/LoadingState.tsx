import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { FadeIn } from './FadeIn';

/** Most reads finish sooner, and a spinner that shows for one frame looks like a flicker. */
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactElement {
  const colors = useColors();
  return (
    <FadeIn
      accessible
      role="progressbar"
      aria-label="Loading"
      delayMs={SPINNER_DELAY_MS}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.actionBackground} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
