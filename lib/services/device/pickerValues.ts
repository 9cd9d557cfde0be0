import { toUtcCalendarDate } from '@/lib/domain/calendarDate';

import type { PickerRequest } from '../services';

// The native pickers exchange instants. Showing them in UTC keeps 02:30 selectable on the day of
// a clock change, and makes the result independent of the device's zone.
const TIME_PICKER_DATE = '2001-01-15';

interface NativePickerOptions {
  mode: PickerRequest['mode'];
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function toNativePickerOptions(request: PickerRequest): NativePickerOptions {
  const commonOptions = { mode: request.mode, timeZoneName: 'UTC' };
  if (request.mode === 'time') {
    return { ...commonOptions, value: new Date(`${TIME_PICKER_DATE}T${request.value}:00Z`) };
  }
  return {
    ...commonOptions,
    value: new Date(`${request.value}T12:00:00Z`),
    minimumDate: new Date(`${request.minDate}T00:00:00Z`),
    maximumDate: new Date(`${request.maxDate}T23:59:59Z`),
  };
}

/** Returns `HH:mm` for a time picker and `YYYY-MM-DD` for a date picker. */
export function toPickerValue(mode: PickerRequest['mode'], instant: Date): string {
  return mode === 'time' ? instant.toISOString().slice(11, 16) : toUtcCalendarDate(instant);
}
