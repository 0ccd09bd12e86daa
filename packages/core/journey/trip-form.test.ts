import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_SERVICES } from '../demo/services.ts';
import { demoRunsOn } from '../demo/timetable.ts';
import type { Run } from '../model/run.ts';
import { at, DATE, journeyOf, NIGHT_TRAIN, plannedStops, runOf } from '../testing/journeys.ts';
import { checkTappedRideIsSaved } from '../testing/tapped-ride.ts';
import { addDays } from '../time/berlin.ts';
import { toIso } from '../time/instant.ts';
import { createJourney, editJourney } from './create.ts';
import { draftOf, emptyDraft } from './draft.ts';
import { outcomeOf } from './form-outcome.ts';
import { otherTrainDraft, recentTrips, rideAgainDraft, savedRuns } from './saved-rides.ts';
import { firstListedRun, pickStop, type LegEnd } from './stop-picks.ts';
import {
  editForm,
  listedRuns,
  movedDate,
  newForm,
  picksOf,
  shownPicks,
  withFields,
  withPicks,
  withWrittenStations,
  type TripForm,
} from './trip-form.ts';

const journey = journeyOf();
const runs = [runOf()];
const station = (name: string) => ({ eva: null, name });
const imported = newForm(
  draftOf({ ...journey.trip, originEva: null, destEva: null, originName: 'Mannheim Hauptbahnhof' })
);
const nightRuns = [addDays(DATE, -1), DATE].map(date =>
  runOf(plannedStops(NIGHT_TRAIN, date), { id: date, serviceDate: date })
);

function tap(form: TripForm, found: Run[], end: LegEnd, index: number) {
  const before = picksOf(form, found) ?? { run: found.at(-1)!, from: null, to: null };
  return withPicks(form, before, pickStop(before, end, index).picks!);
}

function saved(form: TripForm, found: Run[]) {
  const outcome = outcomeOf(form, found);
  assert.ok(outcome.kind === 'ready', outcome.kind);
  return outcome.choice;
}

function savedTimes(form: TripForm, found: Run[]) {
  const { plannedDeparture, plannedArrival } = saved(form, found).plan;
  return [plannedDeparture, plannedArrival];
}

const times = (date: string, ...all: string[]) => all.map(time => toIso(at(time, date)));

test('the destination must come after the origin, and the last stop is no origin', () => {
  const picks = picksOf(imported, runs)!;
  for (const index of [0, 1]) assert.equal(pickStop(picks, 'to', index).error, 'destinationOrder');
  assert.equal(pickStop(picks, 'from', 3).picks?.to, null);
  assert.equal(pickStop(picks, 'from', 4).error, 'lastStop');
});

test('a stop tapped after midnight stays on its run, and the date follows', () => {
  const added = tap(tap(newForm({ ...emptyDraft(DATE), number: '70' }), nightRuns, 'from', 3), nightRuns, 'to', 4);
  const tonight = editForm(journeyOf({ stopovers: nightRuns[1].stopovers, from: 0, to: 4 }));
  for (const form of [added, tap(tonight, nightRuns, 'from', 3)]) {
    assert.deepEqual([form.draft.date, movedDate(form)], ['11.03.2027', '2027-03-11']);
    assert.equal(form.lookedUp?.boardingDate, DATE, 'the list stays as it is');
    assert.deepEqual(savedTimes(form, nightRuns), times('2027-03-11', '01:48', '05:00'));
  }
});

test("last night's run is listed first only while it is under way in the small hours", () => {
  assert.equal(firstListedRun(nightRuns, DATE, at('01:30')), nightRuns[0]);
  assert.equal(firstListedRun(nightRuns, DATE, at('09:00')), nightRuns[1]);
  assert.equal(firstListedRun(nightRuns, DATE, at('23:00', addDays(DATE, -1))), nightRuns[1]);
});

test('offline, an edit chooses from the stops on the phone', () => {
  const form = tap(editForm(journey), [], 'from', 2);
  assert.deepEqual(savedTimes(form, []), times(DATE, '13:26', '14:20'));
  assert.equal(saved(form, []).ride?.run.stopovers, journey.stopovers);
  assert.deepEqual(savedRuns([journey, journeyOf({ id: 'other' })], journey.trip), runs);
  assert.deepEqual(savedRuns([journey], { ...journey.trip, boardingDate: '2027-03-11' }), []);
});

