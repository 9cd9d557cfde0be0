import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { SplitRow } from '@/components/ui/SplitRow';
import { DAYS_PER_WEEK, listDatesEndingOn } from '@/lib/domain/calendarDate';
import type { TrendPeriod } from '@/lib/domain/trendPeriod';
import { useToday } from '@/lib/hooks/useClock';
import { formatRelativeDate, formatShortDate, formatWeekday } from '@/lib/utils/dateFormat';

import { PLOT_HORIZONTAL_INSET } from './trendGeometry';

/** Labels each day of a one-week period, and the first and last day of a longer one. */
export function DateAxis({ period }: { period: TrendPeriod }): ReactElement {
  const today = useToday();

  if (period.dayCount > DAYS_PER_WEEK) {
    return (
      <SplitRow>
        <AxisLabel>{formatShortDate(period.startDate, today)}</AxisLabel>
        <AxisLabel>{formatRelativeDate(period.endDate, today)}</AxisLabel>
      </SplitRow>
    );
  }

  return (
    <View style={styles.row}>
      {listDatesEndingOn(period.endDate, period.dayCount).map((date) => (
        <View key={date} style={styles.column}>
          <AxisLabel>{formatWeekday(date, 2)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: PLOT_HORIZONTAL_INSET },
  column: { flex: 1, alignItems: 'center' },
});
