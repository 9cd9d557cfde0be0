import type { CheckIn } from '@/lib/domain/checkIn';

export const DAYPARTS = ['morning', 'afternoon', 'evening'] as const;
export type Daypart = (typeof DAYPARTS)[number];

const ENERGY_FIELDS = {
  morning: 'energyMorning',
  afternoon: 'energyAfternoon',
  evening: 'energyEvening',
} as const satisfies Record<Daypart, keyof CheckIn>;

export function getDaypartEnergy(checkIn: CheckIn, daypart: Daypart): number {
  return checkIn[ENERGY_FIELDS[daypart]];
}
