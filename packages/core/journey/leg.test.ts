import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, DATE, journeyOf, NIGHT_TRAIN, plannedStops, runOf } from '../testing/journeys.ts';
import { addDays } from '../time/berlin.ts';
import { toIso } from '../time/instant.ts';
import { findLeg, matchOrigin, matchRuns } from './leg.ts';

const untimed = { plannedDeparture: null, plannedArrival: null };

test('a stop is a station plus a planned time', () => {
  const stopovers = plannedStops([
    ['mannheim', null, '03:00'],
    ['frankfurt', '03:30', '03:32'],
    ['fulda', '04:00', '04:10'],
    ['frankfurt', '04:40', '04:42'],
    ['hannover', '07:00', null],
  ]);
  for (const [from, to] of [
    [1, 4],
    [3, 4],
    [0, 1],
    [0, 3],
    [1, 3],
  ]) {
    assert.deepEqual(findLeg(stopovers, journeyOf({ stopovers, from, to }).trip), { from, to });
  }
  const { trip } = journeyOf({ stopovers, from: 3, to: 4 });
  assert.equal(matchRuns([runOf(stopovers)], { ...trip, ...untimed }).length, 2, 'without a time, it has to ask');
});

test('the levels of one station are one place, and its neighbour is not', () => {
  const plan = { ...journeyOf().trip, originEva: '8098160', originName: 'Berlin Hbf (tief)' };
  const callingAt = (name: string) => plannedStops().map(stop => (stop.seq === 1 ? { ...stop, name } : stop));
  assert.deepEqual(findLeg(callingAt('Berlin Hbf'), plan), { from: 1, to: 3 });
  assert.equal(findLeg(callingAt('Berlin Ostbahnhof'), plan), null);
});

test('someone who boards after midnight is on the run of the day before', () => {
  const runs = [DATE, addDays(DATE, 1)].map(date => runOf(plannedStops(NIGHT_TRAIN, date), { id: date }));
  const { trip } = journeyOf({ stopovers: runs[0].stopovers, from: 3, to: 4 });
  assert.equal(trip.boardingDate, addDays(DATE, 1));
  for (const plan of [trip, { ...trip, ...untimed }]) {
    assert.deepEqual(
      matchRuns(runs, plan).map(ride => ride.run.id),
      [DATE]
    );
  }
});

test('a run in the other direction is no match', () => {
  const { trip } = journeyOf();
  const reversed = { ...trip, originEva: trip.destEva, originName: 'Fulda', destEva: trip.originEva };
  assert.deepEqual(matchRuns([runOf()], reversed), []);
});

test('portions that run coupled over the leg are one ride', () => {
  const runs = [runOf(), runOf(plannedStops().slice(0, 4), { id: 'portion' })];
  assert.equal(matchRuns(runs, journeyOf().trip).length, 1);
  assert.equal(matchRuns(runs, { ...journeyOf().trip, remoteTripId: 'portion' })[0].run.id, 'portion');
});

test('a departure retimed over midnight is still found', () => {
  const plan = { ...journeyOf({ from: 2, to: 4 }).trip, plannedDeparture: toIso(at('23:55')) };
  assert.deepEqual(findLeg(plannedStops(NIGHT_TRAIN), plan), { from: 2, to: 4 });
});

const printedAs = (originName: string) => ({ ...journeyOf().trip, originEva: null, originName });
const runVia = (name: string) => runOf(plannedStops().map(stop => (stop.seq === 1 ? { ...stop, name } : stop)));

test('a shortened name is found at its printed time, and is left to the traveller at any other', () => {
  for (const [printed, listed] of [
    ['Freiburg(Brsg)Hbf', 'Freiburg(Breisgau) Hbf'],
    ['Freiburg Hbf', 'Freiburg im Breisgau Hauptbahnhof'],
    ['Frankfurt(M)Flugh.', 'Frankfurt am Main Flughafen Fernbahnhof'],
    ['Kassel-Wilh.', 'Kassel-Wilhelmshöhe'],
  ]) {
    const [runs, plan] = [[runVia(listed)], printedAs(printed)];
    assert.equal(matchRuns(runs, plan)[0]?.from, 1, printed);
    assert.deepEqual(matchRuns(runs, { ...plan, plannedDeparture: toIso(at('12:55')) }), []);
    assert.deepEqual(matchRuns(runs, { ...plan, ...untimed }), []);
  }
  const airport = [runVia('Frankfurt(M) Flughafen Fernbf')];
  assert.equal(matchRuns(airport, { ...printedAs('F-Flughafen Fernbf.'), ...untimed })[0]?.from, 1);
});

test('the right time does not turn one station into another', () => {
  for (const [printed, listed] of [
    ['Berlin Hauptbahnhof', 'Berlin Ostbahnhof'],
    ['Hamburg Hbf', 'Hamburg-Harburg'],
    ['Frankfurt(Main)Hbf', 'Frankfurt(M) Flughafen Fernbf'],
    ['Frankfurt(Main)Hbf', 'Frankfurt(Oder)'],
  ]) {
    assert.equal(
      matchOrigin([runVia(listed)], { ...printedAs(printed), plannedDeparture: toIso(at('12:44')) })?.from === 1,
      false
    );
  }
});
