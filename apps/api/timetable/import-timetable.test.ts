import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { type Run, runSchema } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import { addDays, berlinDate, berlinTime } from '@tjt/core/time/berlin';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { REAL_TIMETABLE, withoutOpenData } from '../../../scripts/open-data.ts';
import { PLATFORM_FEED } from '../realtime/testing/live-bed.ts';
import { scratchDir } from '../testing/cli.ts';
import { type Files, SMALL_FEED, stopTimes, table, writeFolder, writeScratchFile, zipOf } from '../testing/feeds.ts';
import { readFeeds } from './gtfs/read-feed.ts';
import { importTimetable } from './import-timetable.ts';
import { openTimetable } from './open-timetable.ts';

const ICE_71: Train = { trainType: 'ICE', trainNumber: '71' };
const DATE = '2030-03-14';
const USUAL = ['Frankfurt(Main)Hbf 10:00', 'Mannheim Hbf 10:38 10:41', 'Karlsruhe Hbf 11:05'];

const feed = (changes: Files = {}) => writeFolder({ ...SMALL_FEED, ...changes });

async function imported(...sources: string[]) {
  const dataDir = scratchDir();
  const lines: string[] = [];
  await importTimetable(sources, dataDir, line => lines.push(line));
  return { ...openTimetable(dataDir)!, dataDir, log: lines.join('\n') };
}

function stops({ stopovers }: Run) {
  const times = (...instants: (string | null)[]) => instants.flatMap(iso => (iso ? berlinTime(Date.parse(iso)) : []));
  return stopovers.map(stop => [stop.name, ...times(stop.plannedArr, stop.plannedDep)].join(' '));
}

async function stopsWith(...rows: string[]) {
  const timetable = await imported(feed({ 'stop_times.txt': stopTimes(...rows) }));
  return stops(timetable.runsOn(ICE_71, DATE)[0]);
}

test('a folder, and a zip with a subfolder, give the same run', async () => {
  const timetable = await imported(feed());
  const [run] = timetable.runsOn(ICE_71, DATE);
  assert.deepEqual(stops(runSchema.parse(run)), USUAL);
  assert.deepEqual(timetable.notices, [{ subject: 'Timetable', credit: 'Test Rail' }]);
  assert.deepEqual(
    timetable.stopPairs().map(pair => pair.minutes),
    [38, 24]
  );

  const zipped = await imported(writeScratchFile('feed.zip', zipOf(SMALL_FEED, 'GTFS 2030/')));
  assert.deepEqual(zipped.runById(run.id), run);
});

test('weekdays, added days and removed days', async () => {
  const timetable = await imported(
    feed({
      'calendar.txt': SMALL_FEED['calendar.txt']!.replace('1,1,1,1,1,1,1', '1,1,1,1,1,0,0'),
      'calendar_dates.txt': table('service_id,date,exception_type', 'daily,20300313,2', 'daily,20300316,1'),
    })
  );
  const week = [11, 12, 13, 14, 15, 16, 17].map(day => timetable.runsOn(ICE_71, `2030-03-${day}`).length);
  assert.deepEqual(week, [1, 1, 0, 1, 1, 1, 0]);
  assert.deepEqual(timetable.runsOn(ICE_71, '2031-01-01'), []);
  assert.equal(timetable.runById(timetable.runsOn(ICE_71, DATE)[0].id.replace(DATE, '2030-03-13')), null);
});

test('unsorted rows, and unpadded or half-missing times', async () => {
  assert.deepEqual(await stopsWith('t,11:05:00,,8000191,10', 't,,9:5,8000105,2', 't,10:38,,8000244,9'), [
    'Frankfurt(Main)Hbf 09:05',
    'Mannheim Hbf 10:38 10:38',
    'Karlsruhe Hbf 11:05',
  ]);
});

test('a stop without times gets them by distance', async () => {
  const [, middle] = await stopsWith('t,10:00:00,10:00:00,8000105,1', 't,,,8000244,2', 't,11:00:00,,8000191,3');
  assert.equal(middle, 'Mannheim Hbf 10:34 10:34');
});

