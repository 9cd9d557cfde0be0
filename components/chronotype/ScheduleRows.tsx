import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import type { ChronotypeSchedule, SchedulePeriod } from '@/lib/domain/chronotypeSchedule';
import { useColors } from '@/lib/hooks/useColors';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';

interface ScheduleRowsProps {
  schedule: ChronotypeSchedule;
  currentPeriod?: SchedulePeriod | null;
}

export function ScheduleRows({ schedule, currentPeriod }: ScheduleRowsProps): ReactElement {
  const colors = useColors();
  const { format, formatRange } = useTimeFormat();
  const rows: { period: SchedulePeriod; icon: IconName; label: string; timeText: string }[] = [
    { period: 'wake', icon: 'sunny-outline', label: 'Wake', timeText: format(schedule.wakeTime) },
    {
      period: 'focus',
      icon: 'flash-outline',
      label: 'Best focus',
      timeText: formatRange(schedule.focusStartTime, schedule.focusEndTime),
    },
    {
      period: 'caffeineCutoff',
      icon: 'cafe-outline',
      label: 'Caffeine cut-off',
      timeText: format(schedule.caffeineCutoffTime),
    },
    {
      period: 'windDown',
      icon: 'book-outline',
      label: 'Wind down',
      timeText: format(schedule.windDownTime),
    },
    { period: 'bed', icon: 'moon-outline', label: 'Bedtime', timeText: format(schedule.bedTime) },
  ];

  return (
    <View style={styles.rows}>
      {rows.map(({ period, icon, label, timeText }) => {
        const isCurrent = period === currentPeriod;
        const color = isCurrent ? 'selectedText' : 'primaryText';
        return (
          <View
            key={period}
            accessible
            role="group"
            aria-label={`${label}, ${timeText}${isCurrent ? ', now' : ''}`}
            style={[styles.row, isCurrent && { backgroundColor: colors.selectedBackground }]}
          >
            <Icon name={icon} color={isCurrent ? color : 'secondaryText'} />
            <SplitRow style={styles.text}>
              <Typography color={color}>
                {label}
                {isCurrent && (
                  <Typography variant="caption" color={color}>
                    {' · now'}
                  </Typography>
                )}
              </Typography>
              <Typography variant="label" color={color}>
                {timeText}
              </Typography>
            </SplitRow>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 9,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, rowGap: 0 },
});
