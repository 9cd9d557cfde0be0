import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES, TYPE_SCALE } from '@/lib/constants/typography';
import type { IntegerRange } from '@/lib/domain/valueSchemas';

import { IconButton } from './IconButton';
import { SplitRow } from './SplitRow';
import { TextField } from './TextField';
import { Typography } from './Typography';

interface StepperProps {
  label: string;
  /** Defaults to `label`. */
  spokenLabel?: string;
  range: IntegerRange;
  step?: number;
  /** A typed value is reported unclamped, and as NaN if it is not a whole number. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function parseCount(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function formatCountText(count: number | null): string {
  return Number.isInteger(count) ? String(count) : '';
}

export function Stepper({
  label,
  spokenLabel = label,
  range,
  step = 1,
  value,
  onChange,
}: StepperProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const displayedText = Object.is(parseCount(typedText), value)
    ? typedText
    : formatCountText(value);

  function changeBy(difference: number): void {
    onChange(Math.min(range.max, Math.max(range.min, (value || 0) + difference)));
  }

  return (
    <SplitRow>
      <Typography variant="label">{label}</Typography>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${spokenLabel.toLowerCase()}`}
          size={20}
          isFilled
          isDisabled={value === range.min}
          onPress={() => changeBy(-step)}
        />
        <TextField
          label={spokenLabel}
          value={displayedText}
          placeholder="?"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onChangeText={(text) => {
            setTypedText(text);
            onChange(parseCount(text));
          }}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={`Increase ${spokenLabel.toLowerCase()}`}
          size={20}
          isFilled
          isDisabled={value === range.max}
          onPress={() => changeBy(step)}
        />
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  input: {
    width: 56,
    padding: 0,
    borderWidth: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.heading.fontSize,
  },
});
