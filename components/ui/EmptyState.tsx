import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { ScrollContent } from './ScrollContent';
import { Typography } from './Typography';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Has the screen reader speak the text, for an error or the result of an action. */
  isAnnounced?: boolean;
}

/** Fills a screen that has no content. `children` are the buttons that say what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  isAnnounced = false,
  children,
}: EmptyStateProps): ReactElement {
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);

  return (
    <ScrollContent style={styles.content}>
      {illustration}
      <View style={styles.text}>
        <Typography variant="heading" role="heading" aria-level={1} align="center">
          {title}
        </Typography>
        <Typography color="secondaryText" align="center">
          {message}
        </Typography>
      </View>
      <View style={styles.buttons}>{children}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  text: { gap: SPACING.sm, maxWidth: 310 },
  buttons: { gap: SPACING.xs, minWidth: 200, maxWidth: '100%' },
});
