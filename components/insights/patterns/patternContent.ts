import type { IconName } from '@/components/ui/Icon';
import type { ColorName, Tone } from '@/lib/constants/colors';
import { MIN_EXERCISE_MINUTES, type PatternId } from '@/lib/domain/insights/patterns';
import { RATING_MEASURE, SLEEP_MEASURE, type Measure } from '@/lib/utils/measures';

interface GroupContent {
  label: string;
  /** Completes "2 more days …". */
  condition: string;
}

export interface PatternContent {
  title: string;
  icon: IconName;
  tone: Tone;
  barColor: ColorName;
  measure: Measure;
  /** What the card answers once it has enough days. */
  question: string;
  /** The subject of "… tends to go with". */
  habit: string;
  withHabit: GroupContent;
  withoutHabit: GroupContent;
  outcome: string;
  comparatives: { positive: string; negative: string };
  /** Set when the outcome comes from the next day: the check-in which that day needs. */
  nextDayCheckIn?: string;
}

/** `caffeineCutoffText` is the cut-off in the phone's time format. */
export function getPatternContent(
  patternId: PatternId,
  caffeineCutoffText: string,
): PatternContent {
  const caffeineContent = {
    tone: 'sleep',
    barColor: 'sleepFill',
    habit: `Caffeine after ${caffeineCutoffText}`,
    withHabit: {
      label: `After ${caffeineCutoffText}`,
      condition: `with caffeine after ${caffeineCutoffText}`,
    },
    withoutHabit: { label: 'Earlier or none', condition: 'with no late caffeine' },
  } as const;

  switch (patternId) {
    case 'caffeineSleep':
      return {
        ...caffeineContent,
        title: 'Late caffeine',
        icon: 'cafe',
        measure: SLEEP_MEASURE,
        question: 'Do you sleep less after late caffeine?',
        outcome: 'sleep',
        comparatives: { positive: 'more', negative: 'less' },
        nextDayCheckIn: 'a check-in',
      };
    case 'caffeineSleepQuality':
      return {
        ...caffeineContent,
        title: 'Sleep quality',
        icon: 'bed',
        measure: RATING_MEASURE,
        question: 'Do you sleep worse after late caffeine?',
        outcome: 'sleep quality',
        comparatives: { positive: 'higher', negative: 'lower' },
        nextDayCheckIn: 'a Deep check-in',
      };
    case 'morningLight':
      return {
        title: 'Morning light',
        icon: 'sunny',
        tone: 'energy',
        barColor: 'energyFill',
        measure: RATING_MEASURE,
        question: 'Does early daylight go with energy?',
        habit: 'Morning light',
        withHabit: { label: 'With light', condition: 'with morning light' },
        withoutHabit: { label: 'Without', condition: 'with no morning light' },
        outcome: 'morning energy',
        comparatives: { positive: 'more', negative: 'less' },
      };
    case 'exercise':
      return {
        title: 'Exercise',
        icon: 'walk',
        tone: 'accent',
        barColor: 'actionBackground',
        measure: RATING_MEASURE,
        question: 'Do active days go with a better mood?',
        habit: `Exercising ${MIN_EXERCISE_MINUTES} minutes or more`,
        withHabit: {
          label: `${MIN_EXERCISE_MINUTES} min or more`,
          condition: `with at least ${MIN_EXERCISE_MINUTES} minutes of exercise`,
        },
        withoutHabit: {
          label: 'Less or none',
          condition: `with little or no exercise`,
        },
        outcome: 'mood',
        comparatives: { positive: 'higher', negative: 'lower' },
      };
  }
}
