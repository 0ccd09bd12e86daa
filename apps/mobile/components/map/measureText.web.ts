import type { MeasureText } from '@tjt/core/map/label-text';

/** What react-native-web sets text in. */
export const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const context = document.createElement('canvas').getContext('2d')!;
/** The same names come again in each view. */
const widths = new Map<string, number>();

export const measureText: MeasureText = (text, { size, bold }) => {
  const font = `${bold ? 700 : 500} ${size}px`;
  const key = `${font} ${text}`;
  if (!widths.has(key)) {
    context.font = `${font} ${SYSTEM_FONT}`;
    widths.set(key, context.measureText(text).width);
  }
  return widths.get(key)!;
};
