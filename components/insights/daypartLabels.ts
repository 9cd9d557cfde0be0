import type { Daypart } from '@/lib/domain/insights/dayparts';

export const DAYPART_LABELS: Record<Daypart, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};
