import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Stopover } from '../model/run.ts';
import { at, cancelled, delayed, journeyOf, NIGHT_TRAIN, plannedStops } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { agendaAt, justEndedJourney, nextJourney } from './agenda.ts';
import { summarize } from './trip-state.ts';
import { travelDay } from './travel-day.ts';

const read = (stopovers: Stopover[], id = 'trip') => journeyOf({ id, stopovers, fetchedAt: toIso(at('12:00')) });

test('the travel day is the boarding date in Berlin', () => {
  assert.deepEqual(travelDay(journeyOf()), { start: at('00:00'), end: at('24:00') });
  const afterMidnight = journeyOf({ stopovers: plannedStops(NIGHT_TRAIN), from: 3, to: 4 });
  assert.deepEqual(travelDay(afterMidnight), { start: at('24:00'), end: at('48:00') });
});

test('a ride under way at midnight, by plan or by delay, keeps its day until 30 minutes after arrival', () => {
  const night = plannedStops(NIGHT_TRAIN);
  assert.equal(travelDay(journeyOf({ stopovers: night })).end, at('26:16'));
  assert.equal(travelDay(journeyOf({ stopovers: night, from: 0, to: 1 })).end, at('24:00'));
  assert.equal(travelDay(journeyOf({ stopovers: delayed(night, 60), from: 0, to: 1 })).end, at('24:40'));
});

test('status goes from scheduled to live to arrived, and a later arrival undoes that', () => {
  assert.equal(summarize(journeyOf(), at('13:00')).status, 'scheduled');
  assert.equal(summarize(read(plannedStops()), at('13:00')).status, 'live');
  assert.equal(summarize(read(plannedStops()), at('14:25')).status, 'arrived');
  assert.equal(summarize(read(delayed(plannedStops(), 12)), at('14:25')).status, 'live');
  assert.equal(summarize(journeyOf({ match: 'missing' }), at('13:00')).status, 'unavailable');
});

test('cancellations are told in the traveller’s terms', () => {
  const told = (dropped: number[]) => {
    const { status, disruption } = summarize(read(cancelled(plannedStops(), dropped)), at('12:00'));
    return [status, disruption];
  };
  assert.deepEqual(told([0, 1, 2, 3, 4]), ['cancelled', 'Train cancelled']);
  assert.deepEqual(told([3, 4]), ['cancelled', 'Ends at Frankfurt(Main)Hbf']);
  assert.deepEqual(told([3]), ['cancelled', 'Does not stop at Fulda']);
  assert.deepEqual(told([0, 1]), ['live', 'Starts at Frankfurt(Main)Hbf']);
  assert.deepEqual(told([1]), ['live', 'Does not stop at Mannheim Hbf']);
  assert.deepEqual(told([2, 4]), ['live', null]);
});

test('a train that ends at the destination still arrives there', () => {
  const stopovers = cancelled(plannedStops(), [4]).map(stop =>
    stop.seq === 3 ? { ...stop, depCancelled: true } : stop
  );
  assert.equal(summarize(read(stopovers), at('13:00')).status, 'live');
});

test('under way, there is progress and a next stop', () => {
  const journey = read(cancelled(delayed(plannedStops(), 10), [4]));
  assert.equal(summarize(journey, at('13:42')).progress, 0.5);
  const next = (time: string) => {
    const { call, isStanding } = summarize(journey, at(time)).nextStop!;
    return [call.station, call.expected, isStanding];
  };
  assert.deepEqual(next('13:00'), ['Frankfurt(Main)Hbf', at('13:30'), false]);
  assert.deepEqual(next('13:31'), ['Frankfurt(Main)Hbf', at('13:36'), true]);
  assert.equal(summarize(journey, at('12:50')).nextStop, null);
});

test('a stop without live data shows its planned time and no delay', () => {
  const { arrival } = summarize(read(delayed(plannedStops(), [12, 12])), at('13:00'));
  assert.deepEqual([arrival.expected, arrival.delayMin], [at('14:20'), null]);
});

test('on other days the planned times are shown', () => {
  const { arrival, hasLiveData, isTravelDay } = summarize(read(delayed(plannedStops(), 12)), at('30:00'));
  assert.deepEqual([arrival.expected, hasLiveData, isTravelDay], [at('14:20'), false, false]);
});

test('the trip under way is shown, else the next; past trips come latest first', () => {
  const first = journeyOf({ id: 'first', from: 0, to: 1 });
  const second = journeyOf({ id: 'second', from: 2, to: 3 });
  const shown = (time: string) => nextJourney([second, first], at(time))?.trip.id;
  assert.deepEqual(['08:00', '12:30', '12:40', '14:20'].map(shown), ['first', 'first', 'second', undefined]);
  assert.deepEqual(agendaAt([first, second], at('18:00')), { upcoming: [], past: [second, first] });
  assert.equal(justEndedJourney([first, second], at('14:49')), second);
  assert.equal(justEndedJourney([first, second], at('14:50')), null);
});

test('a cancelled trip stays in view, unless another train replaces it', () => {
  const dropped = read(cancelled(plannedStops(), [0, 1, 2, 3, 4]), 'dropped');
  const replacement = journeyOf({ id: 'replacement', from: 2, to: 3 });
  const evening = journeyOf({ id: 'evening', stopovers: plannedStops(NIGHT_TRAIN) });
  assert.equal(nextJourney([dropped, evening], at('13:00')), dropped);
  assert.equal(nextJourney([dropped, replacement, evening], at('13:00')), replacement);
});
