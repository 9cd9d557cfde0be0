import type { Database as SqlJsDatabase } from 'sql.js';

import { interceptStatements } from '@/dev/fakes/interceptStatements';
import { createSqlJsConnection, openSqlJsDatabase } from '@/dev/fakes/sqlJsConnection';
import { seedDatabase, type DatabaseSeed } from '@/dev/sample-data/seedDatabase';
import { readAllData } from '@/lib/database/allData';
import { readAllCheckIns } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import { createDatabase } from '@/lib/database/database';
import { readSettings } from '@/lib/database/settings';

/** Real SQLite in memory, with a statement log and fault injection. */
export class TestDatabase {
  /** Bypasses the log and the faults. For arranging and asserting. */
  readonly connection: SqlConnection;
  /** Every statement that the app has attempted. */
  readonly statements: string[] = [];
  openCount = 0;
  shouldFail: (sql: string) => boolean = () => false;

  constructor(readonly engine: SqlJsDatabase) {
    this.connection = createSqlJsConnection(engine);
  }

  /** Null leaves the file empty, as on a fresh install. */
  static async create(seed: DatabaseSeed | null = {}) {
    const database = new TestDatabase(await openSqlJsDatabase());
    if (seed) await seedDatabase(database.connection, seed);
    return database;
  }

  openConnection = async () => {
    this.openCount += 1;
    return interceptStatements(this.connection, (sql) => {
      this.statements.push(sql);
      if (this.shouldFail(sql)) throw new Error(`Injected failure in sql "${sql.slice(0, 40)}"`);
    });
  };

  /** The app's operation queue on this file. */
  readonly queue = createDatabase(this.openConnection);

  failStatements(pattern: RegExp) {
    this.shouldFail = (sql) => pattern.test(sql);
  }

  /** Fails one statement: the next one for `offset` 0, the one after it for 1, and so on. */
  failStatementAt(offset: number) {
    const failingCount = this.statements.length + offset + 1;
    this.shouldFail = () => this.statements.length === failingCount;
  }

  clearFaults() {
    this.shouldFail = () => false;
  }

  readCheckIns() {
    return readAllCheckIns(this.connection);
  }

  readSettings() {
    return readSettings(this.connection);
  }

  readContents() {
    return readAllData(this.connection);
  }
}