test("offline, a trip at another time than the timetable's also chooses from the stops on the phone", () => {
  const trip = { ...journey.trip, remoteTripId: null, plannedDeparture: toIso(at('09:00')) };
  const differing = { ...journey, trip, match: 'differs' as const };
  const onPhone = savedRuns([differing], trip);
  const form = tap(editForm(differing), onPhone, 'from', 2);
  assert.equal(outcomeOf(form, onPhone).kind, 'timeConflict');
  assert.equal(listedRuns(form, runs).length, 1, 'the server lists the same run');

  assert.partialDeepStrictEqual(editJourney(differing, saved({ ...form, timeChoice: 'timetable' }, onPhone)), {
    trip: { remoteTripId: null, plannedDeparture: toIso(at('13:26')) },
    match: 'pending',
    stopovers: journey.stopovers,
  });
});

test("a tap on another night's row does not move a date that came with a time", () => {
  const printed = { ...emptyDraft(DATE), number: '70', time: '01:48', origin: station('FFU') };
  assert.equal(shownPicks(newForm(printed), nightRuns, at('12:00'))?.run, nightRuns[0]);

  const form = tap(tap(newForm(printed), nightRuns, 'from', 3), nightRuns, 'to', 4);
  const conflict = { kind: 'timeConflict', own: at('01:48'), timetable: at('25:48') };
  assert.partialDeepStrictEqual(outcomeOf(form, nightRuns), conflict);
  assert.equal(savedTimes({ ...form, timeChoice: 'own' }, nightRuns)[0], toIso(at('01:48')));
  assert.equal(savedTimes({ ...form, timeChoice: 'timetable' }, nightRuns)[0], toIso(at('25:48')));
});

test('a station typed after a tap has moved the date is looked for on that date', () => {
  const moved = tap(newForm({ ...emptyDraft(DATE), number: '70' }), nightRuns, 'from', 3);
  assert.equal(withFields(moved, { origin: station('Stuttgart Hbf') }).lookedUp?.boardingDate, '2027-03-11');
});

test("the server's answer does not replace the list that was tapped", () => {
  const form = editForm(journey);
  assert.deepEqual(listedRuns(form, [runOf(plannedStops().slice(1))]), runs);
});

test("another train or date gets its own times, and never the old one's", () => {
  const later = plannedStops(undefined, addDays(DATE, 1));
  const otherDate = withFields(editForm(journey), { date: '11.03.2027' });
  assert.deepEqual(savedTimes(otherDate, [runOf(later)]), times('2027-03-11', '12:44', '14:20'));

  const otherTrain = withFields(editForm(journey), { number: '470' });
  assert.equal(saved(otherTrain, [nightRuns[1]]).plan.plannedDeparture, toIso(at('23:15')));
  for (const form of [otherDate, otherTrain]) assert.deepEqual(savedTimes(form, []), [null, null]);
});

test("a saved time of the traveller's own follows a new date, but not a new train or origin", () => {
  const form = editForm(createJourney({ plan: journey.trip, ride: null }, journey.trip));
  assert.deepEqual(savedTimes(withFields(form, { date: '11.03.2027' }), []), times('2027-03-11', '12:44', '14:20'));
  assert.deepEqual(
    savedTimes(withFields(form, { origin: station('mannheim hbf') }), []),
    times(DATE, '12:44', '14:20')
  );
  for (const fields of [{ number: '71' }, { type: 'IC' }, { origin: station('Stuttgart Hbf') }]) {
    assert.deepEqual(savedTimes(withFields(form, fields), []), [null, null]);
  }
});

test('an imported leg takes its run where one is known, and else keeps what was printed', () => {
  assert.equal(saved(imported, runs).plan.originName, 'Mannheim Hbf');
  const { plan, ride } = saved(imported, []);
  assert.deepEqual([ride, plan.originEva, plan.plannedArrival], [null, '8000244', toIso(at('14:20'))]);
});

test('a printed arrival survives a slip that is typed over, and is dropped for a new destination', () => {
  const retyped = withFields(withFields(imported, { time: '12:4' }), { time: '12:44' });
  assert.deepEqual(savedTimes(retyped, []), times(DATE, '12:44', '14:20'));
  assert.equal(saved(withFields(imported, { destination: station('Hannover Hbf') }), []).plan.plannedArrival, null);
});

test('a station that is not on the run has to be answered for', () => {
  const unsure = withFields(imported, { destination: station('Hannover Messe/Laatzen') });
  assert.deepEqual(outcomeOf(unsure, runs), { kind: 'needsStop', end: 'to', restrictedStation: null });
  assert.equal(saved(tap(unsure, runs, 'to', 4), runs).plan.destName, 'Hannover Hbf');
  assert.equal(saved(withWrittenStations(unsure), runs).plan.destName, 'Hannover Messe/Laatzen');
});

