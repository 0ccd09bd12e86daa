// Faults that people have reported of real German data. The feeds are invented, in DELFI's conventions.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import type { Run } from '@tjt/core/model/run';
import type { Train, TrainType } from '@tjt/core/model/train';
import { isSamePlatform } from '@tjt/core/status/platform';
import { liveBed, times } from '../realtime/testing/live-bed.ts';
import { type Files, table } from '../testing/feeds.ts';
import { liveFeed, tripUpdate } from '../testing/live-feed.ts';

const CASES = path.join(import.meta.dirname, 'testing', 'cases');
const DATE = '2027-03-10';
const NOW = Date.parse(`${DATE}T10:00:00+01:00`);

/** A case's feed, with those replacements in all its tables. */
function feed(name: string, ...replacements: [string | RegExp, string][]): Files {
  const folder = path.join(CASES, name, 'gtfs');
  const read = (file: string) =>
    replacements.reduce((text, [from, to]) => text.replaceAll(from, to), readFileSync(path.join(folder, file), 'utf8'));
  return Object.fromEntries(readdirSync(folder).map(file => [file, read(file)]));
}

function train(name: string): Train {
  const [trainType, trainNumber] = name.split(' ');
  return { trainType: trainType as TrainType, trainNumber };
}

const towns = ({ stopovers }: Run) => stopovers.map(stop => /^\p{L}+/u.exec(stop.name)![0]).join(' ');

/** The stops of the runs that set out on DATE. Each must be found by its id too, in a timetable opened anew. */
async function runsOf(name: string, ...feeds: Files[]) {
  const bed = await liveBed(feeds);
  const runs = bed.timetable.runsOn(train(name), DATE).filter(run => run.serviceDate === DATE);
  await bed.swap(feeds);
  for (const run of runs) assert.deepEqual(bed.timetable.runById(run.id), run);
  return runs.map(towns);
}

async function liveCase(name: string, trainName: string, ...replacements: [string, string][]) {
  const bed = await liveBed([feed(name, ...replacements)]);
  let updates = readFileSync(path.join(CASES, name, 'live.json'), 'utf8');
  for (const [from, to] of replacements) updates = updates.replaceAll(from, to);
  await bed.take(liveFeed(NOW, ...JSON.parse(updates)), NOW);
  return bed.read(train(trainName), DATE).stopovers[1];
}

const SPLIT = 'feed-split-at-border';
const TO_WIEN = ['Hannover Nürnberg Passau Linz Wien'];
const without = (tripId: string): [RegExp, string] => [new RegExp(`^(${tripId},|rt.,s,${tripId},).*\n`, 'gm'), ''];

test('a train that is two trips is one run, however they meet', async () => {
  assert.deepEqual(await runsOf('NJ 493', feed(SPLIT)), TO_WIEN);
  assert.deepEqual(await runsOf('NJ 493', feed(SPLIT, without('t2')), feed(SPLIT, without('t1'))), TO_WIEN);

  const nextServiceDay = feed(SPLIT, ['30:15', '06:15'], ['31:2', '07:2'], ['32:55', '08:55']);
  assert.deepEqual((await runsOf('NJ 493', nextServiceDay)).at(-1), TO_WIEN[0]);

  const overlapping = feed(SPLIT, ['t2,30:15', 't1,31:20:00,31:20:00,"000008100013_G",3,0,0\nt2,30:15']);
  assert.deepEqual(await runsOf('NJ 493', overlapping), TO_WIEN);

  const atBorderPoint = feed(SPLIT, ['Passau Hbf', 'Passau(Gr)']);
  assert.deepEqual(await runsOf('NJ 493', atBorderPoint), ['Hannover Nürnberg Linz Wien']);
  const linzAsBorder = 't1,31:20:00,31:20:00,"000008100013_G",3,0,0\n';
  const oneStopAbroad = feed(SPLIT, ['Linz Hbf', 'Linz(Gr)'], [/^t2,30:15.*\n/gm, linzAsBorder]);
  assert.deepEqual(await runsOf('NJ 493', oneStopAbroad), ['Hannover Nürnberg Passau Wien']);
});

test('trips of one number stay apart after a long wait, on the way back, or in two countries', async () => {
  const namesake = feed(SPLIT, [/^t.,30:1.*\n/gm, '']);
  assert.deepEqual(await runsOf('NJ 493', namesake), ['Hannover Nürnberg']);
  const hoursLater = feed(SPLIT, ['30:15', '34:15'], ['31:2', '35:2'], ['32:55', '36:55']);
  assert.deepEqual(await runsOf('NJ 493', hoursLater), ['Hannover Nürnberg Passau']);
  const back = feed(SPLIT, ['32:55:00,"000008103000_G"', '32:55:00,"de:09564:510_G"']);
  assert.deepEqual(await runsOf('NJ 493', back), ['Hannover Nürnberg Passau']);
});

test("a joined run has each section's live data, and a section's earlier id still works", async () => {
  const bed = await liveBed([feed(SPLIT, without('t2'))]);
  const section = bed.run(train('NJ 493'), DATE);
  await bed.swap([feed(SPLIT)]);
  assert.deepEqual(bed.timetable.runById(section.id), section);

  const late = (tripId: string, delayMin: number) => tripUpdate(tripId, [], { date: DATE, delayMin });
  await bed.take(liveFeed(NOW, late('t1', 1), late('t2', 2)), NOW);
  assert.equal(times(bed.read(train('NJ 493'), DATE)), '/22:11 03:51/04:06 06:11/06:17 07:22/07:24 08:57/');
});

const RENUMBERED = 'feed-number-changes';

