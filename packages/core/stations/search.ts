import { keyedStations, minorStations, type Station } from './catalog.ts';
import { foreignKeys, synonymsIn, withGermanStationWords } from './foreign-names.ts';
import { nameWords, placeKey } from './names.ts';

const MAX_QUERY_LENGTH = 100;
/** Fewer letters would bring up hundreds of halts. */
const MIN_LENGTH_FOR_MINOR = 3;
/** The ranks below this are those of names that begin with the query's whole words. */
const FIRST_PARTIAL_RANK = 2;

/** People add these to any station's name, so a station need not have them. Keys leave out the "am" that "a" begins. */
const GENERIC_WORDS = new Set(['hbf', 'bf', 'a']);

const MAIN_STATION_WORDS = new Set([
  'hbf',
  'hb',
  'h',
  'hl n',
  'centraal',
  'centrale',
  'centralna',
  'glowny',
  'termini',
]);

interface Entry {
  station: Station;
  key: string;
  /** Each word after a space, so that one `includes` finds a word by its start. */
  words: string;
  joined: string;
}

let majorIndex: Entry[] | undefined;
let minorIndex: Entry[] | undefined;

function majorEntries(): Entry[] {
  return (majorIndex ??= keyedStations().flatMap(({ station, key }) =>
    [key, ...foreignKeys(key)].map(spelling => entryOf(station, spelling))
  ));
}

function minorEntries(): Entry[] {
  return (minorIndex ??= minorStations().map(station => entryOf(station, placeKey(station.name))));
}

function entryOf(station: Station, key: string): Entry {
  return { station, key, words: ` ${key}${synonymsIn(key)}`, joined: key.replace(/ /g, '') };
}

/** The stations that a typed name, or the start of one, may mean: the best first. */
export function searchStations(query: string, limit = 10): Station[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  // "In" is a filler word in a whole name, but also how "Ingolstadt" starts.
  const key = placeKey(withGermanStationWords(query)) || nameWords(query).join(' ');
  if (key === '') return [];

  const major = rank(majorEntries(), key);
  const minor = key.length < MIN_LENGTH_FOR_MINOR ? [] : rank(minorEntries(), key);
  const ranks = [
    ...major.slice(0, FIRST_PARTIAL_RANK),
    ...minor.slice(0, FIRST_PARTIAL_RANK),
    ...major.slice(FIRST_PARTIAL_RANK),
    ...minor.slice(FIRST_PARTIAL_RANK),
  ];
  return [...new Set(ranks.flat())].slice(0, limit);
}

/** The matching stations in lists by how well they match, the best first. */
function rank(entries: readonly Entry[], key: string): Station[][] {
  const words = key.split(' ');
  const specific = words.filter(word => !GENERIC_WORDS.has(word));
  const hasAll = wordTest(words);
  const hasSpecific = wordTest(specific.length > 0 ? specific : words);
  const wholeWords = `${key} `;
  const firstWord = words[0];
  const joined = words.join('');

  const rankOf = (entry: Entry): number | null => {
    if (!hasSpecific(entry)) return entry.joined.startsWith(joined) ? 3 : null;
    if (entry.key === key) return 0;
    if (entry.key.startsWith(wholeWords)) return MAIN_STATION_WORDS.has(entry.key.slice(wholeWords.length)) ? 0 : 1;
    if (!hasAll(entry)) return entry.key.startsWith(firstWord) ? 4 : 6;
    return entry.key.startsWith(firstWord) ? 2 : 5;
  };

  // Entries come in order of importance, so filling one list per rank needs no sort.
  const ranks: Station[][] = [[], [], [], [], [], [], []];
  for (const entry of entries) {
    const position = rankOf(entry);
    if (position !== null) ranks[position].push(entry.station);
  }
  return ranks;
}

function wordTest(words: string[]): (entry: Entry) => boolean {
  const starts = words.map(word => ` ${word}`);
  return entry => {
    for (const start of starts) if (!entry.words.includes(start)) return false;
    return true;
  };
}
