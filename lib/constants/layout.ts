export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { control: 12, button: 14, card: 16, modal: 20, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Content is centred in windows that are wider than this. */
export const MAX_CONTENT_WIDTH = 560;

export const FADE_DURATION_MS = 200;
