import { mean, median } from 'simple-statistics';

import type { CheckIn } from '@/lib/domain/checkIn';

import { DAYPARTS, getDaypartEnergy, type Daypart } from './dayparts';
import { toUnwrappedMinutes } from './unwrappedMinutes';

const PEAK_CHECK_IN_COUNT = 30;
const MIN_SAMPLE_COUNT = 5;
const WINDOW_RADIUS_MINUTES = 60;

/** Times are unwrapped minutes, so `startMinutes` is below `endMinutes` across midnight too. */
export interface PeakWindow {
  kind: 'window';
  startMinutes: number;
  endMinutes: number;
  /** The logged peak times, ascending. */
  sampleMinutes: number[];
  /** Under half of the samples are inside the window. */
  isDispersed: boolean;
}

export interface PeakDaypart {
  kind: 'daypart';
  /** More than one daypart is highest in a tie. */
  dayparts: { daypart: Daypart; meanEnergy: number; isHighest: boolean }[];
  checkInCount: number;
  missingSampleCount: number;
}

export type PeakEnergyInsight =
  PeakWindow | PeakDaypart | { kind: 'insufficient'; missingSampleCount: number };

function computePeakWindow(sampleMinutes: number[]): PeakWindow {
  const medianMinutes = Math.round(median(sampleMinutes));
  const insideCount = sampleMinutes.filter(
    (minutes) => Math.abs(minutes - medianMinutes) <= WINDOW_RADIUS_MINUTES,
  ).length;
  return {
    kind: 'window',
    startMinutes: medianMinutes - WINDOW_RADIUS_MINUTES,
    endMinutes: medianMinutes + WINDOW_RADIUS_MINUTES,
    sampleMinutes,
    isDispersed: insideCount < sampleMinutes.length / 2,
  };
}

function compareDayparts(checkIns: CheckIn[]): PeakDaypart['dayparts'] {
  const means = DAYPARTS.map((daypart) => ({
    daypart,
    meanEnergy: mean(checkIns.map((checkIn) => getDaypartEnergy(checkIn, daypart))),
  }));
  const highestEnergy = Math.max(...means.map(({ meanEnergy }) => meanEnergy));
  return means.map((entry) => ({ ...entry, isHighest: entry.meanEnergy === highestEnergy }));
}

/** `checkIns` must be newest first. */
export function computePeakEnergy(checkIns: CheckIn[]): PeakEnergyInsight {
  const latestCheckIns = checkIns.slice(0, PEAK_CHECK_IN_COUNT);
  const sampleMinutes = latestCheckIns
    .flatMap(({ peakEnergyTime }) => (peakEnergyTime ? [toUnwrappedMinutes(peakEnergyTime)] : []))
    .sort((first, second) => first - second);
  const missingSampleCount = MIN_SAMPLE_COUNT - sampleMinutes.length;

  if (missingSampleCount <= 0) return computePeakWindow(sampleMinutes);
  if (latestCheckIns.length === 0) return { kind: 'insufficient', missingSampleCount };
  return {
    kind: 'daypart',
    dayparts: compareDayparts(latestCheckIns),
    checkInCount: latestCheckIns.length,
    missingSampleCount,
  };
}
