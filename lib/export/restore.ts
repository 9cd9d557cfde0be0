import { readAllData } from '@/lib/database/allData';
import { replaceCheckIns } from '@/lib/database/checkIns';
import { insertChronotypeResult } from '@/lib/database/chronotypeResults';
import type { SqlConnection } from '@/lib/database/connection';
import { writeSettings } from '@/lib/database/settings';
import type { CheckIn } from '@/lib/domain/checkIn';
import type { ChronotypeResult } from '@/lib/domain/chronotypeResult';

import type { ParsedExport } from './parseExport';
import { RestoreError } from './RestoreError';

export interface RestorePlan {
  newCheckIns: CheckIn[];
  /** Each has a later `updatedAt` than the stored check-in of its date. */
  replacingCheckIns: CheckIn[];
  unchangedCount: number;
  newChronotypeResults: ChronotypeResult[];
  /** Null leaves the stored value. */
  celebratedAt: string | null;
}

/** Throws `RestoreError` if the file uses a stored check-in's `id` for another date. */
export async function planRestore(
  connection: SqlConnection,
  file: ParsedExport,
): Promise<RestorePlan> {
  const stored = await readAllData(connection);
  const storedCheckInsByDate = new Map(stored.checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const storedDatesById = new Map(stored.checkIns.map(({ id, date }) => [id, date]));
  const storedResultIds = new Set(stored.chronotypeResults.map(({ id }) => id));

  const newCheckIns: CheckIn[] = [];
  const replacingCheckIns: CheckIn[] = [];
  for (const [index, checkIn] of file.checkIns.entries()) {
    const { id, date, updatedAt } = checkIn;
    if (storedDatesById.has(id) && storedDatesById.get(id) !== date) {
      throw new RestoreError({
        kind: 'duplicateRecord',
        recordType: 'checkIn',
        index,
        date,
        field: 'id',
      });
    }
    const storedCheckIn = storedCheckInsByDate.get(date);
    if (!storedCheckIn) newCheckIns.push(checkIn);
    else if (updatedAt > storedCheckIn.updatedAt) replacingCheckIns.push(checkIn);
  }

  return {
    newCheckIns,
    replacingCheckIns,
    unchangedCount: file.checkIns.length - newCheckIns.length - replacingCheckIns.length,
    newChronotypeResults: file.chronotypeResults.filter(({ id }) => !storedResultIds.has(id)),
    celebratedAt: stored.settings.celebratedAt === null ? file.celebratedAt : null,
  };
}

export function countRestoredCheckIns(plan: RestorePlan): number {
  return plan.newCheckIns.length + plan.replacingCheckIns.length;
}

export function hasChanges(plan: RestorePlan): boolean {
  return (
    countRestoredCheckIns(plan) > 0 ||
    plan.newChronotypeResults.length > 0 ||
    plan.celebratedAt !== null
  );
}

/** Must run inside a transaction. */
export async function applyRestorePlan(
  connection: SqlConnection,
  { newCheckIns, replacingCheckIns, newChronotypeResults, celebratedAt }: RestorePlan,
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  await replaceCheckIns(connection, [...newCheckIns, ...replacingCheckIns], onProgress);
  for (const result of newChronotypeResults) await insertChronotypeResult(connection, result);
  if (celebratedAt !== null) await writeSettings(connection, { celebratedAt });
}
