import type { SqlConnection } from '@/lib/database/connection';
import { readClock } from '@/lib/services/readClock';
import { openDatabaseAsync } from 'expo-sqlite';

import { browserClock } from './browserClock';
import { SCENARIOS } from '../sample-data/scenarios';
import { seedDatabase } from '../sample-data/seedDatabase';

async function openScenarioDatabase(scenarioName: string): Promise<SqlConnection> {
  const createSeed = SCENARIOS[scenarioName];
  if (!createSeed) {
    throw new RangeError(
      `scenario "${scenarioName}" is not one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const connection = await openDatabaseAsync(':memory:');
  await seedDatabase(connection, createSeed(readClock(browserClock).date));
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    // The app closes its connection after a failure, which would erase an in-memory database.
    closeAsync: async () => {},
  };
}

export function createScenarioOpener(scenarioName: string): () => Promise<SqlConnection> {
  const connection = openScenarioDatabase(scenarioName);
  return () => connection;
}
