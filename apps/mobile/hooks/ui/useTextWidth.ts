import { MAX_FONT_SCALE } from '../../constants/theme';
import { useFontScale } from '../../utils/font-scale';

/** A width that grows with the user's text size. As a `flexBasis`, it wraps a row before a word would have to break. */
export function useTextWidth(usualWidth: number): number {
  return usualWidth * Math.min(useFontScale(), MAX_FONT_SCALE);
}
