import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { TrainType } from '@tjt/core/model/train';
import { type Files, stopTimes, table } from '../testing/feeds.ts';
import { liveFeed, tripUpdate } from '../testing/live-feed.ts';
import { at, DATE, liveBed, PLATFORM_FEED } from './testing/live-bed.ts';

const TO_OFFENBURG = ['10:00 F', '10:38 M4', '11:05 K', '11:35 O'];
const TO_STUTTGART = ['10:00 F', '10:38 M4', '11:05 K', '11:50 S'];

type Trains = [name: string, calls: string[]][];

/** With `numbered`, a name such as "ICE 71" is a train's; without, it is a line's. Trips are named by their position. */
function feedOf(trains: Trains, numbered: boolean): Files {
  return {
    ...PLATFORM_FEED,
    'routes.txt': table(
      `route_id,route_${numbered ? 'long' : 'short'}_name`,
      ...trains.map(([name], id) => `${id},${name}`)
    ),
    'trips.txt': table('route_id,service_id,trip_id', ...trains.map((_, id) => `${id},daily,${id}`)),
    'stop_times.txt': stopTimes(
      ...trains.flatMap(([, calls], id) => calls.map((call, seq) => `${id},${call.replace(' ', ',,')},${seq}`))
    ),
  };
}

/** The source's first trip is 1 minute late, its second 2. Gives each numbered train's delays, "-" where unknown. */
async function delays(numbered: Trains, source: Trains) {
  const bed = await liveBed([feedOf(numbered, true)], feedOf(source, false));
  await bed.take(
    liveFeed(at('10:00'), ...source.map((_, id) => tripUpdate(`${id}`, [], { date: DATE, delayMin: id + 1 })))
  );
  return numbered.map(([name]) => {
    const [trainType, trainNumber] = name.split(' ');
    const { stopovers } = bed.read({ trainType: trainType as TrainType, trainNumber });
    return stopovers.map(stop => stop.delayMin ?? '-').join('');
  });
}

const WINGS: Trains = [
  ['ICE 940', TO_OFFENBURG],
  ['ICE 950', TO_STUTTGART],
];

test('coupled trains that part each get their own delay', async () => {
  assert.deepEqual(
    await delays(WINGS, [
      ['ICE 10', TO_STUTTGART],
      ['ICE 10', TO_OFFENBURG],
    ]),
    ['2222', '1111']
  );
});

test("a train that the source lacks does not get its twin's, even if the timetable lacks that", async () => {
  assert.deepEqual(await delays(WINGS, [['ICE 10', TO_STUTTGART]]), ['----', '1111']);
  assert.deepEqual(await delays([WINGS[0]], [['ICE 10', TO_STUTTGART]]), ['----']);
});

test('a trip that fits two trains, or two trips that fit one train, give nothing', async () => {
  assert.deepEqual(await delays(WINGS, [['ICE 10', TO_STUTTGART.slice(0, 3)]]), ['----', '----']);
  assert.deepEqual(
    await delays(
      [WINGS[0]],
      [
        ['ICE 10', TO_OFFENBURG],
        ['ICE 11', TO_OFFENBURG],
      ]
    ),
    ['----']
  );
});

test('the type tells trains with the same stops apart', async () => {
  const night: Trains = [
    ['NJ 470', TO_OFFENBURG],
    ['IC 60470', TO_OFFENBURG],
  ];
  assert.deepEqual(
    await delays(night, [
      ['IC', TO_OFFENBURG],
      ['NJ', TO_OFFENBURG],
    ]),
    ['2222', '1111']
  );
});

test('a source may list a train in sections, or lack its end or one of its stops', async () => {
  const sections: Trains = [
    ['ICE', TO_OFFENBURG.slice(0, 2)],
    ['ICE', TO_OFFENBURG.slice(1)],
  ];
  assert.deepEqual(await delays([WINGS[0]], sections), ['1122']);
  assert.deepEqual(await delays([WINGS[0]], [['ICE', TO_OFFENBURG.slice(0, 3)]]), ['111-']);
  assert.deepEqual(await delays([WINGS[0]], [['ICE', TO_OFFENBURG.toSpliced(1, 1)]]), ['1-11']);
});
