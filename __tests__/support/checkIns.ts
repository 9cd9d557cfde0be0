import { createSampleId } from '@/dev/sample-data/generateCheckIns';
import { listDatesEndingOn, toDayNumber } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';

export const STANDARD_ANSWERS = {
  mode: 'standard',
  caffeineCount: 1,
  lastCaffeineTime: '09:00',
  morningLight: true,
  exerciseMinutes: 30,
  stress: 2,
} as const;

export const DEEP_ANSWERS = {
  ...STANDARD_ANSWERS,
  mode: 'deep',
  peakEnergyTime: '10:30',
  slump: 'mild',
  slumpTime: '15:00',
  sleepQuality: 4,
} as const;

/** Returns a Quick check-in with 8 h of sleep and every rating 3. */
export function createCheckIn(date: string, overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: createSampleId(toDayNumber(date)),
    date,
    mode: 'quick',
    bedTime: '23:00',
    wakeTime: '07:00',
    meals: 3,
    energyMorning: 3,
    energyAfternoon: 3,
    energyEvening: 3,
    mood: 3,
    focus: 3,
    caffeineCount: null,
    lastCaffeineTime: null,
    morningLight: null,
    exerciseMinutes: null,
    stress: null,
    peakEnergyTime: null,
    slump: null,
    slumpTime: null,
    sleepQuality: null,
    note: null,
    createdAt: `${date}T10:00:00.000Z`,
    updatedAt: `${date}T10:00:00.000Z`,
    ...overrides,
  };
}

/** Returns `count` check-ins on consecutive dates, oldest first. */
export function createConsecutiveCheckIns(
  count: number,
  endDate: string,
  overrides: Partial<CheckIn> = {},
) {
  return listDatesEndingOn(endDate, count).map((date) => createCheckIn(date, overrides));
}
