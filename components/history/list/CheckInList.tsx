import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LinkButton } from '@/components/ui/LinkButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { groupCheckInsByPeriod, type HistoryGroup } from '@/lib/domain/historyGroups';
import { useCheckInDeletion } from '@/lib/hooks/useCheckInDeletion';
import { useCheckInPages } from '@/lib/hooks/useCheckInPages';
import { useCalendarPreferences, useToday } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import { formatMonthAndYear } from '@/lib/utils/dateFormat';
import { openCheckInForm } from '@/lib/utils/navigation';

import { CheckInRow } from './CheckInRow';

const PERIOD_TITLES = { future: 'Ahead of today', thisWeek: 'This week', lastWeek: 'Last week' };

function formatGroupTitle({ period, startDate }: HistoryGroup): string {
  return period === 'month' ? formatMonthAndYear(startDate) : PERIOD_TITLES[period];
}

export function CheckInList({
  latestMissedDate,
}: {
  latestMissedDate: CalendarDate | null;
}): ReactElement {
  const colors = useColors();
  const today = useToday();
  const { firstWeekdayIndex } = useCalendarPreferences();
  const deleteWithConfirmation = useCheckInDeletion();
  const pages = useCheckInPages();
  const listRef = useRef<SectionList<CheckIn, { key: string }>>(null);
  useScrollToTop(listRef);

  const sections = useMemo(
    () =>
      groupCheckInsByPeriod(pages.data ?? [], today, firstWeekdayIndex).map((group) => ({
        key: formatGroupTitle(group),
        data: group.checkIns,
      })),
    [firstWeekdayIndex, pages.data, today],
  );

  function loadNextPage(): void {
    if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
  }

  if (pages.isPending) return <LoadingState />;
  if (pages.isError && !pages.isFetchNextPageError) return <ErrorState onRetry={pages.refetch} />;

  return (
    <SectionList
      ref={listRef}
      testID="check-in list"
      sections={sections}
      keyExtractor={(checkIn) => checkIn.date}
      stickySectionHeadersEnabled
      initialNumToRender={14}
      windowSize={7}
      onEndReached={pages.isFetchNextPageError ? undefined : loadNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        latestMissedDate === null ? null : (
          <View style={styles.missedDay}>
            <LinkButton
              icon="add"
              label="Add a missed day"
              onPress={() => openCheckInForm(latestMissedDate)}
            />
          </View>
        )
      }
      renderSectionHeader={({ section }) => (
        <View style={[styles.sectionHeader, { backgroundColor: colors.screenBackground }]}>
          <SectionLabel label={section.key} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CheckInRow
          checkIn={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onDelete={deleteWithConfirmation}
        />
      )}
      ListFooterComponent={
        pages.isFetchNextPageError ? (
          <View style={styles.pageError}>
            <Typography color="secondaryText" align="center" role="alert">
              Could not load older check-ins.
            </Typography>
            <Button variant="secondary" label="Try again" onPress={loadNextPage} />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  missedDay: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
  sectionHeader: { paddingVertical: SPACING.sm },
  pageError: { gap: SPACING.md, paddingTop: SPACING.lg },
});
