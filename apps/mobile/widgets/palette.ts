import { colors, delayColors } from '../constants/theme';

/** The iOS layouts cannot import the theme, so it travels with their props. */
export const palette = {
  ground: colors.sheet,
  text: colors.text,
  secondary: colors.grey,
  delay: delayColors,
};
export type Palette = typeof palette;
