import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJourney } from '../journey/create.ts';
import type { Stopover } from '../model/run.ts';
import { at, cancelled, changed, delayed, journeyOf, NIGHT_TRAIN, plannedStops, stateAt } from '../testing/journeys.ts';
import { translate } from '../text/translate.ts';
import { toIso } from '../time/instant.ts';
import { callDay, callTime, disruptionText, spokenCall } from '../wording/call.ts';
import { countdownOf } from '../wording/countdown.ts';
import { currentTripTitle, departedText, liveDataNote, outcomeText, readingAge } from '../wording/trip.ts';
import { agendaAt } from './agenda.ts';
import { currentTrip } from './current-trip.ts';
import { travelDay } from './travel-day.ts';

const t = translate.en;
const planned = plannedStops();
const night = plannedStops(NIGHT_TRAIN);
const ALL = [0, 1, 2, 3, 4];

/** Mannheim 12:44 to Fulda 14:20. */
const read = (stopovers: Stopover[], time: string, options = {}) =>
  journeyOf({ stopovers, fetchedAt: toIso(at(time)), ...options });
const fresh = (stopovers: Stopover[], time: string, options = {}) => stateAt(read(stopovers, time, options), time);
const countdown = state => Object.values(countdownOf(t, state)).flat().join(' ');
const shown = (journeys, time: string) => currentTrip(journeys, at(time))?.journey.trip.id;

test('the travel day runs from midnight on the service date through the boarding date', () => {
  assert.deepEqual(travelDay(journeyOf()), { start: at('00:00'), end: at('24:00') });
  assert.deepEqual(travelDay(journeyOf({ stopovers: night, from: 3, to: 4 })), {
    start: at('00:00'),
    end: at('48:00'),
  });
});

test('the travel day starts at least three hours before boarding', () => {
  const stopovers = plannedStops([
    ['frankfurt', null, '00:07'],
    ['mannheim', '00:50', null],
  ]);
  assert.equal(travelDay(journeyOf({ stopovers, from: 0, to: 1 })).start, at('-03:07'));
  assert.equal(fresh(cancelled(stopovers, [0, 1]), '-01:30', { from: 0, to: 1 }).status, 'cancelled');
});

test('a trip under way at midnight, by plan or by delay, keeps its day until 30 minutes after arrival', () => {
  assert.equal(travelDay(journeyOf({ stopovers: night })).end, at('26:16'));
  assert.equal(travelDay(journeyOf({ stopovers: night, from: 0, to: 1 })).end, at('24:00'));
  assert.equal(travelDay(journeyOf({ stopovers: delayed(night, 60), from: 0, to: 1 })).end, at('24:40'));
});

test('status goes from scheduled to live to arrived, and a later arrival undoes that', () => {
  assert.equal(stateAt(journeyOf(), '13:00').status, 'scheduled');
  assert.equal(fresh(delayed(planned, 0), '13:00').status, 'live');
  assert.equal(fresh(delayed(planned, 0), '14:25').status, 'arrived');
  assert.equal(fresh(delayed(planned, 12), '14:25').status, 'live');
  assert.equal(stateAt(journeyOf({ match: 'missing' }), '13:00').status, 'unavailable');
});

test('a delay is carried to a destination without live data, and marked as an estimate', () => {
  const state = fresh(delayed(planned, [40, 40]), '13:30');
  assert.deepEqual([callTime(state.arrival), state.arrival.delayMin, state.arrival.level], ['~15:00', 40, 'veryLate']);
  assert.deepEqual([countdown(state), liveDataNote(t, state)], ['1 h 30 min to go', 'Estimated from an earlier stop']);
});

test('a night train that is cancelled before midnight is cancelled at once', () => {
  const state = fresh(cancelled(night, ALL), '23:30', { from: 3, to: 4 });
  assert.deepEqual([state.status, countdown(state)], ['cancelled', 'cancelled Cancelled']);
});

test('old data stays, with its age, and is not called live', () => {
  const state = stateAt(read(delayed(planned, 45), '13:30'), '14:30');
  assert.deepEqual([state.status, state.phase, callTime(state.arrival)], ['lastKnown', 'underWay', '15:05']);
  assert.equal(readingAge(t, state), 'Updated 13:30, 1 h ago');
});

test('cancellations are told in the traveller’s terms', () => {
  const told = (dropped: number[]) => {
    const { status, isRideable, disruptions } = fresh(cancelled(delayed(planned, 0), dropped), '11:00');
    return [status, isRideable, disruptionText(t, disruptions)];
  };
  assert.deepEqual(told(ALL), ['cancelled', false, 'Train cancelled']);
  assert.deepEqual(told([3, 4]), ['cancelled', true, 'Ends at Frankfurt(Main)Hbf']);
  assert.deepEqual(told([2, 3, 4]), ['cancelled', false, 'Ends at Mannheim Hbf']);
  assert.deepEqual(told([3]), ['cancelled', true, 'Does not stop at Fulda']);
  assert.deepEqual(told([0, 1]), ['cancelled', false, 'Starts at Frankfurt(Main)Hbf']);
  assert.deepEqual(told([1]), ['cancelled', false, 'Does not stop at Mannheim Hbf']);
  assert.deepEqual(told([2, 4]), ['live', true, 'Does not stop at Frankfurt(Main)Hbf']);
});

