import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/ui/AxisLabel';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { MIN_GROUP_DAY_COUNT, type InsufficientComparison } from '@/lib/domain/insights/comparison';
import { formatCount } from '@/lib/utils/numberFormat';

import type { PatternContent } from './patternContent';

interface PatternProgressProps {
  comparison: InsufficientComparison;
  content: PatternContent;
}

/** Returns "2 more days with morning light", with a clause for each incomplete group. */
function describeMissingDays(groups: { condition: string; dayCount: number }[]): string {
  return groups
    .filter(({ dayCount }) => dayCount < MIN_GROUP_DAY_COUNT)
    .map(
      ({ condition, dayCount }) =>
        `${formatCount(MIN_GROUP_DAY_COUNT - dayCount, 'more day')} ${condition}`,
    )
    .join(' and ');
}

/** Says what a comparison still needs, and shows how far each of its groups is. */
export function PatternProgress({ comparison, content }: PatternProgressProps): ReactElement {
  const groups = (['withHabit', 'withoutHabit'] as const).map((group) => ({
    ...content[group],
    dayCount: Math.min(comparison[group].dayCount, MIN_GROUP_DAY_COUNT),
  }));
  return (
    <>
      <View style={styles.text}>
        <Typography>{content.question}</Typography>
        <Typography variant="detail" color="secondaryText">
          Needs {describeMissingDays(groups)}, logged in Standard mode
          {content.nextDayCheckIn && ` and followed by ${content.nextDayCheckIn} the next day`}.
        </Typography>
      </View>
      <View style={styles.groups}>
        {groups.map(({ label, dayCount }) => (
          <View key={label} style={styles.group}>
            <AxisLabel aria-hidden>{label}</AxisLabel>
            <SegmentedProgress
              label={`${label}, ${dayCount} of ${MIN_GROUP_DAY_COUNT} days`}
              value={dayCount}
              segmentCount={MIN_GROUP_DAY_COUNT}
              height={8}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
  groups: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  group: { flex: 1, gap: SPACING.xs },
});