test('a train that changes its number is one run under either, with the live data of both', async () => {
  for (const name of ['IC 2141', 'IC 2241']) {
    assert.deepEqual(await runsOf(name, feed(RENUMBERED)), ['Köln Dortmund Hannover Magdeburg Leipzig']);
  }
  const unnumbered = feed(RENUMBERED, [/"002.41",b1/g, ',']);
  for (const own of [undefined, unnumbered]) {
    const bed = await liveBed([feed(RENUMBERED)], own);
    await bed.take(liveFeed(NOW, tripUpdate('t2', [], { date: DATE, delayMin: 5 })), NOW);
    assert.equal(times(bed.read(train('IC 2141'), DATE)), '/? ?/? ?/14:41 16:00/16:05 17:20/');
  }
});

test("a vehicle's next working, another block and another feed's block are other trains", async () => {
  const others = [
    [feed(RENUMBERED, ['17:15:00,"de:14713:8010205_G"', '17:15:00,"de:05315:11201_G"'])],
    [feed(RENUMBERED, ['14:36', '15:36'])],
    [feed(RENUMBERED, ['"002241",b1', '"002241",b2'])],
    [feed(RENUMBERED, without('t2')), feed(RENUMBERED, without('t1'))],
  ];
  for (const feeds of others) assert.deepEqual(await runsOf('IC 2141', ...feeds), ['Köln Dortmund Hannover']);
});

const NIGHT = 'feed-night-seats-number';

test('a Nightjet and its seats are found under either number, with live data', async () => {
  for (const listed of ['000471', '060471', 'NJ 471', 'IC 60471', 'NJ 60471']) {
    const bed = await liveBed([feed(NIGHT, ['000471', listed])]);
    await bed.take(liveFeed(NOW, tripUpdate('t1', [], { date: DATE, delayMin: 5 })), NOW);
    for (const name of ['NJ 471', 'IC 60471']) {
      assert.equal(times(bed.read(train(name), DATE)), '/22:10 05:15/05:17 07:25/', `${name} as ${listed}`);
    }
  }
  assert.deepEqual(await runsOf('IC 60471', feed(NIGHT, ['22:05', '08:05'], ['29:1', '13:1'], ['31:20', '15:20'])), []);
});

test('an internal number is no platform', async () => {
  const platforms = [
    ['88', 'Bahnsteig Gleis 6+7', '6+7'],
    ['92.0', 'BahnsteigGleis 10+11', '10+11'],
    ['94', 'Bahnsteig Gleis 1', null],
    ['82', '', null],
    ['102', '', '102'],
    ['6', 'Bahnsteig Gleis 6+7', '6'],
    ['4.0', '', '4'],
  ] as const;
  for (const [code, description, expected] of platforms) {
    const bed = await liveBed([
      feed('feed-internal-platform', ['"88"', `"${code}"`], ['Bahnsteig Gleis 6+7', description]),
    ]);
    assert.equal(bed.run(train('ICE 717'), DATE).stopovers[1].plannedPlatform, expected);
  }
});

test('numbers as pandas and spreadsheets save them', async () => {
  for (const [written, number] of [
    ['598.0', 598],
    ['2,011', 2011],
    ['2.011E+03', 2011],
    ['2.011', 2011],
    ['2\u202f011', 2011],
    ['2,011.00', 2011],
  ]) {
    const runs = await runsOf(`ICE ${number}`, feed('feed-internal-platform', ['000717', `${written}`]));
    assert.deepEqual(runs, ['Düsseldorf Köln Mannheim']);
  }
  const withGaps = {
    ...feed('feed-internal-platform', [/"de:\d+:(\d+):1:\d+"/g, '$1']),
    'stops.txt': table(
      'stop_id,stop_name,stop_lat,stop_lon,parent_station',
      '18235,Düsseldorf Hbf,51.22,6.7943,',
      '11201,Gleis 6,,,7.0',
      '7,Köln Hbf,50.943,6.9587,',
      '2417,Mannheim Hbf,49.4794,8.4689,'
    ),
  };
  assert.deepEqual(await runsOf('ICE 717', withGaps), ['Düsseldorf Köln Mannheim']);
});

test('where the train only sets down or only picks up', async () => {
  const bed = await liveBed([feed('feed-set-down-only', ['900003201_G",2,1,0', '900003201_G",2,3,1'])]);
  assert.deepEqual(
    bed.run(train('ICE 843'), DATE).stopovers.map(stop => `${stop.canBoard} ${stop.canAlight}`),
    ['true true', 'false true', 'true false', 'true true']
  );
});

test('a new platform without a parent station, known by its id or by its name', async () => {
  const variants: [string, string][][] = [
    [],
    [['1:3","München-Pasing"', '1:3","Bahnsteig"']],
    [
      ['de:09162:10:1:3","München-Pasing', 'de:09162:10:1:3","München-Pasing Gleis 3'],
      ['de:09162:10:1:', 'p'],
    ],
  ];
  for (const replacements of variants) {
    const stop = await liveCase('live-platform-without-parent', 'ICE 693', ...replacements);
    assert.deepEqual([stop.plannedPlatform, stop.platform], ['9', '3']);
  }
});

test('a stop that is listed as skipped and as served is served, at the new platform', async () => {
  const stop = await liveCase('live-skipped-and-served', 'ICE 717');
  assert.deepEqual([stop.cancelled, stop.delayMin, stop.platform], [false, 3, '4']);
});

test('a sector is shown, but is no platform change', async () => {
  const stop = await liveCase('live-sector-only', 'ICE 717');
  assert.equal(stop.platform, '6 A-C');
  assert.ok(isSamePlatform(stop.plannedPlatform, stop.platform));
});
