import type { ComponentType } from 'react';

import type { SqlConnection } from '@/lib/database/connection';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { ClockTime } from '@/lib/domain/clockTime';
import type { AppearanceSetting } from '@/lib/domain/settings';
import type { ReminderScheduler } from '@/lib/notifications/reminderScheduler';

export interface CalendarPreferences {
  /** An IANA time zone name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
}

export interface Clock {
  getInstant(): Date;
  getCalendarPreferences(): CalendarPreferences;
}

export type PickerRequest =
  | { mode: 'time'; title: string; value: ClockTime }
  | {
      mode: 'date';
      title: string;
      value: CalendarDate;
      minDate: CalendarDate;
      maxDate: CalendarDate;
    };

/** A picker opens when it mounts. */
export interface PickerProps {
  request: PickerRequest;
  /** Called once the picker is hidden, with a value in the request's format or null on cancel. */
  onClose: (value: string | null) => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Android reports `unknown`, because it cannot tell a cancel from a success. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy, if the system made one. */
  release(): Promise<void>;
}

export interface FileService {
  /** Writes `file` to the cache and opens the share sheet. May never settle on iOS. */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
  deleteSharedFiles(): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
}

/** Everything that a test or a browser has to replace. An entry point supplies it. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  clock: Clock;
  generateId(): string;
  reminderScheduler: ReminderScheduler;
  fileService: FileService;
  openSystemSettings(): Promise<void>;
  Picker: ComponentType<PickerProps>;
  /** Never throws: haptic feedback is optional. */
  playHaptic(): void;
  /** Themes the surfaces that the system draws: pickers, keyboard and the window background. */
  applyNativeAppearance(appearance: AppearanceSetting, backgroundColor: string): void;
}
