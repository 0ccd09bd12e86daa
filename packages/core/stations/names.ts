const ABBREVIATIONS = new Map([
  ['hauptbahnhof', 'hbf'],
  ['fernbahnhof', 'fernbf'],
  ['bahnhof', 'bf'],
  ['bhf', 'bf'],
  ['sankt', 'st'],
]);

const FILLER_WORDS = new Set(['am', 'an', 'der', 'im', 'in']);

/** A level or a group of platforms that the operator lists as a station of its own. */
const STATION_PART = /\((tief|oben|s-bahn)\)|\bgl\. ?\d[\d\s-]{0,8}$/gi;

/** The words of a name, the same whatever its case, punctuation, abbreviations or way of writing umlauts. */
export function nameWords(name: string): string[] {
  const folded = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l')
    .replace(/([aou])e/g, '$1');
  return (folded.match(/[a-z0-9]+/g) ?? []).map(word => ABBREVIATIONS.get(word) ?? word);
}

/** Equal for names that are one place to a traveller, such as "Berlin Hauptbahnhof" and "Berlin Hbf (tief)". */
export function placeKey(name: string): string {
  const spelledOut = name
    .replace(STATION_PART, '')
    .replace(/\(m\)/i, ' Main ')
    .replace(/^f-(?=flughafen)/i, 'Frankfurt Main ');
  return nameWords(spelledOut)
    .filter(word => !FILLER_WORDS.has(word))
    .join(' ');
}

/** "brsg" abbreviates "breisgau": the same first letter, and the others in order. */
export function abbreviates(short: string, long: string): boolean {
  let found = 0;
  for (const letter of long) if (letter === short[found]) found++;
  return short[0] === long[0] && found === short.length;
}

/**
 * Whether one name could be a shortened form of the other: "Freiburg(Brsg)Hbf", or just "Freiburg". That is too weak
 * to identify a station by itself.
 */
export function namesResemble(a: string, b: string): boolean {
  const [fewer, more] = [a, b].map(name => placeKey(name).split(' ')).sort((x, y) => x.length - y.length);
  let found = 0;
  for (const word of more) if (found < fewer.length && wordsResemble(word, fewer[found])) found++;
  return found === fewer.length && wordsResemble(fewer[0], more[0]);
}

function wordsResemble(a: string, b: string): boolean {
  if (a === 'hbf' || b === 'hbf') return a === b;
  return abbreviates(a, b) || abbreviates(b, a);
}

/** The name as people say it: "Frankfurt(Main)Hbf" is "Frankfurt". */
export function shortStationName(name: string): string {
  const short = name
    .replace(STATION_PART, '')
    // The two Frankfurts are far apart, and the smaller one keeps its river.
    .replace(/\s?\((?!Oder\))[^()]*\)/g, ' ')
    .replace(/\b(Hbf|Hauptbahnhof|Fernbf|Fernbahnhof|HB|Centraal|hl\.n)\b\.?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return short || name;
}
