import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChronotypeEmblem } from '@/components/chronotype/ChronotypeEmblem';
import { CHRONOTYPE_PROFILES } from '@/components/chronotype/chronotypeProfiles';
import { ScheduleRows } from '@/components/chronotype/ScheduleRows';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { TapGuard } from '@/components/ui/TapGuard';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import { getChronotypeSchedule } from '@/lib/domain/chronotypeSchedule';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

interface ResultViewProps {
  chronotype: Chronotype;
  onRetake: () => void;
  onSave: () => void;
}

export function ResultView({ chronotype, onRetake, onSave }: ResultViewProps): ReactElement {
  const { name, description } = CHRONOTYPE_PROFILES[chronotype];
  const headline = `You’re a ${name}`;
  useAnnouncement(headline);

  return (
    <>
      <StackHeader title="Your chronotype" exit="close" />
      <ScrollContent>
        <FadeIn style={styles.summary}>
          <ChronotypeEmblem chronotype={chronotype} size={148} />
          <Typography variant="title" role="heading" align="center">
            {headline}
          </Typography>
          <Typography color="secondaryText" align="center">
            {description}
          </Typography>
        </FadeIn>
        <Card>
          <ScheduleRows schedule={getChronotypeSchedule(chronotype)} />
        </Card>
        <Typography variant="caption" color="secondaryText" align="center">
          A starting point, not a medical assessment.
        </Typography>
      </ScrollContent>
      <TapGuard>
        <FormFooter
          secondary={{ label: 'Retake', onPress: onRetake }}
          primary={{ label: 'Save result', onPress: onSave }}
        />
      </TapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
