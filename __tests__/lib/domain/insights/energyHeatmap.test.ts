import { computeEnergyHeatmap } from '@/lib/domain/insights/energyHeatmap';

import { createCheckIn } from '../../../support/checkIns';

test('covers the last seven calendar days, oldest first', () => {
  expect(computeEnergyHeatmap([], '2026-06-03').map(({ date }) => date)).toEqual([
    '2026-05-28',
    '2026-05-29',
    '2026-05-30',
    '2026-05-31',
    '2026-06-01',
    '2026-06-02',
    '2026-06-03',
  ]);
});

test('lists a day’s energy from morning to evening', () => {
  const checkIn = createCheckIn('2026-06-03', { energyMorning: 5, energyEvening: 1 });

  expect(computeEnergyHeatmap([checkIn], '2026-06-03').at(-1)?.cells).toEqual([
    { daypart: 'morning', energy: 5 },
    { daypart: 'afternoon', energy: 3 },
    { daypart: 'evening', energy: 1 },
  ]);
});

test('has null for a day without a check-in', () => {
  const columns = computeEnergyHeatmap([createCheckIn('2026-06-02')], '2026-06-03');

  expect(columns.map(({ cells }) => cells[0]?.energy)).toEqual([
    null,
    null,
    null,
    null,
    null,
    3,
    null,
  ]);
});
