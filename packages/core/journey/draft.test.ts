import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, DATE, journeyOf, runOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { choiceOf, editJourney, isSameTrip } from './create.ts';
import { checkPlan, checkTrain, draftOf, emptyDraft } from './draft.ts';

const { trip } = journeyOf();
const draft = draftOf(trip);

test('type and number are read whatever their case and padding, and RJX is RJ', () => {
  assert.deepEqual(checkTrain({ ...draft, type: ' rjx', number: '0060 ' }).value, {
    trainType: 'RJ',
    trainNumber: '60',
    boardingDate: DATE,
  });
});

test('each bad field gets its own message', () => {
  const bad = { ...emptyDraft(DATE), type: 'RE', number: '123456', date: '31.02.2027', time: '25:00' };
  const { errors } = checkPlan(bad);
  assert.equal(errors?.type, 'unsupportedType');
  assert.deepEqual(Object.keys(errors!), ['type', 'number', 'date', 'time', 'origin', 'destination']);
  assert.ok(checkPlan({ ...draft, destination: { eva: null, name: 'mannheim hauptbahnhof' } }).errors?.destination);
});

test('a typed time is Berlin time, and may be left out', () => {
  assert.equal(checkPlan({ ...draft, time: '9.05' }).value?.plannedDeparture, toIso(at('09:05')));
  assert.equal(checkPlan({ ...draft, time: '' }).value?.plannedDeparture, null);
});

test('a trip is the same whatever the spelling of its stations, but not at another time', () => {
  assert.ok(
    isSameTrip(trip, { ...trip, originEva: null, originName: 'MANNHEIM Hauptbahnhof', plannedDeparture: null })
  );
  assert.ok(!isSameTrip(trip, { ...trip, plannedDeparture: toIso(at('18:00')) }));
});

test('an edit keeps the note, and the route only while the run stays', () => {
  const journey = journeyOf({ segments: [{ fromEva: '1', toEva: '2', points: [], straight: false }] });
  journey.trip.note = 'Coach 9';
  const longer = editJourney(journey, choiceOf({ run: runOf(), from: 0, to: 4 }));
  assert.deepEqual([longer.trip.destName, longer.segments], ['Hannover Hbf', journey.segments]);
  const other = editJourney(journey, { plan: { ...trip, trainNumber: '71' }, ride: null });
  assert.deepEqual([other.trip.note, other.trip.remoteTripId, other.segments], ['Coach 9', null, []]);
  assert.deepEqual(editJourney(journey, { plan: checkPlan(draft).value!, ride: null }), journey);
});
