import type { SqlConnection } from '@/lib/database/connection';

/** Awaits `beforeStatement` ahead of every statement. A rejection prevents the statement. */
export function interceptStatements(
  connection: SqlConnection,
  beforeStatement: (sql: string) => Promise<void> | void,
): SqlConnection {
  return {
    async execAsync(sql) {
      await beforeStatement(sql);
      return connection.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await beforeStatement(sql);
      return connection.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await beforeStatement(sql);
      return connection.getAllAsync(sql, parameters);
    },
    closeAsync: () => connection.closeAsync(),
  };
}
