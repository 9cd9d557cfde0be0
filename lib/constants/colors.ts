const LIGHT_COLORS = {
  screenBackground: '#F7F5F0',
  cardBackground: '#FFFFFF',
  controlBackground: '#EFECE4',
  controlOutline: '#7F8886',
  divider: '#E6E2D8',
  primaryText: '#1F2A2A',
  secondaryText: '#566261',
  actionBackground: '#1F6B66',
  actionText: '#FFFFFF',
  selectedBackground: '#DCEEEA',
  selectedText: '#17544F',
  dangerText: '#A63D2C',
  dangerBackground: '#FBE9E4',
  energyFill: '#E9A23B',
  energyText: '#84500E',
  energyBackground: '#FCF0D9',
  sleepFill: '#5560A8',
  sleepBackground: '#E7E9F7',
  missingFill: '#E2E3E2',
  levelFills: ['#F7EDCB', '#D5E6BC', '#98CFB2', '#54A99A', '#1F6B66'],
  levelTexts: ['#1F2A2A', '#1F2A2A', '#1F2A2A', '#0B1F1D', '#FFFFFF'],
  backdrop: '#0B1212',
  shadow: '0 1px 2px rgba(31, 42, 42, 0.06)',
  selectedSegmentBackground: '#FFFFFF',
  toastBackground: '#1F2A2A',
  toastText: '#F7F5F0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';

/** The keys of `Colors` that hold one colour. */
export type ColorName = Exclude<keyof Colors, 'levelFills' | 'levelTexts' | 'shadow'>;

const DARK_COLORS: Colors = {
  screenBackground: '#131A1A',
  cardBackground: '#1D2626',
  controlBackground: '#293333',
  controlOutline: '#7C8987',
  divider: '#2E3939',
  primaryText: '#E6EAE6',
  secondaryText: '#A5B1AE',
  actionBackground: '#7CCBC0',
  actionText: '#0E2523',
  selectedBackground: '#1F403D',
  selectedText: '#A9E2D9',
  dangerText: '#F2A08F',
  dangerBackground: '#42261F',
  energyFill: '#F0B458',
  energyText: '#F5C986',
  energyBackground: '#3A301C',
  sleepFill: '#A3ACEE',
  sleepBackground: '#2A2F4D',
  missingFill: '#343B3C',
  levelFills: ['#45402A', '#3C5C45', '#2F7566', '#58B2A2', '#A9E8DA'],
  levelTexts: ['#E6EAE6', '#E6EAE6', '#FFFFFF', '#0B1F1D', '#0B1F1D'],
  backdrop: '#000000',
  shadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  selectedSegmentBackground: '#3D4A49',
  toastBackground: '#E6EAE6',
  toastText: '#131A1A',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'accent' | 'energy' | 'sleep' | 'neutral';

/** Foreground and background pairs with a contrast ratio of at least 4.5:1. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'selectedText', background: 'selectedBackground' },
  energy: { foreground: 'energyText', background: 'energyBackground' },
  sleep: { foreground: 'sleepFill', background: 'sleepBackground' },
  neutral: { foreground: 'secondaryText', background: 'controlBackground' },
};
