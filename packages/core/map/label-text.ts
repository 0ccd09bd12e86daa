import type { Size } from './geometry.ts';

export interface Font {
  size: number;
  bold: boolean;
}

export type MeasureText = (text: string, font: Font) => number;

/** A name as it is set: one or two lines, and the room that they take. */
export interface LabelText extends Size {
  lines: string[];
  font: Font;
}

export const LINE_HEIGHT = 1.25;

/** For platforms that cannot measure text before drawing it. It errs on the wide side of San Francisco and Roboto. */
export const estimateTextWidth: MeasureText = (text, { size, bold }) => {
  let ems = 0;
  for (const letter of text) ems += emsOf(letter);
  return ems * size * (bold ? 1.08 : 1);
};

function emsOf(letter: string): number {
  if (/[mwMW]/.test(letter)) return 0.94;
  if (/[ijlI .,']/.test(letter)) return 0.31;
  if (/[frt()/]/.test(letter)) return 0.42;
  return letter === letter.toLowerCase() ? 0.62 : 0.74;
}

/** A name wider than `maxWidth` breaks into two lines, and if that is not enough its type shrinks. */
export function setLabel(name: string, font: Font, maxWidth: number, measure: MeasureText): LabelText {
  const widthOf = (lines: string[]): number => Math.max(...lines.map(line => measure(line, font)));
  let lines = [name];
  if (widthOf(lines) > maxWidth) {
    for (const { index } of name.matchAll(/[ \-/)](?=.)/g)) {
      const broken = [name.slice(0, index + 1).trim(), name.slice(index + 1).trim()];
      if (widthOf(broken) < widthOf(lines)) lines = broken;
    }
  }
  const width = widthOf(lines);
  const shrink = Math.min(1, maxWidth / width);
  const size = font.size * shrink;
  return {
    lines,
    font: { ...font, size },
    width: Math.ceil(width * shrink),
    height: Math.ceil(size * LINE_HEIGHT) * lines.length,
  };
}
