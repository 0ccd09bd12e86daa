import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_KINDS, mirrorSchema } from '../model/alerts.ts';
import { at, journeyOf } from '../testing/journeys.ts';
import { mirrorExpiry, mirrorOf } from './mirror.ts';
import { kindsKeptByEdit } from './notified.ts';

const journey = journeyOf();
const { trip } = journey;

test('a mirror has exactly the fields that the server accepts', () => {
  const { id, ...mirror } = mirrorOf({ ...journey, trip: { ...trip, isBoarded: true } });
  assert.deepEqual(mirrorSchema.parse(mirror), mirror);
});

test('a mirror expires a day after arrival, whatever it claims', () => {
  assert.equal(mirrorExpiry(trip), at('38:20'));
  assert.equal(mirrorExpiry({ ...trip, plannedArrival: null }), at('48:00'));
  assert.equal(mirrorExpiry({ ...trip, plannedArrival: '2099-01-01T00:00:00Z' }), at('96:00'));
});

test('an edit starts afresh only for another run, or the platform of another station', () => {
  assert.deepEqual(kindsKeptByEdit(trip, journeyOf({ to: 4 }).trip), ['delay', 'departurePlatform', 'cancellation']);
  assert.deepEqual(kindsKeptByEdit(trip, journeyOf({ from: 0 }).trip), ['arrivalPlatform', 'delay', 'cancellation']);
  assert.deepEqual(kindsKeptByEdit(trip, { ...trip, trainNumber: '71', remoteTripId: 'other' }), []);
  assert.deepEqual(kindsKeptByEdit(trip, { ...trip, boardingDate: '2027-03-11', remoteTripId: null }), []);

  const typed = { ...trip, originEva: null, originName: 'mannheim hauptbahnhof', plannedDeparture: null };
  assert.deepEqual(kindsKeptByEdit(typed, trip), ALERT_KINDS);
});
