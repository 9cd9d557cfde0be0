import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import type { Choice } from './ChoiceGroup';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches what a screen shows. `ChoiceGroup` records an answer. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && {
                  backgroundColor: colors.selectedSegmentBackground,
                  boxShadow: colors.shadow,
                },
              ]}
            >
              <Typography
                variant="detail"
                weight="medium"
                color={isSelected ? 'primaryText' : 'secondaryText'}
                isCompact
              >
                {choice.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - THUMB_INSET,
  },
});
