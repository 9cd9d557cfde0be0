import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  spokenLabel?: string;
  icon?: IconName;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const foreground = isSelected ? 'selectedText' : 'primaryText';
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.spokenLabel ?? choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              isSelected
                ? {
                    backgroundColor: colors.selectedBackground,
                    borderColor: colors.actionBackground,
                  }
                : {
                    backgroundColor: colors.controlBackground,
                    borderColor: colors.controlBackground,
                  },
            ]}
          >
            {choice.icon && <Icon name={choice.icon} color={foreground} />}
            <Typography
              variant="detail"
              weight="medium"
              color={foreground}
              align="center"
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
  group: { flexDirection: 'row', gap: SPACING.sm },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
