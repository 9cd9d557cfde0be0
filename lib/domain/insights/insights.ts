import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import { getChronotypeSchedule } from '@/lib/domain/chronotypeSchedule';
import type { ClockTime } from '@/lib/domain/clockTime';

import type { Comparison } from './comparison';
import { computeEnergyHeatmap, type HeatmapColumn } from './energyHeatmap';
import {
  computePattern,
  DEFAULT_CAFFEINE_CUTOFF_TIME,
  PATTERN_DAY_COUNT,
  PATTERN_IDS,
  type PatternId,
} from './patterns';
import { computePeakEnergy, type PeakEnergyInsight } from './peakEnergy';
import { computeSleepConsistency, type SleepConsistencyInsight } from './sleepConsistency';

export const UNLOCK_ENTRY_COUNT = 14;

/** A date has at most one check-in, so the longest window holds at most this many. */
export const MAX_INSIGHT_CHECK_IN_COUNT = PATTERN_DAY_COUNT;

export interface Insights {
  peakEnergy: PeakEnergyInsight;
  sleepConsistency: SleepConsistencyInsight;
  heatmapColumns: HeatmapColumn[];
  patterns: { patternId: PatternId; comparison: Comparison }[];
  caffeineCutoffTime: ClockTime;
}

/** `checkIns` must be newest first, with none dated after `today`. */
export function computeInsights(
  checkIns: CheckIn[],
  today: CalendarDate,
  chronotype: Chronotype | null,
): Insights {
  const caffeineCutoffTime = chronotype
    ? getChronotypeSchedule(chronotype).caffeineCutoffTime
    : DEFAULT_CAFFEINE_CUTOFF_TIME;
  return {
    peakEnergy: computePeakEnergy(checkIns),
    sleepConsistency: computeSleepConsistency(checkIns),
    heatmapColumns: computeEnergyHeatmap(checkIns, today),
    patterns: PATTERN_IDS.map((patternId) => ({
      patternId,
      comparison: computePattern(patternId, checkIns, today, caffeineCutoffTime),
    })),
    caffeineCutoffTime,
  };
}
