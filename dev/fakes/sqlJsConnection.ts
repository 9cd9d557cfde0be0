import type { SqlConnection, SqlValue } from '@/lib/database/connection';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

/** Opens an in-memory database on real SQLite, from the bytes of a database file if given. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async closeAsync() {
      // The in-memory data must outlive the connection, so only the rollback of a close happens.
      // The savepoint makes ROLLBACK valid when no transaction is open.
      database.exec('SAVEPOINT closing; ROLLBACK');
    },
  };
}
