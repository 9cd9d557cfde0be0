import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Chart } from '@/components/ui/Chart';
import { Typography } from '@/components/ui/Typography';
import type { ColorName } from '@/lib/constants/colors';
import { SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';
import type { Measure } from '@/lib/utils/measures';

const BAR_HEIGHT = 10;
const MUTED_OPACITY = 0.45;

interface MeanBarsProps {
  bars: { label: string; detail?: string; mean: number; isMuted: boolean }[];
  measure: Measure;
  color: ColorName;
}

/** Labelled horizontal bars on one axis that starts at 0. */
export function MeanBars({ bars, measure, color }: MeanBarsProps): ReactElement {
  const colors = useColors();
  const axisMax = Math.max(measure.axisMax, ...bars.map(({ mean }) => mean));

  return (
    <View style={styles.bars}>
      {bars.map(({ label, detail, mean, isMuted }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}${detail ? `, ${detail}` : ''}, average ${measure.formatSpoken(mean)}`}
          style={styles.bar}
        >
          <View style={styles.labels}>
            <Typography variant="detail" isCompact>
              {label}
              {detail && (
                <Typography variant="detail" color="secondaryText" isCompact>
                  {` · ${detail.replace(' ', '\u00A0')}`}
                </Typography>
              )}
            </Typography>
            <Typography variant="detail" weight="semibold" isCompact style={styles.value}>
              {measure.format(mean)}
            </Typography>
          </View>
          <Chart height={BAR_HEIGHT}>
            {(width) => (
              <>
                <Rect
                  width={width}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={colors.controlBackground}
                />
                <Rect
                  width={(mean / axisMax) * width}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={colors[color]}
                  fillOpacity={isMuted ? MUTED_OPACITY : 1}
                />
              </>
            )}
          </Chart>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.md },
  bar: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flexShrink: 0 },
});