test('turning from the stops to written stations loses neither the time nor, by itself, the stops', () => {
  const written = withWrittenStations(editForm(journey));
  assert.deepEqual(editJourney(journey, saved(written, runs)), journey);
  const further = withFields(written, { destination: station('Kiel Hbf') });
  assert.deepEqual(savedTimes(further, runs), [toIso(at('12:44')), null]);
  assert.deepEqual(savedTimes(withFields(written, { origin: station('Ulm Hbf') }), runs), [null, null]);
});

test("a time that is not the timetable's is asked about, also after a stop is tapped, and either answer is saved", () => {
  const wrong = withFields(imported, { time: '9.00' });
  for (const form of [wrong, tap(wrong, runs, 'to', 4), tap(tap(wrong, runs, 'from', 2), runs, 'from', 1)]) {
    const outcome = outcomeOf(form, runs);
    assert.ok(outcome.kind === 'timeConflict');
    assert.deepEqual([outcome.own, outcome.timetable], [at('09:00'), at('12:44')]);
    assert.equal(savedTimes({ ...form, timeChoice: 'own' }, runs)[0], toIso(at('09:00')));
    assert.equal(savedTimes({ ...form, timeChoice: 'timetable' }, runs)[0], toIso(at('12:44')));
  }
  assert.equal(outcomeOf(withFields(imported, { time: '25:00' }), runs).kind, 'invalid');
});

test('a time that the timetable confirmed follows the next tap without a question', () => {
  assert.deepEqual(savedTimes(tap(imported, runs, 'from', 2), runs), times(DATE, '13:26', '14:20'));
});

test('a stop where the train only sets down or picks up is never picked unasked', () => {
  const restricted = (change: object) => [runOf(plannedStops().map(stop => ({ ...stop, ...change })))];
  assert.deepEqual(outcomeOf(imported, restricted({ canBoard: false })), {
    kind: 'needsStop',
    end: 'from',
    restrictedStation: 'Mannheim Hbf',
  });
  const found = restricted({ canAlight: false });
  assert.deepEqual(outcomeOf(imported, found), { kind: 'needsStop', end: 'to', restrictedStation: 'Fulda' });
  assert.equal(saved(tap(imported, found, 'to', 3), found).plan.destName, 'Fulda');
});

test('saved trips start new ones', () => {
  const { trip } = journey;
  assert.equal(rideAgainDraft(trip, at('09:00', '2027-04-01')).date, '01.04.2027');
  assert.equal(rideAgainDraft(trip, at('13:00', '2027-04-01')).date, '02.04.2027');

  const replacement = withFields(newForm(otherTrainDraft(trip)), { number: '470' });
  assert.deepEqual(savedTimes(replacement, [nightRuns[1]]), times(DATE, '23:15', '25:46'));

  const added = (id: string, trainNumber: string, time: string) => ({
    ...journey,
    trip: { ...trip, id, trainNumber, createdAt: toIso(at(time)) },
  });
  const all = [added('a', '1', '08:00'), added('b', '2', '09:00'), added('c', '1', '10:00')];
  assert.deepEqual(
    recentTrips(all, 4).map(({ id }) => id),
    ['c', 'b']
  );
});

test("an imported arrival that is not the timetable's is asked about too", () => {
  const form = newForm(draftOf({ ...journey.trip, plannedArrival: toIso(at('14:30')) }));
  assert.partialDeepStrictEqual(outcomeOf(form, runs), { kind: 'timeConflict', end: 'to', own: at('14:30') });
  assert.deepEqual(savedTimes({ ...form, timeChoice: 'own' }, runs), times(DATE, '12:44', '14:30'));
});

test('"keep mine" is remembered, so the next edit does not ask again', () => {
  const unmatched = createJourney(
    { plan: { ...journey.trip, plannedDeparture: toIso(at('09:00')) }, ride: null },
    journey.trip
  );
  assert.equal(outcomeOf(editForm(unmatched), runs).kind, 'timeConflict');
  const kept = editJourney(unmatched, saved({ ...editForm(unmatched), timeChoice: 'own' }, runs));
  assert.equal(savedTimes(editForm(kept), runs)[0], toIso(at('09:00')));
});

test('in the invented timetable, the ride that is tapped is the one that is saved', async () => {
  const dates = [DATE, '2027-03-28', '2027-10-31'];
  const counts = await checkTappedRideIsSaved(demoRunsOn, [...DEMO_SERVICES], dates, 1000);
  assert.ok(counts.saved > 200 && counts.afterMidnight > 5, JSON.stringify(counts));
});
