import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';
import type { Statistic } from '@/lib/utils/checkInStatistics';

import { Typography } from './Typography';

export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, spokenValue }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${spokenValue}`}
          style={[styles.cell, index > 0 && { borderLeftWidth: 1, borderColor: colors.divider }]}
        >
          <Typography variant="heading" align="center" isCompact>
            {value}
          </Typography>
          <Typography variant="caption" color="secondaryText" align="center" isCompact>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  cell: { flex: 1, paddingHorizontal: 2 },
});
