import type { Colors } from '@/lib/constants/colors';

/** Returns the colours of `rating` rounded to a level from 1 to 5, or grey for null. */
export function getLevelColors(
  colors: Colors,
  rating: number | null,
): { fill: string; text: string } {
  const levelIndex = rating === null ? -1 : Math.round(rating) - 1;
  return {
    fill: colors.levelFills[levelIndex] ?? colors.missingFill,
    text: colors.levelTexts[levelIndex] ?? colors.secondaryText,
  };
}
