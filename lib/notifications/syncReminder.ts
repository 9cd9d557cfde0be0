import { readCheckInByDate } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import type { Database } from '@/lib/database/database';
import { readSettings, writeSettings } from '@/lib/database/settings';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { ClockTime } from '@/lib/domain/clockTime';
import { readClock } from '@/lib/services/readClock';
import type { Clock } from '@/lib/services/services';

import { REMINDER_GROUP_ID, type ReminderScheduler } from './reminderScheduler';

interface ReminderInputs {
  isEnabled: boolean;
  time: ClockTime;
  isTodaySaved: boolean;
}

export async function readReminderInputs(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<ReminderInputs> {
  const { reminderEnabled, reminderTime } = await readSettings(connection);
  const isTodaySaved = (await readCheckInByDate(connection, today)) !== null;
  return { isEnabled: reminderEnabled, time: reminderTime, isTodaySaved };
}

type SyncOutcome = 'synced' | 'permissionFailed' | 'scheduleFailed' | 'cancelFailed';

/**
 * Makes the scheduled notifications match the settings and today's check-in, without prompting.
 * A scheduling error turns the reminder off. A database error rejects. Calls must not overlap.
 */
export async function syncReminder(
  database: Database,
  scheduler: ReminderScheduler,
  clock: Clock,
): Promise<SyncOutcome> {
  const today = readClock(clock).date;
  const { isEnabled, time, isTodaySaved } = await database.read((connection) =>
    readReminderInputs(connection, today),
  );

  const permission = isEnabled ? await scheduler.getPermission().catch(() => 'unreadable') : null;
  if (permission === 'unreadable') return 'permissionFailed';

  let notificationId: string | null = null;
  try {
    // Always reschedules: Android still lists requests whose alarms a force-stop has removed.
    await scheduler.cancel(REMINDER_GROUP_ID);
    if (permission === 'granted') {
      notificationId = await scheduler.schedule(time, { skipToday: isTodaySaved });
    }
  } catch {
    if (!isEnabled) return 'cancelFailed';
    // Removes any requests that were scheduled before the error.
    await Promise.allSettled([scheduler.cancel(REMINDER_GROUP_ID)]);
    await database.write((connection) =>
      writeSettings(connection, { reminderEnabled: false, notificationId: null }),
    );
    return 'scheduleFailed';
  }

  if (notificationId !== (await database.read(readSettings)).notificationId) {
    await database.write((connection) => writeSettings(connection, { notificationId }));
  }
  return 'synced';
}
