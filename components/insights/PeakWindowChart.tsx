import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { Chart } from '@/components/ui/Chart';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toClockTime } from '@/lib/domain/clockTime';
import type { PeakWindow } from '@/lib/domain/insights/peakEnergy';
import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';
import { createLinearScale } from '@/lib/utils/linearScale';

import { createTimeAxis } from './timeAxis';

const CHART_HEIGHT = 52;
const TRACK_INSET = 7;
const POINT_RADIUS = 2.75;
/** Successive points take successive rows, so that close times stay distinct. */
const POINT_ROW_OFFSETS = [-4, 12, -12, 4];
/** Keeps a point on the window's edge wholly inside the highlight. */
const WINDOW_PADDING = POINT_RADIUS + 1;
const TICK_COUNT = 4;
const TICK_LABEL_WIDTH = 52;
const DEFAULT_AXIS_MINUTES = [6 * MINUTES_PER_HOUR, MINUTES_PER_DAY];

export function PeakWindowChart({ peakWindow }: { peakWindow: PeakWindow }): ReactElement {
  const { startMinutes, endMinutes, sampleMinutes } = peakWindow;
  const colors = useColors();
  const { format } = useTimeFormat();
  const { uses24HourClock } = useCalendarPreferences();
  const axis = createTimeAxis(
    [...DEFAULT_AXIS_MINUTES, startMinutes, endMinutes, ...sampleMinutes],
    TICK_COUNT,
    MINUTES_PER_HOUR,
  );
  const formatMinutes = (minutes: number): string => format(toClockTime(minutes));
  // Four labels such as "12:00 PM" do not fit on a narrow screen.
  const formatTick = (minutes: number): string =>
    uses24HourClock ? formatMinutes(minutes) : formatMinutes(minutes).replace(':00', '');

  function renderShapes(width: number): ReactElement {
    const toX = createLinearScale(
      [axis.startMinutes, axis.endMinutes],
      [TICK_LABEL_WIDTH / 2, width - TICK_LABEL_WIDTH / 2],
    );
    return (
      <>
        <Rect
          y={TRACK_INSET}
          width={width}
          height={CHART_HEIGHT - 2 * TRACK_INSET}
          rx={RADIUS.control}
          fill={colors.controlBackground}
        />
        <Rect
          x={toX(startMinutes) - WINDOW_PADDING}
          width={toX(endMinutes) - toX(startMinutes) + 2 * WINDOW_PADDING}
          height={CHART_HEIGHT}
          rx={10}
          fill={colors.energyFill}
        />
        {sampleMinutes.map((minutes, index) => (
          <Circle
            key={index}
            cx={toX(minutes)}
            cy={CHART_HEIGHT / 2 + (POINT_ROW_OFFSETS[index % POINT_ROW_OFFSETS.length] ?? 0)}
            r={POINT_RADIUS}
            fill={
              minutes >= startMinutes && minutes <= endMinutes
                ? colors.backdrop
                : colors.secondaryText
            }
            fillOpacity={0.75}
          />
        ))}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Peak times, earliest first: ${sampleMinutes.map(formatMinutes).join(', ')}`}
      style={styles.chart}
    >
      <Chart height={CHART_HEIGHT}>{renderShapes}</Chart>
      <View style={styles.ticks}>
        {axis.tickMinutes.map((minutes) => (
          <AxisLabel key={minutes} align="center" style={styles.tick}>
            {formatTick(minutes)}
          </AxisLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { width: TICK_LABEL_WIDTH },
});
