import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import { DAYS_PER_WEEK, listDatesEndingOn, type CalendarDate } from '@/lib/domain/calendarDate';
import { useColors } from '@/lib/hooks/useColors';
import { formatCalendarDate, formatWeekday } from '@/lib/utils/dateFormat';
import { openCheckInForm } from '@/lib/utils/navigation';

interface RecentDaysProps {
  today: CalendarDate;
  loggedDates: CalendarDate[];
}

export function RecentDays({ today, loggedDates }: RecentDaysProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {listDatesEndingOn(today, DAYS_PER_WEEK).map((date) => {
        const isLogged = loggedDates.includes(date);
        const isToday = date === today;
        const color = isToday ? 'actionBackground' : 'secondaryText';
        return (
          <Touchable
            key={date}
            aria-label={`${formatCalendarDate(date, today)}, ${isLogged ? 'checked in' : 'add a check-in'}`}
            onPress={() => openCheckInForm(date)}
            style={styles.day}
          >
            {isLogged ? (
              <View style={[styles.circle, { backgroundColor: colors.selectedBackground }]}>
                <Icon name="checkmark" size={18} color="selectedText" />
              </View>
            ) : (
              <View
                style={[
                  styles.circle,
                  styles.emptyCircle,
                  { borderColor: isToday ? colors.actionBackground : colors.divider },
                ]}
              >
                <Icon name="add" size={18} color={color} />
              </View>
            )}
            <Typography
              variant="caption"
              weight={isToday ? 'semibold' : 'regular'}
              color={color}
              isCompact
            >
              {formatWeekday(date, 2)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  emptyCircle: { borderWidth: 1.5 },
});
