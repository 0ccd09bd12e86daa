import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { at, cancelled, DATE, delayed, journeyOf, NIGHT_TRAIN, plannedStops } from '../testing/journeys.ts';
import { checkProperty } from '../testing/property.ts';
import { addDays } from '../time/berlin.ts';
import { DAY, MINUTE, toIso } from '../time/instant.ts';
import { tripState } from '../status/trip-state.ts';
import { translate } from '../text/translate.ts';
import { activityPlans } from './activity-plan.ts';
import { glanceOf } from './glance.ts';
import { noTrips, widgetContent, widgetTimeline } from './widget-timeline.ts';

const t = translate.en;
const glanceAt = (journey, now) => glanceOf(t, tripState(journey, now));
const late = (minutes, time = '12:30') =>
  journeyOf({ stopovers: delayed(plannedStops(), minutes), fetchedAt: toIso(at(time)) });
const inDays = days => journeyOf({ id: `in-${days}`, stopovers: plannedStops(undefined, addDays(DATE, days)) });
const lines = ({ calls }) =>
  calls.map(call => `${call.verb} ${call.time} ${call.delay} ${call.level} ${call.platform}`);

test('shows the departure until the train has left, and always the arrival', () => {
  const journey = late(12);
  journey.stopovers[3].platform = '9';
  const glance = glanceAt(journey, at('12:55'));
  assert.deepEqual(
    [glance.train, glance.date, glance.leg, glance.source],
    ['ICE 70', 'Wed 10 Mar', 'Mannheim to Fulda', 'Updated 12:30']
  );
  assert.deepEqual(lines(glance), ['Departs 12:56 +12 late Pl. 2', 'Arrives 14:32 +12 late Pl. 9, was 4']);
  assert.deepEqual(lines(glanceAt(journey, at('12:56'))), ['Arrives 14:32 +12 late Pl. 9, was 4']);
  assert.deepEqual(glance.calls[1].brief, { time: '14:32 +12', platform: 'Pl. 9' });
});

test('unknown is not on time', () => {
  assert.deepEqual(lines(glanceAt(late(0), at('13:00'))), ['Arrives 14:20 On time onTime Pl. 4']);
  assert.deepEqual(lines(glanceAt(late([0, 0, 0]), at('13:00'))), ['Arrives ~14:20  unknown Pl. 4']);
  assert.deepEqual(lines(glanceAt(late([]), at('13:00'))), ['Arrives 14:20 No live data unknown Pl. 4']);

  const { trip } = journeyOf();
  const unknown = { ...journeyOf(), trip: { ...trip, plannedArrival: null }, match: 'missing', stopovers: [] };
  const glance = glanceAt({ ...unknown, syncedAt: toIso(at('12:59')) }, at('13:00'));
  assert.deepEqual([...lines(glance), glance.source], ['Arrives –:– No live data unknown Pl. unknown', 'As saved']);
});

test('says "arrived" only on a reading from after the arrival', () => {
  assert.equal(glanceAt(late(12, '14:00'), at('14:40')).calls[0].verb, 'Was due');
  assert.equal(glanceAt(late(12, '14:35'), at('14:40')).calls[0].verb, 'Arrived');
});

test('names the disruption, labels demo data and dates old data', () => {
  const stopovers = cancelled(plannedStops(), [3, 4]);
  const journey = journeyOf({ stopovers, demo: true, syncedAt: toIso(at('18:00', '2027-03-09')) });
  const glance = glanceAt(journey, at('13:00'));
  assert.equal(glance.warning, 'Ends at Frankfurt(Main)Hbf');
  assert.equal(glance.calls[0].delay, 'Cancelled');
  assert.equal(glance.source, 'Demo data · Updated 18:00, Tue 9 Mar');
});

test('the timeline moves on at departure, at arrival and half an hour later, and ends empty', () => {
  const timeline = widgetTimeline(t, [inDays(1), late(12)], at('12:30'));
  assert.deepEqual(
    timeline.map(({ from, content }) => [from, content.glance?.tripId, content.glance?.calls.length]),
    [
      [at('12:30'), 'trip', 2],
      [at('12:56'), 'trip', 1],
      [at('14:32'), 'trip', 1],
      [at('15:02'), 'in-1', 2],
      [at('36:44'), 'in-1', 1],
      [at('38:20'), 'in-1', 1],
      [at('38:50'), undefined, undefined],
    ]
  );
  assert.deepEqual(timeline.at(-1).content, noTrips(t));
});

test('a timeline too short for all trips does not claim that there are none', () => {
  const journeys = Array.from({ length: 300 }, (_, days) => inDays(days));
  const timeline = widgetTimeline(t, journeys, at('08:00'));
  assert.equal(timeline.length, 31);
  assert.equal(timeline.at(-1).content.title, 'More trips ahead');
});

test('at every later instant the timeline shows what the app would', () => {
  const ride = fc.record({
    day: fc.nat(2),
    isNight: fc.boolean(),
    from: fc.nat(2),
    length: fc.integer({ min: 1, max: 2 }),
    delay: fc.option(fc.integer({ min: -3, max: 200 })),
    dropped: fc.subarray([1, 2, 3, 4]),
  });
  checkProperty(
    fc.property(fc.array(ride, { maxLength: 4 }), fc.nat(2000), fc.nat(4000), (rides, written, later) => {
      const now = at('00:00') + written * MINUTE;
      const journeys = rides.map(({ day, isNight, from, length, delay, dropped }, index) => {
        const planned = plannedStops(isNight ? NIGHT_TRAIN : undefined, addDays(DATE, day));
        const stopovers = cancelled(delay === null ? planned : delayed(planned, delay), dropped);
        const read = { fetchedAt: toIso(now), syncedAt: toIso(now) };
        const journey = journeyOf({ id: `${index}`, from, to: from + length, stopovers, ...read });
        return { ...journey, trip: { ...journey.trip, trainNumber: `${index + 1}` } };
      });
      const instant = now + later * MINUTE;
      const entry = widgetTimeline(t, journeys, now).findLast(({ from }) => from <= instant);
      assert.deepEqual(entry.content, widgetContent(t, journeys, instant));
    })
  );
});

test('an activity is planned from midnight until 30 minutes after arrival, unless cancelled', () => {
  const count = (journey, now) => activityPlans(t, [journey], now).length;
  const instants = [at('00:00') - 1, at('00:00'), at('15:02') - 1, at('15:02'), at('13:00') + DAY];
  assert.deepEqual(
    instants.map(now => count(late(12), now)),
    [0, 1, 1, 0, 0]
  );
  assert.equal(count(journeyOf({ stopovers: cancelled(plannedStops(), [3]) }), at('13:00')), 0);
  assert.equal(count(journeyOf({ stopovers: plannedStops(NIGHT_TRAIN) }), at('26:00')), 1);
});

test('an activity keeps its delay past midnight after a late arrival', () => {
  const stopovers = delayed(plannedStops(NIGHT_TRAIN), 40);
  const [plan] = activityPlans(
    t,
    [journeyOf({ stopovers, from: 0, to: 1, fetchedAt: toIso(at('23:55')) })],
    at('24:10')
  );
  assert.deepEqual(lines(plan.glance), ['Arrived 23:50 +40 veryLate Pl. 2']);
});
