import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { FadeIn } from './FadeIn';
import { Typography } from './Typography';

/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 92;

export function Toast({ message }: { message: string }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <FadeIn style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        accessible
        role="alert"
        style={[styles.toast, { backgroundColor: colors.toastBackground }]}
      >
        <Typography variant="detail" weight="medium" color="toastText" align="center">
          {message}
        </Typography>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
