import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import type { Stopover } from '../model/run.ts';
import { summarize } from '../status/trip-state.ts';
import { at, cancelled, delayed, journeyOf, plannedStops } from '../testing/journeys.ts';
import { checkProperty } from '../testing/property.ts';
import { toIso } from '../time/instant.ts';
import type { Told } from './notified.ts';
import { findAlerts } from './triggers.ts';

/** Mannheim 12:44, platform 2, to Fulda 14:20, platform 4. */
const LEG = { from: 1, to: 3 };
const planned = plannedStops();
const late = (minutes: number) => delayed(planned, minutes);
const onTime = late(0);
const changed = (stopovers: Stopover[], index: number, change: Partial<Stopover>) =>
  stopovers.map((stop, i) => (i === index ? { ...stop, ...change } : stop));

function check(stopovers: Stopover[], told: Told = {}, time = '11:00', readAt = time) {
  return findAlerts({ fetchedAt: toIso(at(readAt)), demo: false, stopovers }, LEG, told, at(time));
}

/** The words that each reading in turn brings. */
function follow(readings: Stopover[][], time?: string) {
  let told: Told = {};
  return readings.map(stopovers => {
    const findings = check(stopovers, told, time);
    told = findings.told;
    return findings.alerts.map(alert => alert.body).join(' | ');
  });
}

test('a delay is told from 5 minutes, and again 5 minutes away from the value last told', () => {
  assert.deepEqual(follow([-6, 4, 5, 4, 5, 9, 10, 6, 0].map(late)), [
    '',
    '',
    'Now 5 min late. Reaches Fulda at 14:25',
    '',
    '',
    '',
    'Now 10 min late. Reaches Fulda at 14:30',
    '',
    'Now on time. Reaches Fulda at 14:20',
  ]);
});

test('only the delay at the destination counts', () => {
  assert.deepEqual(follow([delayed(planned, [20, 20, 10, 4, 30]), delayed(planned, [20, 20, 20])]), ['', '']);
});

test('a platform change is told at either end and nowhere else, and so is a change back', () => {
  const moved = (index: number) => changed(onTime, index, { platform: '9' });
  assert.deepEqual(follow([moved(2), moved(1), moved(1), moved(3)]), [
    '',
    'Leaves Mannheim Hbf on platform 9 instead of 2',
    '',
    'Leaves Mannheim Hbf on platform 2 instead of 9 | Reaches Fulda on platform 9 instead of 4',
  ]);
});

test('a platform that merely becomes known is no change, but a later one is', () => {
  const on = (platform: string | null) => changed(onTime, 3, { plannedPlatform: null, platform });
  assert.deepEqual(follow([null, '7', null, '7', '8'].map(on)), [
    ...['', '', '', ''],
    'Reaches Fulda on platform 8 instead of 7',
  ]);
});

test('cancellations on the leg are told once, in full, and so is their withdrawal', () => {
  const without = (...indexes: number[]) => cancelled(onTime, indexes);
  const readings = [without(0, 4), without(2), without(2), without(2, 3), without(0, 1, 2, 3, 4), onTime];
  assert.deepEqual(follow(readings), [
    '',
    'Does not stop at Frankfurt(Main)Hbf',
    '',
    'Does not stop at Fulda. Does not stop at Frankfurt(Main)Hbf',
    'Train cancelled',
    'Cancellation withdrawn for Mannheim Hbf, Frankfurt(Main)Hbf, Fulda',
  ]);
  assert.deepEqual(follow([without(3, 4)]), ['Ends at Frankfurt(Main)Hbf']);
});

test('a train that ends at the destination or starts at the origin is no news', () => {
  assert.deepEqual(follow([changed(changed(onTime, 1, { arrCancelled: true }), 3, { depCancelled: true })]), ['']);
});

test('places already passed are no news, and a late train has not passed them', () => {
  const troubled = (minutes: number) => cancelled(changed(late(minutes), 1, { platform: '9' }), [0]);
  assert.deepEqual(follow([troubled(0)], '12:44'), ['']);
  assert.match(follow([troubled(3)], '12:44')[0], /platform 9/);
  assert.deepEqual(follow([cancelled(onTime, [1])], '13:20'), ['']);
  assert.deepEqual(follow([cancelled(late(4), [1])], '13:20'), ['Does not stop at Mannheim Hbf']);
  assert.deepEqual(follow([late(10)], '14:30'), ['']);
});

test('a late train that is cancelled after its planned arrival is still news', () => {
  const gone = cancelled(planned, [0, 1, 2, 3, 4]);
  assert.equal(follow([late(60), gone], '15:10')[1], 'Train cancelled');
  assert.deepEqual(follow([gone], '15:10'), ['']);
});

test('a stale reading is no event', () => {
  assert.equal(check(late(20), {}, '11:09', '11:00').alerts.length, 1);
  assert.deepEqual(check(late(20), {}, '11:10', '11:00'), { alerts: [], told: {} });
});

const anyReading = fc
  .record({
    delays: fc.array(fc.option(fc.integer({ min: -3, max: 25 })), { minLength: 5, maxLength: 5 }),
    platforms: fc.array(fc.constantFrom('2', '4', '9', null), { minLength: 5, maxLength: 5 }),
    dropped: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4])),
  })
  .map(({ delays, platforms, dropped }) =>
    cancelled(delayed(planned, delays), [...dropped]).map((stop, index) => ({ ...stop, platform: platforms[index] }))
  );
const anyDay = fc.array(anyReading, { maxLength: 8 });

test('property: a repeated reading, and a gap in the data, bring nothing and change nothing', () => {
  checkProperty(
    fc.property(anyDay, fc.constantFrom('11:00', '13:00', '14:25'), (readings, time) => {
      const padded = readings.flatMap(reading => [reading, planned, reading]);
      assert.deepEqual(
        follow(padded, time),
        follow(readings, time).flatMap(words => [words, '', ''])
      );
    })
  );
});

test("property: the delay last told is within 5 minutes of the board's, and every alert has words", () => {
  checkProperty(
    fc.property(anyDay, readings => {
      let told: Told = {};
      for (const stopovers of readings) {
        const findings = check(stopovers, told);
        told = findings.told;
        const { delayMin } = summarize(journeyOf({ stopovers }), at('11:00')).arrival;
        if (delayMin !== null) assert.ok(Math.abs(delayMin - (told.delay ?? 0)) < 5);
        if (findings.alerts.some(alert => alert.kind === 'delay')) assert.equal(told.delay, delayMin);
        assert.ok(findings.alerts.every(alert => alert.body !== ''));
      }
    })
  );
});
