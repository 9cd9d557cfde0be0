import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/lib/constants/colors';
import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILIES,
  TYPE_SCALE,
  type FontWeight,
} from '@/lib/constants/typography';
import { useColors } from '@/lib/hooks/useColors';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits font scaling, for text in a container that cannot grow. */
  isCompact?: boolean;
}

export function Typography({
  variant = 'body',
  weight,
  color = 'primaryText',
  align,
  isCompact = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight, weight: defaultWeight, maxFontScale } = TYPE_SCALE[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];

  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : maxFontScale}
      style={[
        { fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
