import { replaceCheckIns } from '@/lib/database/checkIns';
import { insertChronotypeResult } from '@/lib/database/chronotypeResults';
import { runInTransaction, type SqlConnection } from '@/lib/database/connection';
import { applyMigrations } from '@/lib/database/migrations';
import { writeSettings, type SettingsChanges } from '@/lib/database/settings';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import type { ChronotypeResult } from '@/lib/domain/chronotypeResult';

export interface DatabaseSeed {
  checkIns?: CheckIn[];
  chronotypeResults?: ChronotypeResult[];
  /** `onboardingDone` defaults to true. */
  settings?: SettingsChanges;
}

export type Scenario = (today: CalendarDate) => DatabaseSeed;

export async function seedDatabase(
  connection: SqlConnection,
  { checkIns = [], chronotypeResults = [], settings }: DatabaseSeed,
): Promise<void> {
  await applyMigrations(connection);
  await runInTransaction(connection, async () => {
    await replaceCheckIns(connection, checkIns);
    for (const result of chronotypeResults) await insertChronotypeResult(connection, result);
    await writeSettings(connection, { onboardingDone: true, ...settings });
  });
}
