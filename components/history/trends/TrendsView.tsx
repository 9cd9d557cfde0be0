import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { SPACING } from '@/lib/constants/layout';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { getTrendPeriod, TREND_DAY_COUNTS, type TrendDayCount } from '@/lib/domain/trendPeriod';
import { useToday } from '@/lib/hooks/useClock';
import { useTrends } from '@/lib/hooks/useTrends';

import { PERIOD_LABELS } from './periodLabels';
import { TrendCardList } from './TrendCardList';
import { TrendsEmptyState } from './TrendsEmptyState';

const PERIOD_CHOICES = TREND_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: PERIOD_LABELS[dayCount].title,
}));

export function TrendsView({ loggedDates }: { loggedDates: CalendarDate[] }): ReactElement {
  const today = useToday();
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);
  const trendsQuery = useTrends(getTrendPeriod(dayCount, loggedDates[0] ?? today, today));

  return (
    <>
      <View style={styles.periodSwitch}>
        <ChoiceGroup
          label="Period"
          choices={PERIOD_CHOICES}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <QueryContent query={trendsQuery}>
        {(trends) =>
          trends.seriesList.length > 0 ? (
            <TrendCardList trends={trends} />
          ) : (
            <TrendsEmptyState
              dayCount={trends.period.requestedDayCount}
              loggedDates={loggedDates}
              onChangeDayCount={setDayCount}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  periodSwitch: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
