import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeClock } from '@/dev/fakes/FakeClock';
import { createDeviceReminderScheduler } from '@/lib/services/device/deviceReminderScheduler';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../support/notificationsMock').notificationsMock,
);

const notifications = jest.mocked(Notifications);
const { IosAuthorizationStatus, AndroidImportance } = Notifications;

function createScheduler() {
  const preferences = { timeZone: 'Europe/Berlin', uses24HourClock: true, firstWeekdayIndex: 1 };
  return createDeviceReminderScheduler(
    new FakeClock(new Date('2026-06-03T10:00:00Z'), preferences),
  );
}

function listTriggers() {
  return notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.setNotificationChannelAsync.mockResolvedValue({
    importance: AndroidImportance.DEFAULT,
  });
  notifications.requestPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });
});

const PERMISSION_CASES = {
  ios: [
    [
      {
        status: 'undetermined',
        granted: false,
        canAskAgain: true,
        ios: { status: IosAuthorizationStatus.NOT_DETERMINED },
      },
      'undetermined',
    ],
    [
      {
        status: 'undetermined',
        granted: false,
        canAskAgain: true,
        ios: { status: IosAuthorizationStatus.PROVISIONAL },
      },
      'granted',
    ],
    [
      {
        status: 'granted',
        granted: true,
        canAskAgain: true,
        ios: { status: IosAuthorizationStatus.AUTHORIZED },
      },
      'granted',
    ],
    [
      {
        status: 'denied',
        granted: false,
        canAskAgain: false,
        ios: { status: IosAuthorizationStatus.DENIED },
      },
      'denied',
    ],
  ],
  android: [
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ],
};

test.each(PERMISSION_CASES[Platform.OS])('reads the status %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createScheduler().getPermission()).toBe(expected);
});

test('reports a refused prompt as denied', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await createScheduler().requestPermission()).toBe('denied');
});

if (Platform.OS === 'android') {
  test('creates the channel before it prompts', async () => {
    await createScheduler().requestPermission();

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('reports a channel that the user turned off as denied', async () => {
    notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: AndroidImportance.NONE,
    });

    expect(await createScheduler().requestPermission()).toBe('denied');
  });
} else {
  test('creates no channel', async () => {
    await createScheduler().requestPermission();

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
}

test('schedules one daily notification', async () => {
  await createScheduler().schedule('20:15');

  expect(notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'daily-reminder:0',
        content: { title: 'Daycrest', body: 'Time for your daily check-in', sound: true },
        trigger: { type: 'daily', channelId: 'daily-reminder', hour: 20, minute: 15 },
      },
    ],
  ]);
});

test('skips a Wednesday with weekly triggers that count from 1 for Sunday', async () => {
  await createScheduler().schedule('20:00', { skipToday: true });

  expect(listTriggers().slice(0, 6)).toEqual(
    [5, 6, 7, 1, 2, 3].map((weekday) => ({
      type: 'weekly',
      channelId: 'daily-reminder',
      weekday,
      hour: 20,
      minute: 0,
    })),
  );
});

test('covers the next Wednesday with a date trigger', async () => {
  await createScheduler().schedule('20:00', { skipToday: true });

  expect(listTriggers()[6]).toEqual({
    type: 'date',
    channelId: 'daily-reminder',
    date: new Date('2026-06-10T18:00:00Z'),
  });
});

test('cancels every request of the group and no other', async () => {
  const scheduler = createScheduler();
  const id = await scheduler.schedule('20:00', { skipToday: true });
  const requests = notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    ...requests,
    { identifier: 'other' },
  ]);

  await scheduler.cancel(id);

  expect(notifications.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(
    Array.from({ length: 14 }, (_, index) => `daily-reminder:${index}`),
  );
});

test('shows a reminder that fires in the foreground', async () => {
  createScheduler();

  const [[handler]] = notifications.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('cancelling removes a delivered reminder', async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);

  await createScheduler().cancel('daily-reminder');

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
