import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';
import { syncReminder } from '@/lib/notifications/syncReminder';

import { TestDatabase } from '../../support/TestDatabase';

const clock = new FakeClock(new Date('2026-06-03T12:00:00Z'), {
  timeZone: 'UTC',
  uses24HourClock: true,
  firstWeekdayIndex: 1,
});

async function arrangeActiveReminder() {
  const database = await TestDatabase.create({ settings: { reminderEnabled: true } });
  const scheduler = new FakeReminderScheduler('granted');
  await syncReminder(database.queue, scheduler, clock);
  return { database, scheduler };
}

test('a database error leaves the current schedule', async () => {
  const { database, scheduler } = await arrangeActiveReminder();
  database.failStatements(/SELECT/);

  await expect(syncReminder(database.queue, scheduler, clock)).rejects.toThrow('Injected failure');

  expect(scheduler.pendingReminders).toHaveLength(1);
});

test('a scheduling error removes the requests that were already scheduled', async () => {
  const { database, scheduler } = await arrangeActiveReminder();
  scheduler.schedule = async (time) => {
    scheduler.pendingReminders.push({ time, skipToday: false });
    throw new Error('Injected failure');
  };

  await syncReminder(database.queue, scheduler, clock);

  expect(scheduler.pendingReminders).toEqual([]);
});
