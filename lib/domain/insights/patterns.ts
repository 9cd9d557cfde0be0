import { addDays, type CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import { isLateNight, type ClockTime } from '@/lib/domain/clockTime';
import { computeSleepMinutes, isPlausibleSleep } from '@/lib/domain/sleep';

import { compareGroups, type Comparison } from './comparison';
import type { Observation } from './observation';

export const PATTERN_DAY_COUNT = 60;
export const MIN_EXERCISE_MINUTES = 20;
export const DEFAULT_CAFFEINE_CUTOFF_TIME: ClockTime = '14:00';

const RATING_THRESHOLD = 0.5;
const SLEEP_THRESHOLD_MINUTES = 20;

/** In display order. */
export const PATTERN_IDS = [
  'caffeineSleep',
  'caffeineSleepQuality',
  'morningLight',
  'exercise',
] as const;
export type PatternId = (typeof PATTERN_IDS)[number];

/** A getter returns null for a day that is left out of the comparison. */
interface PatternRule {
  getHabit(checkIn: CheckIn, caffeineCutoffTime: ClockTime): boolean | null;
  getOutcome(checkIn: CheckIn): number | null;
  /** The days from the habit's check-in to the outcome's. */
  outcomeDayOffset: number;
  threshold: number;
}

function hasLateCaffeine(checkIn: CheckIn, caffeineCutoffTime: ClockTime): boolean | null {
  const { caffeineCount, lastCaffeineTime, wakeTime } = checkIn;
  if (caffeineCount === null) return null;
  if (lastCaffeineTime === null) return false;
  const isAfterMidnight = isLateNight(lastCaffeineTime) && lastCaffeineTime < wakeTime;
  return isAfterMidnight || lastCaffeineTime > caffeineCutoffTime;
}

function hasPlausibleSleep(checkIn: CheckIn): boolean {
  return isPlausibleSleep(computeSleepMinutes(checkIn));
}

// A check-in's sleep precedes its caffeine, so both caffeine rules read the next day's check-in.
const PATTERN_RULES: Record<PatternId, PatternRule> = {
  caffeineSleep: {
    getHabit: hasLateCaffeine,
    getOutcome: (checkIn) => (hasPlausibleSleep(checkIn) ? computeSleepMinutes(checkIn) : null),
    outcomeDayOffset: 1,
    threshold: SLEEP_THRESHOLD_MINUTES,
  },
  caffeineSleepQuality: {
    getHabit: hasLateCaffeine,
    getOutcome: (checkIn) => (hasPlausibleSleep(checkIn) ? checkIn.sleepQuality : null),
    outcomeDayOffset: 1,
    threshold: RATING_THRESHOLD,
  },
  morningLight: {
    getHabit: ({ morningLight }) => morningLight,
    getOutcome: ({ energyMorning }) => energyMorning,
    outcomeDayOffset: 0,
    threshold: RATING_THRESHOLD,
  },
  exercise: {
    getHabit: ({ exerciseMinutes }) =>
      exerciseMinutes === null ? null : exerciseMinutes >= MIN_EXERCISE_MINUTES,
    getOutcome: ({ mood }) => mood,
    outcomeDayOffset: 0,
    threshold: RATING_THRESHOLD,
  },
};

/** Uses the check-ins from `today` − 59 through `today`, in any order. */
export function computePattern(
  patternId: PatternId,
  checkIns: CheckIn[],
  today: CalendarDate,
  caffeineCutoffTime: ClockTime,
): Comparison {
  const { getHabit, getOutcome, outcomeDayOffset, threshold } = PATTERN_RULES[patternId];
  const startDate = addDays(today, 1 - PATTERN_DAY_COUNT);
  const recentCheckIns = checkIns.filter(({ date }) => date >= startDate && date <= today);
  const checkInsByDate = new Map(recentCheckIns.map((checkIn) => [checkIn.date, checkIn]));

  const observations = recentCheckIns.flatMap((checkIn): Observation[] => {
    const outcomeCheckIn = checkInsByDate.get(addDays(checkIn.date, outcomeDayOffset));
    if (!outcomeCheckIn) return [];
    const hasHabit = getHabit(checkIn, caffeineCutoffTime);
    const outcome = getOutcome(outcomeCheckIn);
    if (hasHabit === null || outcome === null) return [];
    return [{ date: outcomeCheckIn.date, hasHabit, outcome }];
  });
  return compareGroups(observations, threshold);
}
