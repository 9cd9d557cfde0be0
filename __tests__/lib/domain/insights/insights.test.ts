import { computeInsights } from '@/lib/domain/insights/insights';

import { createNewestFirst, END_DATE } from '../../../support/insightData';

test.each([
  [null, '14:00'],
  ['lion', '12:00'],
  ['bear', '14:00'],
  ['wolf', '15:00'],
  ['dolphin', '13:00'],
] as const)('the caffeine cut-off of chronotype %s is %s', (chronotype, expectedTime) => {
  expect(computeInsights([], END_DATE, chronotype).caffeineCutoffTime).toBe(expectedTime);
});

test.each([
  ['bear', 1],
  ['wolf', 0],
] as const)('a drink at 14:30 gives a %s %i late days', (chronotype, dayCount) => {
  const checkIns = createNewestFirst([{}, { caffeineCount: 1, lastCaffeineTime: '14:30' }]);

  expect(computeInsights(checkIns, END_DATE, chronotype).patterns[0]).toMatchObject({
    patternId: 'caffeineSleep',
    comparison: { withHabit: { dayCount } },
  });
});
