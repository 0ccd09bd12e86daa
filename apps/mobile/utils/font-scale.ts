import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** The `fontSize` for a text that may grow by `maxScale`. A phone does the scaling itself. */
export function scaledFontSize(size: number, _maxScale: number): number {
  return size;
}
