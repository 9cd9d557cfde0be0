import type { UseQueryResult } from '@tanstack/react-query';

import { readCheckInCount } from '@/lib/database/checkIns';
import { readLatestChronotypeResult } from '@/lib/database/chronotypeResults';
import { readSettings } from '@/lib/database/settings';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import type { Settings } from '@/lib/domain/settings';

import { useDatabaseQuery } from './useDatabaseQuery';

interface SettingsSummary {
  settings: Settings;
  entryCount: number;
  chronotype: Chronotype | null;
}

export function useSettingsSummary(): UseQueryResult<SettingsSummary> {
  return useDatabaseQuery(['settingsSummary'], async (connection) => ({
    settings: await readSettings(connection),
    entryCount: await readCheckInCount(connection),
    chronotype: (await readLatestChronotypeResult(connection))?.type ?? null,
  }));
}
