import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { SplitRow } from '@/components/ui/SplitRow';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { UNLOCK_ENTRY_COUNT } from '@/lib/domain/insights/insights';
import { formatCount } from '@/lib/utils/numberFormat';

import { Fraction } from './Fraction';

const INSIGHT_PREVIEWS = [
  {
    icon: 'flash',
    tone: 'energy',
    title: 'Peak-energy window',
    subtitle: 'The two hours when you’re at your best',
  },
  {
    icon: 'moon',
    tone: 'sleep',
    title: 'Sleep consistency',
    subtitle: 'How regular your wake times are',
  },
  {
    icon: 'grid',
    tone: 'energy',
    title: 'Energy heatmap',
    subtitle: 'Your week, morning to evening',
  },
  {
    icon: 'git-compare',
    tone: 'accent',
    title: 'Patterns',
    subtitle: 'What goes with your better days',
  },
] as const;

export function LockedInsights({ entryCount }: { entryCount: number }): ReactElement {
  const remainingCount = UNLOCK_ENTRY_COUNT - entryCount;
  return (
    <ScrollContent>
      <Card>
        <SplitRow>
          <Fraction value={entryCount} total={UNLOCK_ENTRY_COUNT} />
          <IconBadge icon="lock-closed" />
        </SplitRow>
        <SegmentedProgress
          label={`${entryCount} of ${UNLOCK_ENTRY_COUNT} check-ins`}
          value={entryCount}
          segmentCount={UNLOCK_ENTRY_COUNT}
          height={12}
        />
        <View style={styles.explanation}>
          <Typography variant="heading" role="heading">
            {formatCount(remainingCount, entryCount === 0 ? 'check-in' : 'more check-in')} to go
          </Typography>
          <Typography color="secondaryText">
            A few days can mislead, so insights open after {UNLOCK_ENTRY_COUNT} check-ins. They need
            not be in a row.
          </Typography>
        </View>
      </Card>
      <View style={styles.sectionLabel}>
        <SectionLabel label="What you’ll see" />
      </View>
      <ListCard>
        {INSIGHT_PREVIEWS.map(({ icon, tone, title, subtitle }) => (
          <ListItem
            key={title}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.sm, marginTop: SPACING.xs },
  sectionLabel: { marginTop: SPACING.sm },
});
