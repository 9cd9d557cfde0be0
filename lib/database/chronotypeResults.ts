import * as v from 'valibot';

import { chronotypeResultSchema, type ChronotypeResult } from '@/lib/domain/chronotypeResult';

import type { SqlConnection, SqlRow } from './connection';

async function selectResults(
  connection: SqlConnection,
  clauses: string,
): Promise<ChronotypeResult[]> {
  const rows = await connection.getAllAsync<SqlRow>(
    `SELECT * FROM chronotype_results ${clauses}`,
    [],
  );
  return rows.map((row) =>
    v.parse(chronotypeResultSchema, { ...row, answers: JSON.parse(String(row.answers)) }),
  );
}

/** Returns the active result: the one with the latest `takenAt`. */
export async function readLatestChronotypeResult(
  connection: SqlConnection,
): Promise<ChronotypeResult | null> {
  const [result] = await selectResults(connection, 'ORDER BY takenAt DESC, rowid DESC LIMIT 1');
  return result ?? null;
}

/** Returns every result, oldest first. */
export function readAllChronotypeResults(connection: SqlConnection): Promise<ChronotypeResult[]> {
  return selectResults(connection, 'ORDER BY takenAt, rowid');
}

export async function insertChronotypeResult(
  connection: SqlConnection,
  { id, type, answers, takenAt }: ChronotypeResult,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO chronotype_results (id, type, answers, takenAt) VALUES (?, ?, ?, ?)',
    [id, type, JSON.stringify(answers), takenAt],
  );
}
