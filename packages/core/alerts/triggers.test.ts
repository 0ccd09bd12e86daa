import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import type { Stopover } from '../model/run.ts';
import { at, cancelled, changed, delayed, journeyOf, plannedStops, stateAt } from '../testing/journeys.ts';
import { checkProperty } from '../testing/property.ts';
import { translate } from '../text/translate.ts';
import { toIso } from '../time/instant.ts';
import { alertBody } from '../wording/alert.ts';
import type { Notified } from './notified.ts';
import { findAlerts } from './triggers.ts';

const planned = plannedStops();
const late = (minutes: number) => delayed(planned, minutes);
const onTime = late(0);

/** The words that each reading in turn brings, from Mannheim 12:44, platform 2, to Fulda 14:20, platform 4. */
function follow(readings: Stopover[][], time = '11:00', readAt = time) {
  let notified: Notified = {};
  return readings.map(stopovers => {
    const findings = findAlerts(stateAt(journeyOf({ stopovers, fetchedAt: toIso(at(readAt)) }), time), notified);
    notified = findings.notified;
    return findings.alerts.map(alert => alertBody(translate.en, alert)).join(' | ');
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
  assert.deepEqual(follow([delayed(planned, [20, 20, 10, 4, 30])]), ['']);
});

test('a delay that is only carried to the destination is told as an estimate', () => {
  assert.deepEqual(follow([delayed(planned, [40, 40])]), ['Now 40 min late. Reaches Fulda at ~15:00']);
});

test('a move to an unknown platform is told, and so is the platform once it is known', () => {
  assert.deepEqual(follow([null, null, '9'].map(platform => changed(onTime, 1, { platform }))), [
    'No longer leaves Mannheim Hbf on platform 2. Check the boards at the station',
    '',
    'Leaves Mannheim Hbf on platform 9 instead of 2',
  ]);
});

test('other sectors of the same platform are no news', () => {
  assert.deepEqual(follow([changed(onTime, 1, { platform: '2 A-C' })]), ['']);
});

test('a train that cannot be boarded brings no further alerts', () => {
  const unboardable = (minutes: number) => cancelled(changed(late(minutes), 3, { platform: '9' }), [1]);
  assert.deepEqual(follow([unboardable(0), unboardable(30)]), ['Does not stop at Mannheim Hbf', '']);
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
    'Does not stop at Frankfurt(Main)Hbf, Fulda',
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
  assert.deepEqual(follow([cancelled(late(0), [2])], '14:19'), ['Does not stop at Frankfurt(Main)Hbf']);
  assert.deepEqual(follow([cancelled(late(0), [2])], '14:20'), ['']);
  assert.deepEqual(follow([late(10)], '14:30'), ['']);
});

test('a late train that is cancelled after its planned arrival is still news', () => {
  const gone = cancelled(planned, [0, 1, 2, 3, 4]);
  assert.equal(follow([late(60), gone], '15:10')[1], 'Train cancelled');
  assert.deepEqual(follow([gone], '15:10'), ['']);
});

test('the last word of a train that has left the feed is told too, as the board shows it', () => {
  assert.deepEqual(follow([late(20)], '11:30', '11:00'), ['Now 20 min late. Reaches Fulda at 14:40']);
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
  return checkProperty(
    fc.property(anyDay, fc.constantFrom('11:00', '13:00', '14:25'), (readings, time) => {
      const padded = readings.flatMap(reading => [reading, planned, reading]);
      assert.deepEqual(
        follow(padded, time),
        follow(readings, time).flatMap(words => [words, '', ''])
      );
    })
  );
});
