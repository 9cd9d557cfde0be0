import { PickerSheet } from '@/components/ui/PickerSheet';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { isCalendarDate } from '@/lib/domain/calendarDate';
import { isClockTime } from '@/lib/domain/clockTime';
import type { PickerProps, PickerRequest } from '@/lib/services/services';
import { useState, type ReactElement } from 'react';

function parseValue(request: PickerRequest, text: string): string | null {
  if (request.mode === 'time') {
    const time = text.padStart(5, '0');
    return isClockTime(time) ? time : null;
  }
  return isCalendarDate(text) && text >= request.minDate && text <= request.maxDate ? text : null;
}

/** Replaces the native date and time pickers with a text input. */
export function FakePicker({ request, onClose }: PickerProps): ReactElement {
  const [text, setText] = useState(request.value);
  return (
    <PickerSheet title={request.title} pendingValue={parseValue(request, text)} onClose={onClose}>
      <TextField
        label="Picker value"
        value={text}
        onChangeText={setText}
        selectTextOnFocus
        style={{ textAlign: 'center' }}
      />
      <Typography variant="detail" color="secondaryText" align="center">
        {request.mode === 'time'
          ? 'Type a time from 00:00 to 23:59'
          : `Type a date from ${request.minDate} to ${request.maxDate}`}
      </Typography>
    </PickerSheet>
  );
}

export function BrokenPicker(): never {
  throw new Error('Injected rendering error');
}
