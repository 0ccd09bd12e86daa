// The Berlin recordings, read with patterns alone, so that what tests expect owes nothing to our parser.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { openData } from '../../../../scripts/open-data.ts';
import { openBoardFile } from '../board-file.ts';
import { hourOf } from '../board-time.ts';
import { longDistanceBoards } from '../stations.ts';
import { EMPTY_BOARD, type Reply } from './stand-in.ts';

const folder = (...parts: string[]) => openData('boards', 'berlin-2025', ...parts);
const read = (...parts: string[]) => readFileSync(folder(...parts), 'utf8');

export const RECORDED_BOARDS = ['8010255', '8010404', '8010406', '8011102', '8011113', '8011160'];

/** "2509031200" is in Berlin's summer time. */
export function recordedInstant(time: string) {
  return new Date(time.replace(/(..)(..)(..)(..)(..)/, '20$1-$2-$3T$4:$5+02:00')).toISOString();
}

function stopsIn(xml: string) {
  return [...xml.matchAll(/<s id="([^"]+)"[^>]*?(?:\/>|>.*?<\/s>)/gs)].map(([text, id]) => [id, text] as const);
}

const samples = new Map<string, { time: string; stops: ReturnType<typeof stopsIn> }[]>();

/** Each stop's latest record up to that time. */
function changesAt(board: string, time: string) {
  if (!samples.has(board)) {
    const files = readdirSync(folder('rchg', board)).sort();
    samples.set(
      board,
      files.map(file => ({ time: file.slice(0, 10), stops: stopsIn(read('rchg', board, file)) }))
    );
  }
  return new Map(samples.get(board)!.flatMap(sample => (sample.time <= time ? sample.stops : [])));
}

/** What the source would have answered at a time such as "2509031200". */
export function replay(time: string): (path: string) => Reply {
  const changes = new Map(
    RECORDED_BOARDS.map(board => [board, `<timetable>${[...changesAt(board, time).values()].join('')}</timetable>`])
  );
  return path => {
    const [kind, board] = path.split('/');
    if (!changes.has(board)) return EMPTY_BOARD;
    if (kind === 'fchg') return changes.get(board)!;
    return existsSync(folder(`${path}.xml`)) ? read(`${path}.xml`) : { status: 404 };
  };
}

/** Notes the other stations' plans as read, as after a restart, which spares a test thousands of empty answers. */
export function skipOtherPlans(dataDir: string, url: string) {
  const file = openBoardFile(dataDir, url, () => {});
  const [from, until] = ['2509021200', '2509051800'].map(time => Date.parse(recordedInstant(time)));
  const others = longDistanceBoards().filter(board => !RECORDED_BOARDS.includes(board));
  const hours = Array.from({ length: hourOf(until) - hourOf(from) }, (_, offset) => hourOf(from) + offset);
  file.save(
    [],
    others.flatMap(board => hours.map(hour => ({ board, hour, readAt: until, isEmpty: true })))
  );
  file.close();
}

function attributesOf(tag: string, xml = ''): Record<string, string | undefined> {
  const text = new RegExp(`<${tag} [^>]*>`).exec(xml.replace(/<ref>.*?<\/ref>/s, ''))?.[0] ?? '';
  return Object.fromEntries([...text.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value]));
}

/** The long-distance stops as recorded at that time, with each event's planned and changed attributes together. */
export function recordedStops(time: string) {
  return RECORDED_BOARDS.flatMap(board => {
    const files = readdirSync(folder('plan', board), { recursive: true, encoding: 'utf8' });
    const plans = new Map(
      files.filter(file => file.endsWith('.xml')).flatMap(file => stopsIn(read('plan', board, file)))
    );
    const changes = changesAt(board, time);
    return [...new Set([...plans.keys(), ...changes.keys()])].flatMap(id => {
      const both = (tag: string) => ({ ...attributesOf(tag, plans.get(id)), ...attributesOf(tag, changes.get(id)) });
      const { c: type = '', n: number = '' } = both('tl');
      return /^(ICE?|ECE?|FLX|NJ|RJX?)$/.test(type) ? { id, board, type, number, ar: both('ar'), dp: both('dp') } : [];
    });
  });
}
