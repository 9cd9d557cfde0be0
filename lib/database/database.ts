import { createTaskQueue } from '@/lib/utils/taskQueue';

import { runInTransaction, type SqlConnection } from './connection';
import { applyMigrations } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** An operation must use the connection that it receives: a nested `read` or `write` deadlocks. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/**
 * Serialises all operations on one connection, because expo-sqlite lets unrelated statements join
 * an open transaction. The connection opens on first use, and reopens after any failure.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | null = null;

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      if (!connection) {
        connection = await openConnection();
        // Overwrites deleted content with zeros. This is incomplete in WAL mode, so WAL stays off.
        await connection.execAsync('PRAGMA secure_delete = ON');
        await applyMigrations(connection);
      }
      return await operation(connection);
    } catch (error) {
      await Promise.allSettled([connection?.closeAsync()]);
      connection = null;
      throw error;
    }
  }

  return {
    read: (operation) => enqueueTask(() => runOperation(operation)),
    write: (operation) =>
      enqueueTask(() => runOperation((writer) => runInTransaction(writer, operation))),
  };
}
