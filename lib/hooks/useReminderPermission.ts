import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReminderPermission } from '@/lib/notifications/reminderScheduler';
import { useServices } from '@/lib/services/ServicesContext';

/** Refreshed after every database write, and on foreground by `useReminderSync`. */
export function useReminderPermission(): UseQueryResult<ReminderPermission> {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminderScheduler.getPermission(),
  });
}
