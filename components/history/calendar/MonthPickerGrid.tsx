import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '@/components/ui/ChoiceGroup';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS } from '@/lib/constants/layout';
import type { CalendarMonth } from '@/lib/domain/calendarMonth';
import { useColors } from '@/lib/hooks/useColors';

interface MonthPickerGridProps {
  label: string;
  choices: (Choice<CalendarMonth> & { isDisabled?: boolean })[];
  value: CalendarMonth;
  onChange: (value: CalendarMonth) => void;
}

/** Lays out the years or the months of `MonthPicker` in four columns. */
export function MonthPickerGrid({
  label,
  choices,
  value,
  onChange,
}: MonthPickerGridProps): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.selectedBackground,
    borderColor: colors.actionBackground,
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.spokenLabel}
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={[styles.cell, isSelected && selectedStyle]}
          >
            <Typography
              variant="label"
              color={isSelected ? 'selectedText' : 'primaryText'}
              isCompact
            >
              {choice.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: {
    // Four cells of exactly 25% can exceed the row after rounding to pixels, and then wrap.
    width: '24.9%',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
