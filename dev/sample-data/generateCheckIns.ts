import { listDatesEndingOn, toDayNumber, type CalendarDate } from '@/lib/domain/calendarDate';
import { includesMode, type CheckIn, type CheckInMode } from '@/lib/domain/checkIn';
import { MINUTES_PER_HOUR, toClockTime, type ClockTime } from '@/lib/domain/clockTime';
import { isWeekend } from '@/lib/domain/insights/weekend';

import { createRandomSource, type RandomSource } from './random';

const NOTES = ['Long walk after lunch.', 'Deadline day, ate at my desk.', 'Dinner with friends 🎉'];

interface GenerationOptions {
  count: number;
  endDate: CalendarDate;
  seed?: number;
  /** Each day takes one of these at random. */
  modes?: CheckInMode[];
  /** The probability that a day before `endDate` has no check-in. */
  gapRate?: number;
}

/** Returns a UUID that depends only on `serialNumber`. */
export function createSampleId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

/** Rounds `value` and clamps it to 1–5. */
export function toRating(value: number): number {
  return Math.min(5, Math.max(1, Math.round(value)));
}

function toRoundedTime(hours: number): ClockTime {
  return toClockTime(Math.round((hours * MINUTES_PER_HOUR) / 5) * 5);
}

function pickItem<Item>(random: RandomSource, items: Item[]): Item {
  return items[Math.floor(random.nextUniform() * items.length)] as Item;
}

/** The effects are strong for late caffeine, moderate for morning light and slight for exercise. */
function generateCheckIn(
  random: RandomSource,
  date: CalendarDate,
  mode: CheckInMode,
  previousCheckIn: CheckIn | undefined,
): CheckIn {
  const sampleNormal = (center: number, deviation: number): number =>
    center + deviation * random.nextNormal();
  const followsLateCaffeine = (previousCheckIn?.lastCaffeineTime ?? '00:00') > '14:00';
  const wakeHours = sampleNormal(isWeekend(date) ? 7.4 : 6.9, 0.25);
  const sleepHours = sampleNormal(followsLateCaffeine ? 6.8 : 7.6, 0.45);
  const morningLight = random.nextUniform() < 0.45;
  const exerciseMinutes = pickItem(random, [0, 0, 15, 30, 45, 60]);
  const caffeineCount = pickItem(random, [0, 1, 2, 2, 3]);
  const slump = pickItem(random, ['none', 'mild', 'mild', 'strong'] as const);
  // A slow wave gives the trend charts visible structure.
  const baseline = 3.1 + 0.35 * Math.sin(toDayNumber(date) / 9) + 0.4 * (sleepHours - 7.3);
  const isStandard = includesMode(mode, 'standard');
  const isDeep = includesMode(mode, 'deep');
  const timestamp = `${date}T19:00:00.000Z`;

  return {
    id: createSampleId(toDayNumber(date)),
    date,
    mode,
    bedTime: toRoundedTime(wakeHours - sleepHours),
    wakeTime: toRoundedTime(wakeHours),
    meals: pickItem(random, [2, 3, 3, 3, 4]),
    energyMorning: toRating(sampleNormal(baseline + (morningLight ? 0.75 : 0.3), 0.8)),
    energyAfternoon: toRating(sampleNormal(baseline + 0.2, 0.8)),
    energyEvening: toRating(sampleNormal(baseline - 0.2, 0.8)),
    mood: toRating(sampleNormal(baseline + (exerciseMinutes >= 20 ? 0.7 : 0.5), 0.7)),
    focus: toRating(sampleNormal(baseline + 0.2, 0.8)),
    caffeineCount: isStandard ? caffeineCount : null,
    lastCaffeineTime:
      isStandard && caffeineCount > 0
        ? toRoundedTime(sampleNormal(10.2 + 2 * caffeineCount, 1.3))
        : null,
    morningLight: isStandard ? morningLight : null,
    exerciseMinutes: isStandard ? exerciseMinutes : null,
    stress: isStandard ? toRating(sampleNormal(5.7 - baseline, 0.8)) : null,
    peakEnergyTime: isDeep ? toRoundedTime(sampleNormal(10.5, 0.9)) : null,
    slump: isDeep ? slump : null,
    slumpTime: isDeep && slump !== 'none' ? toRoundedTime(sampleNormal(15, 0.6)) : null,
    sleepQuality: isDeep ? toRating(sampleNormal(sleepHours - 3.9, 0.6)) : null,
    note: random.nextUniform() < 0.12 ? pickItem(random, NOTES) : null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns `count` realistic check-ins, oldest first, the last dated `endDate`. */
export function generateCheckIns({
  count,
  endDate,
  seed = 1,
  modes = ['quick', 'standard', 'standard', 'deep', 'deep'],
  gapRate = 0,
}: GenerationOptions): CheckIn[] {
  const random = createRandomSource(seed);
  const dates = listDatesEndingOn(endDate, count * 2)
    .filter((date) => date === endDate || random.nextUniform() >= gapRate)
    .slice(-count);

  const checkIns: CheckIn[] = [];
  for (const date of dates) {
    checkIns.push(generateCheckIn(random, date, pickItem(random, modes), checkIns.at(-1)));
  }
  return checkIns;
}
