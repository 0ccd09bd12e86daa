import { keyedStations, type Station } from './catalog.ts';
import { nameWords, placeKey } from './names.ts';

const MAX_QUERY_LENGTH = 100;

/** People add these to any station's name, so a station need not have them. */
const GENERIC_WORDS = new Set(['hbf', 'bf']);

interface Entry {
  station: Station;
  key: string;
  /** Each word after a space, so that one `includes` finds a word by its start. */
  words: string;
  joined: string;
}

let index: Entry[] | undefined;

function entries(): Entry[] {
  return (index ??= keyedStations().map(({ station, key }) => ({
    station,
    key,
    // The long forms let a half-typed "Hauptbahn" match.
    words: ` ${key.replace('hbf', 'hbf hauptbahnhof').replace('fernbf', 'fernbf fernbahnhof')}`,
    joined: key.replace(/ /g, ''),
  })));
}

/** The stations that a typed name, or the start of one, may mean: the best first. */
export function searchStations(query: string, limit = 10): Station[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  // "In" is a filler word in a whole name, but also how "Ingolstadt" starts.
  const key = placeKey(query) || nameWords(query).join(' ');
  if (key === '') return [];

  const words = key.split(' ');
  const specific = words.filter(word => !GENERIC_WORDS.has(word));
  const hasAll = wordTest(words);
  const hasSpecific = wordTest(specific.length > 0 ? specific : words);
  const wholeWords = `${key} `;
  const mainStation = `${key} hbf`;
  const firstWord = words[0];
  const joined = words.join('');

  const rankOf = (entry: Entry): number | null => {
    if (!hasSpecific(entry)) return entry.joined.startsWith(joined) ? 3 : null;
    if (entry.key === key || entry.key === mainStation) return 0;
    if (entry.key.startsWith(wholeWords)) return 1;
    if (!hasAll(entry)) return entry.key.startsWith(firstWord) ? 4 : 6;
    return entry.key.startsWith(firstWord) ? 2 : 5;
  };

  // Entries come in order of importance, so filling one list per rank needs no sort.
  const ranks: Station[][] = [[], [], [], [], [], [], []];
  for (const entry of entries()) {
    const rank = rankOf(entry);
    if (rank !== null) ranks[rank].push(entry.station);
  }
  return ranks.flat().slice(0, limit);
}

function wordTest(words: string[]): (entry: Entry) => boolean {
  const starts = words.map(word => ` ${word}`);
  return entry => {
    for (const start of starts) if (!entry.words.includes(start)) return false;
    return true;
  };
}
