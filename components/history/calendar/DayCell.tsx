import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { METRIC_LABELS } from '@/lib/constants/labels';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { isSelectableDate } from '@/lib/domain/checkInDates';
import type { Metric } from '@/lib/domain/metrics';
import { useToday } from '@/lib/hooks/useClock';
import { formatCalendarDate } from '@/lib/utils/dateFormat';
import { getMeasure } from '@/lib/utils/measures';
import { openCheckInForm } from '@/lib/utils/navigation';

import { DayTile } from './DayTile';

interface DayCellProps {
  date: CalendarDate;
  metric: Metric;
  /** Null when `date` has no check-in. */
  rating: number | null;
}

/** A button when `date` has a check-in or can get one, else a labelled element. */
export function DayCell({ date, metric, rating }: DayCellProps): ReactElement {
  const today = useToday();
  const dateText = `${date === today ? 'Today, ' : ''}${formatCalendarDate(date, today)}`;
  const isSelectable = isSelectableDate(date, today);
  const tile = <DayTile date={date} rating={rating} isSelectable={isSelectable} />;

  if (rating === null && !isSelectable) {
    const spokenLabel = date > today ? dateText : `${dateText}, no check-in`;
    return (
      <View accessible role="group" aria-label={spokenLabel} style={styles.cell}>
        {tile}
      </View>
    );
  }

  const statusText =
    rating === null
      ? 'add a check-in'
      : `${METRIC_LABELS[metric]} ${getMeasure(metric).formatSpoken(rating)}`;
  return (
    <Touchable
      aria-label={`${dateText}, ${statusText}`}
      onPress={() => openCheckInForm(date)}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0 },
});
