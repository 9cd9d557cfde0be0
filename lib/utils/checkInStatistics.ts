import { RATING_RANGE, type CheckIn } from '@/lib/domain/checkIn';
import { computeAverageEnergy } from '@/lib/domain/energy';
import { computeSleepMinutes } from '@/lib/domain/sleep';

import { formatAverageRating, formatHours, formatSpokenHours } from './numberFormat';

export interface Statistic {
  label: string;
  value: string;
  spokenValue: string;
}

/** Returns the three values that summarise a check-in on Today and in History. */
export function listCheckInStatistics(checkIn: CheckIn): Statistic[] {
  const sleepMinutes = computeSleepMinutes(checkIn);
  const energy = formatAverageRating(computeAverageEnergy(checkIn));
  return [
    {
      label: 'Sleep',
      value: formatHours(sleepMinutes),
      spokenValue: formatSpokenHours(sleepMinutes),
    },
    { label: 'Energy', value: energy, spokenValue: `${energy} of ${RATING_RANGE.max}` },
    {
      label: 'Mood',
      value: String(checkIn.mood),
      spokenValue: `${checkIn.mood} of ${RATING_RANGE.max}`,
    },
  ];
}
