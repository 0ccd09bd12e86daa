import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Journey } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import { NoDataError, OutsideTimetableError, type TrainDataApi } from '../model/train-data-api.ts';
import {
  at,
  cancelled,
  delayed,
  journeyOf,
  NIGHT_TRAIN,
  plannedStops,
  readingOf,
  runOf,
  stateAt,
} from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { createJourney } from './create.ts';
import { isRefreshDue } from './refresh-due.ts';
import { refreshJourney } from './refresh.ts';
import { withOwnTimes, withTimetableTimes } from './timetable-times.ts';

async function refresh(saved: Journey, runs: Run[], time: string, overrides: Partial<TrainDataApi> = {}) {
  const calls: string[] = [];
  const api = {
    lookupRun: async () => (calls.push('lookup'), runs),
    async getLive(id: string) {
      calls.push('live');
      const run = runs.find(each => each.id === id);
      return run ? readingOf(run.stopovers, at(time) - 30_000) : null;
    },
    ...overrides,
  } as TrainDataApi;
  let journey = saved;
  const save = async (next: Journey) => void (journey = next);
  const error = await refreshJourney(saved, { api, clock: () => at(time), save }).catch(e => e);
  return { journey, calls, error };
}

const { trip } = journeyOf();
const savedOffline = createJourney(
  { plan: { ...trip, plannedDeparture: null, plannedArrival: null }, ride: null },
  trip
);
const synced = (await refresh(journeyOf(), [runOf()], '12:00')).journey;

test('a trip saved offline gets its run, times and reading', async () => {
  const { journey, calls } = await refresh(savedOffline, [runOf()], '13:00');
  assert.deepEqual(calls, ['lookup', 'live']);
  assert.deepEqual(journey.trip, trip);
  assert.equal(journey.reading?.fetchedAt, toIso(at('13:00') - 30_000), 'the age is that of the source’s reading');
});

test('live data is fetched only on the travel day', async () => {
  assert.deepEqual((await refresh(synced, [runOf()], '-01:00')).calls, ['lookup']);
  assert.deepEqual((await refresh(synced, [runOf()], '00:00')).calls, ['live']);
  assert.deepEqual((await refresh(synced, [runOf()], '24:00')).calls, ['lookup']);
});

test('a stale run id is looked up again', async () => {
  const { journey, calls } = await refresh(synced, [runOf(plannedStops(), { id: 'new' })], '13:00');
  assert.deepEqual(calls, ['live', 'lookup', 'live']);
  assert.equal(journey.trip.remoteTripId, 'new');
});

test('not found is asked once, and erases no stops', async () => {
  const { journey, calls } = await refresh(synced, [], '13:00');
  assert.deepEqual(calls, ['live', 'lookup']);
  assert.deepEqual(journey, { ...synced, match: 'missing', syncedAt: toIso(at('13:00')) });
});

test('stations that fit no stop of a train that runs have to be chosen', async () => {
  const misnamed = { ...savedOffline, trip: { ...savedOffline.trip, destEva: null, destName: 'Fulda Nord' } };
  assert.equal((await refresh(misnamed, [runOf()], '13:00')).journey.match, 'ambiguous');
  assert.equal((await refresh(misnamed, [], '13:00')).journey.match, 'missing');
});

test('a real trip never takes on demo data', async () => {
  const { journey } = await refresh(synced, [runOf(plannedStops(), { id: 'demo', demo: true })], '13:00');
  assert.deepEqual([journey.match, journey.demo], ['missing', false]);
});

test('a past trip keeps its delay and cancellations once the server has forgotten them', async () => {
  const asItRan = cancelled(delayed(plannedStops(), 40), [2]);
  const { journey: ridden } = await refresh(synced, [runOf(asItRan)], '18:00');
  const { journey } = await refresh(ridden, [runOf()], '99:00');
  assert.deepEqual(journey, { ...ridden, syncedAt: toIso(at('99:00')) });
  const reimported = await refresh(ridden, [runOf(plannedStops(), { id: 'new' })], '99:00');
  assert.deepEqual(reimported.journey.stopovers, asItRan);
  assert.deepEqual((await refresh(ridden, [], '99:00')).journey, journey);
});

test('a train delayed past midnight while the app was closed is picked up again', async () => {
  const night = plannedStops(NIGHT_TRAIN);
  const lastSeen = journeyOf({ stopovers: night, from: 0, to: 1, syncedAt: toIso(at('22:05')) });
  assert.ok(isRefreshDue(lastSeen, at('24:10')));
  const { journey } = await refresh(lastSeen, [runOf(delayed(night, 90))], '24:10');
  assert.equal(journey.reading?.fetchedAt, toIso(at('24:10') - 30_000));
});

