import type { ClockTime } from '@/lib/domain/clockTime';

/**
 * There is one reminder, so its group of requests always has this id. It can be cancelled even
 * when `notificationId` was never stored or has been deleted.
 */
export const REMINDER_GROUP_ID = 'daily-reminder';

/** `undetermined` means that the system can still show its prompt. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduleOptions {
  skipToday?: boolean;
}

export interface ReminderScheduler {
  /** Never prompts. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Resolves to the id of the scheduled group of requests. */
  schedule(time: ClockTime, options?: ScheduleOptions): Promise<string>;
  /** Also removes a reminder that has been delivered. */
  cancel(id: string): Promise<void>;
}
