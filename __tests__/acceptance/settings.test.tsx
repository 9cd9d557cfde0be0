import { screen } from 'expo-router/testing-library';

import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';

import { confirmDeleteAll, pressButton, pressReminderSwitch, pressTab } from '../support/actions';
import { createConsecutiveCheckIns } from '../support/checkIns';
import { renderApp, TODAY } from '../support/renderApp';

const url = '/settings';

test('acceptance 10: with permission denied, the switch explains it and schedules nothing', async () => {
  const reminderScheduler = new FakeReminderScheduler('undetermined', 'denied');
  await renderApp({ url, reminderScheduler });

  await pressReminderSwitch();

  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(reminderScheduler.pendingReminders).toEqual([]);
});

test('acceptance 11: the export holds schemaVersion 1 and three check-ins with every field', async () => {
  const { fileService } = await renderApp({ url, checkIns: createConsecutiveCheckIns(3, TODAY) });
  const expectedFields =
    `id date mode bedTime wakeTime meals energyMorning energyAfternoon energyEvening
    mood focus caffeineCount lastCaffeineTime morningLight exerciseMinutes stress peakEnergyTime
    slump slumpTime sleepQuality note createdAt updatedAt`.split(/\s+/);

  await pressButton(/^Export JSON/);

  const { schemaVersion, checkIns } = JSON.parse(fileService.cachedFile!.content);
  expect(schemaVersion).toBe(1);
  expect(checkIns.map(Object.keys)).toEqual([expectedFields, expectedFields, expectedFields]);
});

test('acceptance 12: delete-all empties History, resets the streak and locks Insights', async () => {
  await renderApp({ checkIns: createConsecutiveCheckIns(15, TODAY) });
  await pressTab('Insights');
  await pressButton('Settings');

  await confirmDeleteAll();

  expect(screen.getByText('0 / 21')).toBeOnTheScreen();
  await pressTab('History');
  expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  await pressTab('Insights');
  expect(screen.getByText('0 / 14')).toBeOnTheScreen();
});
