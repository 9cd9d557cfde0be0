import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useColors } from '@/lib/hooks/useColors';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactElement {
  const colors = useColors();
  const label = `Page ${pageIndex + 1} of ${pageCount}`;
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: SPACING.xl, backgroundColor: colors.actionBackground }
              : { backgroundColor: colors.controlOutline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