test('a run that a closed line cuts in two ends at the cut for those before it', () => {
  const cut = changed(changed(cancelled(delayed(planned, 0), [2]), 1, { depCancelled: true }), 3, {
    arrCancelled: true,
  });
  const before = fresh(cut, '12:10', { from: 0, to: 4 });
  assert.deepEqual([before.status, disruptionText(t, before.disruptions)], ['cancelled', 'Ends at Mannheim Hbf']);
  assert.equal(fresh(cut, '12:10', { from: 3, to: 4 }).status, 'live');
});

test('a train that ends at the destination still arrives there', () => {
  const stopovers = changed(cancelled(delayed(planned, 0), [4]), 3, { depCancelled: true });
  assert.equal(fresh(stopovers, '13:00').status, 'live');
});

test('a train that skips the origin is no ride, and its replacement takes the map', () => {
  const skipping = read(cancelled(delayed(planned, 0), [1]), '13:00', { id: 'skipping' });
  const state = stateAt(skipping, '13:00');
  assert.deepEqual([state.phase, state.progress, state.dot, state.nextStop], ['upcoming', null, null, null]);
  assert.ok(state.stops.every(({ arrival, departure }) => arrival.level !== 'onTime' && departure.level !== 'onTime'));
  assert.equal(stateAt(skipping, '14:25').status, 'cancelled');

  const fromFrankfurt = journeyOf({ id: 'other way', from: 2, to: 3 });
  const nextTrain = journeyOf({ id: 'next train', stopovers: night });
  const tomorrow = journeyOf({ id: 'tomorrow', stopovers: plannedStops(undefined, '2027-03-11') });
  assert.equal(shown([skipping, fromFrankfurt], '13:00'), 'other way');
  assert.equal(shown([skipping, nextTrain], '13:00'), 'next train');
  assert.equal(shown([skipping, tomorrow], '13:00'), 'skipping');
});

test('of two trains from one station the map keeps to the one that is taken', () => {
  const stopovers = plannedStops([
    ['mannheim', null, '13:30'],
    ['fulda', '15:00', null],
  ]);
  const next = journeyOf({ id: 'next', stopovers, from: 0, to: 1 });
  const late = read(delayed(planned, 70), '12:00', { id: 'late' });
  for (const time of ['12:00', '13:40', '14:00', '15:10']) assert.equal(shown([late, next], time), 'next', time);

  const punctual = journeyOf({ id: 'punctual' });
  const savedAfterIt = { ...next, trip: { ...next.trip, createdAt: toIso(at('12:50')) } };
  for (const time of ['12:55', '13:40', '14:25']) {
    assert.deepEqual([shown([punctual, next], time), shown([punctual, savedAfterIt], time)], ['punctual', 'next']);
  }
});

test('with the destination skipped, the trip is current until the next stop that is served', () => {
  const journey = read(cancelled(delayed(planned, 40), [3]), '14:22');
  const state = stateAt(journey, '14:22');
  assert.deepEqual([state.phase, state.nextStop?.call.station], ['underWay', 'Hannover Hbf']);
  assert.equal(disruptionText(t, state.disruptions), 'Does not stop at Fulda');
  assert.deepEqual([agendaAt([journey], at('16:29')).past, agendaAt([journey], at('16:30')).past], [[], [journey]]);
});

test('a skipped stop on the way is said until the train is past it', () => {
  const journey = read(cancelled(delayed(planned, 0), [2]), '13:00', { to: 4 });
  assert.equal(disruptionText(t, stateAt(journey, '14:19').disruptions), 'Does not stop at Frankfurt(Main)Hbf');
  assert.deepEqual(stateAt(journey, '14:20').disruptions, []);
});

test('under way, there is progress and a next stop', () => {
  const journey = read(cancelled(delayed(planned, 10), [4]), '13:00');
  assert.equal(stateAt(journey, '13:42').progress, 0.5);
  const next = (time: string) => {
    const { call, isStanding } = stateAt(journey, time).nextStop!;
    return [call.station, call.expected, isStanding];
  };
  assert.deepEqual(next('13:00'), ['Frankfurt(Main)Hbf', at('13:30'), false]);
  assert.deepEqual(next('13:31'), ['Frankfurt(Main)Hbf', at('13:36'), true]);
  assert.equal(currentTripTitle(t, stateAt(journey, '12:50')), 'Next trip');
  assert.equal(currentTripTitle(t, stateAt(journey, '13:00')), 'Under way');
});

