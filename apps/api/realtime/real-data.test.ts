import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import type { Run } from '@tjt/core/model/run';
import { addDays, serviceDayStart } from '@tjt/core/time/berlin';
import { DAY_SECONDS } from '@tjt/core/timetable/schedule';
import bindings from 'gtfs-realtime-bindings';
import Papa from 'papaparse';
import { openData, REAL_TIMETABLE, withoutOpenData } from '../../../scripts/open-data.ts';
import { readText } from '../input/input-file.ts';
import { withInputFiles } from '../input/input-files.ts';
import { runImport, scratchDir, startServer } from '../testing/cli.ts';
import { type Files, SMALL_FEED, stopTimes, table, writeFolder } from '../testing/feeds.ts';
import { alert, liveFeed, tripUpdate } from '../testing/live-feed.ts';
import { dayNumber, runsOnDay } from '../timetable/calendar.ts';
import { at, liveBed } from './testing/live-bed.ts';

const real = { skip: withoutOpenData };
const DAY_2019 = '2019-03-14';

type Row = Record<string, string>;

function rewritten(name: string, change: (row: Row) => Row | null) {
  const text = readFileSync(path.join(REAL_TIMETABLE, name), 'utf8');
  const { data } = Papa.parse<Row>(text, { header: true, skipEmptyLines: true });
  return { [name]: Papa.unparse(data.flatMap(row => change(row) ?? [])) };
}

/** The 2019 timetable as gtfs.de would publish it: other ids, and no numbers. */
function anonymous(keepsTrip: (id: number) => boolean): Files {
  const stopId = (row: Row) => `s${9_999_999 - Number(row.stop_id)}`;
  return {
    ...rewritten('calendar_dates.txt', row => row),
    ...rewritten('stops.txt', row => ({ ...row, stop_id: stopId(row) })),
    ...rewritten('routes.txt', row => ({
      ...row,
      route_short_name: row.route_long_name.split(' ')[0],
      route_long_name: '',
    })),
    ...rewritten('trips.txt', row => (keepsTrip(Number(row.trip_id)) ? { ...row, trip_id: `x${row.trip_id}` } : null)),
    ...rewritten('stop_times.txt', row => ({ ...row, trip_id: `x${row.trip_id}`, stop_id: stopId(row) })),
  };
}

/** Each trip of the copy is delayed and carries its id as a remark, which shows whose data a run has got. */
async function shareMatched(t: TestContext, keepsTrip: (id: number) => boolean, dates: string[]) {
  const bed = await liveBed([REAL_TIMETABLE], anonymous(keepsTrip));
  const [{ trips }] = bed.numbered.feeds;
  const numberOf = new Map(trips.map(trip => [`x${trip.tripId}`, trip.number]));
  let [total, matched] = [0, 0];

  for (const date of dates) {
    const running = trips.filter(trip => runsOnDay(trip.calendar, dayNumber(date)));
    const entities = running.flatMap(({ tripId }) => [
      tripUpdate(`x${tripId}`, [], { date, delayMin: 7 }),
      alert(`x${tripId}`, { trip: { tripId: `x${tripId}` } }),
    ]);
    await bed.take(liveFeed(at('00:00', date), ...entities));

    for (const {
      tripId,
      types,
      number,
      stopTimes: [first],
    } of running) {
      const firstDay = addDays(date, Math.floor(first.dep / DAY_SECONDS));
      const runs = bed.timetable.runsOn({ trainType: types[0], trainNumber: number! }, firstDay);
      const readings = runs.filter(run => run.serviceDate === date).map(bed.readRun);
      const stops = readings.flatMap(reading => reading.stopovers);
      for (const source of stops.flatMap(stop => stop.remarks)) assert.equal(numberOf.get(source), number);
      if (!keepsTrip(Number(tripId))) continue;
      total++;
      if (stops.some(stop => stop.delayMin === 7)) matched++;
    }
  }
  t.diagnostic(`${matched} of ${total} runs matched (${((100 * matched) / total).toFixed(1)} %), none wrongly`);
  return matched / total;
}

test('a copy of the 2019 timetable without ids and numbers is joined, and never wrongly', real, async t => {
  assert.ok((await shareMatched(t, () => true, [DAY_2019, '2019-03-31', '2019-07-20', '2019-10-27'])) > 0.95);
});

test("a source that lacks a third of the trips gives no train another's data", real, async t => {
  assert.ok((await shareMatched(t, id => id % 3 > 0, [DAY_2019, '2019-07-20'])) > 0.95);
});

async function serveSnapshot(t: TestContext, timetable: Files, now: string, args: string[]) {
  const dataDir = scratchDir();
  await runImport('timetable', [writeFolder(timetable)], dataDir);
  const server = await startServer({ dataDir, now, args });
  t.after(server.stop);
  const get = async (address: string) => (await fetch(server.url + address)).json();
  const run = async (number: string): Promise<Run> =>
    (await get(`/v1/runs?type=ICE&number=${number}&date=${now.slice(0, 10)}`)).runs[0];
  return { get, run };
}

