import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty } from '../../testing/property.ts';
import { addDays } from '../../time/berlin.ts';
import { toTypedDate } from '../../time/parse.ts';
import { printedReport, type ReportedLeg } from '../report.ts';
import { parsePaste } from './parse-paste.ts';

const STATIONS = [
  ...['Ulm Hbf', 'Fulda', 'Basel SBB', 'Zürich HB', 'Berlin Hbf (tief)', 'München Hbf Gl.5-10', 'Brno hl.n.'],
  ...['Frankfurt(M) Flughafen Fernbf', 'Köln Messe/Deutz Gl.11-12', 'Hamburg-Altona', 'Prien am Chiemsee', 'Celle'],
  ...['Kassel-Wilhelmshöhe', 'Halle(Saale)Hbf', 'Berlin Südkreuz', 'Ostseebad Binz', 'Nirgendwo an der Aue'],
];
const TRAINS: Record<string, string | null> = {
  'ICE 598': 'ICE 598',
  ICE73: 'ICE 73',
  'ICE 585 (1185)': 'ICE 585',
  'ICE 1005 Sprinter': 'ICE 1005',
  'RJX 60': 'RJ 60',
  'NJ 40470': 'NJ 40470',
  'RE 56 (52436) / IC 2436': 'IC 2436',
  'IC 2385\nRE 87': 'IC 2385',
  S2: null,
  'RE3 (82114)': null,
  'BRB RB54 (79065)': null,
  'Bus SEV': null,
  'Bus IC 598': null,
  'STR 4': null,
  Fußweg: null,
};
const CHAT_BEFORE = [
  '',
  'Hi, ich fahre nach Köln, nicht am 02.02.2027:',
  '[10:15, 06.01.2027] Mara:',
  'On 6 Jan 2027, at 10:15, Mara wrote:',
  'Erst wollte ich ICE 500 ab 7:00 Ulm an 9:00 Mannheim nehmen -> zu früh.',
];
const CHAT_AFTER = [
  '',
  'bis dann!',
  'Bahnhof, Ausgang Süd',
  'Holst du mich ab? LG Mara',
  'am Freitag, Gleis 5?',
  'I am going to be tired 🙂',
  'Bin ab 18:00 frei',
  'from 10:00 to 12:00 I am busy. ICE 1?',
  'Zurück geht es am 20.02.2028 nach Ulm',
  '[06.01.27, 10:20] Jonas: ok',
];
const WORDS = {
  de: { direction: 'Nach', from: 'Ab', to: 'An', platform: 'Gleis', link: 'Verbindung ansehen:' },
  en: { direction: 'To', from: 'From', to: 'To', platform: 'Platform', link: 'View journey:' },
};
const LAYOUTS: ((text: string) => string)[] = [
  text => text,
  text => text.replace(/\s+/g, ' '),
  text => text.replaceAll('\n', '\r\n').replaceAll(' ', '\u00a0'),
  text => text.replace(/^/gm, '> > '),
  text => text.replace(/\s+/g, ' ').replace(/(.{1,72}) /g, '$1\n'),
];

const minutes = fc.integer({ min: 3, max: 400 });
const connections = fc.record({
  date: fc.constantFrom('2027-01-15', '2027-02-28', '2027-12-31'),
  start: fc.integer({ min: 0, max: 24 * 60 - 1 }),
  stations: fc.shuffledSubarray(STATIONS, { minLength: 5, maxLength: 5 }),
  legs: fc.array(fc.record({ product: fc.constantFrom(...Object.keys(TRAINS)), ride: minutes, wait: minutes }), {
    minLength: 1,
    maxLength: 4,
  }),
  words: fc.constantFrom(WORDS.de, WORDS.en),
  hasDirections: fc.boolean(),
  hasPlatforms: fc.boolean(),
  hasLink: fc.boolean(),
});
type Connection = typeof connections extends fc.Arbitrary<infer Value> ? Value : never;

/** A connection as DB Navigator shares it, and the trips in it. */
function print({ date, start, stations, legs, words, hasDirections, hasPlatforms, hasLink }: Connection) {
  const clock = (time: number) => new Date(time * 60_000).toISOString().slice(11, 16);
  const platform = hasPlatforms ? `, ${words.platform} 8 A-C` : '';
  const lines = [`${stations[0]} → ${stations[legs.length]}`, `Fr. ${toTypedDate(date)}`];
  const trips: ReportedLeg[] = [];
  let time = start;
  for (const [index, { product, ride, wait }] of legs.entries()) {
    const [origin, destination] = stations.slice(index);
    lines.push('', product, ...(hasDirections ? [`${words.direction} Kiel Hbf`] : []));
    lines.push(`${words.from} ${clock(time)} ${origin}${platform}`);
    lines.push(`${words.to} ${clock(time + ride)} ${destination}${platform}`);
    const [trainType, trainNumber] = TRAINS[product]?.split(' ') ?? [];
    const day = addDays(date, Math.floor(time / (24 * 60)));
    if (trainType) trips.push({ trainType, trainNumber, date: day, departure: clock(time), origin, destination });
    time += ride + wait;
  }
  if (hasLink) lines.push('', `${words.link} https://example.org/start?vbid=1`);
  return { text: lines.join('\n'), trips };
}

test('connections give exactly their trains, in any form and layout, with chat around them', () => {
  const property = fc.property(
    fc.uniqueArray(connections, { minLength: 1, maxLength: 2, selector: ({ stations }) => stations[0] }),
    fc.constantFrom(...CHAT_BEFORE),
    fc.constantFrom(...CHAT_AFTER),
    fc.constantFrom(' ', '\n'),
    fc.constantFrom(...LAYOUTS),
    (shared, before, after, gap, layout) => {
      const printed = shared.map(print);
      const text = layout([before, ...printed.map(({ text }) => text), after].join(gap));
      const legs = printed.flatMap(({ trips }) => trips);
      assert.deepEqual(
        printedReport(parsePaste(text)),
        legs.length > 0 ? { legs } : { error: 'unsupported-type' },
        text
      );
    }
  );
  return checkProperty(property, 1000);
});

test('a train whose date is not printed gets no guessed one', () => {
  const leg = (from: string, to: string) => `ICE 1005\nNach Kiel Hbf\nAb ${from}, Gleis 1\nAn ${to}, Gleis 2\n`;
  const out = leg('13:47 Erfurt Hbf', '16:01 München Hbf');
  const connection = `Erfurt Hbf → München Hbf\nDo. 14.03.2019\n${out}`;
  const texts = [
    `${connection}oder\n${leg('14:47 Erfurt Hbf', '17:01 München Hbf')}`,
    `${connection}Am Sonntag zurück:\n${leg('09:55 München Hbf', '12:10 Erfurt Hbf')}`,
    `${connection}So. 17.03.\n${leg('17:55 München Hbf', '20:10 Erfurt Hbf')}`,
    `Die Feier ist am 20.03.2019\nDo. 14.03.\n${out}`,
    `Am 13.03.2019 schrieb Mara:\n${out}`,
  ];
  for (const text of texts) assert.partialDeepStrictEqual(parsePaste(text), { cause: 'no-date' }, text);
});
