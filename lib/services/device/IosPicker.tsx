import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { useColors, useResolvedColorScheme } from '@/lib/hooks/useColors';

import type { PickerProps } from '../services';
import { toNativePickerOptions, toPickerValue } from './pickerValues';

/** The iOS picker is inline and reports only changes, so the sheet holds a pending value. */
export function IosPicker({ request, onClose }: PickerProps): ReactElement {
  const { timeZone } = useCalendarPreferences();
  const colors = useColors();
  const colorScheme = useResolvedColorScheme();
  const [pendingValue, setPendingValue] = useState(request.value);
  const options = toNativePickerOptions({ ...request, value: pendingValue }, timeZone);

  return (
    <PickerSheet title={request.title} pendingValue={pendingValue} onClose={onClose}>
      <DateTimePicker
        {...options}
        display={request.mode === 'time' ? 'spinner' : 'inline'}
        themeVariant={colorScheme}
        accentColor={colors.actionBackground}
        onValueChange={(_event, instant) => setPendingValue(toPickerValue(options, instant))}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
