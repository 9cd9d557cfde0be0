import { randomUUID } from 'expo-crypto';

import { openSqliteConnection } from '@/lib/services/device/sqliteConnection';
import type { Services } from '@/lib/services/services';

import { FakePicker } from '../fakes/FakePicker';
import { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';
import { interceptStatements } from '../fakes/interceptStatements';
import { browserClock } from './browserClock';
import { browserFileService } from './browserFileService';
import { applyStatementFaults } from './previewFaults';
import { createScenarioOpener } from './scenarioConnection';

/** `?scenario=NAME` replaces the persistent database with an in-memory one that holds sample data. */
export function createBrowserServices(): Services {
  const scenarioName = new URLSearchParams(window.location.search).get('scenario');
  const openConnection = scenarioName ? createScenarioOpener(scenarioName) : openSqliteConnection;
  const permission = window.previewFaults?.isPermissionDenied ? 'denied' : 'granted';
  const reminderScheduler = new FakeReminderScheduler(permission);

  return {
    openConnection: async () => interceptStatements(await openConnection(), applyStatementFaults),
    clock: browserClock,
    generateId: randomUUID,
    reminderScheduler,
    fileService: browserFileService,
    async openSystemSettings() {
      window.alert('On a phone, this opens the system settings.');
    },
    Picker: FakePicker,
    playHaptic() {},
    applyNativeAppearance(_appearance, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
  };
}
