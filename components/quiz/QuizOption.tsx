import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

interface QuizOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QuizOption({ label, isSelected, onPress }: QuizOptionProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.selectedBackground, borderColor: colors.actionBackground }
          : {
              backgroundColor: colors.cardBackground,
              borderColor: colors.divider,
              boxShadow: colors.shadow,
            },
      ]}
    >
      <Typography
        variant="label"
        color={isSelected ? 'selectedText' : 'primaryText'}
        style={styles.label}
      >
        {label}
      </Typography>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'actionBackground' : 'controlOutline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
