import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { Chart } from '@/components/ui/Chart';
import { SPACING } from '@/lib/constants/layout';
import { toClockTime } from '@/lib/domain/clockTime';
import type { ConsistencyScore } from '@/lib/domain/insights/sleepConsistency';
import { useColors } from '@/lib/hooks/useColors';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';
import { createLinearScale } from '@/lib/utils/linearScale';

import { createTimeAxis } from './timeAxis';

const TICK_COUNT = 3;
const TICK_ROW_HEIGHT = 28;
const TICK_STEP_MINUTES = 15;
const CHART_HEIGHT = TICK_COUNT * TICK_ROW_HEIGHT;
/** Keeps a variation of a few minutes from filling the chart. */
const MIN_AXIS_RADIUS_MINUTES = 30;
const POINT_RADIUS = 4.5;
/** Keeps the band visible when the deviation is 0. */
const MIN_BAND_RADIUS = 9;

/** Draws one point a check-in, over a band of one standard deviation either side of the mean. */
export function WakeTimeChart({ consistency }: { consistency: ConsistencyScore }): ReactElement {
  const { wakeMinutes, meanMinutes, deviationMinutes } = consistency;
  const colors = useColors();
  const { format } = useTimeFormat();
  const formatMinutes = (minutes: number): string => format(toClockTime(minutes));

  const axis = createTimeAxis(
    [...wakeMinutes, meanMinutes - MIN_AXIS_RADIUS_MINUTES, meanMinutes + MIN_AXIS_RADIUS_MINUTES],
    TICK_COUNT,
    TICK_STEP_MINUTES,
  );
  const toY = createLinearScale(
    [axis.startMinutes, axis.endMinutes],
    [CHART_HEIGHT - TICK_ROW_HEIGHT / 2, TICK_ROW_HEIGHT / 2],
  );
  const meanY = toY(meanMinutes);
  const bandRadius = Math.max(MIN_BAND_RADIUS, meanY - toY(meanMinutes + deviationMinutes));
  const bandTop = Math.max(0, meanY - bandRadius);
  const bandBottom = Math.min(CHART_HEIGHT, meanY + bandRadius);

  return (
    <View
      accessible
      role="img"
      aria-label={`Wake times, oldest first: ${wakeMinutes.map(formatMinutes).join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.ticks}>
        {axis.tickMinutes.map((minutes) => (
          <View key={minutes} style={styles.tick}>
            <AxisLabel>{formatMinutes(minutes)}</AxisLabel>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Chart height={CHART_HEIGHT}>
          {(width) => (
            <>
              <Rect
                y={bandTop}
                width={width}
                height={bandBottom - bandTop}
                rx={MIN_BAND_RADIUS}
                fill={colors.sleepBackground}
              />
              {wakeMinutes.map((minutes, index) => (
                <Circle
                  key={index}
                  cx={((index + 0.5) * width) / wakeMinutes.length}
                  cy={toY(minutes)}
                  r={POINT_RADIUS}
                  fill={colors.sleepFill}
                />
              ))}
            </>
          )}
        </Chart>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  ticks: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  tick: { height: TICK_ROW_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1 },
});
