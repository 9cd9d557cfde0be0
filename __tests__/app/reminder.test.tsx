import { screen } from 'expo-router/testing-library';

import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';

import {
  confirmDeleteAll,
  fillQuickFields,
  logQuickCheckIn,
  pickValue,
  pressButton,
  pressReminderSwitch,
} from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { createExportText } from '../support/exports';
import { renderApp, TODAY, YESTERDAY, type AppOptions } from '../support/renderApp';

const url = '/settings';
const DAILY = [{ time: '20:00', skipToday: false }];
const FROM_TOMORROW = [{ time: '20:00', skipToday: true }];
const injectedError = new Error('Injected failure');

function renderWithReminder(options: AppOptions = {}) {
  return renderApp({
    settings: { reminderEnabled: true },
    reminderScheduler: new FakeReminderScheduler('granted'),
    ...options,
  });
}

test('turning it on schedules it and stores the id', async () => {
  const { reminderScheduler, database } = await renderApp({ url });

  await pressReminderSwitch();

  expect(reminderScheduler.pendingReminders).toEqual(DAILY);
  expect(await database.readSettings()).toMatchObject({ notificationId: 'daily-reminder' });
});

test('turning it off cancels it', async () => {
  const { reminderScheduler } = await renderWithReminder({ url });

  await pressReminderSwitch();

  expect(reminderScheduler.pendingReminders).toEqual([]);
});

test('changing the time replaces it', async () => {
  const { reminderScheduler } = await renderWithReminder({ url });

  await pickValue('Reminder time', '21:15');

  expect(reminderScheduler.pendingReminders).toEqual([{ time: '21:15', skipToday: false }]);
});

test('saving today skips today', async () => {
  const { reminderScheduler } = await renderWithReminder();

  await logQuickCheckIn();

  expect(reminderScheduler.pendingReminders).toEqual(FROM_TOMORROW);
});

test('saving yesterday leaves today’s reminder', async () => {
  const { reminderScheduler } = await renderWithReminder({ url: `/check-in?date=${YESTERDAY}` });
  await fillQuickFields();

  await pressButton('Save');

  expect(reminderScheduler.pendingReminders).toEqual(DAILY);
});

test('deleting today’s check-in brings it back', async () => {
  const { reminderScheduler } = await renderWithReminder({
    url: '/history',
    checkIns: [createCheckIn(TODAY)],
  });

  await pressButton('Delete Wednesday 3 June');
  await pressButton('Delete');

  expect(reminderScheduler.pendingReminders).toEqual(DAILY);
});

test('restoring today’s check-in skips today', async () => {
  const exportText = await createExportText({ checkIns: [createCheckIn(TODAY)] });
  const { reminderScheduler, fileService } = await renderWithReminder({ url: '/restore' });
  fileService.pickedText = exportText;

  await pressButton('Choose a file');
  await pressButton('Restore');

  expect(reminderScheduler.pendingReminders).toEqual(FROM_TOMORROW);
});

test('delete-all cancels it', async () => {
  const { reminderScheduler } = await renderWithReminder({ url });

  await confirmDeleteAll();

  expect(reminderScheduler.pendingReminders).toEqual([]);
});

test('returns to one daily trigger on the next day', async () => {
  const { reminderScheduler, resumeApp } = await renderWithReminder({
    checkIns: [createCheckIn(TODAY)],
  });

  await resumeApp('2026-06-04T08:00:00Z');

  expect(reminderScheduler.pendingReminders).toEqual(DAILY);
});

test('is rescheduled on foreground when the system has dropped it', async () => {
  const { reminderScheduler, resumeApp } = await renderWithReminder();
  reminderScheduler.pendingReminders = [];

  await resumeApp();

  expect(reminderScheduler.pendingReminders).toEqual(DAILY);
});

describe('permission', () => {
  test('is never requested at launch', async () => {
    const { reminderScheduler } = await renderWithReminder({
      reminderScheduler: new FakeReminderScheduler('undetermined'),
    });

    expect(reminderScheduler.promptCount).toBe(0);
  });

  test('revoked in system settings shows on return', async () => {
    const { reminderScheduler, resumeApp } = await renderWithReminder({ url });
    reminderScheduler.permission = 'denied';

    await resumeApp();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  });

  test('granted in system settings starts the reminder on return', async () => {
    const { reminderScheduler, resumeApp } = await renderApp({
      url,
      reminderScheduler: new FakeReminderScheduler('denied'),
    });
    await pressReminderSwitch();
    reminderScheduler.permission = 'granted';

    await resumeApp();

    expect(screen.getByRole('switch')).toBeChecked();
    expect(reminderScheduler.pendingReminders).toEqual(DAILY);
  });

  test('denied offers the system settings', async () => {
    const { services } = await renderApp({
      url,
      reminderScheduler: new FakeReminderScheduler('denied'),
    });

    await pressButton('Open system settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a service failure', () => {
  test.each(['schedule', 'cancel'] as const)(
    'in %s turns the switch off with a toast',
    async (method) => {
      const { reminderScheduler } = await renderApp({ url });
      jest.spyOn(reminderScheduler, method).mockRejectedValue(injectedError);

      await pressReminderSwitch();

      expect(screen.getByRole('switch')).not.toBeChecked();
      expect(
        screen.getByRole('alert', { name: /^Could not (set|clear) the reminder/ }),
      ).toBeOnTheScreen();
    },
  );

  test('in getPermission is reported and leaves the schedule', async () => {
    const { reminderScheduler, resumeApp } = await renderWithReminder();
    jest.spyOn(reminderScheduler, 'getPermission').mockRejectedValue(injectedError);

    await resumeApp();

    expect(screen.getByRole('alert', { name: /^Could not check/ })).toBeOnTheScreen();
    expect(reminderScheduler.pendingReminders).toEqual(DAILY);
  });

  test('in requestPermission is reported', async () => {
    const { reminderScheduler } = await renderApp({ url });
    jest.spyOn(reminderScheduler, 'requestPermission').mockRejectedValue(injectedError);

    await pressReminderSwitch();

    expect(
      screen.getByRole('alert', { name: 'Could not set the reminder, try again' }),
    ).toBeOnTheScreen();
  });

  test('in openSystemSettings is reported', async () => {
    await renderApp({
      url,
      reminderScheduler: new FakeReminderScheduler('denied'),
      services: { openSystemSettings: () => Promise.reject(injectedError) },
    });

    await pressButton('Open system settings');

    expect(screen.getByRole('alert', { name: 'Could not open system settings' })).toBeOnTheScreen();
  });

  test('after a save does not report the check-in as unsaved', async () => {
    const { reminderScheduler } = await renderWithReminder();
    jest.spyOn(reminderScheduler, 'schedule').mockRejectedValue(injectedError);

    await logQuickCheckIn();

    expect(screen.getByText('Checked in')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not set the reminder, so it’s now off',
    );
  });
});
