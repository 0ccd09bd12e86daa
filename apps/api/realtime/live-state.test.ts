import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRunCancelled } from '@tjt/core/status/stopovers';
import { toIso } from '@tjt/core/time/instant';
import * as fc from 'fast-check';
import { SMALL_FEED, stopTimes, table } from '../testing/feeds.ts';
import { alert, liveFeed, type StopChange, type TripChange, tripUpdate } from '../testing/live-feed.ts';
import { at, DATE, ICE_71, liveBed, PLATFORM_FEED, times } from './testing/live-bed.ts';

const UNKNOWN = '/? ?/? ?/? ?/';
const CANCELLED = '/x x/x x/x x/';
const HEIDELBERG = '8000156';
const update = (stops: StopChange[], trip: TripChange = {}) => tripUpdate('t', stops, { date: DATE, ...trip });
const skip = (stopId: string): StopChange => ({ stopId, status: 'SKIPPED' });
const otherTrain = tripUpdate('bus', []);

async function readingOf(...entities: Record<string, unknown>[]) {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:10'), ...entities));
  return bed.read();
}

const cases: [string, StopChange[], string, TripChange?][] = [
  ['a delay carries forward, but not back', [{ sequence: 20, delayMin: 5 }], '/? 10:43/10:46 11:10/11:12 11:40/'],
  ['a delay of 0 is on time', [{ stopId: 'K', delayMin: 0 }], '/? ?/? 11:05/11:07 11:35/'],
  ['a time wins over a delay', [{ stopId: 'O', delayMin: 5, arr: at('11:44') }], '/? ?/? ?/? 11:44/'],
  [
    "the trip's delay holds until a stop has its own",
    [{ stopId: 'O', delayMin: 1 }],
    '/10:04 10:42/10:45 11:09/11:11 11:36/',
    { delayMin: 4 },
  ],
  [
    'a carried delay gives way to a stated time',
    [
      { stopId: 'F', delayMin: 9 },
      { stopId: 'M4', dep: at('10:44') },
    ],
    '/10:09 10:44/10:44 11:08/11:10 11:38/',
  ],
  ['a delay carries over a skipped stop', [{ stopId: 'F', delayMin: 2 }, skip('M4')], '/10:02 x/x 11:07/11:09 11:37/'],
  [
    'no data carries forward',
    [
      { stopId: 'F', delayMin: 2 },
      { sequence: 20, status: 'NO_DATA' },
    ],
    '/10:02 ?/? ?/? ?/',
  ],
  ['a delay at a border point carries forward', [{ sequence: 40, stopId: 'G', delayMin: 7 }], '/? ?/? ?/? 11:42/'],
  ['a skipped border point cancels nothing', [{ sequence: 40, status: 'SKIPPED' }], UNKNOWN],
  ['an early train waits for its time', [{ stopId: 'K', arr: at('11:02') }], '/? ?/? 11:02/11:07 11:35/'],
  ['false early running is not believed', [{ stopId: 'M4', delayMin: -45 }], UNKNOWN],
  [
    'a run that ends early does not leave its last stop',
    [{ stopId: 'F', delayMin: 0 }, skip('K'), skip('O')],
    '/10:00 10:38/x x/x x/',
  ],
  [
    'a run that starts late does not arrive at its first stop',
    [skip('F'), { stopId: 'M4', delayMin: 0 }],
    '/x x/10:41 11:05/11:07 11:35/',
  ],
  ['all stops skipped', ['F', 'M4', 'K', 'O'].map(skip), CANCELLED],
  ['a cancelled trip', [], CANCELLED, { status: 'CANCELED' }],
  ['a deleted trip is not cancelled', [], UNKNOWN, { status: 'DELETED' }],
  ['a duplicate is another train', [{ stopId: 'F', delayMin: 60 }], UNKNOWN, { status: 'DUPLICATED' }],
  [
    'a replacement leaves out what it does not name',
    [
      { stopId: 'F', delayMin: 0 },
      { stopId: 'O', delayMin: 9 },
    ],
    '/10:00 x/x x/x 11:44/',
    { status: 'REPLACEMENT' },
  ],
  [
    'a replacement that starts later cancels the stops before',
    [
      { stopId: 'K', delayMin: 0 },
      { stopId: 'O', delayMin: 0 },
    ],
    '/x x/x x/11:07 11:35/',
    { status: 'REPLACEMENT' },
  ],
  [
    'a stop that is skipped and then served',
    [skip('M4'), { stopId: 'M5', delayMin: 1 }],
    '/? 10:39/10:42 11:06/11:08 11:36/',
  ],
  [
    'a stop that is served and then skipped',
    [
      { sequence: 20, stopId: 'M5', delayMin: 1 },
      { sequence: 20, ...skip('M4') },
    ],
    '/? 10:39/10:42 11:06/11:08 11:36/',
  ],
  ["another day's run", [{ stopId: 'F', delayMin: 5 }], UNKNOWN, { date: '2030-03-13' }],
  ['no date means the run now under way', [{ stopId: 'O', delayMin: 5 }], '/? ?/? ?/? 11:40/', { date: undefined }],
];

