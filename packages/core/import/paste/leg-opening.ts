import { MAX_NAME_LENGTH } from '../limits.ts';
import { isBus, isLongDistance, printedTrain } from '../product.ts';
import { BARRIER, oneLine } from '../text.ts';

const DIRECTION = /(?:^|\s)(?:nach|richtung|to|towards)\s/gi;

const NAME = String.raw`[a-z]{1,4}\s?(?:sprinter\s)?\d{1,6}[a-z]?(?:\s?\(\d{1,6}\))?(?:\s\(?sprinter\)?)?`;
/** A platform can be called "SEV" or "Bus 3", which says nothing of the train that follows. */
const WORD_START = String.raw`(?<=^|[^\p{L}\d])(?<!(?:gleis|platform|steig)\s)`;
/** One name or two: "ICE 598", "Bus SEV RE3", "RE 56 (52436) IC 2436". An emoji may follow. */
const PRODUCT_AT_END = new RegExp(
  String.raw`${WORD_START}(?:(?:ic\s)?bus\s)?(?:sev\s)?${NAME}(?:[\s,/]{1,3}${NAME})?[^\p{L}\d]{0,8}$`,
  'iu'
);

/** What stands before a leg's departure: its product and, except in the bare form, where that train ends. */
export interface LegOpening {
  product: string;
  hasDirection: boolean;
  startsLine: boolean;
  /** From the product's start to the end of the text. */
  length: number;
}

export function legOpeningAtEnd(text: string): LegOpening {
  const end = text.slice(text.lastIndexOf(BARRIER) + 1).slice(-3 * MAX_NAME_LENGTH);
  const direction = [...end.matchAll(DIRECTION)].pop();
  // "Nach" and "to" are also ordinary words of a chat.
  if (!direction || trainStart(end) !== null) return openingAt(end, end.length);
  const isDirection = direction[0].startsWith('\n') || PRODUCT_AT_END.test(end.slice(0, direction.index));
  return openingAt(end, isDirection ? direction.index : end.length);
}

function openingAt(text: string, productEnd: number): LegOpening {
  const head = text.slice(0, productEnd);
  const start = trainStart(head) ?? otherProductStart(head);
  return {
    product: oneLine(text.slice(start, productEnd)),
    hasDirection: productEnd < text.length,
    startsLine: text[start - 1] === '\n',
    length: text.length - start,
  };
}

function trainStart(text: string): number | null {
  const named = PRODUCT_AT_END.exec(text);
  return named && printedTrain(oneLine(named[0])) ? named.index : null;
}

/** Other products take any shape ("BRB RB54", "Fähre"), so a line of their own is the best guide to them. */
function otherProductStart(text: string): number {
  const lineStart = text.lastIndexOf('\n') + 1;
  const named = PRODUCT_AT_END.exec(text);
  if (named && isBus(oneLine(named[0]))) return named.index;
  if (lineStart > 0 || isLongDistance(text.trim().split(' ', 1)[0])) return lineStart;
  return named?.index ?? text.lastIndexOf(' ') + 1;
}
