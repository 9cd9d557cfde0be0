import type { Page } from '@playwright/test';

import { createSampleId, generateCheckIns } from '@/dev/sample-data/generateCheckIns';

import { chooseFile, pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const url = '/restore?scenario=five-days';

const checkIns = generateCheckIns({ count: 48, endDate: '2027-01-11' });
const editedCheckIns = checkIns.map((checkIn, index) =>
  index % 2 === 0 ? checkIn : { ...checkIn, updatedAt: '2027-01-12T08:00:00.000Z' },
);

function chooseExport(page: Page, overrides: object = {}) {
  const exportedAt = '2027-01-12T09:00:00.000Z';
  const chronotype = [
    { id: createSampleId(1), type: 'bear', answers: [1, 1, 1, 1, 1], takenAt: exportedAt },
  ];
  return chooseFile(
    page,
    JSON.stringify({
      exportedAt,
      schemaVersion: 1,
      settings: {},
      chronotype,
      checkIns: editedCheckIns,
      ...overrides,
    }),
  );
}

async function restoreExport(page: Page) {
  await chooseExport(page);
  await pressButton(page, 'Restore');
}

export const RESTORE_STATES: ScreenState[] = [
  { name: 'restore-start', url, expectedText: 'Choose a file' },
  {
    name: 'restore-preview',
    url,
    prepare: chooseExport,
    expectedText: 'Days that will be replaced',
  },
  {
    name: 'restore-writing',
    url,
    faults: { pendingStatements: 'INSERT INTO chronotype' },
    prepare: restoreExport,
    expectedText: '46 of 46',
  },
  { name: 'restore-done', url, prepare: restoreExport, expectedText: '46 check-ins restored' },
  {
    name: 'restore-write-error',
    url,
    faults: { failingStatements: 'INSERT' },
    prepare: restoreExport,
    expectedText: 'Nothing was restored',
  },
  {
    name: 'restore-up-to-date',
    url,
    prepare: (page) => chooseExport(page, { chronotype: [], checkIns: checkIns.slice(-5) }),
    expectedText: 'Nothing to restore',
  },
  {
    name: 'restore-truncated',
    url,
    prepare: (page) => chooseFile(page, '{"exportedAt": "2027'),
    expectedText: 'cut off or damaged',
  },
  {
    name: 'restore-invalid-record',
    url,
    prepare: (page) => chooseExport(page, { checkIns: [{ ...checkIns[0], energyAfternoon: 9 }] }),
    expectedText: 'energyAfternoon',
  },
];
