import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, cancelled, changed, delayed, plannedStops } from '../testing/journeys.ts';
import { checkProperty } from '../testing/property.ts';
import { delayLevel, delayMinutes } from './delay.ts';
import { routeStops } from './stopovers.ts';
import { expectedStops, expectedTimeline } from './timeline.ts';

test('delays are green under 5 minutes, amber to 14 and red from 15; unknown is not on time', () => {
  const levels = [null, -2, 4, 5, 14, 15].map(delayLevel);
  assert.deepEqual(levels, ['unknown', 'onTime', 'onTime', 'late', 'late', 'veryLate']);
});

test('a delay is the difference of the times as shown', () => {
  assert.equal(delayMinutes('2027-03-10T12:00:00Z', '2027-03-10T12:04:59Z'), 4);
  assert.equal(delayMinutes('2027-03-10T12:00:30Z', '2027-03-10T13:05:00+01:00'), 5);
  assert.equal(delayMinutes('2027-03-10T12:00:00Z', null), null);
});

test('a delay carries forward to stops without live data, and running early does not', () => {
  const late = expectedStops(delayed(plannedStops(), [null, 12]));
  assert.deepEqual(
    late.map(({ arrival }) => `${arrival.basis} ${arrival.delayMin}`),
    ['planned null', 'live 12', 'carried 12', 'carried 12', 'carried 12']
  );
  assert.equal(late[3].arrival.expected, at('14:32'));
  assert.equal(expectedTimeline(delayed(plannedStops(), [0, -3]))[2].arr, at('13:20'));
});

test('a carried delay gives way to a later live time', () => {
  const timeline = expectedTimeline(delayed(plannedStops(), [0, 80, null, 0]));
  assert.equal(timeline[3].arr, at('14:20'));
  assert.equal(timeline[2].dep, at('14:20'));
});

test('the timeline is in order and holds just the served stops, whatever the source says', async () => {
  const delays = fc.array(fc.option(fc.integer({ min: -200, max: 400 })), { minLength: 5, maxLength: 5 });
  await checkProperty(
    fc.property(delays, fc.subarray([0, 1, 2, 3, 4]), (minutes, dropped) => {
      const timeline = expectedTimeline(cancelled(delayed(plannedStops(), minutes), dropped));
      const times = timeline.flatMap(({ arr, dep }) => [arr, dep]);
      assert.deepEqual(
        times,
        times.toSorted((a, b) => a - b)
      );
      assert.deepEqual(
        timeline.map(stop => stop.index),
        [0, 1, 2, 3, 4].filter(index => !dropped.includes(index))
      );
    })
  );
});

test('a route leaves out a skipped stop, but keeps cancelled ends', () => {
  const joined = (dropped: number[]) => routeStops(cancelled(plannedStops(), dropped)).map(stop => stop.seq);
  assert.deepEqual(joined([2]), [0, 1, 3, 4]);
  assert.deepEqual(joined([0, 3, 4]), [0, 1, 2, 3, 4]);
  assert.deepEqual(joined([0, 1, 2, 3, 4]), [0, 1, 2, 3, 4]);
});

test('an arrival can have a platform of its own, and other sectors are no other platform', () => {
  const moved = { platform: '2 A-C', arrPlatform: { planned: '7', expected: '8' } };
  const { arrival, departure } = expectedStops(changed(plannedStops(), 1, moved))[1];
  assert.deepEqual([arrival.platform, arrival.formerPlatform], ['8', '7']);
  assert.deepEqual([departure.platform, departure.formerPlatform], ['2 A-C', null]);
});