for (const [name, stops, expected, trip] of cases) {
  test(name, async () => {
    const reading = await readingOf(update(stops, trip));
    assert.equal(times(reading), expected);
    assert.equal(isRunCancelled(reading.stopovers), expected === CANCELLED);
  });
}

test('an extra stop takes its place by time, even if the feed renumbers the rest', async () => {
  const reading = await readingOf(
    update([
      { sequence: 10, stopId: 'F', delayMin: 0 },
      { sequence: 30, stopId: HEIDELBERG, arr: at('10:52'), dep: at('10:54') },
      { sequence: 40, stopId: 'K', delayMin: 12 },
    ])
  );
  assert.equal(times(reading), '/10:00 10:38/10:41 10:52/10:54 11:17/11:19 11:47/');
  const { name, seq, plannedArr, delayMin } = reading.stopovers[2];
  assert.deepEqual([name, seq, plannedArr, delayMin], ['Heidelberg Hbf', 2, null, null]);
});

test('a new platform, and one without a code', async () => {
  const platforms = async (change: StopChange) => {
    const { plannedPlatform, platform } = (await readingOf(update([{ sequence: 20, ...change }]))).stopovers[1];
    return [plannedPlatform, platform];
  };
  assert.deepEqual(await platforms({ stopId: 'M4', assignedStopId: 'M5' }), ['4', '5']);
  assert.deepEqual(await platforms({ assignedStopId: 'M5', status: 'NO_DATA' }), ['4', '5']);
  assert.deepEqual(await platforms({ stopId: 'M5' }), ['4', '5']);
  assert.deepEqual(await platforms({ assignedStopId: 'M?' }), ['4', null]);
  assert.deepEqual(await platforms({ stopId: 'M' }), ['4', '4']);
});

test('a station that is called at twice', async () => {
  const rows = ['t,10:00,,F,1', 't,10:38,,M4,2', 't,11:05,,K,3', 't,11:30,,M4,4', 't,12:10,,S,5'];
  const bed = await liveBed([{ ...PLATFORM_FEED, 'stop_times.txt': stopTimes(...rows) }]);
  await bed.take(liveFeed(at('10:00'), update([{ stopId: 'M4', arr: at('11:33') }])));
  assert.equal(times(bed.read()), '/? ?/? ?/? 11:33/11:33 12:13/');
  await bed.take(
    liveFeed(
      at('10:01'),
      update([
        { stopId: 'M4', delayMin: 1 },
        { stopId: 'M4', delayMin: 2 },
      ])
    )
  );
  assert.equal(times(bed.read()), '/? 10:39/10:39 11:06/11:06 11:32/11:32 12:12/');
  const before = bed.read();
  await bed.restart(at('10:05'));
  assert.deepEqual(bed.read(), before);
});

