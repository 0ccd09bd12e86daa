import type { DelayLevel } from '@tjt/core/status/delay';

export const colors = {
  map: '#121214',
  sheet: '#18181B',
  raised: '#1D1D1F',
  field: '#29292D',
  hairline: '#2C2C30',
  strongHairline: '#3A3A3F',
  text: '#FFFFFF',
  secondary: 'rgba(255, 255, 255, 0.5)',
  /** Too faint to read: for tracks and rails, never for text. */
  faint: 'rgba(255, 255, 255, 0.2)',
  /** Text on white, green, amber or red. */
  inverse: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  green: '#10B981',
  amber: '#F59E0B',
  red: '#EF4444',
  grey: '#9A9AA0',
  /** Only for the user's own position. */
  location: '#3B82F6',
} as const;

export const delayColors: Record<DelayLevel, string> = {
  unknown: colors.grey,
  onTime: colors.green,
  late: colors.amber,
  veryLate: colors.red,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 32, round: 999 } as const;

export const fontSize = {
  board: 36,
  title: 28,
  heading: 24,
  section: 20,
  large: 18,
  body: 16,
  small: 14,
  caption: 12,
} as const;

/** How much text may grow with the user's text size. */
export const MAX_FONT_SCALE = 2;
/** The same for headlines, and for bars that do not scroll. */
export const MAX_HEADLINE_SCALE = 1.3;

export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
