import { stripVTControlCharacters } from 'node:util';

const MAX_LENGTH = 2000;
/** Line breaks, other control characters, and the marks that reorder text. */
const CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;

/** One line that cannot steer a terminal or pass for several, whatever a feed has put in it. */
export function plainLine(text: string): string {
  const line = stripVTControlCharacters(text.slice(0, MAX_LENGTH)).replace(CONTROLS, ' ');
  return text.length > MAX_LENGTH ? `${line}…` : line;
}
