import { screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import Svg, { Circle, Rect } from 'react-native-svg';

import { UnlockedInsights } from '@/components/insights/UnlockedInsights';
import { Card } from '@/components/ui/Card';
import { computeInsights } from '@/lib/domain/insights/insights';

import { layOutViews } from '../../support/actions';
import { historyArbitrary } from '../../support/insightArbitraries';
import { END_DATE } from '../../support/insightData';
import { renderInsight } from '../../support/renderInsight';

const RUN_COUNT = 100;
/** A card's content width on a 320-point screen. */
const CHART_WIDTH = 254;
const ROUNDING_TOLERANCE = 1e-6;

function assertForAnyHistory(assertScreen: () => void) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (checkIns) => {
      await renderInsight(
        <UnlockedInsights insights={computeInsights(checkIns, END_DATE, null)} />,
      );
      await layOutViews(CHART_WIDTH);
      assertScreen();
      screen.unmount();
    }),
    { numRuns: RUN_COUNT, endOnFailure: true },
  );
}

/** Returns the distance from each shape to each edge of its chart. It is negative outside. */
function listShapeMargins() {
  return screen.UNSAFE_getAllByType(Svg).flatMap((chart) => {
    const { width: chartWidth, height: chartHeight } = chart.props;
    const circleMargins = chart
      .findAllByType(Circle)
      .flatMap(({ props: { cx, cy, r } }) => [
        cx - r,
        cy - r,
        chartWidth - cx - r,
        chartHeight - cy - r,
      ]);
    const rectangleMargins = chart
      .findAllByType(Rect)
      .flatMap(({ props: { x = 0, y = 0, width, height } }) => [
        x,
        y,
        chartWidth - x - width,
        chartHeight - y - height,
      ]);
    return [...circleMargins, ...rectangleMargins];
  });
}

test('no history shows or speaks an invalid value', () =>
  assertForAnyHistory(() => {
    const invalidValuePattern = /NaN|Infinity|undefined|null|\d\.\d\d/;
    expect(screen.queryAllByText(invalidValuePattern)).toHaveLength(0);
    expect(screen.queryAllByLabelText(invalidValuePattern)).toHaveLength(0);
  }));

test('no history draws a shape outside its chart', () =>
  assertForAnyHistory(() => {
    expect(Math.min(...listShapeMargins())).toBeGreaterThan(-ROUNDING_TOLERANCE);
  }));

test('no history leaves a card without a chart or an instruction', () =>
  assertForAnyHistory(() => {
    const filledCards = screen
      .UNSAFE_getAllByType(Card)
      .map((card) => within(card))
      .filter((card) => card.queryAllByRole('img').length > 0 || card.queryByText(/^(Log|Needs) /));
    expect(filledCards).toHaveLength(7);
  }));
