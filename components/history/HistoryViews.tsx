import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '@/components/ui/ChoiceGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/lib/constants/layout';
import type { HistorySummary } from '@/lib/queries/historySummary';

import { CalendarView } from './calendar/CalendarView';
import { CheckInList } from './list/CheckInList';
import { TrendsView } from './trends/TrendsView';

type ViewName = 'list' | 'calendar' | 'trends';

const VIEW_CHOICES: Choice<ViewName>[] = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'trends', label: 'Trends' },
];

export function HistoryViews({ summary }: { summary: HistorySummary }): ReactElement {
  const [viewName, setViewName] = useState<ViewName>('list');
  return (
    <>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label="History view"
          choices={VIEW_CHOICES}
          value={viewName}
          onChange={setViewName}
        />
      </View>
      {viewName === 'list' && <CheckInList latestMissedDate={summary.latestMissedDate} />}
      {viewName === 'calendar' && <CalendarView loggedDates={summary.loggedDates} />}
      {viewName === 'trends' && <TrendsView loggedDates={summary.loggedDates} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
