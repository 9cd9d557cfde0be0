import type { AllData } from '@/lib/database/allData';
import { SCHEMA_VERSION } from '@/lib/database/migrations';

export function serializeJsonExport(
  { settings, chronotypeResults, checkIns }: AllData,
  exportedAt: string,
): string {
  const document = {
    exportedAt,
    schemaVersion: SCHEMA_VERSION,
    settings,
    chronotype: chronotypeResults,
    checkIns,
  };
  return JSON.stringify(document, null, 2);
}
