import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import { TYPE_SCALE } from '@/lib/constants/typography';
import { getDayOfMonth, type CalendarDate } from '@/lib/domain/calendarDate';
import { useToday } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import { getLevelColors } from '@/lib/utils/levelColors';

interface DayTileProps {
  date: CalendarDate;
  rating: number | null;
  isSelectable: boolean;
}

/** Today has an outline. A future day without a check-in has no fill, since it was not missed. */
export function DayTile({ date, rating, isSelectable }: DayTileProps): ReactElement {
  const today = useToday();
  const colors = useColors();
  const { fill, text } = getLevelColors(colors, rating);
  const hasFill = rating !== null || date <= today;

  return (
    <View style={[styles.outline, date === today && { borderColor: colors.primaryText }]}>
      <View style={[styles.tile, hasFill && { backgroundColor: fill }]}>
        <Typography
          variant="detail"
          weight={hasFill ? 'semibold' : 'regular'}
          isCompact
          style={{ color: text }}
        >
          {getDayOfMonth(date)}
        </Typography>
        <View style={styles.level}>
          {rating !== null && (
            <Typography variant="caption" isCompact style={{ color: text }}>
              {Math.round(rating)}
            </Typography>
          )}
          {rating === null && isSelectable && <Icon name="add" size={14} color="selectedText" />}
        </View>
      </View>
    </View>
  );
}

const OUTLINE_WIDTH = 1.5;
const OUTLINE_OFFSET = 1;

const styles = StyleSheet.create({
  outline: {
    flexGrow: 1,
    padding: OUTLINE_OFFSET,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: 2,
    borderRadius: RADIUS.control - OUTLINE_WIDTH - OUTLINE_OFFSET,
  },
  level: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: TYPE_SCALE.caption.lineHeight,
    marginRight: SPACING.xs,
  },
});
