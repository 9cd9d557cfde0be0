import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MODE_LABELS } from '@/lib/constants/labels';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import { TYPE_SCALE } from '@/lib/constants/typography';
import { getDayOfMonth, type CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { computeAverageEnergy } from '@/lib/domain/energy';
import { useToday } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import { listCheckInStatistics } from '@/lib/utils/checkInStatistics';
import { formatCalendarDate, formatWeekday } from '@/lib/utils/dateFormat';
import { getLevelColors } from '@/lib/utils/levelColors';
import { openCheckInForm } from '@/lib/utils/navigation';

interface CheckInRowProps {
  checkIn: CheckIn;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (date: CalendarDate) => void;
}

/** The rows of a section together draw one card, because a virtualised list cannot wrap them. */
export const CheckInRow = memo(function CheckInRow({
  checkIn,
  isFirst,
  isLast,
  onDelete,
}: CheckInRowProps): ReactElement {
  const colors = useColors();
  const dateText = formatCalendarDate(checkIn.date, useToday());
  const statistics = listCheckInStatistics(checkIn);
  const level = getLevelColors(colors, computeAverageEnergy(checkIn));
  const spokenParts = [
    dateText,
    MODE_LABELS[checkIn.mode],
    ...statistics.map(({ label, spokenValue }) => `${label} ${spokenValue}`),
    ...(checkIn.note ? ['Has a note'] : []),
  ];

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.cardBackground, borderColor: colors.divider },
      ]}
    >
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <Touchable
          aria-label={spokenParts.join('. ')}
          onPress={() => openCheckInForm(checkIn.date)}
          style={styles.summary}
        >
          <View style={[styles.dateTile, { backgroundColor: level.fill }]}>
            <Typography variant="caption" isCompact style={{ color: level.text }}>
              {formatWeekday(checkIn.date, 3)}
            </Typography>
            <Typography variant="subheading" isCompact style={{ color: level.text }}>
              {getDayOfMonth(checkIn.date)}
            </Typography>
          </View>
          <View style={styles.details}>
            <View style={styles.line}>
              <Typography variant="label">{MODE_LABELS[checkIn.mode]}</Typography>
              {checkIn.note ? <Icon name="document-text-outline" size={16} /> : null}
            </View>
            <View style={styles.line}>
              {statistics.map(({ label, value }) => (
                <Typography
                  key={label}
                  variant="caption"
                  color="secondaryText"
                  style={styles.statistic}
                >
                  {label}{' '}
                  <Typography variant="detail" weight="medium">
                    {value}
                  </Typography>
                </Typography>
              ))}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Delete ${dateText}`}
          size={20}
          color="secondaryText"
          onPress={() => onDelete(checkIn.date)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  dateTile: {
    width: 46,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  statistic: { lineHeight: TYPE_SCALE.detail.lineHeight },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
