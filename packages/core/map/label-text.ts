import type { DelayLevel } from '../status/delay.ts';
import type { Size } from './geometry.ts';

export interface Font {
  size: number;
  bold: boolean;
}

export type MeasureText = (text: string, font: Font) => number;

/** A line under a name, such as the expected time. */
export interface Caption {
  text: string;
  level: DelayLevel;
}

export interface LabelRow {
  text: string;
  font: Font;
  height: number;
  /** Null for a row of the name. */
  level: DelayLevel | null;
}

/** A name and its captions as they are set, and the room that they take. */
export interface LabelText extends Size {
  rows: LabelRow[];
  /** A card has a background of its own, and `CARD_PADDING` within its size. */
  isCard: boolean;
}

export const CARD_PADDING = 10;
const LINE_HEIGHT = 1.25;

/** For platforms that cannot measure text before drawing it. It errs on the wide side of San Francisco and Roboto. */
export const estimateTextWidth: MeasureText = (text, { size, bold }) => {
  let ems = 0;
  for (const letter of text) ems += emsOf(letter);
  return ems * size * (bold ? 1.08 : 1);
};

function emsOf(letter: string): number {
  if (/[mwMW]/.test(letter)) return 0.94;
  if (/[ijlI .,:']/.test(letter)) return 0.31;
  if (/[frt()/]/.test(letter)) return 0.42;
  return letter === letter.toLowerCase() ? 0.62 : 0.74;
}

export interface LabelContent {
  name: string;
  font: Font;
  captions?: Caption[];
  captionFont?: Font;
  isCard?: boolean;
}

export function setLabel(content: LabelContent, maxWidth: number, measure: MeasureText): LabelText {
  const { name, font, captions = [], captionFont = font, isCard = false } = content;
  const frame = isCard ? 2 * CARD_PADDING : 0;
  const room = maxWidth - frame;
  const rows = [
    ...rowsOf(name, font, room, measure).map(row => ({ ...row, level: null })),
    ...captions.flatMap(({ text, level }) => rowsOf(text, captionFont, room, measure).map(row => ({ ...row, level }))),
  ];
  return {
    rows,
    isCard,
    width: frame + Math.ceil(Math.max(...rows.map(row => measure(row.text, row.font)))),
    height: frame + rows.reduce((sum, row) => sum + row.height, 0),
  };
}

/** A text wider than `maxWidth` breaks into two rows, and if that is not enough its type shrinks. */
function rowsOf(text: string, font: Font, maxWidth: number, measure: MeasureText): Omit<LabelRow, 'level'>[] {
  const widthOf = (lines: string[]): number => Math.max(...lines.map(line => measure(line, font)));
  let lines = [text];
  if (widthOf(lines) > maxWidth) {
    for (const { index } of text.matchAll(/[ \-/)](?=.)/g)) {
      const broken = [text.slice(0, index + 1).trim(), text.slice(index + 1).trim()];
      if (widthOf(broken) < widthOf(lines)) lines = broken;
    }
  }
  const size = font.size * Math.min(1, maxWidth / widthOf(lines));
  return lines.map(line => ({ text: line, font: { ...font, size }, height: Math.ceil(size * LINE_HEIGHT) }));
}
