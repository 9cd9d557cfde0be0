import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { openSqliteConnection } from '@/lib/services/device/sqliteConnection';
import type { Services } from '@/lib/services/services';
import { randomUUID } from 'expo-crypto';

import { browserClock } from './browserClock';
import { browserFileService } from './browserFileService';
import { applyStatementFaults } from './previewFaults';
import { createScenarioOpener } from './scenarioConnection';
import { BrokenPicker, FakePicker } from '../fakes/FakePicker';
import { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';
import { interceptStatements } from '../fakes/interceptStatements';

/** `?scenario=NAME` replaces the persistent database with an in-memory one that holds sample data. */
export function createBrowserServices(): Services {
  const scenarioName = new URLSearchParams(window.location.search).get('scenario');
  const openConnection = scenarioName ? createScenarioOpener(scenarioName) : openSqliteConnection;
  const { isPermissionDenied, isDatabaseNewer, isPickerBroken } = window.previewFaults ?? {};

  return {
    async openConnection() {
      const connection = await openConnection();
      if (isDatabaseNewer)
        await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
      return interceptStatements(connection, applyStatementFaults);
    },
    clock: browserClock,
    generateId: randomUUID,
    reminderScheduler: new FakeReminderScheduler(isPermissionDenied ? 'denied' : 'granted'),
    fileService: browserFileService,
    async openSystemSettings() {
      window.alert('On a phone, this opens the system settings.');
    },
    Picker: isPickerBroken ? BrokenPicker : FakePicker,
    playHaptic() {},
    applyNativeAppearance(_appearance, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
  };
}
