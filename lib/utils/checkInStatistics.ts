import type { CheckIn } from '@/lib/domain/checkIn';
import { computeAverageEnergy } from '@/lib/domain/energy';
import { computeSleepMinutes } from '@/lib/domain/sleep';

import {
  formatAverageRating,
  formatHours,
  formatSpokenHours,
  formatSpokenRating,
} from './numberFormat';

export interface Statistic {
  label: string;
  value: string;
  spokenValue: string;
}

/** Returns the three values that summarise a check-in on Today and in History. */
export function listCheckInStatistics(checkIn: CheckIn): Statistic[] {
  const sleepMinutes = computeSleepMinutes(checkIn);
  const energy = computeAverageEnergy(checkIn);
  return [
    {
      label: 'Sleep',
      value: formatHours(sleepMinutes),
      spokenValue: formatSpokenHours(sleepMinutes),
    },
    {
      label: 'Energy',
      value: formatAverageRating(energy),
      spokenValue: formatSpokenRating(energy),
    },
    {
      label: 'Mood',
      value: String(checkIn.mood),
      spokenValue: formatSpokenRating(checkIn.mood),
    },
  ];
}
