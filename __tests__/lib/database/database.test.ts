import { readCheckInCount, upsertCheckIn } from '@/lib/database/checkIns';
import { readSettings } from '@/lib/database/settings';

import { createCheckIn } from '../../support/checkIns';
import { TestDatabase } from '../../support/TestDatabase';

test('creates the default settings in a new file', async () => {
  const { queue } = await TestDatabase.create(null);

  expect(await queue.read(readSettings)).toEqual({
    appearance: 'system',
    reminderEnabled: false,
    reminderTime: '20:00',
    notificationId: null,
    onboardingDone: false,
    schemaVersion: 1,
    celebratedAt: null,
    lastExportedAt: null,
  });
});

test('leaves a file from a newer version unchanged', async () => {
  const { engine, queue } = await TestDatabase.create();
  engine.exec('PRAGMA user_version = 2');
  const originalBytes = engine.export();

  await expect(queue.read(readSettings)).rejects.toThrow('user_version 2 exceeds SCHEMA_VERSION 1');

  expect(engine.export()).toEqual(originalBytes);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const database = await TestDatabase.create();

  await Promise.allSettled([
    database.queue.write(async (connection) => {
      await upsertCheckIn(connection, createCheckIn('2026-06-01'));
      throw new Error('Injected failure');
    }),
    database.queue.write((connection) => upsertCheckIn(connection, createCheckIn('2026-06-02'))),
  ]);

  expect(await database.readCheckIns()).toEqual([createCheckIn('2026-06-02')]);
});

test('reuses one connection', async () => {
  const database = await TestDatabase.create();

  await Promise.all([database.queue.read(readSettings), database.queue.read(readCheckInCount)]);

  expect(database.openCount).toBe(1);
});

test('reopens the connection after a failure', async () => {
  const database = await TestDatabase.create();
  database.failStatements(/count/);
  await expect(database.queue.read(readCheckInCount)).rejects.toThrow('Injected failure');

  await database.queue.read(readSettings);

  expect(database.openCount).toBe(2);
});

test('discards the transaction when both COMMIT and ROLLBACK fail', async () => {
  const database = await TestDatabase.create();
  database.failStatements(/COMMIT|ROLLBACK/);

  await expect(
    database.queue.write((connection) => upsertCheckIn(connection, createCheckIn('2026-06-01'))),
  ).rejects.toThrow('COMMIT');

  expect(await database.queue.read(readCheckInCount)).toBe(0);
});
