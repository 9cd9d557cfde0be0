import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database/connection';

const DATABASE_NAME = 'daycrest.db';

export function openSqliteConnection(): Promise<SqlConnection> {
  // Android can close a cached connection while the app still holds it (expo/expo#48999).
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