test("after midnight, an update without a date is about yesterday's run", async () => {
  const bed = await liveBed([{ ...PLATFORM_FEED, 'stop_times.txt': stopTimes('t,23:00,,F,1', 't,25:00,,K,2') }]);
  await bed.take(liveFeed(at('00:30'), tripUpdate('t', [{ sequence: 2, delayMin: 8 }])));
  assert.deepEqual([times(bed.read(ICE_71, '2030-03-13')), times(bed.read())], ['/? 01:08/', '/? ?/']);
});

test('alerts become remarks where and while they apply, and credit lines do not', async () => {
  const { stopovers, messages } = await readingOf(
    alert(['No bistro', 'The staff is missing.'], { trip: { tripId: 't' } }),
    alert("Yesterday's", { trip: { tripId: 't', startDate: '20300313' } }),
    alert('Works on the line', { routeId: 'r' }, [at('11:00'), at('18:00')]),
    alert('Tonight', { routeId: 'r' }, [at('20:00'), at('22:00')]),
    alert('Lift out of order', { stopId: 'M' }),
    alert('Other platform', { stopId: 'M5' }),
    alert('For buses', { stopId: 'K', routeType: 3 }),
    alert("Another route's", { stopId: 'K', routeId: 'other' }),
    alert('Over by then', { stopId: 'O' }, [at('09:00'), at('11:00')]),
    alert('Echtzeitdaten aufbereitet von GTFS.de, bereitgestellt von DELFI', { trip: { tripId: 't' } })
  );
  assert.deepEqual(
    stopovers.map(stop => stop.remarks),
    [['No bistro', 'Works on the line'], ['Lift out of order'], [], []]
  );
  assert.deepEqual(messages, [
    { header: 'No bistro', text: 'The staff is missing.' },
    { header: 'Works on the line', text: null },
  ]);
});

test("an alert is read in the traveller's language, or else the publisher's, also after a restart", async () => {
  const translated = (about: object, texts: Record<string, string>) => ({
    alert: {
      informedEntity: [{ trip: { tripId: 't' }, ...about }],
      headerText: { translation: Object.entries(texts).map(([language, text]) => ({ language, text })) },
    },
  });
  const bed = await liveBed();
  await bed.take(
    liveFeed(
      at('10:10'),
      update([{ stopId: 'F', delayMin: 3 }]),
      translated({}, { fr: 'Grève', 'en-GB': 'Strike', 'DE-de': 'Streik' }),
      translated({ stopId: 'M' }, { en: 'No lift', '': 'Kein Aufzug' }),
      translated({ stopId: 'K' }, { fr: 'Travaux', en: 'Works' }),
      translated({ stopId: 'O' }, { de: 'Kein WLAN' })
    )
  );
  await bed.restart(at('10:11'));
  const remarksIn = language => bed.tryToRead(bed.run(), language)!.stopovers.flatMap(stop => stop.remarks);
  assert.deepEqual(remarksIn('de'), ['Streik', 'Kein Aufzug', 'Works', 'Kein WLAN']);
  assert.deepEqual(remarksIn('en'), ['Strike', 'No lift', 'Works', 'Kein WLAN']);
  assert.deepEqual(bed.tryToRead(bed.run(), 'de')!.messages, [{ header: 'Streik', text: null }]);
});

test('alerts for a whole agency or route type count', async () => {
  const routes = table('route_id,route_long_name,route_type', 'r,ICE 71,101');
  const bed = await liveBed([{ ...PLATFORM_FEED, 'routes.txt': routes }]);
  const alerts = [
    alert('Strike', { agencyId: 'a' }),
    alert('Storm', { routeType: 2 }),
    alert('Speed limit', { agencyId: 'a', routeType: 101 }),
    alert('Another agency', { agencyId: 'b' }),
    alert('Regional trains', { routeType: 106 }),
    alert('Trams', { agencyId: 'a', routeType: 0 }),
  ];
  await bed.take(liveFeed(at('10:10'), ...alerts));
  assert.deepEqual(bed.read().stopovers[0].remarks, ['Strike', 'Storm', 'Speed limit']);
});

