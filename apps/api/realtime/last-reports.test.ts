import assert from 'node:assert/strict';
import { test } from 'node:test';
import { berlinTime } from '@tjt/core/time/berlin';
import { table } from '../testing/feeds.ts';
import { alert, liveFeed, type StopChange, type TripChange, tripUpdate } from '../testing/live-feed.ts';
import { at, DATE, ICE_71, liveBed, PLATFORM_FEED, times } from './testing/live-bed.ts';

type Bed = Awaited<ReturnType<typeof liveBed>>;

const LATE = '/10:45 11:23/11:26 11:50/11:52 12:20/';
const update = (stops: StopChange[], trip: TripChange = {}) => tripUpdate('t', stops, { date: DATE, ...trip });
const late = update([{ stopId: 'F', delayMin: 45 }]);
const otherTrain = tripUpdate('bus', []);
const UNNUMBERED = { ...PLATFORM_FEED, 'routes.txt': table('route_id,route_short_name', 'r,ICE 20') };
const RETIMED = { ...PLATFORM_FEED, 'stop_times.txt': PLATFORM_FEED['stop_times.txt']!.replace('10:00', '10:04') };

/** The times, when the source last spoke of the train, and when of any. */
function seen(bed: Bed) {
  const reading = bed.read();
  const [fetchedAt, sourceAt] = [reading.fetchedAt, reading.sourceAt].map(iso => berlinTime(Date.parse(iso)));
  return [times(reading), reading.isReported ? fetchedAt : 'never', sourceAt];
}

test('a train that leaves the feed keeps its report, its age and its alerts until the day after', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:00'), otherTrain));
  assert.deepEqual(seen(bed), ['/? ?/? ?/? ?/', 'never', '10:00']);
  await bed.take(liveFeed(at('10:10'), late, alert('Signal fault', { trip: { tripId: 't' } })));
  await bed.take(liveFeed(at('23:59'), otherTrain));
  assert.deepEqual(seen(bed), [LATE, '10:10', '23:59']);
  assert.deepEqual(bed.read().messages, [{ header: 'Signal fault', text: null }]);

  const nextDay = at('14:00', '2030-03-15');
  await bed.take(liveFeed(nextDay, otherTrain), nextDay);
  assert.equal(bed.read().isReported, false);
});

test('an update that says nothing, or is older than the last one, is no news', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:10'), update([], { status: 'CANCELED' })));
  const noNews = [
    update(['F', 'M4', 'K', 'O'].map(stopId => ({ stopId, status: 'NO_DATA' }))),
    update([]),
    update([], { status: 'DELETED' }),
    update([{ stopId: 'F', delayMin: -45 }]),
    update([{ stopId: 'F', delayMin: 0 }], { madeAt: at('10:09') }),
  ];
  for (const [index, each] of noNews.entries()) {
    await bed.take(liveFeed(at(`10:2${index}`), each));
    assert.deepEqual(seen(bed), ['/x x/x x/x x/', '10:10', `10:2${index}`]);
  }
  await bed.take(liveFeed(at('10:30'), late));
  assert.deepEqual(seen(bed), [LATE, '10:30', '10:30']);
});

test("an update's own timestamp is its age", async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:30'), update([{ stopId: 'F', delayMin: 45 }], { madeAt: at('10:05') })));
  assert.deepEqual(seen(bed), [LATE, '10:05', '10:30']);
});

test('word of a platform alone keeps the known delay', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('10:10'), late));
  await bed.take(liveFeed(at('10:20'), update([{ sequence: 20, status: 'NO_DATA', assignedStopId: 'M5' }])));
  assert.deepEqual([...seen(bed), bed.read().stopovers[1].platform], [LATE, '10:10', '10:20', '5']);
});

for (const [name, own] of [
  ['the imported timetable', undefined],
  ["the source's own timetable", UNNUMBERED],
] as const) {
  test(`with ${name}, a report outlives a restart, and other trains have no reading yet`, async () => {
    const bed = await liveBed([PLATFORM_FEED], own);
    await bed.take(liveFeed(at('10:10'), late));
    await bed.take(liveFeed(at('10:20'), otherTrain));
    await bed.restart(at('11:00'));
    assert.deepEqual(seen(bed), [LATE, '10:10', '10:20']);
    assert.equal(bed.tryToRead(bed.run(ICE_71, '2030-03-15')), null);
    await bed.take(liveFeed(at('11:01'), otherTrain));
    assert.deepEqual(seen(bed), [LATE, '10:10', '11:01']);
  });
}

test('a feed without a timestamp is no fresher after a restart', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(null, late), at('10:10'));
  await bed.restart(at('11:00'));
  await bed.take(liveFeed(null, late), at('11:00'));
  assert.deepEqual(seen(bed), [LATE, '10:10', '10:10']);
});

test('a server whose clock is set back shows nothing from its future', async () => {
  const bed = await liveBed();
  await bed.take(liveFeed(at('12:00'), late));
  await bed.restart(at('09:00'));
  assert.equal(bed.tryToRead(bed.run()), null);
});

test('a report outlives a timetable that retimes its train, until there is newer word', async () => {
  const bed = await liveBed();
  await bed.take(
    liveFeed(
      at('10:10'),
      update([
        { stopId: 'F', delayMin: 45 },
        { stopId: 'K', status: 'SKIPPED' },
      ])
    )
  );
  await bed.swap([RETIMED]);
  await bed.take(liveFeed(at('10:20'), otherTrain));
  assert.deepEqual(seen(bed), ['/10:45 11:23/11:26 x/x 12:20/', '10:10', '10:20']);
  await bed.take(liveFeed(at('10:30'), update([{ stopId: 'O', delayMin: 1 }])));
  assert.deepEqual(seen(bed), ['/? ?/? ?/? 11:36/', '10:30', '10:30']);
});
