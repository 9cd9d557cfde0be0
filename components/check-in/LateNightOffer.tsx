import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { findLateNightDate } from '@/lib/domain/checkInDates';
import { useTimeOfDay, useToday } from '@/lib/hooks/useClock';
import { formatWeekday } from '@/lib/utils/dateFormat';

interface LateNightOfferProps {
  /** The date that the screen shows. The offer applies only to today. */
  date: CalendarDate;
  loggedDates: CalendarDate[];
  onAccept: (yesterday: CalendarDate) => void;
}

export function LateNightOffer({
  date,
  loggedDates,
  onAccept,
}: LateNightOfferProps): ReactElement | null {
  const now = { date: useToday(), time: useTimeOfDay() };
  const yesterday = findLateNightDate(loggedDates, now);
  if (date !== now.date || yesterday === null) return null;

  return (
    <ListCard>
      <ListItem
        leading={<IconBadge icon="moon" tone="sleep" />}
        title={`Log ${formatWeekday(yesterday)} instead`}
        subtitle={`It’s already ${formatWeekday(date)}`}
        onPress={() => onAccept(yesterday)}
      />
    </ListCard>
  );
}