test('passed stops that the feed drops keep their times; a withdrawn cancellation is undone', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:10'), update([{ stopId: 'F', delayMin: 3 }, skip('K')])));
  await bed.take(liveFeed(at('10:50'), update([{ stopId: 'O', delayMin: 6 }])));
  assert.equal(times(bed.read()), '/10:03 10:41/10:44 ?/? 11:41/');
  await bed.take(liveFeed(at('10:51'), update([], { status: 'CANCELED' })));
  await bed.take(liveFeed(at('10:52'), update([{ stopId: 'O', delayMin: 6 }])));
  assert.equal(times(bed.read()), '/? ?/? ?/? 11:41/');
});

test('a feed is no fresher for being read again, even with a clock that is ahead or missing', async () => {
  for (const madeAt of [at('10:00'), at('14:00'), null]) {
    const bed = await liveBed();
    await bed.take(liveFeed(madeAt, otherTrain), at('10:00'));
    await bed.take(liveFeed(madeAt, otherTrain), at('10:30'));
    await assert.rejects(bed.take(liveFeed(at('09:00'), otherTrain)), /older/);
    assert.equal(bed.read().fetchedAt, toIso(at('10:00')));
  }
});

test("a feed with another timetable's ids is refused", async () => {
  const bed = await liveBed();
  const foreign = update([{ sequence: 10, stopId: '4711', delayMin: 5 }]);
  await assert.rejects(bed.take(liveFeed(at('10:00'), foreign)), /--realtime-timetable/);
});

test('where two imported feeds share a trip_id, the stops decide or nothing does', async () => {
  const bed = await liveBed([
    PLATFORM_FEED,
    { ...SMALL_FEED, 'routes.txt': table('route_id,route_long_name', 'r,ICE 73') },
  ]);
  await bed.take(liveFeed(at('10:00'), update([], { status: 'CANCELED' })));
  assert.equal(times(bed.read()), UNKNOWN);
  await bed.take(liveFeed(at('10:01'), update([{ stopId: 'K', delayMin: 1 }])));
  assert.equal(times(bed.read()), '/? ?/? 11:06/11:08 11:36/');
  assert.equal(times(bed.read({ ...ICE_71, trainNumber: '73' })), '/? ?/? ?/');
});

test('whatever the updates say, the planned stops stay and a cancelled call has no time', async () => {
  const bed = await liveBed();
  const planned = bed.timetable.runsOn(ICE_71, DATE)[0].stopovers.map(stop => stop.plannedArr ?? stop.plannedDep);
  const instant = fc.oneof(fc.integer({ min: at('08:00'), max: at('14:00') }), fc.constantFrom(1000, 8e15));
  const change = fc.record(
    {
      sequence: fc.constantFrom(0, 10, 20, 30, 40, 50, 99),
      stopId: fc.constantFrom('F', 'M', 'M5', 'K', 'G', 'O', HEIDELBERG),
      delayMin: fc.integer({ min: -90, max: 2000 }),
      arr: instant,
      dep: instant,
      status: fc.constantFrom('SKIPPED' as const, 'NO_DATA' as const),
    },
    { requiredKeys: [] }
  );
  let madeAt = at('09:00');
  await fc.assert(
    fc.asyncProperty(fc.array(change), async stops => {
      await bed
        .take(liveFeed((madeAt += 30_000), update(stops)))
        .catch(error => assert.match(error.message, /another timetable/));
      const { stopovers } = bed.read();
      assert.deepEqual(
        stopovers.flatMap(stop => stop.plannedArr ?? stop.plannedDep ?? []),
        planned
      );
      assert.ok(stopovers.every(stop => !(stop.arrCancelled && stop.arr) && !(stop.depCancelled && stop.dep)));
    }),
    { seed: 4, numRuns: 300, examples: [[[]]] }
  );
});
