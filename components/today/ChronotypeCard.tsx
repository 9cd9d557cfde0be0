import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChronotypeEmblem } from '@/components/chronotype/ChronotypeEmblem';
import { CHRONOTYPE_PROFILES } from '@/components/chronotype/chronotypeProfiles';
import { ScheduleRows } from '@/components/chronotype/ScheduleRows';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import { findCurrentPeriod, getChronotypeSchedule } from '@/lib/domain/chronotypeSchedule';
import { useTimeOfDay } from '@/lib/hooks/useClock';

export function ChronotypeCard({ chronotype }: { chronotype: Chronotype }): ReactElement {
  const time = useTimeOfDay();
  const { name, tagline } = CHRONOTYPE_PROFILES[chronotype];
  const schedule = getChronotypeSchedule(chronotype);

  return (
    <Card>
      <View style={styles.header}>
        <ChronotypeEmblem chronotype={chronotype} size={48} />
        <View style={styles.text}>
          <Typography variant="subheading" role="heading">
            Your day as a {name}
          </Typography>
          <Typography variant="detail" color="secondaryText">
            {tagline}
          </Typography>
        </View>
      </View>
      <ScheduleRows schedule={schedule} currentPeriod={findCurrentPeriod(schedule, time)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  text: { flex: 1 },
});
