type Interval = readonly [start: number, end: number];

/** Maps values in `domain` to coordinates in `range`. A zero-length domain maps to the midpoint. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  return (value) => {
    const fraction =
      domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}
