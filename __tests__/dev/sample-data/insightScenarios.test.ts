import * as v from 'valibot';

import { INSIGHT_SCENARIOS } from '@/dev/sample-data/insightScenarios';
import { SCENARIOS } from '@/dev/sample-data/scenarios';
import { checkInSchema } from '@/lib/domain/checkIn';
import { computeInsights } from '@/lib/domain/insights/insights';

/** The date of the screenshots. */
const PREVIEW_DATE = '2027-01-11';

test.each(Object.entries(INSIGHT_SCENARIOS))('%s has only valid check-ins', (_name, createSeed) => {
  const { checkIns } = createSeed(PREVIEW_DATE);

  expect(v.parse(v.array(checkInSchema), checkIns)).toEqual(checkIns);
});

test('sixty-days shows every state of a pattern card', () => {
  const { checkIns = [] } = SCENARIOS['sixty-days']!(PREVIEW_DATE);

  const { patterns } = computeInsights(checkIns.reverse(), PREVIEW_DATE, 'bear');

  expect(patterns.map(({ comparison }) => comparison.kind)).toEqual([
    'consistent',
    'insufficient',
    'earlyHint',
    'noDifference',
  ]);
});
