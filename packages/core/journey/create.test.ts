import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, journeyOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { createJourney, editJourney, isSameTrip } from './create.ts';
import { checkPlan, draftOf } from './draft.ts';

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
