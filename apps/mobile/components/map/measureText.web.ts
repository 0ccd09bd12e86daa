import type { MeasureText } from '@tjt/core/map/label-text';

/** What react-native-web sets text in. */
const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const context = document.createElement('canvas').getContext('2d')!;

export const measureText: MeasureText = (text, { size, bold }) => {
  context.font = `${bold ? 700 : 500} ${size}px ${SYSTEM_FONT}`;
  return context.measureText(text).width;
};