test('border points and stops where nobody gets on or off are left out', async () => {
  const rows = ['t,10:00,,8000105,1,0,1', 't,10:38,,8000244,2,1,1', 't,10:50,,8000008,3', 't,11:05,,8000191,4,1,0'];
  assert.deepEqual(await stopsWith(...rows), [USUAL[0], USUAL[2]]);
});

test('times that start again at midnight go on; other steps back drop the trip', async () => {
  const timetable = await imported(
    feed({
      'routes.txt': table('route_id,route_long_name', 'r,ICE 71', 's,ICE 73'),
      'trips.txt': table('route_id,service_id,trip_id', 'r,daily,t', 's,daily,u'),
      'stop_times.txt': stopTimes('t,23:50,,8000105,1', 't,0:30,,8000244,2', 'u,9:00,,8000105,1', 'u,8:30,,8000244,2'),
    })
  );
  assert.equal(timetable.runsOn(ICE_71, '2030-01-01')[0].stopovers[1].plannedArr, '2030-01-01T23:30:00.000Z');
  assert.deepEqual(timetable.runsOn({ ...ICE_71, trainNumber: '73' }, DATE), []);
  assert.match(timetable.log, /1 trips left out: times run backwards/);
});

async function onClockChange(dates: string[], ...rows: string[]) {
  const days = table('service_id,date,exception_type', ...dates.map(date => `daily,${date},1`));
  const timetable = await imported(
    feed({ 'calendar.txt': null, 'calendar_dates.txt': days, 'stop_times.txt': stopTimes(...rows) })
  );
  const runs = timetable.runsOn(ICE_71, dates[0]).filter(run => run.serviceDate === dates[0]);
  return stops(runs[0]).map(stop => stop.replace(/^\D+/, ''));
}

test('a trip for the nights of the clock changes alone counts from noon minus 12 hours', async () => {
  const rows = ['t,0:30,,8000105,1', 't,10:00,,8000244,2'];
  assert.deepEqual(await onClockChange(['2030-03-31', '2030-10-27'], ...rows), ['23:30', '10:00']);
  assert.deepEqual(await onClockChange(['2030-10-27'], ...rows), ['01:30', '10:00']);
});

test('a trip that serves ordinary nights too keeps its wall times, in order', async () => {
  const early = ['t,0:30,,8000105,1', 't,2:50,,8000244,2', 't,3:10,,8000191,3'];
  assert.deepEqual(await onClockChange(['2030-03-31', DATE], ...early), ['00:30', '03:10 03:10', '03:10']);
  assert.deepEqual(await onClockChange(['2030-10-27', DATE], ...early), ['00:30', '02:50 02:50', '03:10']);
  for (const eve of ['2030-03-30', '2030-10-26']) {
    assert.deepEqual(await onClockChange([eve, DATE], 't,22:00,,8000105,1', 't,31:00,,8000244,2'), ['22:00', '07:00']);
  }
});

test('a run is found on exactly the dates on which it calls', async () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 0, max: 58 * 60 }), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(minutes, fc.constantFrom('2030-03-30', '2030-03-31', '2030-10-27', DATE), async (times, date) => {
      const rows = times
        .toSorted((a, b) => a - b)
        .map((time, i) => `t,${Math.floor(time / 60)}:${time % 60},,${[8000105, 8000244, 8000191][i]},${i}`);
      const timetable = await imported(
        feed({
          'calendar.txt': null,
          'calendar_dates.txt': table('service_id,date,exception_type', `daily,${date},1`),
          'stop_times.txt': stopTimes(...rows),
        })
      );
      const dates = [-2, -1, 0, 1, 2, 3].map(days => addDays(date, days));
      const [run] = dates.flatMap(day => timetable.runsOn(ICE_71, day));
      const called = run.stopovers.map(stop => berlinDate(Date.parse((stop.plannedArr ?? stop.plannedDep)!)));
      assert.deepEqual(
        dates.filter(day => timetable.runsOn(ICE_71, day).length === 1),
        [...new Set(called)]
      );
    }),
    { seed: 2, numRuns: 30, examples: [[[10, 600, 700], '2030-03-31']] }
  );
});

