import { toMinutes } from '@/lib/domain/clockTime';
import { computePeakEnergy } from '@/lib/domain/insights/peakEnergy';

import { createNewestFirst, repeat } from '../../../support/insightData';

function computeFromPeakTimes(peakTimes: (string | null)[]) {
  return computePeakEnergy(
    createNewestFirst(peakTimes.map((peakEnergyTime) => ({ peakEnergyTime }))),
  );
}

describe('window', () => {
  test('spans an hour either side of the median', () => {
    expect(computeFromPeakTimes(['17:00', '10:00', '10:30', '09:00', '11:00'])).toMatchObject({
      startMinutes: toMinutes('09:30'),
      endMinutes: toMinutes('11:30'),
    });
  });

  test('is 23:00–01:00 for peaks around midnight', () => {
    expect(computeFromPeakTimes(['23:00', '23:30', '00:00', '00:30', '01:00'])).toMatchObject({
      startMinutes: 23 * 60,
      endMinutes: 25 * 60,
    });
  });

  test('averages and rounds the middle two of an even count', () => {
    expect(computeFromPeakTimes([...repeat(3, '10:00'), ...repeat(3, '10:15')])).toMatchObject({
      startMinutes: toMinutes('09:08'),
    });
  });

  test('is dispersed with under half of the values inside it', () => {
    expect(computeFromPeakTimes(['06:00', '08:00', '12:00', '13:00', '20:00'])).toMatchObject({
      isDispersed: true,
    });
  });

  test('is not dispersed with exactly half of the values inside it, edges included', () => {
    const peakTimes = ['06:00', '11:00', '12:00', '12:00', '18:00', '20:00'];

    expect(computeFromPeakTimes(peakTimes)).toMatchObject({ isDispersed: false });
  });

  test('includes the 30th newest check-in', () => {
    expect(computeFromPeakTimes([...repeat(25, null), ...repeat(5, '10:00')]).kind).toBe('window');
  });

  test('excludes the 31st newest check-in', () => {
    expect(computeFromPeakTimes([...repeat(26, null), ...repeat(5, '10:00')]).kind).toBe('daypart');
  });
});

describe('daypart fallback', () => {
  test('counts the peak times that the window still needs', () => {
    expect(computeFromPeakTimes([...repeat(3, '10:00'), ...repeat(11, null)])).toMatchObject({
      kind: 'daypart',
      missingSampleCount: 2,
    });
  });

  test('marks the highest mean of the newest 30 check-ins', () => {
    const checkIns = createNewestFirst([
      ...repeat(30, { energyAfternoon: 4 }),
      ...repeat(30, { energyMorning: 5 }),
    ]);

    expect(computePeakEnergy(checkIns)).toMatchObject({
      checkInCount: 30,
      dayparts: [
        { daypart: 'morning', meanEnergy: 3, isHighest: false },
        { daypart: 'afternoon', meanEnergy: 4, isHighest: true },
        { daypart: 'evening', meanEnergy: 3, isHighest: false },
      ],
    });
  });

  test('marks every tied daypart', () => {
    const checkIns = createNewestFirst([
      ...repeat(7, { energyMorning: 4 }),
      ...repeat(7, { energyEvening: 4 }),
    ]);

    expect(computePeakEnergy(checkIns)).toMatchObject({
      dayparts: [{ isHighest: true }, { isHighest: false }, { isHighest: true }],
    });
  });
});

test('is insufficient without a check-in', () => {
  expect(computePeakEnergy([])).toEqual({ kind: 'insufficient', missingSampleCount: 5 });
});
