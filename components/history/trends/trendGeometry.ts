import { computeValueAxis } from '@/lib/domain/trendAxis';
import type { TrendPoint, TrendSeries } from '@/lib/domain/trendSeries';
import { createLinearScale } from '@/lib/utils/linearScale';

export const PLOT_HEIGHT = 112;

/** The space above the top gridline and below the bottom one: half the height of a label. */
export const PLOT_VERTICAL_INSET = 12;

/** Keeps the first and the last dot whole when a day is narrower than a dot. */
export const PLOT_HORIZONTAL_INSET = 2;

interface StrokeSizes {
  dotDiameter: number;
  lineWidth: number;
}

interface TrendGeometry extends StrokeSizes {
  gridPath: string;
  /** One very short stroke for each day. A round line cap draws it as a dot. */
  dotsPath: string;
  averagePath: string;
}

function getStrokeSizes(dayCount: number): StrokeSizes {
  if (dayCount <= 14) return { dotDiameter: 9, lineWidth: 2.5 };
  if (dayCount <= 45) return { dotDiameter: 5, lineWidth: 2.5 };
  if (dayCount <= 120) return { dotDiameter: 3.5, lineWidth: 2 };
  return { dotDiameter: 2, lineWidth: 1.5 };
}

/** Returns the values of the gridlines, top to bottom and evenly spaced. */
export function listTickValues(series: TrendSeries): [max: number, middle: number, min: number] {
  const { min, max } = computeValueAxis(series);
  return [max, (min + max) / 2, min];
}

/** Returns the SVG paths of `series`, in a plot of `width` by `PLOT_HEIGHT` points. */
export function computeTrendGeometry(
  series: TrendSeries,
  dayCount: number,
  width: number,
): TrendGeometry {
  const tickValues = listTickValues(series);
  const [max, , min] = tickValues;
  // Each day has a column of equal width, with its point at the centre.
  const scaleX = createLinearScale(
    [-0.5, dayCount - 0.5],
    [PLOT_HORIZONTAL_INSET, width - PLOT_HORIZONTAL_INSET],
  );
  const scaleY = createLinearScale(
    [max, min],
    [PLOT_VERTICAL_INSET, PLOT_HEIGHT - PLOT_VERTICAL_INSET],
  );
  const formatPoint = ({ dayIndex, value }: TrendPoint): string =>
    `${scaleX(dayIndex).toFixed(1)},${scaleY(value).toFixed(1)}`;

  return {
    ...getStrokeSizes(dayCount),
    gridPath: tickValues.map((value) => `M0,${scaleY(value)}H${width}`).join(''),
    dotsPath: series.dailyPoints.map((point) => `M${formatPoint(point)}h0.01`).join(''),
    averagePath: series.averageSegments
      .map((segment) => `M${segment.map(formatPoint).join('L')}`)
      .join(''),
  };
}
