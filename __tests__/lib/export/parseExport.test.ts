import { parseExport, readExportFile } from '@/lib/export/parseExport';

import { createCheckIn, DEEP_ANSWERS } from '../../support/checkIns';
import { BEAR_RESULT } from '../../support/exports';

const checkIns = [
  createCheckIn('2026-06-01'),
  createCheckIn('2026-06-02', { ...DEEP_ANSWERS, note: 'One\r\ntwo 😴' }),
];
const document = {
  exportedAt: '2026-06-03T12:00:00.000Z',
  schemaVersion: 1,
  settings: { celebratedAt: null },
  chronotype: [BEAR_RESULT],
  checkIns,
};
const cleanText = JSON.stringify(document, null, 2);

function mapObjects(mapEntries: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(document, (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(mapEntries(Object.entries(value))) : value,
  );
}

function getProblem(overrides: object) {
  try {
    parseExport(JSON.stringify({ ...document, ...overrides }));
  } catch (error) {
    return error.problem;
  }
}

test.each([
  ['no change', cleanText],
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['CRLF line endings', `${cleanText}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(document, null, '\t')],
  ['reversed keys', mapObjects((entries) => entries.reverse())],
  ['unknown keys', mapObjects((entries) => [...entries, ['comment', 'x']])],
  ['absent optional keys', mapObjects((entries) => entries.filter(([, value]) => value !== null))],
  ['timestamps with an offset', cleanText.replaceAll('T10:00:00.000Z', 'T12:00:00+02:00')],
])('reads a file with %s', (_description, text) => {
  expect(parseExport(text)).toEqual({
    checkIns,
    chronotypeResults: [BEAR_RESULT],
    celebratedAt: null,
  });
});

test.each([
  ['mood', { mood: '4' }],
  ['focus', { focus: undefined }],
  ['meals', { meals: 2.5 }],
  ['bedTime', { bedTime: '24:00' }],
  ['morningLight', { morningLight: 1 }],
  ['stress', { stress: null }],
  ['lastCaffeineTime', { lastCaffeineTime: null }],
  ['slumpTime', { slump: 'none' }],
  ['note', { note: 'x'.repeat(501) }],
  ['updatedAt', { updatedAt: '2026-02-30T10:00:00.000Z' }],
])('names the date and the field %s of an invalid check-in', (field, overrides) => {
  expect(getProblem({ checkIns: [checkIns[0], { ...checkIns[1], ...overrides }] })).toEqual({
    kind: 'invalidRecord',
    recordType: 'checkIn',
    index: 1,
    date: '2026-06-02',
    field,
  });
});

test.each([
  [
    'an invalid date',
    { checkIns: [{ ...checkIns[0], date: '01/06/2026' }] },
    { kind: 'invalidRecord', date: undefined, field: 'date' },
  ],
  ['a null record', { checkIns: [null] }, { kind: 'invalidRecord', index: 0, field: undefined }],
  [
    'a repeated id',
    { checkIns: [checkIns[0], { ...checkIns[1], id: checkIns[0].id }] },
    { kind: 'duplicateRecord', field: 'id' },
  ],
  [
    'four quiz answers',
    { chronotype: [{ ...BEAR_RESULT, answers: [1, 1, 1, 1] }] },
    { recordType: 'chronotypeResult', field: 'answers' },
  ],
  [
    'an invalid celebratedAt',
    { settings: { celebratedAt: 'yes' } },
    { recordType: 'settings', field: 'celebratedAt' },
  ],
  ['no checkIns', { checkIns: undefined }, { kind: 'notAnExport', key: 'checkIns' }],
  ['a version as text', { schemaVersion: '1' }, { kind: 'notAnExport', key: 'schemaVersion' }],
  [
    'a newer version of another shape',
    { schemaVersion: 2, checkIns: {} },
    { kind: 'newerVersion' },
  ],
])('rejects a file with %s', (_description, overrides, expectedProblem) => {
  expect(getProblem(overrides)).toMatchObject(expectedProblem);
});

describe('a file over 25 MB', () => {
  async function readLargeFile() {
    const file = { sizeBytes: 25_000_001, readText: jest.fn(), release: jest.fn() };
    await expect(readExportFile(file)).rejects.toMatchObject({ problem: { kind: 'tooLarge' } });
    return file;
  }

  test('is not read', async () => {
    expect((await readLargeFile()).readText).not.toHaveBeenCalled();
  });

  test('is released', async () => {
    expect((await readLargeFile()).release).toHaveBeenCalledTimes(1);
  });
});
