import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';

export const FONT_ASSETS = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
};

/** One family for each weight: Android clips text whose weight it synthesises. */
export const FONT_FAMILIES = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  maxFontScale: number;
}

export const TYPE_SCALE = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold', maxFontScale: 1.3 },
  title: { fontSize: 28, lineHeight: 35, weight: 'semibold', maxFontScale: 1.3 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold', maxFontScale: 1.7 },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxFontScale: 2 },
  label: { fontSize: 16, lineHeight: 22, weight: 'medium', maxFontScale: 2 },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular', maxFontScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular', maxFontScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxFontScale: 2 },
} as const satisfies Record<string, TypeStyle>;

/** The font scale limit of text whose container cannot grow: grids, chart axes and bars. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