const DELFI_STYLE: Files = {
  'routes.txt': table('route_id,route_short_name,route_type', 'r,20,101', 'b,ICE,3', 'f,FLX10,102'),
  'trips.txt': table('route_id,service_id,trip_id,trip_short_name', 'r,daily,t,000071', 'b,daily,b,71', 'f,daily,f,'),
  'stops.txt': table(
    'stop_id,stop_name,stop_lat,stop_lon,parent_station,platform_code',
    'de:06412:10:1:7,Gleis 7,50.1066,8.6625,de:06412:10,7',
    'de:06412:10:1:8,Gleis 8,50.1067,8.6624,de:06412:10,8',
    'de:06412:10,Frankfurt (Main) Hauptbahnhof,50.1069,8.6630,,',
    '000008000244,MA Hbf,49.4793,8.4689,,'
  ),
  'stop_times.txt': stopTimes(
    ...['t', 'f'].flatMap(id => [`${id},10:00:00,10:00:00,de:06412:10:1:7,4`, `${id},10:38:00,,000008000244,9`])
  ),
};

test("DELFI's conventions: padded numbers, classes, parents and platform codes", async () => {
  const timetable = await imported(feed(DELFI_STYLE));
  const [{ stopovers }] = timetable.runsOn(ICE_71, DATE);
  assert.deepEqual(
    stopovers.map(stop => [stop.eva, stop.name, stop.plannedPlatform]),
    [
      ['8000105', 'Frankfurt(Main)Hbf', '7'],
      ['8000244', 'Mannheim Hbf', null],
    ]
  );
  assert.deepEqual(timetable.runsOn({ trainType: 'FLX', trainNumber: '10' }, DATE), []);
});

test("ÖBB's conventions beside DELFI's: one run, with the stops of the longer and a credit for each", async () => {
  const austrian = zipOf(
    {
      ...SMALL_FEED,
      'agency.txt': table('agency_name,agency_timezone', 'Test Bahn,Europe/Vienna'),
      'routes.txt': table('route_id,route_short_name,route_long_name,route_type', 'r,A,Frankfurt - Wien,2'),
      'trips.txt': table('route_id,service_id,trip_id,trip_short_name', 'r,daily,t,RJX 71'),
    },
    'GTFS_Fahrplan_2030/'
  );
  const timetable = await imported(feed(DELFI_STYLE), writeScratchFile('feed.zip', austrian));
  assert.deepEqual(timetable.runsOn({ ...ICE_71, trainType: 'RJ' }, DATE).map(stops), [USUAL]);
  assert.equal(timetable.notices.length, 2);
});

test("the reader can keep unnumbered trips, and keeps the feed's own ids", async () => {
  const [{ trips, stops: feedStops }] = await readFeeds(feed(DELFI_STYLE), () => {}, { keepUnnumbered: true });
  const {
    tripId,
    number,
    stopTimes: [first, second],
  } = trips[1];
  assert.deepEqual([tripId, number, first.stopId, second.sequence], ['f', null, 'de:06412:10:1:7', 9]);
  assert.equal(feedStops.get('de:06412:10:1:8')?.platform, '8');
});

test('copies and sections of a train merge across feeds; another train of that number stays', async () => {
  const later = feed({ 'stop_times.txt': stopTimes('t,18:00,,8000191,1', 't,18:30,,8000244,2') });
  const timetable = await imported(later, feed(DELFI_STYLE), feed(), feed());
  assert.deepEqual(timetable.runsOn(ICE_71, DATE).map(stops), [USUAL, ['Karlsruhe Hbf 18:00', 'Mannheim Hbf 18:30']]);
});

test('an id survives new feed ids, but never names a run with other stops', async () => {
  const [run] = (await imported(feed())).runsOn(ICE_71, DATE);
  const renamed = feed({
    'trips.txt': table('route_id,service_id,trip_id', 'r,daily,other'),
    'stop_times.txt': SMALL_FEED['stop_times.txt']!.replace(/^t,/gm, 'other,'),
  });
  assert.deepEqual((await imported(renamed)).runById(run.id), run);
  assert.equal((await imported(feed(DELFI_STYLE))).runById(run.id), null);
});

