import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/TabHeader';
import { isLateNight, type ClockTime } from '@/lib/domain/clockTime';
import { useTimeOfDay, useToday } from '@/lib/hooks/useClock';
import { formatCalendarDate } from '@/lib/utils/dateFormat';

function getGreeting(time: ClockTime): string {
  if (isLateNight(time) || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

export function TodayHeader(): ReactElement {
  const today = useToday();
  const time = useTimeOfDay();
  return <TabHeader title={getGreeting(time)} subtitle={formatCalendarDate(today, today)} />;
}
