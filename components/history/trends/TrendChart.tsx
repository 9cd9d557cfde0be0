import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { Chart } from '@/components/ui/Chart';
import type { ColorName } from '@/lib/constants/colors';
import { SPACING } from '@/lib/constants/layout';
import type { TrendPeriod } from '@/lib/domain/trendPeriod';
import type { TrendSeries } from '@/lib/domain/trendSeries';
import { useColors } from '@/lib/hooks/useColors';
import { formatHours } from '@/lib/utils/numberFormat';

import { DateAxis } from './DateAxis';
import {
  computeTrendGeometry,
  listTickValues,
  PLOT_HEIGHT,
  PLOT_VERTICAL_INSET,
} from './trendGeometry';
import { formatTrendSummary } from './trendSummary';

interface TrendChartProps {
  series: TrendSeries;
  period: TrendPeriod;
  color: ColorName;
}

const DOT_OPACITY_BEHIND_LINE = 0.5;

/** Draws three SVG paths, however many days `period` has. */
export function TrendChart({ series, period, color }: TrendChartProps): ReactElement {
  const colors = useColors();
  const hasAverageLine = series.averageSegments.length > 0;

  function renderPaths(width: number): ReactElement {
    const geometry = computeTrendGeometry(series, period.dayCount, width);
    return (
      <>
        <Path d={geometry.gridPath} stroke={colors.divider} />
        <G fill="none" stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={geometry.dotsPath}
            strokeWidth={geometry.dotDiameter}
            strokeOpacity={hasAverageLine ? DOT_OPACITY_BEHIND_LINE : 1}
          />
          {hasAverageLine && <Path d={geometry.averagePath} strokeWidth={geometry.lineWidth} />}
        </G>
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatTrendSummary(series, period.dayCount)}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        {listTickValues(series).map((value) => (
          <View key={value} style={styles.tick}>
            <AxisLabel>{series.metric === 'sleep' ? formatHours(value) : String(value)}</AxisLabel>
          </View>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <Chart height={PLOT_HEIGHT}>{renderPaths}</Chart>
        <DateAxis period={period} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.xs, marginTop: -SPACING.xs },
  valueAxis: { height: PLOT_HEIGHT, minWidth: SPACING.xl, justifyContent: 'space-between' },
  tick: { height: 2 * PLOT_VERTICAL_INSET, justifyContent: 'center' },
  plotColumn: { flex: 1 },
});
