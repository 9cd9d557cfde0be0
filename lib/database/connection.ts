export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type SqlRow = Record<string, SqlValue>;

/** SQLite stores a boolean as 0 or 1. */
export function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Returns the first column of the first row. `sql` must be a query that always yields a row. */
export async function readScalar<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const [row] = await connection.getAllAsync<SqlRow>(sql, parameters);
  if (!row) throw new Error(`sql "${sql}" returned no row`);
  return Object.values(row)[0] as Value;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK rejects when SQLite has rolled back by itself, as it does on a full disk.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
