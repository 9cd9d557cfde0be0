import * as fc from 'fast-check';

import { computeTrendGeometry, PLOT_HEIGHT } from '@/components/history/trends/trendGeometry';
import { addDays } from '@/lib/domain/calendarDate';
import { METRICS } from '@/lib/domain/metrics';
import { getTrendPeriod, TREND_DAY_COUNTS } from '@/lib/domain/trendPeriod';
import { computeTrendSeries, type TrendSeries } from '@/lib/domain/trendSeries';

import { clockTimeArbitrary, ratingArbitrary } from '../../../support/arbitraries';
import { createCheckIn } from '../../../support/checkIns';

const TODAY = '2026-06-03';

const answersArbitrary = fc.record({
  bedTime: clockTimeArbitrary,
  wakeTime: clockTimeArbitrary,
  energyMorning: ratingArbitrary,
  energyAfternoon: ratingArbitrary,
  energyEvening: ratingArbitrary,
  mood: ratingArbitrary,
  focus: ratingArbitrary,
  stress: fc.option(ratingArbitrary),
});

/** Up to 400 days with gaps, the last of which can be after `TODAY`. */
const checkInsArbitrary = fc
  .tuple(
    fc.array(fc.option(answersArbitrary), { maxLength: 400, size: 'max' }),
    fc.integer({ min: -10, max: 3 }),
  )
  .map(([days, endOffset]) =>
    days.flatMap((answers, index) =>
      answers ? createCheckIn(addDays(TODAY, endOffset + index + 1 - days.length), answers) : [],
    ),
  );

function parsePoints(path: string) {
  return [...path.matchAll(/[ML]([^,]*),([^MLh]*)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

test('every dot and line point is a finite coordinate that lies wholly inside the plot', () => {
  fc.assert(
    fc.property(
      checkInsArbitrary,
      fc.constantFrom(...METRICS),
      fc.constantFrom(...TREND_DAY_COUNTS),
      fc.integer({ min: 200, max: 500 }),
      (checkIns, metric, dayCount, width) => {
        const period = getTrendPeriod(dayCount, checkIns[0]?.date ?? TODAY, TODAY);
        const series = computeTrendSeries(checkIns, metric, period);
        fc.pre(series !== null);

        const geometry = computeTrendGeometry(series, period.dayCount, width);

        const points = parsePoints(geometry.dotsPath + geometry.averagePath);
        const radius = geometry.dotDiameter / 2;
        // NaN fails every comparison.
        const visiblePoints = points.filter(
          ({ x, y }) =>
            x >= radius && x <= width - radius && y >= radius && y <= PLOT_HEIGHT - radius,
        );
        expect(visiblePoints).toHaveLength(
          series.dailyPoints.length + series.averageSegments.flat().length,
        );
      },
    ),
    { numRuns: 300 },
  );
});

describe('a week in a plot with 20-point day columns', () => {
  const createPoint = (dayIndex: number, value: number) => ({ dayIndex, value });
  const series: TrendSeries = {
    metric: 'mood',
    dailyPoints: [createPoint(0, 1), createPoint(6, 5)],
    averageSegments: [
      [createPoint(0, 3), createPoint(1, 3)],
      [createPoint(5, 3), createPoint(6, 3)],
    ],
    periodAverage: 3,
  };

  test('has later days to the right and higher values above', () => {
    expect(parsePoints(computeTrendGeometry(series, 7, 144).dotsPath)).toEqual([
      { x: 12, y: 100 },
      { x: 132, y: 12 },
    ]);
  });

  test('starts a new subpath after a gap', () => {
    expect(computeTrendGeometry(series, 7, 144).averagePath).toBe(
      'M12.0,56.0L32.0,56.0M112.0,56.0L132.0,56.0',
    );
  });
});
