const USUAL_FONT_SIZE = 16;

/** The browser's font size stands for the phone's text size, which react-native-web does not have. */
const FONT_SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

export function useFontScale(): number {
  return FONT_SCALE;
}

export function scaledFontSize(size: number, maxScale: number): number {
  return size * Math.min(FONT_SCALE, maxScale);
}
