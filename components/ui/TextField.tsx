import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/lib/constants/typography';
import { useColors } from '@/lib/hooks/useColors';

interface TextFieldProps extends TextInputProps {
  label: string;
}

export function TextField({ label, style, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.actionBackground}
      maxFontSizeMultiplier={TYPE_SCALE.body.maxFontScale}
      style={[
        styles.input,
        {
          color: colors.primaryText,
          borderColor: colors.controlOutline,
          outlineColor: colors.actionBackground,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
  },
});
