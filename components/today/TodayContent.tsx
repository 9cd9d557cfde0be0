import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LateNightOffer } from '@/components/check-in/LateNightOffer';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { useCelebration } from '@/lib/hooks/useCelebration';
import type { TodaySummary } from '@/lib/queries/todaySummary';
import { openCheckInForm } from '@/lib/utils/navigation';

import { CelebrationModal } from './CelebrationModal';
import { CheckedInCard } from './CheckedInCard';
import { ChronotypeCard } from './ChronotypeCard';
import { ExportSuggestion } from './ExportSuggestion';
import { ModeCard } from './ModeCard';
import { QuizInvitation } from './QuizInvitation';
import { RecentDays } from './RecentDays';
import { StreakDial } from './StreakDial';

export function TodayContent({ summary }: { summary: TodaySummary }): ReactElement {
  const { today, checkIn, recentDates, currentStreak, chronotype, isExportSuggested } = summary;
  const celebration = useCelebration(summary.isCelebrationDue);

  return (
    <>
      <ScrollContent>
        <Card>
          <StreakDial streak={currentStreak} />
          <Divider />
          <RecentDays today={today} loggedDates={recentDates} />
        </Card>
        {checkIn ? (
          <CheckedInCard checkIn={checkIn} />
        ) : (
          <>
            <LateNightOffer date={today} loggedDates={recentDates} onAccept={openCheckInForm} />
            <ModeCard today={today} />
          </>
        )}
        {chronotype ? <ChronotypeCard chronotype={chronotype} /> : <QuizInvitation />}
        {isExportSuggested && <ExportSuggestion />}
        <View style={styles.storageNote}>
          <Icon name="lock-closed-outline" size={14} />
          <Typography variant="caption" color="secondaryText">
            Stored only on this phone
          </Typography>
        </View>
      </ScrollContent>
      {celebration.isOpen && (
        <CelebrationModal streak={currentStreak} onClose={celebration.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  storageNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
});
