import { PALETTES, TONES, type ColorName } from '@/lib/constants/colors';

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ['secondaryText', 'screenBackground'],
  ['secondaryText', 'missingFill'],
  ['actionText', 'actionBackground'],
  ['actionBackground', 'controlBackground'],
  ['dangerText', 'dangerBackground'],
  ['cardBackground', 'dangerText'],
  ['primaryText', 'selectedSegmentBackground'],
  ['toastText', 'toastBackground'],
  ...Object.values(TONES).map(({ foreground, background }): [ColorName, ColorName] => [
    foreground,
    background,
  ]),
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each([0, 1, 2, 3, 4])('has a contrast of 4.5:1 at level index %i', (index) => {
    expect(
      computeContrastRatio(colors.levelTexts[index], colors.levelFills[index]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
