import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toHourAndMinute, type ClockTime } from '@/lib/domain/clockTime';
import { planTriggers, type PlannedTrigger } from '@/lib/notifications/planTriggers';
import {
  REMINDER_GROUP_ID,
  type ReminderPermission,
  type ReminderScheduler,
} from '@/lib/notifications/reminderScheduler';

import type { Clock } from '../services';

const CHANNEL_ID = 'daily-reminder';
const CONTENT = { title: 'Daycrest', body: 'Time for your daily check-in', sound: true };

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  // iOS reports provisional permission as `undetermined`, although it delivers notifications.
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === 'granted' || isProvisional) return 'granted';
  // Android 13 reports `denied` before the first prompt, so `canAskAgain` decides. It reports
  // `denied` with `granted` true when notifications are off, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function readPermission(
  readStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<ReminderPermission> {
  const channel = await createAndroidChannel();
  // The user can turn the channel off while the app's permission stays granted.
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return toPermission(await readStatus());
}

function toTriggerInput(
  trigger: PlannedTrigger,
  time: ClockTime,
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.kind) {
    case 'daily':
      return { type: DAILY, channelId: CHANNEL_ID, ...toHourAndMinute(time) };
    case 'weekly':
      // `weekday` counts from 1 for Sunday.
      return {
        type: WEEKLY,
        channelId: CHANNEL_ID,
        weekday: trigger.weekdayIndex + 1,
        ...toHourAndMinute(time),
      };
    case 'date':
      return { type: DATE, channelId: CHANNEL_ID, date: trigger.instant };
  }
}

export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => readPermission(Notifications.getPermissionsAsync),

    async requestPermission() {
      const permission = await readPermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      return permission === 'granted' ? 'granted' : 'denied';
    },

    async schedule(time, { skipToday = false } = {}) {
      const { timeZone } = clock.getCalendarPreferences();
      const triggers = planTriggers({ time, skipToday, now: clock.getInstant(), timeZone });
      for (const [index, trigger] of triggers.entries()) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${REMINDER_GROUP_ID}:${index}`,
          content: CONTENT,
          trigger: toTriggerInput(trigger, time),
        });
      }
      return REMINDER_GROUP_ID;
    },

    async cancel(id) {
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(`${id}:`))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