test('the travel day is refreshed each round, later trips now and then, and past ones no more', () => {
  const seen = (time: string, match: Journey['match'] = 'found') => journeyOf({ match, syncedAt: toIso(at(time)) });
  assert.equal(isRefreshDue(seen('13:00'), at('13:01')), true);
  assert.equal(isRefreshDue(seen('-20:00'), at('-19:00')), false);
  assert.equal(isRefreshDue(seen('-20:00'), at('-14:00')), true);
  assert.equal(isRefreshDue(seen('-20:00', 'missing'), at('-19:00')), true);
  assert.equal(isRefreshDue(seen('99:00'), at('-19:00')), true);
  assert.equal(isRefreshDue(seen('15:00'), at('25:00')), false);
  assert.equal(isRefreshDue(savedOffline, at('99:00')), true);
});

test('a failing live source still leaves the run', async () => {
  const getLive = () => Promise.reject(new NoDataError());
  const { journey, error } = await refresh(savedOffline, [runOf()], '13:00', { getLive });
  assert.ok(error instanceof NoDataError);
  assert.deepEqual([journey.match, journey.stopovers.length, journey.reading], ['found', 5, null]);
});

test('silence is no news: what was known stays with its age, until newer word of the train comes', async () => {
  for (const known of [delayed(plannedStops(), 45), cancelled(plannedStops(), [0, 1, 2, 3, 4])]) {
    const { journey: heard } = await refresh(synced, [runOf(known)], '13:00');
    for (const id of ['run', 'after-a-new-timetable']) {
      const { journey } = await refresh(heard, [runOf(plannedStops(), { id })], '14:30');
      assert.deepEqual(journey.stopovers, known);
      assert.equal(journey.reading?.fetchedAt, heard.reading?.fetchedAt);
      assert.equal(journey.reading?.sourceAt, toIso(at('14:30') - 30_000));
    }
    const { journey } = await refresh(heard, [runOf(delayed(plannedStops(), 0))], '13:10');
    assert.equal(stateAt(journey, '13:10').arrival.delayMin, 0);
  }
});

test('a date outside the timetable is told apart from a missing train, and tried again', async () => {
  const lookupRun = () => Promise.reject(new OutsideTimetableError());
  const { journey } = await refresh(savedOffline, [], '-20:00', { lookupRun });
  assert.equal(journey.match, 'outsideTimetable');
  assert.ok(isRefreshDue(journey, at('-19:00')));
});

const pastedAt = (departure: string, arrival: string) =>
  createJourney(
    { plan: { ...trip, plannedDeparture: toIso(at(departure)), plannedArrival: toIso(at(arrival)) }, ride: null },
    trip
  );

test('a run that turns up with another departure replaces nothing until the traveller chooses', async () => {
  const { journey, calls } = await refresh(pastedAt('09:44', '11:20'), [runOf(delayed(plannedStops(), 9))], '08:00');
  const state = stateAt(journey, '08:00');
  assert.deepEqual([journey.match, calls, state.departure.expected], ['differs', ['lookup'], at('09:44')]);
  assert.deepEqual(state.timetableTimes, { departure: at('12:44'), arrival: at('14:20') });

  const kept = stateAt((await refresh(withOwnTimes(journey), [runOf()], '08:01')).journey, '08:01');
  assert.deepEqual([kept.departure.expected, kept.timetableTimes], [at('09:44'), null]);
  const taken = stateAt(
    (await refresh(withTimetableTimes(journey), [runOf(delayed(plannedStops(), 9))], '08:01')).journey,
    '08:01'
  );
  assert.deepEqual([taken.departure.expected, taken.timetableTimes], [at('12:53'), null]);
});

test('a trip that is followed stays followed when its timetable changes, and the traveller is asked', async () => {
  const retimed = plannedStops(undefined).map(stop => ({
    ...stop,
    plannedDep: stop.plannedDep && toIso(Date.parse(stop.plannedDep) + 120_000),
  }));
  const { journey } = await refresh(synced, [runOf(retimed)], '-10:00');
  assert.deepEqual([journey.match, journey.trip.plannedDeparture], ['found', trip.plannedDeparture]);
  assert.deepEqual(stateAt(journey, '-10:00').timetableTimes, { departure: at('12:46'), arrival: at('14:20') });
  assert.equal(stateAt(withOwnTimes(journey), '-10:00').departure.expected, at('12:44'));
});

test('a very late train that is cancelled after its planned arrival stays the current trip', async () => {
  const gone = [runOf(cancelled(plannedStops(), [0, 1, 2, 3, 4]))];
  const { journey: late } = await refresh(synced, [runOf(delayed(plannedStops(), 120))], '14:25');
  const { journey } = await refresh((await refresh(late, gone, '14:30')).journey, gone, '14:31');
  const { status, phase } = stateAt(journey, '14:31');
  assert.deepEqual([status, phase, stateAt(journey, '16:20').phase], ['cancelled', 'upcoming', 'over']);
});
