import {
  addDays,
  DAYS_PER_WEEK,
  listDatesEndingOn,
  type CalendarDate,
} from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { toClockTime, toMinutes, type ClockTime } from '@/lib/domain/clockTime';
import { isWeekend } from '@/lib/domain/insights/weekend';
import { probit } from 'simple-statistics';

import { generateCheckIns, toRating } from '../sample-data/generateCheckIns';
import type { RandomSource } from '../sample-data/random';

const AUTOCORRELATION = 0.4;
const FIRST_END_DATE: CalendarDate = '2026-06-01';
const WAKE_TIME: ClockTime = '07:00';
const LATE_CAFFEINE_TIME: ClockTime = '16:00';

/** Supplies the fields that the model leaves open. No comparison under simulation reads them. */
const BASE_CHECK_IN = generateCheckIns({
  count: 1,
  endDate: FIRST_END_DATE,
  modes: ['standard'],
})[0] as CheckIn;

export interface Effects {
  /** Added to the rating on a day with the habit. */
  ratingPoints: number;
  /** Subtracted from the sleep that follows a day with the habit. */
  sleepMinutes: number;
}

/** Returns a function that yields a stationary AR(1) series with unit variance. */
function createNoiseSeries(random: RandomSource): () => number {
  let value = random.nextNormal();
  return () => {
    value = AUTOCORRELATION * value + Math.sqrt(1 - AUTOCORRELATION ** 2) * random.nextNormal();
    return value;
  };
}

function getWeekendTerm(date: CalendarDate): number {
  return isWeekend(date) ? 5 / 7 : -2 / 7;
}

/**
 * Returns `dayCount` daily check-ins of the model in docs/insights.md. The habit is stored as both
 * morning light and late caffeine, and the rating as morning energy.
 */
export function simulateUser(
  random: RandomSource,
  dayCount: number,
  effects: Effects,
): { checkIns: CheckIn[]; today: CalendarDate } {
  const today = addDays(FIRST_END_DATE, Math.floor(random.nextUniform() * DAYS_PER_WEEK));
  const habitRate = 0.25 + 0.5 * random.nextUniform();
  const nextNoise = createNoiseSeries(random);
  const nextHabitNoise = createNoiseSeries(random);
  const drawHabit = (date: CalendarDate): number =>
    nextHabitNoise() + 0.8 * getWeekendTerm(date) > probit(1 - habitRate) ? 1 : 0;

  const checkIns: CheckIn[] = [];
  let previousHabit = drawHabit(addDays(today, -dayCount));
  for (const date of listDatesEndingOn(today, dayCount)) {
    const habit = drawHabit(date);
    const noise = nextNoise();
    const weekend = getWeekendTerm(date);
    const rating = 3.2 + 0.85 * noise + 0.5 * weekend + effects.ratingPoints * (habit - habitRate);
    const sleepMinutes =
      435 + 51 * noise + 45 * weekend - effects.sleepMinutes * (previousHabit - habitRate);
    checkIns.push({
      ...BASE_CHECK_IN,
      date,
      bedTime: toClockTime(toMinutes(WAKE_TIME) - Math.round(sleepMinutes / 5) * 5),
      wakeTime: WAKE_TIME,
      energyMorning: toRating(rating),
      morningLight: habit === 1,
      caffeineCount: habit,
      lastCaffeineTime: habit === 1 ? LATE_CAFFEINE_TIME : null,
    });
    previousHabit = habit;
  }
  return { checkIns, today };
}
