import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { serializeCsvExport } from '@/lib/export/csvExport';

import { createCheckInArbitrary } from '../../support/arbitraries';
import { createCheckIn, STANDARD_ANSWERS } from '../../support/checkIns';

const HEADER =
  'id,date,mode,bedTime,wakeTime,meals,energyMorning,energyAfternoon,energyEvening,mood,focus,caffeineCount,lastCaffeineTime,morningLight,exerciseMinutes,stress,peakEnergyTime,slump,slumpTime,sleepQuality,note,createdAt,updatedAt,sleepHours';

function readNoteCell(note: string | null) {
  const csv = serializeCsvExport([createCheckIn('2026-06-03', { note })]);
  return parse<{ note: string }>(csv, { header: true }).data[0].note;
}

test('has only a byte order mark and the header without check-ins', () => {
  expect(serializeCsvExport([])).toBe(`\uFEFF${HEADER}`);
});

test('writes one row for a check-in', () => {
  const csv = serializeCsvExport([
    createCheckIn('2026-06-03', { ...STANDARD_ANSWERS, bedTime: '23:40' }),
  ]);

  expect(csv.split('\r\n')[1]).toBe(
    '00000000-0000-4000-8000-000000020607,2026-06-03,standard,23:40,07:00,3,3,3,3,3,3,1,09:00,true,30,2,,,,,,2026-06-03T10:00:00.000Z,2026-06-03T10:00:00.000Z,7.33',
  );
});

test.each(['=1+1', '+49 30', '-2 kg', '@home', '=1+1\nsecond line', '\t=1+1'])(
  'keeps the note %j as text',
  (note) => {
    expect(readNoteCell(note)).toBe(`'${note}`);
  },
);

test('keeps quotes, commas, emoji and line breaks in a note', () => {
  fc.assert(
    fc.property(createCheckInArbitrary(), ({ note }) => {
      const text = `Note: ${note}`;

      expect(readNoteCell(text)).toBe(text);
    }),
  );
});