test('only what a reading backs is claimed', () => {
  const timetableOnly = fresh(planned, '13:00');
  assert.deepEqual([timetableOnly.status, timetableOnly.arrival.level], ['scheduled', 'unknown']);
  assert.equal(liveDataNote(t, timetableOnly), 'No live data: following the timetable');
  assert.equal(fresh(planned, '14:25').status, 'due');

  const offline = stateAt(read(delayed(planned, 3), '12:00'), '14:35');
  assert.deepEqual([offline.status, countdown(offline), offline.arrival.level], ['due', 'past Was due', 'unknown']);
  assert.equal(departedText(t, offline), 'Was due to leave Mannheim Hbf 12:47, platform 2');
  assert.equal(departedText(t, fresh(delayed(planned, 3), '13:00')), 'Left Mannheim Hbf 12:47, platform 2');
});

test('a past trip shows planned times, and one line on how it went', () => {
  const morningAfter = (stopovers: Stopover[], time: string) => stateAt(read(stopovers, time), '32:00');
  const late = morningAfter(delayed(planned, 20), '14:45');
  assert.deepEqual([callTime(late.arrival), late.arrival.level, liveDataNote(t, late)], ['14:20', 'unknown', null]);
  assert.equal(outcomeText(t, late), 'Arrived 14:40, 20 min late');
  assert.equal(outcomeText(t, morningAfter(delayed(planned, 20), '13:00')), 'Last expected 14:40, 20 min late');
  assert.equal(outcomeText(t, morningAfter(cancelled(planned, ALL), '12:00')), 'Train cancelled');
  assert.equal(outcomeText(t, morningAfter(planned, '14:45')), null);
  const toExtraStop = changed(delayed(planned, 20), 3, { plannedArr: null, plannedDep: null });
  assert.equal(outcomeText(t, morningAfter(toExtraStop, '14:45')), 'Arrived 14:40');
});

test('a time on another day has its day', () => {
  const { departure, arrival, journey } = fresh(night, '20:00');
  const days = [departure, arrival].map(call => callDay(t, call, journey.trip.boardingDate));
  assert.deepEqual(days, [null, 'Thu 11 Mar']);
  assert.equal(readingAge(t, stateAt(read(night, '18:42'), '24:10')), 'Updated 18:42, Wed 10 Mar, 5 h 28 min ago');
});

test('a countdown never reads like a clock time, and a delay is worded one way', () => {
  const before = (time: string) => countdown(stateAt(journeyOf(), time));
  assert.deepEqual(['-40:00', '-06:35', '10:44', '11:59'].map(before), [
    '2 days',
    '18 h 9 min to depart',
    '2 h to depart',
    '45 min to depart',
  ]);
  const spoken = (minutes: number) => spokenCall(t, 'arrival', fresh(delayed(planned, minutes), '13:00').arrival);
  assert.match(spoken(1), /, 1 minute late,/);
  assert.match(spoken(-3), /, 3 minutes early,/);
});

test('an arrived trip stays for its 30 minutes, unless another leaves sooner', () => {
  const first = journeyOf({ id: 'first', from: 0, to: 1 });
  const soon = journeyOf({ id: 'soon', from: 1, to: 3 });
  const nextWeek = journeyOf({ id: 'next week', stopovers: plannedStops(undefined, '2027-03-17') });
  assert.deepEqual(
    ['08:00', '12:40', '13:09', '13:10'].map(time => shown([nextWeek, first], time)),
    ['first', 'first', 'first', 'next week']
  );
  assert.deepEqual(
    ['12:39', '12:40', '14:49', '14:50'].map(time => shown([soon, first], time)),
    ['first', 'soon', 'soon', undefined]
  );
  assert.deepEqual(agendaAt([first, soon], at('18:00')), { upcoming: [], past: [soon, first] });
});

test('a train whose end is unknown gives way to one that leaves soon', () => {
  const real = journeyOf({ id: 'real' });
  for (const plannedDeparture of [toIso(at('07:00')), null]) {
    const plan = { ...real.trip, trainNumber: '9999', plannedDeparture, plannedArrival: null };
    const unknown = { ...createJourney({ plan, ride: null }, { ...real.trip, id: 'unknown' }), match: 'missing' };
    assert.deepEqual(
      ['07:30', '12:35', '13:00', '14:30'].map(time => shown([unknown, real], time)),
      ['unknown', 'real', 'real', 'real']
    );
  }
});

test('a repeated reading keeps the very same stops, until it confirms one more call', () => {
  const stopovers = delayed(planned, 10);
  const first = fresh(stopovers, '14:00');
  assert.equal(fresh(stopovers, '14:27').stops, first.stops);
  const confirmed = ['14:27', '14:28', '14:27'].map(time => fresh(stopovers, time).arrival.isConfirmed);
  assert.deepEqual(confirmed, [false, true, false]);
});
