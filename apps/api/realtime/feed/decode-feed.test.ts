import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { alert, liveFeed, tripUpdate } from '../../testing/live-feed.ts';
import { decodeFeed } from './decode-feed.ts';

const wanted = { trips: new Set(['t']), routes: new Set<string>(), stops: new Set<string>() };
const stops = Array.from({ length: 30 }, (_, sequence) => ({ sequence, delayMin: -1 }));
const feed = liveFeed(1e12, tripUpdate('t', stops), tripUpdate('bus', stops), alert('Text', { trip: { tripId: 't' } }));

test('only our trains are kept, however the bytes are cut', async () => {
  const whole = await decodeFeed([feed], wanted);
  assert.deepEqual([whole.madeAt, whole.entityCount, whole.trips.length, whole.alerts.length], [1e12, 3, 1, 1]);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(feed.length), { maxLength: 200, size: 'max' }), async cuts => {
      const chunks = [0, ...cuts.sort((a, b) => a - b)].map((start, index) => feed.subarray(start, cuts[index]));
      assert.deepEqual(await decodeFeed(chunks, wanted), whole);
    }),
    { seed: 1, numRuns: 50 }
  );
});

test('an alert is kept if any of its selectors is ours', async () => {
  const ours = { ...wanted, routes: new Set(['r']), stops: new Set(['ü']) };
  const others = [{ trip: { tripId: 'bus' } }, { routeId: 'x' }, { stopId: 'x' }];
  const selectors = [{ trip: { tripId: 't' } }, { routeId: 'r' }, { stopId: 'ü' }, { agencyId: 'a' }, others[0]];
  const headerText = { translation: [{ text: 'Text' }] };
  const alerts = selectors.map(last => ({ alert: { headerText, informedEntity: [...others, last] } }));
  assert.equal((await decodeFeed([liveFeed(1e12, ...alerts)], ours)).alerts.length, 4);
});

test('what is not a feed, or claims a huge entity, is refused at its first bytes', async () => {
  for (const start of [Buffer.from('{"entity":[]}'), Buffer.alloc(16), Buffer.from([0x12, 0xff, 0xff, 0xff, 0x7f])]) {
    function* chunks() {
      yield start;
      assert.fail('It read on');
    }
    await assert.rejects(decodeFeed(chunks(), wanted), /not a GTFS-Realtime feed/);
  }
});

test('endless updates of one of our trains are refused', async () => {
  function* endless() {
    for (;;) yield feed;
  }
  await assert.rejects(decodeFeed(endless(), wanted), /more than 250,000 updates/);
});
