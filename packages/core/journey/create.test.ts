import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, journeyOf, plannedStops, runOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { choiceOf, createJourney, editJourney, isSameTrip } from './create.ts';
import { checkPlan, draftOf } from './draft.ts';
import { findTwins, mergeNotes, mergeTwins } from './twins.ts';

const { trip } = journeyOf();
const unknownRun = createJourney({ plan: { ...trip, originName: 'mannheim hauptbahnhof' }, ride: null }, trip);

function edited(fields) {
  const plan = checkPlan({ ...draftOf(unknownRun.trip), ...fields }).value!;
  return editJourney(unknownRun, { plan, ride: null }).trip;
}

test('editing a trip whose run is unknown keeps its arrival and its station numbers', () => {
  assert.deepEqual(edited({}), unknownRun.trip);
  const { plannedArrival, originEva, destEva } = edited({ date: '11.03.2027' });
  assert.deepEqual([plannedArrival, originEva, destEva], [toIso(at('14:20', '2027-03-11')), '8000244', '8000115']);
});

test('a corrected spelling is saved', () => {
  const origin = { eva: '8000244', name: 'Mannheim Hbf' };
  assert.deepEqual(edited({ origin }), { ...unknownRun.trip, originName: 'Mannheim Hbf' });
});

test('a shortened name is the same station only at the same times', () => {
  const printed = { ...trip, originEva: null, originName: 'Mannh. Hbf' };
  assert.ok(isSameTrip(trip, printed));
  assert.ok(!isSameTrip(trip, { ...printed, plannedArrival: toIso(at('14:30')) }));
});

test('an edit keeps what is known of the run only while the run stays', () => {
  const journey = journeyOf();
  const longer = editJourney(journey, choiceOf({ run: runOf(), from: 0, to: 4 }));
  assert.deepEqual([longer.trip.destName, longer.stopovers], ['Hannover Hbf', journey.stopovers]);
  const other = editJourney(journey, { plan: { ...trip, trainNumber: '71' }, ride: null });
  assert.deepEqual([other.trip.id, other.trip.remoteTripId, other.stopovers], ['trip', null, []]);
});

test('two calls at one destination are two trips', () => {
  const stopovers = plannedStops([
    ['mannheim', null, '12:44'],
    ['frankfurt', '13:20', '13:26'],
    ['fulda', '14:20', '14:22'],
    ['frankfurt', '15:20', null],
  ]);
  assert.equal(findTwins([1, 3].map(to => journeyOf({ id: `${to}`, stopovers, from: 0, to }))), null);
});

test('a merged note lacks nothing of either, and repeats no line', () => {
  assert.equal(mergeNotes('Seat 41', 'Seat 4'), 'Seat 41\nSeat 4');
  assert.equal(mergeNotes('Coach 9\nSeat 4', 'Seat 4'), 'Coach 9\nSeat 4');
});

test('twins become one trip, with the known run and the alerts and notes of both', () => {
  const found = journeyOf({ id: 'found' });
  found.trip.notify = true;
  const boarded = { ...unknownRun, trip: { ...unknownRun.trip, isBoarded: true } };
  assert.equal(mergeTwins(found, boarded).trip.isBoarded, true);
  const otherLeg = journeyOf({ id: 'longer', to: 4 });
  assert.equal(findTwins([found, otherLeg]), null);
  assert.deepEqual(findTwins([found, otherLeg, unknownRun]), [found, unknownRun]);
  assert.deepEqual(mergeTwins(unknownRun, found), { ...found, trip: { ...found.trip, id: unknownRun.trip.id } });
  assert.deepEqual(
    [mergeNotes('Coach 9', 'Seat 41'), mergeNotes('', 'Seat 41'), mergeNotes('Coach 9', '')],
    ['Coach 9\nSeat 41', 'Seat 41', 'Coach 9']
  );
});
