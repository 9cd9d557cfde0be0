import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PickerButton } from '@/components/ui/PickerButton';
import { Typography } from '@/components/ui/Typography';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/constants/layout';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { getEarliestSelectableDate, isSelectableDate } from '@/lib/domain/checkInDates';
import { useToday } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import type { CheckInFormSource } from '@/lib/queries/checkInFormSource';
import { formatRelativeDate } from '@/lib/utils/dateFormat';

interface DateSelectorProps {
  source: CheckInFormSource;
  onChange: (date: CalendarDate) => void;
}

/** The date of a check-in outside the selectable range is locked. */
export function DateSelector({ source: { date }, onChange }: DateSelectorProps): ReactElement {
  const colors = useColors();
  const today = useToday();
  const dateText = formatRelativeDate(date, today);
  const dateLabel = (
    <Typography variant="detail" weight="medium" isCompact>
      {dateText}
    </Typography>
  );

  if (!isSelectableDate(date, today)) {
    return (
      <View accessible role="group" aria-label={`Date, ${dateText}, locked`} style={styles.row}>
        <Icon name="lock-closed-outline" size={16} />
        {dateLabel}
      </View>
    );
  }
  return (
    <PickerButton
      spokenLabel={`Date, ${dateText}`}
      request={{
        mode: 'date',
        title: 'Check-in date',
        value: date,
        minDate: getEarliestSelectableDate(today),
        maxDate: today,
      }}
      onChange={onChange}
      style={[styles.row, styles.button, { backgroundColor: colors.controlBackground }]}
    >
      <Icon name="calendar-outline" size={18} color="primaryText" />
      {dateLabel}
      <Icon name="chevron-down" size={14} color="primaryText" />
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TARGET_SIZE },
  button: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.full },
});
