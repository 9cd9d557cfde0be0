import type { ClockTime } from '@/lib/domain/clockTime';
import {
  REMINDER_GROUP_ID,
  type ReminderPermission,
  type ReminderScheduler,
  type ScheduleOptions,
} from '@/lib/notifications/reminderScheduler';

/** Records scheduled reminders in memory. */
export class FakeReminderScheduler implements ReminderScheduler {
  pendingReminders: { time: ClockTime; skipToday: boolean }[] = [];
  promptCount = 0;

  constructor(
    public permission: ReminderPermission = 'undetermined',
    /** The user's answer to the permission prompt. */
    public promptAnswer: 'granted' | 'denied' = 'granted',
  ) {}

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async schedule(time: ClockTime, { skipToday = false }: ScheduleOptions = {}): Promise<string> {
    this.pendingReminders.push({ time, skipToday });
    return REMINDER_GROUP_ID;
  }

  async cancel(id: string): Promise<void> {
    if (id === REMINDER_GROUP_ID) this.pendingReminders = [];
  }
}
