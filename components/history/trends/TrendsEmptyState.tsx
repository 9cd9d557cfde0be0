import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { findDayCountIncluding, type TrendDayCount } from '@/lib/domain/trendPeriod';
import { useToday } from '@/lib/hooks/useClock';
import { formatCalendarDate } from '@/lib/utils/dateFormat';
import { openCheckInForm } from '@/lib/utils/navigation';

import { PERIOD_LABELS } from './periodLabels';

interface TrendsEmptyStateProps {
  dayCount: TrendDayCount;
  loggedDates: CalendarDate[];
  onChangeDayCount: (dayCount: TrendDayCount) => void;
}

export function TrendsEmptyState({
  dayCount,
  loggedDates,
  onChangeDayCount,
}: TrendsEmptyStateProps): ReactElement {
  const today = useToday();
  const latestDate = loggedDates.filter((date) => date <= today).at(-1);
  const longerDayCount = latestDate ? findDayCountIncluding(latestDate, today) : null;

  return (
    <EmptyState
      illustration={<IconBadge icon="analytics-outline" size="large" />}
      title={`No check-ins in the last ${PERIOD_LABELS[dayCount].phrase}`}
      message={
        latestDate
          ? `Your latest was on ${formatCalendarDate(latestDate, today)}. The charts pick up with your next one.`
          : 'A check-in dated after today appears here once its day comes.'
      }
    >
      <Button label="Start a check-in" onPress={() => openCheckInForm(today)} />
      {longerDayCount !== null && (
        <Button
          variant="text"
          label={`Show the last ${PERIOD_LABELS[longerDayCount].phrase}`}
          onPress={() => onChangeDayCount(longerDayCount)}
        />
      )}
    </EmptyState>
  );
}
