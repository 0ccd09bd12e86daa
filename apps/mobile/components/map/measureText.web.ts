import type { MeasureText } from '@tjt/core/map/label-text';

/** What react-native-web sets text in. */
export const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
/** Widths grow with the size, so each text is measured in this one. */
const MEASURED_SIZE = 100;

/** Changing a canvas's font takes longer than measuring, and the same names come again in each view. */
function measurerFor(weight: number): (text: string) => number {
  const context = document.createElement('canvas').getContext('2d')!;
  context.font = `${weight} ${MEASURED_SIZE}px ${SYSTEM_FONT}`;
  const widths = new Map<string, number>();
  return text => {
    if (!widths.has(text)) widths.set(text, context.measureText(text).width / MEASURED_SIZE);
    return widths.get(text)!;
  };
}

const [measureMedium, measureBold] = [measurerFor(500), measurerFor(700)];

export const measureText: MeasureText = (text, { size, bold }) => size * (bold ? measureBold : measureMedium)(text);
