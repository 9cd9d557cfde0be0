import type { ComponentType } from 'react';

import type { SqlConnection } from '@/lib/database/connection';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { ClockTime } from '@/lib/domain/clockTime';
import type { AppearanceSetting } from '@/lib/domain/settings';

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

/** Everything that a test or a browser has to replace. An entry point supplies it. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  clock: Clock;
  generateId(): string;
  Picker: ComponentType<PickerProps>;
  /** Never throws: haptic feedback is optional. */
  playHaptic(): void;
  /** Themes the surfaces that the system draws: pickers, keyboard and the window background. */
  applyNativeAppearance(appearance: AppearanceSetting, backgroundColor: string): void;
}