test('the snapshot of 2026, joined through its own timetable', real, async t => {
  const excerpt: Files = {};
  await withInputFiles(
    openData('realtime', 'gtfs-de-2026-08-18-timetable-excerpt.zip'),
    () => {},
    async files => {
      for (const file of files) excerpt[file.name] = (await Array.fromAsync(readText(file))).join('');
    }
  );
  // The excerpt has stop times for only one of the snapshot's trips. Its calendar, its number and the places of the
  // stops that the excerpt lacks are invented.
  const used = excerpt['stop_times.txt']!.trim()
    .split('\n')
    .slice(1)
    .map(row => row.split(',')[3]);
  const lacking = used.filter(id => !excerpt['stops.txt']!.includes(`,${id},`));
  excerpt['stops.txt'] = table(
    ...excerpt['stops.txt']!.trim().split(/\r?\n/),
    ...lacking.map((id, i) => `Stop ${i},,${id},${55 + i / 10},4,,`)
  );
  const serviceId = /,(\d+),1536569/.exec(excerpt['trips.txt']!)![1];
  const own = { ...excerpt, 'calendar_dates.txt': table('service_id,date,exception_type', `${serviceId},20260818,1`) };
  const numbered = {
    ...own,
    'routes.txt': table('route_id,route_long_name', 'r,ICE 1234'),
    'trips.txt': table('route_id,service_id,trip_id', `r,${serviceId},ours`),
    'stop_times.txt': excerpt['stop_times.txt']!.replaceAll('1536569', 'ours'),
  };
  const args = ['--realtime', openData('realtime', 'gtfs-de-2026-08-18.pb'), '--realtime-timetable', writeFolder(own)];
  const { get, run } = await serveSnapshot(t, numbered, '2026-08-18T07:00:00+02:00', args);

  const { fetchedAt, stopovers } = await get(`/v1/runs/${(await run('1234')).id}/live`);
  assert.equal(fetchedAt, '2026-08-18T04:57:20.000Z');
  assert.deepEqual(
    (stopovers as Run['stopovers']).map(stop => stop.delayMin),
    [0, 0, 0, 0, 0, 0, 0, 0, 3, 0, 0]
  );
});

test('the snapshot of 2025, against a timetable invented around its ids', real, async t => {
  const file = openData('realtime', 'gtfs-de-2025-06-24.pb');
  const { entity } = bindings.transit_realtime.FeedMessage.decode(readFileSync(file));
  const credited = new Set(entity.flatMap(each => each.alert?.informedEntity?.[0].trip?.tripId ?? []));
  const { trip, stopTimeUpdate } = entity
    .flatMap(each => each.tripUpdate ?? [])
    .find(({ trip: { tripId, startDate }, stopTimeUpdate: stops }) => {
      const isWhole = stops!.length > 5 && stops!.every(stop => stop.arrival && stop.departure);
      return (
        startDate === '20250624' &&
        credited.has(tripId!) &&
        isWhole &&
        new Set(stops!.map(stop => stop.stopId)).size === stops!.length
      );
    })!;
  const stops = stopTimeUpdate!;
  const fiveMinutesBefore = (time: unknown) =>
    new Date(Number(time) * 1000 - 300_000 - serviceDayStart('2025-06-24')).toISOString().slice(11, 19);
  const timetable = {
    ...SMALL_FEED,
    'calendar.txt': SMALL_FEED['calendar.txt']!.replaceAll('2030', '2025'),
    'trips.txt': table('route_id,service_id,trip_id', `r,daily,${trip.tripId}`),
    'stops.txt': table(
      'stop_id,stop_name,stop_lat,stop_lon',
      ...stops.map(({ stopId }, i) => `${stopId},Stop ${i},${55 + i / 10},4`)
    ),
    'stop_times.txt': stopTimes(
      ...stops.map(stop =>
        [
          trip.tripId,
          fiveMinutesBefore(stop.arrival!.time),
          fiveMinutesBefore(stop.departure!.time),
          stop.stopId,
          stop.stopSequence,
        ].join()
      )
    ),
  };
  const { get, run } = await serveSnapshot(t, timetable, '2025-06-24T02:45:00+02:00', ['--realtime', file]);

  const { stopovers } = await run('71');
  assert.deepEqual(
    stopovers.map(stop => stop.delayMin),
    stops.map(() => 5)
  );
  assert.doesNotMatch(JSON.stringify(stopovers), /Echtzeitdaten/);
  assert.match(JSON.stringify((await get('/health')).notices), /Echtzeitdaten aufbereitet von GTFS\.de/);
});
