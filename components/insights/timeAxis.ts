interface TimeAxis {
  startMinutes: number;
  endMinutes: number;
  /** Evenly spaced from `startMinutes` through `endMinutes`. */
  tickMinutes: number[];
}

/** Returns the shortest axis that holds `minutes` and has its ticks on multiples of `stepMinutes`. */
export function createTimeAxis(
  minutes: number[],
  tickCount: number,
  stepMinutes: number,
): TimeAxis {
  const intervalCount = tickCount - 1;
  const startMinutes = Math.floor(Math.min(...minutes) / stepMinutes) * stepMinutes;
  const spanMinutes = Math.max(...minutes) - startMinutes;
  const intervalMinutes = Math.ceil(spanMinutes / intervalCount / stepMinutes) * stepMinutes;
  return {
    startMinutes,
    endMinutes: startMinutes + intervalCount * intervalMinutes,
    tickMinutes: Array.from(
      { length: tickCount },
      (_, index) => startMinutes + index * intervalMinutes,
    ),
  };
}
