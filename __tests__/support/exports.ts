import { createSampleId } from '@/dev/sample-data/generateCheckIns';
import type { DatabaseSeed } from '@/dev/sample-data/seedDatabase';
import type { ChronotypeResult } from '@/lib/domain/chronotypeResult';
import { serializeJsonExport } from '@/lib/export/jsonExport';
import { parseExport } from '@/lib/export/parseExport';
import { applyRestorePlan, planRestore } from '@/lib/export/restore';

import { TestDatabase } from './TestDatabase';

export const BEAR_RESULT: ChronotypeResult = {
  id: createSampleId(1),
  type: 'bear',
  answers: [1, 1, 0, 1, 2],
  takenAt: '2026-05-01T09:00:00.000Z',
};

export async function exportDatabase(database: TestDatabase) {
  return serializeJsonExport(await database.readContents(), '2026-06-03T11:00:00.000Z');
}

/** Returns the export of another phone that holds `seed`. */
export async function createExportText(seed: DatabaseSeed) {
  const database = await TestDatabase.create(seed);
  const text = await exportDatabase(database);
  database.engine.close();
  return text;
}

export async function restoreText({ queue }: TestDatabase, text: string) {
  const plan = await queue.read((connection) => planRestore(connection, parseExport(text)));
  await queue.write((connection) => applyRestorePlan(connection, plan));
  return plan;
}
