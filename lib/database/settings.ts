import * as v from 'valibot';

import { settingsSchema, type Settings } from '@/lib/domain/settings';

import { toSqlValue, type SqlConnection, type SqlRow } from './connection';

export type SettingsChanges = Partial<Omit<Settings, 'schemaVersion'>>;

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.getAllAsync<SqlRow>('SELECT * FROM settings', []);
  return v.parse(settingsSchema, {
    ...row,
    reminderEnabled: row?.reminderEnabled === 1,
    onboardingDone: row?.onboardingDone === 1,
  });
}

/** The keys of `changes` become column names, so they must never come from user input. */
export async function writeSettings(
  connection: SqlConnection,
  changes: SettingsChanges,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await connection.runAsync(
    `UPDATE settings SET ${assignments.join()}`,
    Object.values(changes).map(toSqlValue),
  );
}
