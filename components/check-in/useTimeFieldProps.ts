import type { ClockTime } from '@/lib/domain/clockTime';

import { useCheckInFormContext, useFormField } from './CheckInFormContext';

/** Where each picker opens until the user has logged that time once. */
const DEFAULT_PICKER_TIMES = {
  bedTime: '23:00',
  wakeTime: '07:00',
  lastCaffeineTime: '12:00',
  peakEnergyTime: '10:00',
  slumpTime: '15:00',
} satisfies Record<string, ClockTime>;

export type TimeFieldName = keyof typeof DEFAULT_PICKER_TIMES;

interface TimeFieldState {
  value: ClockTime | null;
  suggestedValue: ClockTime;
  isInvalid: boolean;
  onChange: (value: ClockTime | null) => void;
}

/** Binds a `TimeField` to the form. Its picker opens at the last logged value. */
export function useTimeFieldProps(name: TimeFieldName): TimeFieldState {
  const { recentCheckIns } = useCheckInFormContext().source;
  const { value, setValue, isInvalid } = useFormField(name);
  const lastValue = recentCheckIns.find((checkIn) => checkIn[name] !== null)?.[name];
  return {
    value,
    suggestedValue: lastValue ?? DEFAULT_PICKER_TIMES[name],
    isInvalid,
    onChange: setValue,
  };
}
