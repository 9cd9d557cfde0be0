import { groupCheckInsByPeriod } from '@/lib/domain/historyGroups';

import { createCheckIn } from '../../support/checkIns';

function groupDates(dates: string[], firstWeekdayIndex: number) {
  const checkIns = dates.map((date) => createCheckIn(date));
  return groupCheckInsByPeriod(checkIns, '2026-06-03', firstWeekdayIndex).map((group) => [
    group.period,
    ...group.checkIns.map((checkIn) => checkIn.date),
  ]);
}

test('groups by week and then by month', () => {
  const dates = [
    '2026-06-04',
    '2026-06-03',
    '2026-06-01',
    '2026-05-25',
    '2026-05-24',
    '2026-05-01',
    '2025-05-20',
  ];

  expect(groupDates(dates, 1)).toEqual([
    ['future', '2026-06-04'],
    ['thisWeek', '2026-06-03', '2026-06-01'],
    ['lastWeek', '2026-05-25'],
    ['month', '2026-05-24', '2026-05-01'],
    ['month', '2025-05-20'],
  ]);
});

test('puts Sunday in this week when weeks start on Sunday', () => {
  expect(groupDates(['2026-05-31'], 0)).toEqual([['thisWeek', '2026-05-31']]);
});
