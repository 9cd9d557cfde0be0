import type { CheckIn } from '@/lib/domain/checkIn';
import type { ChronotypeResult } from '@/lib/domain/chronotypeResult';
import type { Settings } from '@/lib/domain/settings';

import { readAllCheckIns } from './checkIns';
import { readAllChronotypeResults } from './chronotypeResults';
import type { SqlConnection } from './connection';
import { SCHEMA_VERSION } from './migrations';
import { readSettings } from './settings';

export interface AllData {
  settings: Settings;
  chronotypeResults: ChronotypeResult[];
  checkIns: CheckIn[];
}

export async function readAllData(connection: SqlConnection): Promise<AllData> {
  return {
    settings: await readSettings(connection),
    chronotypeResults: await readAllChronotypeResults(connection),
    checkIns: await readAllCheckIns(connection),
  };
}

/** Empties the three tables and writes the default settings, with onboarding done. */
export async function deleteAllData(connection: SqlConnection): Promise<void> {
  await connection.execAsync('DELETE FROM check_ins');
  await connection.execAsync('DELETE FROM chronotype_results');
  await connection.execAsync('DELETE FROM settings');
  await connection.runAsync(
    'INSERT INTO settings (id, onboardingDone, schemaVersion) VALUES (1, 1, ?)',
    [SCHEMA_VERSION],
  );
}