test('a file of format 1 opens whole, with the same run ids', async () => {
  const dataDir = scratchDir();
  const dump = readFileSync(new URL('testing/format-1.sql', import.meta.url), 'utf8');
  new Database(path.join(dataDir, 'timetable.sqlite')).exec(dump).close();
  const [old, current] = [openTimetable(dataDir)!, await imported(writeFolder(PLATFORM_FEED))];

  assert.equal(old.runById('ICE-71-2030-03-14-d22283119be4')?.stopovers.length, 4);
  assert.deepEqual(old.runsOn(ICE_71, DATE), current.runsOn(ICE_71, DATE));
  assert.deepEqual(old.stopPairs(), current.stopPairs());
  const [feed] = current.feeds();
  assert.deepEqual(old.feeds(), [{ ...feed, trips: [{ ...feed.trips[0], agencyId: null, routeType: null }] }]);
});

test("a zone with Berlin's clock is accepted", async () => {
  const vienna = feed({ 'agency.txt': table('agency_name,agency_timezone', 'Test,Europe/Vienna') });
  assert.deepEqual((await imported(vienna)).runsOn(ICE_71, DATE).map(stops), [USUAL]);
});

test('a broken feed is named with its cause, and the earlier data stays', async () => {
  const { dataDir } = await imported(feed());
  const faults: [Files, RegExp][] = [
    [{ 'stops.txt': null }, /has no stops\.txt/],
    [{ 'calendar.txt': null }, /neither calendar\.txt nor calendar_dates\.txt/],
    [{ 'stop_times.txt': stopTimes('t,ten,,8000105,1') }, /stop_times\.txt: row 2: arrival_time is "ten"/],
    [{ 'stop_times.txt': stopTimes('t,10:00,,42,1') }, /stops\.txt: it has no stop "42"/],
    [{ 'stop_times.txt': `${SMALL_FEED['stop_times.txt']}t,11:3` }, /row 5: stop_sequence is empty/],
    [{ 'calendar_dates.txt': table('service_id,date,exception_type', 'daily,20300230,1') }, /date is "20300230"/],
    [
      { 'agency.txt': table('agency_name,agency_timezone', 'Test,Europe/London') },
      /agency_timezone is "Europe\/London"/,
    ],
    [{ 'routes.txt': table('route_id,route_short_name', 'r,ICE 42') }, /1 trips left out: a line but no train number/],
    [{ 'routes.txt': table('route_id,route_long_name', 'R,ICE 71') }, /their route_id is not in routes\.txt/],
    [{ 'routes.txt': table('route_id,route_long_name', 'r,RE 1') }, /no numbered long-distance train/],
  ];
  for (const [changes, message] of faults) {
    await assert.rejects(
      importTimetable([feed(changes)], dataDir, () => {}),
      { name: 'InputError', message }
    );
  }
  assert.deepEqual(openTimetable(dataDir)!.runsOn(ICE_71, DATE).map(stops), [USUAL]);
});

test('the real timetable of 2019', { skip: withoutOpenData }, async () => {
  const timetable = await imported(REAL_TIMETABLE);
  const runs = timetable.runsOn({ trainType: 'ICE', trainNumber: '598' }, '2019-03-14');
  assert.deepEqual(
    runs.map(run => run.stopovers.length),
    [15]
  );

  const nightTrain: Train = { trainType: 'NJ', trainNumber: '470' };
  const [yesterday, tonight] = timetable.runsOn(nightTrain, '2019-03-14');
  assert.deepEqual([yesterday.serviceDate, tonight.serviceDate], ['2019-03-13', '2019-03-14']);
  assert.equal(timetable.runsOn(nightTrain, '2019-03-15')[0].id, tonight.id);

  const [onChange] = timetable.runsOn({ trainType: 'ICE', trainNumber: '1018' }, '2019-03-31');
  assert.equal(stops(onChange)[0], 'München Hbf 00:01');

  const [twice] = timetable.runsOn({ trainType: 'ICE', trainNumber: '618' }, '2019-03-14');
  assert.equal(twice.stopovers.filter(stop => stop.eva === '8070003').length, 2);
  const stations = timetable.stopPairs().flatMap(pair => [pair.from, pair.to]);
  assert.deepEqual(
    stations.filter(({ eva, name }) => !/^\d{7}$/.test(eva) || name.includes('(Gr)')),
    []
  );
});
