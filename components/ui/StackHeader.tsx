import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { closeScreen } from '@/lib/utils/navigation';

import { IconButton } from './IconButton';
import { SplitRow } from './SplitRow';
import { Typography } from './Typography';

const EXIT_BUTTONS = {
  close: { icon: 'close', label: 'Close' },
  back: { icon: 'chevron-back', label: 'Back' },
} as const;

interface StackHeaderProps {
  title: string;
  exit: keyof typeof EXIT_BUTTONS;
  trailing?: ReactNode;
}

export function StackHeader({ title, exit, trailing }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={closeScreen} />
      <SplitRow style={styles.content}>
        <Typography variant="heading" role="heading" isCompact>
          {title}
        </Typography>
        {trailing}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  content: { flex: 1 },
});
