import { toInstant, toLocalDateTime } from '@/lib/domain/localDateTime';

import type { PickerRequest } from '../services';

const TIME_PICKER_DATE = '2001-01-15';

interface NativePickerOptions {
  mode: PickerRequest['mode'];
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * The native pickers exchange instants. Times are picked in UTC on a fixed date, so that no clock
 * change skips one. Dates are picked in the device's `timeZone`, in which Android reads the bounds.
 */
export function toNativePickerOptions(
  request: PickerRequest,
  timeZone: string,
): NativePickerOptions {
  if (request.mode === 'time') {
    const value = toInstant({ date: TIME_PICKER_DATE, time: request.value }, 'UTC');
    return { mode: 'time', timeZoneName: 'UTC', value };
  }
  return {
    mode: 'date',
    timeZoneName: timeZone,
    value: toInstant({ date: request.value, time: '12:00' }, timeZone),
    minimumDate: toInstant({ date: request.minDate, time: '00:00' }, timeZone),
    maximumDate: toInstant({ date: request.maxDate, time: '23:59' }, timeZone),
  };
}

/** Returns `HH:mm` for a time picker and `YYYY-MM-DD` for a date picker. */
export function toPickerValue({ mode, timeZoneName }: NativePickerOptions, instant: Date): string {
  return toLocalDateTime(instant, timeZoneName)[mode];
}
