import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/domain/calendarDate';
import { listMonthWeeks, type CalendarMonth } from '@/lib/domain/calendarMonth';
import type { CheckIn } from '@/lib/domain/checkIn';
import { getMetricValue, type Metric } from '@/lib/domain/metrics';
import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { formatWeekday } from '@/lib/utils/dateFormat';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: CalendarMonth;
  checkIns: CheckIn[];
  metric: Metric;
}

export function MonthGrid({ month, checkIns, metric }: MonthGridProps): ReactElement {
  const { firstWeekdayIndex } = useCalendarPreferences();
  const weekStart = getWeekStart(month, firstWeekdayIndex);
  const ratingsByDate = new Map(
    checkIns.map((checkIn) => [checkIn.date, getMetricValue(checkIn, metric)]),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdayRow]}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
          <Typography
            key={columnIndex}
            variant="caption"
            color="secondaryText"
            align="center"
            isCompact
            style={styles.column}
          >
            {formatWeekday(addDays(weekStart, columnIndex), 2)}
          </Typography>
        ))}
      </View>
      {listMonthWeeks(month, firstWeekdayIndex).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} style={styles.column} />
            ) : (
              <DayCell
                key={columnIndex}
                date={date}
                metric={metric}
                rating={ratingsByDate.get(date) ?? null}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the tiles' transparent outline, so that their fills align with the card's content.
  grid: { marginHorizontal: -2.5 },
  row: { flexDirection: 'row' },
  weekdayRow: { marginBottom: SPACING.xs },
  column: { flex: 1 },
});
