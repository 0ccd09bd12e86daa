import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { checkProperty } from '../../testing/property.ts';
import type { ImportFailure } from '../failure.ts';
import { isFailure, type Itinerary } from '../itinerary.ts';
import { MAX_FILE_BYTES, MAX_READING_TIME } from '../limits.ts';
import { printedReport } from '../report.ts';
import { BOMBS, largeScan } from '../testing/bombs.ts';
import { casePath, cases } from '../testing/cases.ts';
import { heading, pdfOf, rowsOf, TITLES, type Text } from '../testing/pdf.ts';
import { parseTicket } from './parse-ticket.ts';
import { readTicket } from './read-ticket.ts';

const reader = () => import('pdfjs-dist/legacy/build/pdf.mjs');
const bytesOf = (name: string) => new Uint8Array(readFileSync(casePath(name)));
const causeOf = async (bytes: Uint8Array, using = reader) => ((await readTicket(bytes, using)) as ImportFailure).cause;

async function legsOn(...pages: Text[][]) {
  const report = printedReport(await readTicket(pdfOf(pages), reader));
  return 'legs' in report ? report.legs.map(leg => Object.values(leg).join('|')) : report;
}

const top = [heading('31.12.2027'), TITLES];
const oneLeg = [
  ['Köln Hbf', '31.12.', 'ab 22:10', '4', 'ICE 598', '1 Sitzplatz'],
  ['Ulm Hbf', '01.01.', 'an 01:15', '2'],
];
const ONE_LEG = 'ICE|598|2027-12-31|22:10|Köln Hbf|Ulm Hbf';

for (const { name, expected } of cases('.pdf')) {
  test(name, async () => {
    const result = await readTicket(bytesOf(name), reader);
    assert.deepEqual(printedReport(result), expected);
    assert.doesNotMatch(JSON.stringify(result), /Testfeld|Probemann|TEST0|0000000|Sitzpl/);
  });
}

test('a leg goes on over a page break and into the new year, without the footer', async () => {
  const footer: Text[] = [[40, 810, 'TEST09']];
  const first = [...rowsOf([...top, oneLeg[0]], 760), ...footer];
  const next = [
    ['Ulm Hbf', '01.01.', 'ab 05:00', '', 'IC 2'],
    ['Lindau', '01.01.', 'an 06:00'],
  ];
  for (const repeated of [[], [TITLES], top]) {
    const second = [...rowsOf([['Mara Testfeld']], 30), ...rowsOf([...repeated, oneLeg[1], ...next]), ...footer];
    assert.deepEqual(await legsOn(first, second), [ONE_LEG, 'IC|2|2028-01-01|05:00|Ulm Hbf|Lindau']);
  }
});

test('columns are taken from their titles, whatever the order of drawing', async () => {
  const moved = rowsOf([...top, ...oneLeg]).map(([x, y, text], i): Text => [x * 1.3 + 25, y + (i % 2) * 1.8, text]);
  assert.deepEqual(await legsOn(moved.reverse()), [ONE_LEG]);
});

test('product and reservation may share a column', async () => {
  const titles = [...TITLES.slice(0, 4), 'Fahrt/Reservierung'];
  const departure = [...oneLeg[0].slice(0, 4), 'ICE 598, 1 Sitzplatz, Wg. 6'];
  assert.deepEqual(await legsOn(rowsOf([top[0], titles, departure, oneLeg[1]])), [ONE_LEG]);
});

test('of two names, the long-distance one counts, above or below', async () => {
  const titles = [...TITLES.slice(0, 4), 'Fahrt/Reservierung'];
  for (const names of [
    ['ICE 598', 'RE 56 (52436)'],
    ['RE56', 'ICE 598 (1198)'],
    ['MEX', 'ICE 598'],
    ['RE 56, 1 Sitzplatz', 'ICE 598'],
  ]) {
    const rows = oneLeg.map((row, i) => [...row.slice(0, 4), names[i]]);
    assert.deepEqual(await legsOn(rowsOf([top[0], titles, ...rows])), [ONE_LEG], names.join());
  }
});

test('either name may wrap while the arrival stays on the second line', async () => {
  for (const [lines, stations] of [
    [['Frankfurt am Main Flughafen', 'Fernbahnhof', 'Ulm Hbf'], 'Frankfurt am Main Flughafen Fernbahnhof|Ulm Hbf'],
    [['Ulm Hbf', 'Bad Neustadt an der', 'Saale'], 'Ulm Hbf|Bad Neustadt an der Saale'],
    [
      ['Garmisch-', 'Partenkirchen', 'Berlin Zoologischer', 'Garten'],
      'Garmisch-Partenkirchen|Berlin Zoologischer Garten',
    ],
  ] as const) {
    const rows = lines.map((line, i) => [line, ...(oneLeg[i]?.slice(1) ?? [])]);
    assert.deepEqual(await legsOn(rowsOf([...top, ...rows])), [`ICE|598|2027-12-31|22:10|${stations}`]);
  }
});

