import { createTimeAxis } from '@/components/insights/timeAxis';

test('fits data that begins and ends on a tick', () => {
  expect(createTimeAxis([360, 1440], 4, 60).tickMinutes).toEqual([360, 720, 1080, 1440]);
});

test('extends both ends to hold data between ticks', () => {
  expect(createTimeAxis([380, 455], 3, 15)).toEqual({
    startMinutes: 375,
    endMinutes: 465,
    tickMinutes: [375, 420, 465],
  });
});
