const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** No language stacks this many accents, and normalising them takes quadratic time. */
const HEAP_OF_MARKS = /\p{M}{10,}/gu;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** Stands on a line of its own where a pasted text has a bullet, a link or its closing words. */
export const BARRIER = '•';

/** Between the ends of a connection, in its heading. */
export const ARROW = '→';

/** One line with single, plain spaces. */
export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Composed umlauts, plain spaces, "\n" between lines, and neither empty lines nor invisible marks. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(HEAP_OF_MARKS, '')
    .normalize('NFC')
    .split(LINE_BREAK)
    .map(oneLine)
    .filter(Boolean)
    .join('\n');
}