test('a sentence under the table is no station', async () => {
  const note = ['Bitte informieren Sie sich kurz vor Reisebeginn über mögliche Änderungen Ihrer Verbindung.'];
  assert.deepEqual(await legsOn(rowsOf([...top, ...oneLeg, note])), [ONE_LEG]);
});

test('regional legs are named', async () => {
  const { leftOut } = (await readTicket(bytesOf('ticket-new-mixed.pdf'), reader)) as Itinerary;
  assert.deepEqual(
    leftOut.map(leg => leg.product),
    ['BRB RB58 (79512)', 'Bus 2']
  );
});

test('a ticket without its table still gives the train that it is bound to', async () => {
  const bytes = pdfOf([[[40, 100, 'Zugbindung ICE 722, 08:47 Uhr am 18.02.2027']]]);
  const { cause, found } = (await readTicket(bytes, reader)) as ImportFailure;
  assert.deepEqual([cause, found.number, found.date, found.time], ['no-itinerary', '722', '18.02.2027', '08:47']);
});

test('each failure names its cause', async () => {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >> /ID [<01> <01>]`;
  const densePage = rowsOf(Array(70).fill(['word '.repeat(22)]));
  const files = {
    'no-text': bytesOf('ticket-image-only.pdf'),
    'not-a-pdf': new TextEncoder().encode('<html>'),
    damaged: bytesOf('ticket-new-direct.pdf').slice(0, 200),
    password: pdfOf([[]], encryption),
    incomplete: pdfOf([rowsOf([...top, oneLeg[0]])]),
    'file-too-large': new Uint8Array(MAX_FILE_BYTES + 1),
    'too-many-pages': pdfOf(Array(21).fill([])),
    'too-much-text': pdfOf(Array(20).fill(densePage)),
  };
  for (const [cause, bytes] of Object.entries(files)) assert.equal(await causeOf(bytes), cause);
  assert.equal(await causeOf(pdfOf([[]]), () => Promise.reject(new Error())), 'no-reader');
});

test('a small PDF that unpacks to far too much is refused, in little memory', () => {
  const script = `${import.meta.dirname}/../testing/read-bombs.ts`;
  const output = execFileSync(process.execPath, ['--max-old-space-size=256', script], { encoding: 'utf8' });
  const { causes, peakMegabytes } = JSON.parse(output);
  assert.deepEqual(causes, Object.fromEntries(Object.keys(BOMBS).map(name => [name, 'unpacks-too-large'])));
  // The cap holds only for the heap, and unpacked bytes lie outside it.
  assert.ok(peakMegabytes < 700, `${peakMegabytes} MB`);
});

test('pictures do not count as unpacked, and each PDF has the whole allowance', async () => {
  assert.equal(await causeOf(BOMBS.JPEG()), 'unpacks-too-large');
  assert.equal(await causeOf(largeScan()), 'no-text');
});

test('a PDF that never finishes is given up', async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const destroy = t.mock.fn(async () => {});
  const stuck = { getDocument: () => ({ promise: new Promise<never>(() => {}), destroy }) };
  const cause = causeOf(pdfOf([[]]), async () => stuck);
  await setImmediate();
  t.mock.timers.tick(MAX_READING_TIME);
  assert.deepEqual([await cause, destroy.mock.callCount()], ['too-slow', 1]);
});

test('timers run while a long page is read, so that it can be given up too', async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  const cause = await causeOf(pdfOf([Array(50_000).fill([0, 0, ''])]));
  clearInterval(timer);
  assert.deepEqual([cause, ticks > 1], ['no-text', true]);
});

test('no arrangement of text makes the parser throw', () => {
  const ticket = rowsOf([...top, ...oneLeg, ...oneLeg]);
  const text = fc.oneof(fc.constantFrom(...ticket.map(([, , words]) => words)), fc.string({ minLength: 1 }));
  const stray = fc.tuple(fc.integer({ min: 0, max: 400 }), fc.integer({ min: 90, max: 170 }), text);
  const kept = fc.subarray(ticket, { minLength: ticket.length - 3 });
  const property = fc.property(kept, fc.array(stray), (own, strays) => {
    const result = parseTicket(
      [...own, ...strays].map(([x, y, text]) => ({ x, y, text, size: 8, width: 4 * text.length }))
    );
    assert.ok(isFailure(result) || result.plans.every(plan => plan.originName && plan.destName));
  });
  return checkProperty(property, 1000);
});
