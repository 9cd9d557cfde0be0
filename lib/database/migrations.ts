import { readScalar, runInTransaction, type SqlConnection } from './connection';

const TIME_PATTERN = `'[0-2][0-9]:[0-5][0-9]'`;

/** The statements at index N migrate version N to N + 1. Never edit a released migration. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE check_ins (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
      mode TEXT NOT NULL CHECK (mode IN ('quick', 'standard', 'deep')),
      bedTime TEXT NOT NULL CHECK (bedTime GLOB ${TIME_PATTERN}),
      wakeTime TEXT NOT NULL CHECK (wakeTime GLOB ${TIME_PATTERN}),
      meals INTEGER NOT NULL CHECK (meals BETWEEN 0 AND 8),
      energyMorning INTEGER NOT NULL CHECK (energyMorning BETWEEN 1 AND 5),
      energyAfternoon INTEGER NOT NULL CHECK (energyAfternoon BETWEEN 1 AND 5),
      energyEvening INTEGER NOT NULL CHECK (energyEvening BETWEEN 1 AND 5),
      mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
      focus INTEGER NOT NULL CHECK (focus BETWEEN 1 AND 5),
      caffeineCount INTEGER CHECK (caffeineCount BETWEEN 0 AND 15),
      lastCaffeineTime TEXT CHECK (lastCaffeineTime GLOB ${TIME_PATTERN}),
      morningLight INTEGER CHECK (morningLight IN (0, 1)),
      exerciseMinutes INTEGER CHECK (exerciseMinutes BETWEEN 0 AND 600),
      stress INTEGER CHECK (stress BETWEEN 1 AND 5),
      peakEnergyTime TEXT CHECK (peakEnergyTime GLOB ${TIME_PATTERN}),
      slump TEXT CHECK (slump IN ('none', 'mild', 'strong')),
      slumpTime TEXT CHECK (slumpTime GLOB ${TIME_PATTERN}),
      sleepQuality INTEGER CHECK (sleepQuality BETWEEN 1 AND 5),
      note TEXT CHECK (length(note) <= 500),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX check_ins_created_at ON check_ins (createdAt)',
    `CREATE TABLE chronotype_results (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL CHECK (type IN ('lion', 'bear', 'wolf', 'dolphin')),
      answers TEXT NOT NULL CHECK (json_array_length(answers) = 5),
      takenAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
      reminderEnabled INTEGER NOT NULL DEFAULT 0 CHECK (reminderEnabled IN (0, 1)),
      reminderTime TEXT NOT NULL DEFAULT '20:00' CHECK (reminderTime GLOB ${TIME_PATTERN}),
      notificationId TEXT,
      onboardingDone INTEGER NOT NULL DEFAULT 0 CHECK (onboardingDone IN (0, 1)),
      schemaVersion INTEGER NOT NULL,
      celebratedAt TEXT,
      lastExportedAt TEXT
    ) STRICT`,
    'INSERT INTO settings (id, schemaVersion) VALUES (1, 1)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends RangeError {
  constructor(storedVersion: number) {
    super(`user_version ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
}

/** Migrates to `SCHEMA_VERSION` in one transaction. A newer database is left unchanged. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const storedVersion = await readScalar<number>(connection, 'PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);
  if (storedVersion === SCHEMA_VERSION) return;

  await runInTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await connection.execAsync(statement);
    }
    await connection.runAsync('UPDATE settings SET schemaVersion = ?', [SCHEMA_VERSION]);
    await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
