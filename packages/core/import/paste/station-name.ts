import { stationByName } from '../../stations/catalog.ts';
import { placeKey } from '../../stations/names.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { BARRIER, oneLine } from '../text.ts';

export const PLATFORM = /(?:,\s?(?:gl\.|pl\.|(?:bahn|bus)?steig)|[,\s]\s?(?:gleis|platform))(?:\s|\d|$)/i;

/** A word that no hyphen, slash or bracket joins to the next. */
const WORD_END = /[\p{L}\d)](?![\p{L}\d]|[-/(][\p{L}\d])/gu;
const MAX_WORDS = 8;
/** A level or a group of platforms, which is printed as part of the name. */
const STATION_PART = /^ ?(?:\((?:tief|oben|s-bahn)\)|gl\. ?\d+(?:-\d+)?)/i;
const MAIN_STATION = /^.*?\b(?:hbf|hauptbahnhof)\b/i;

/** The text up to the platform, a link or a bullet. */
export function stationText(text: string): string {
  const [beforeBarrier] = text.slice(0, 2 * MAX_NAME_LENGTH).split(BARRIER, 1);
  return beforeBarrier.split(PLATFORM, 1)[0].trim();
}

/**
 * The station that a text begins with, where other words may follow on its line: the longest start that is the expected
 * name or a known station. An unknown name ends with "Hbf", with its line, or after `maxLength` characters.
 */
export function stationAtStart(text: string, expected: string, maxLength?: number): string {
  const joined = oneLine(stationText(text));
  if (joined === expected) return joined;
  const [line] = stationText(text.slice(0, maxLength)).split('\n', 1);
  const name = knownStart(joined, expected) ?? MAIN_STATION.exec(line)?.[0];
  return name ? name + (STATION_PART.exec(joined.slice(name.length))?.[0] ?? '') : line;
}

function knownStart(text: string, expected: string): string | null {
  const expectedKey = placeKey(expected);
  let longest: string | null = null;
  let previousKey = '';
  let isExpectedFound = false;
  for (const word of [...text.matchAll(WORD_END)].slice(0, MAX_WORDS)) {
    const end = word.index + 1;
    const start = text.slice(0, end);
    const key = placeKey(start);
    // Keys leave out words such as "am", which may as well begin the chat.
    if (key === previousKey) continue;
    previousKey = key;
    const known = key === expectedKey ? expected : stationByName(start)?.name;
    // Only a station's exact name outdoes the expected one: "Berlin Hbf" after "Berlin", but not "Fulda Bahnhof".
    if (!known || (isExpectedFound && placeKey(known) !== key)) continue;
    isExpectedFound ||= key === expectedKey;
    longest = known.endsWith('.') && text[end] === '.' ? `${start}.` : start;
  }
  return longest;
}
