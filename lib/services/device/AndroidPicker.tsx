import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { useToast } from '@/lib/hooks/useToast';

import type { PickerProps } from '../services';
import { toNativePickerOptions, toPickerValue } from './pickerValues';

export function AndroidPicker({ request, onClose }: PickerProps): null {
  const { uses24HourClock, timeZone } = useCalendarPreferences();
  const displayToast = useToast();

  const openDialog = useEffectEvent(() => {
    const options = toNativePickerOptions(request, timeZone);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: uses24HourClock,
      onValueChange: (_event, instant) => onClose(toPickerValue(options, instant)),
      onDismiss: () => onClose(null),
      onError: () => {
        displayToast('Could not open the picker, try again');
        onClose(null);
      },
    });
  });
  useEffect(() => openDialog(), []);

  return null;
}
