import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { addMonths, type CalendarMonth, type MonthBounds } from '@/lib/domain/calendarMonth';
import { formatMonthAndYear } from '@/lib/utils/dateFormat';

import { MonthPicker } from './MonthPicker';

interface MonthNavigationProps {
  month: CalendarMonth;
  bounds: MonthBounds;
  loggedDates: CalendarDate[];
  onChange: (month: CalendarMonth) => void;
}

export function MonthNavigation({
  month,
  bounds,
  loggedDates,
  onChange,
}: MonthNavigationProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatMonthAndYear(month);

  function changeMonth(newMonth: CalendarMonth): void {
    onChange(newMonth);
    AccessibilityInfo.announceForAccessibility(formatMonthAndYear(newMonth));
  }

  function closePicker(pickedMonth: CalendarMonth | null): void {
    setIsPickerOpen(false);
    if (pickedMonth !== null) changeMonth(pickedMonth);
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={month === bounds.minMonth}
          onPress={() => changeMonth(addMonths(month, -1))}
        />
        <Touchable
          aria-label={`${title}, choose a month`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <Typography variant="heading" align="center" isCompact>
            {title}
          </Typography>
          <Icon name="caret-down" size={12} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={month === bounds.maxMonth}
          onPress={() => changeMonth(addMonths(month, 1))}
        />
      </View>
      {isPickerOpen && (
        <MonthPicker
          month={month}
          bounds={bounds}
          loggedDates={loggedDates}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.sm,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
