import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { DAYPARTS } from '@/lib/domain/insights/dayparts';
import type { HeatmapColumn } from '@/lib/domain/insights/energyHeatmap';
import { useColors } from '@/lib/hooks/useColors';
import { useElementWidth } from '@/lib/hooks/useElementWidth';
import { formatWeekday } from '@/lib/utils/dateFormat';
import { getLevelColors } from '@/lib/utils/levelColors';
import { formatSpokenRating } from '@/lib/utils/numberFormat';

import { DAYPART_LABELS } from './daypartLabels';

const HEADER_HEIGHT = 22;
const ROW_HEIGHT = 38;
const GRID_HEIGHT = HEADER_HEIGHT + DAYPARTS.length * ROW_HEIGHT;
const CELL_INSET = 2;
const CELL_RADIUS = 8;
/** A narrower column shows one letter of the weekday instead of two. */
const MIN_TWO_LETTER_COLUMN_WIDTH = 26;

function describeEnergy(energy: number | null): string {
  return energy === null ? 'no check-in' : formatSpokenRating(energy);
}

/** The fills are one SVG. The digits lie over it as text, with each cell's spoken value. */
export function HeatmapGrid({ columns }: { columns: HeatmapColumn[] }): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useElementWidth();
  const columnWidth = width / columns.length;
  const weekdayLength = columnWidth < MIN_TWO_LETTER_COLUMN_WIDTH ? 1 : 2;

  return (
    <View style={styles.heatmap}>
      <View aria-hidden style={styles.rowLabels}>
        {DAYPARTS.map((daypart) => (
          <View key={daypart} style={styles.cell}>
            <AxisLabel>{DAYPART_LABELS[daypart]}</AxisLabel>
          </View>
        ))}
      </View>
      <View onLayout={onLayout} style={styles.grid}>
        {width > 0 && (
          <Svg width={width} height={GRID_HEIGHT} style={StyleSheet.absoluteFill}>
            {columns.flatMap(({ date, cells }, columnIndex) =>
              cells.map(({ daypart, energy }, rowIndex) => (
                <Rect
                  key={`${date} ${daypart}`}
                  x={columnIndex * columnWidth + CELL_INSET}
                  y={HEADER_HEIGHT + rowIndex * ROW_HEIGHT + CELL_INSET}
                  width={columnWidth - 2 * CELL_INSET}
                  height={ROW_HEIGHT - 2 * CELL_INSET}
                  rx={CELL_RADIUS}
                  fill={getLevelColors(colors, energy).fill}
                />
              )),
            )}
          </Svg>
        )}
        {columns.map(({ date, cells }) => (
          <View key={date} style={styles.column}>
            <AxisLabel aria-hidden align="center" style={styles.header}>
              {formatWeekday(date, weekdayLength)}
            </AxisLabel>
            {cells.map(({ daypart, energy }) => (
              <View
                key={daypart}
                accessible
                role="img"
                aria-label={`${formatWeekday(date)} ${daypart}, ${describeEnergy(energy)}`}
                style={styles.cell}
              >
                <Typography
                  variant="detail"
                  weight="semibold"
                  align="center"
                  isCompact
                  style={{ color: getLevelColors(colors, energy).text }}
                >
                  {energy ?? '–'}
                </Typography>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { flexDirection: 'row', gap: SPACING.sm },
  rowLabels: { paddingTop: HEADER_HEIGHT },
  grid: { flex: 1, flexDirection: 'row', marginRight: -CELL_INSET },
  column: { flex: 1 },
  header: { height: HEADER_HEIGHT },
  cell: { height: ROW_HEIGHT, justifyContent: 'center' },
});
