import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, DATE, journeyOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { isSameTrip } from './create.ts';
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
