import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sum } from 'simple-statistics';

import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { MIN_GROUP_DAY_COUNT, type InsufficientComparison } from '@/lib/domain/insights/comparison';
import { formatCount } from '@/lib/utils/numberFormat';

import { AxisLabel } from '@/components/ui/AxisLabel';
import type { PatternContent } from './patternContent';

interface PatternProgressProps {
  comparison: InsufficientComparison;
  content: PatternContent;
}

/** Returns "2 more days without it" or "5 more days: 3 with it and 2 without it". */
function describeMissingDays(groups: { condition: string; dayCount: number }[]): string {
  const incompleteGroups = groups
    .map(({ condition, dayCount }) => ({ condition, missingCount: MIN_GROUP_DAY_COUNT - dayCount }))
    .filter(({ missingCount }) => missingCount > 0);
  const totalCount = sum(incompleteGroups.map(({ missingCount }) => missingCount));
  const total = formatCount(totalCount, 'more day');

  const [firstGroup, secondGroup] = incompleteGroups;
  if (!secondGroup) return `${total} ${firstGroup?.condition}`;
  const clauses = incompleteGroups.map(
    ({ condition, missingCount }) => `${missingCount} ${condition}`,
  );
  return `${total}: ${clauses.join(' and ')}`;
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
          Log {content.input} in Standard mode on {describeMissingDays(groups)}.
          {content.nextDayCheckIn && ` Add ${content.nextDayCheckIn} the day after.`}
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
