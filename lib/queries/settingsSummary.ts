import { readCheckInCount } from '@/lib/database/checkIns';
import { readLatestChronotypeResult } from '@/lib/database/chronotypeResults';
import type { SqlConnection } from '@/lib/database/connection';
import { readSettings } from '@/lib/database/settings';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import type { Settings } from '@/lib/domain/settings';

export interface SettingsSummary {
  settings: Settings;
  entryCount: number;
  chronotype: Chronotype | null;
}

export async function readSettingsSummary(connection: SqlConnection): Promise<SettingsSummary> {
  return {
    settings: await readSettings(connection),
    entryCount: await readCheckInCount(connection),
    chronotype: (await readLatestChronotypeResult(connection))?.type ?? null,
  };
}
