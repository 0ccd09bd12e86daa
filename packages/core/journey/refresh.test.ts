import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Journey } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import type { TrainDataApi } from '../model/train-data-api.ts';
import { routeStops } from '../status/stopovers.ts';
import { at, cancelled, delayed, journeyOf, NIGHT_TRAIN, plannedStops, runOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { createJourney } from './create.ts';
import { isRefreshDue } from './refresh-due.ts';
import { refreshJourney } from './refresh.ts';

async function refresh(saved: Journey, runs: Run[], time: string, overrides: Partial<TrainDataApi> = {}) {
  const calls: string[] = [];
  const find = (call: string, id: string) => (calls.push(call), runs.find(run => run.id === id));
  const api = {
    lookupRun: async () => (calls.push('lookup'), runs),
    async getLive(id: string) {
      const run = find('live', id);
      return run ? { fetchedAt: toIso(at(time) - 30_000), demo: run.demo, stopovers: run.stopovers } : null;
    },
    async getShape(id: string) {
      const stops = routeStops(find('shape', id)!.stopovers);
      const segments = stops
        .slice(1)
        .map((to, i) => ({ fromEva: stops[i].eva, toEva: to.eva, points: [], straight: false }));
      return { demo: false, segments };
    },
    ...overrides,
  } as TrainDataApi;
  let journey = saved;
  const save = async (next: Journey) => void (journey = next);
  const error = await refreshJourney(saved, { api, clock: () => at(time), save, renewRoute: false }).catch(e => e);
  return { journey, calls, error };
}

const { trip } = journeyOf();
const savedOffline = createJourney(
  { plan: { ...trip, plannedDeparture: null, plannedArrival: null }, ride: null },
  trip
);
const synced = (await refresh(journeyOf(), [runOf()], '12:00')).journey;

test('a trip saved offline gets its run, times, route and reading', async () => {
  const { journey, calls } = await refresh(savedOffline, [runOf()], '13:00');
  assert.deepEqual(calls, ['lookup', 'shape', 'live']);
  assert.deepEqual(journey.trip, trip);
  assert.equal(journey.segments.length, 4);
  assert.equal(journey.fetchedAt, toIso(at('13:00') - 30_000), 'the age is that of the source’s reading');
});

test('live data is fetched only on the travel day', async () => {
  assert.deepEqual((await refresh(synced, [runOf()], '-01:00')).calls, ['lookup']);
  assert.deepEqual((await refresh(synced, [runOf()], '00:00')).calls, ['live']);
  assert.deepEqual((await refresh(synced, [runOf()], '24:00')).calls, ['lookup']);
});

test('the route follows the served stops, and otherwise keeps its identity', async () => {
  const late = await refresh(synced, [runOf(delayed(plannedStops(), 9))], '13:00');
  assert.equal(late.journey.segments, synced.segments);
  const skipping = await refresh(synced, [runOf(cancelled(plannedStops(), [2]))], '13:00');
  assert.equal(skipping.journey.segments.length, 3);
});

test('a stale run id is looked up again', async () => {
  const { journey, calls } = await refresh(synced, [runOf(plannedStops(), { id: 'new' })], '13:00');
  assert.deepEqual(calls, ['live', 'lookup', 'shape', 'live']);
  assert.equal(journey.trip.remoteTripId, 'new');
});

test('not found is asked once, and erases neither stops nor route', async () => {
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

test('a failing live source still leaves the run and its route', async () => {
  const getLive = () => Promise.reject(new Error('503'));
  const { journey, error } = await refresh(savedOffline, [runOf()], '13:00', { getLive });
  assert.equal(error.message, '503');
  assert.deepEqual([journey.match, journey.segments.length, journey.fetchedAt], ['found', 4, null]);
});

test('a trip saved with its run gets its route although the live source fails', async () => {
  const getLive = () => Promise.reject(new Error('503'));
  const { journey, error } = await refresh({ ...synced, segments: [] }, [runOf()], '13:00', { getLive });
  assert.deepEqual([error.message, journey.segments.length], ['503', 4]);
  assert.deepEqual((await refresh(synced, [runOf()], '13:00', { getLive })).calls, []);
});

test('a past trip keeps its delay and cancellations once the server has forgotten them', async () => {
  const asItRan = cancelled(delayed(plannedStops(), 40), [2]);
  const { journey: ridden } = await refresh(synced, [runOf(asItRan)], '18:00');
  const { journey } = await refresh(ridden, [runOf()], '99:00');
  assert.deepEqual(journey, { ...ridden, syncedAt: toIso(at('99:00')) });
  const reimported = await refresh(ridden, [runOf(plannedStops(), { id: 'new' })], '99:00');
  assert.deepEqual(reimported.journey, journey);
});

test('a reading from a clock that is ahead counts as taken now', async () => {
  const getLive = async () => ({ fetchedAt: toIso(at('18:00')), demo: false, stopovers: plannedStops() });
  assert.equal((await refresh(synced, [runOf()], '13:00', { getLive })).journey.fetchedAt, toIso(at('13:00')));
});

test('a train delayed past midnight while the app was closed is picked up again', async () => {
  const night = plannedStops(NIGHT_TRAIN);
  const lastSeen = journeyOf({ stopovers: night, from: 0, to: 1, syncedAt: toIso(at('22:05')) });
  assert.ok(isRefreshDue(lastSeen, at('24:10')));
  const { journey } = await refresh(lastSeen, [runOf(delayed(night, 90))], '24:10');
  assert.equal(journey.fetchedAt, toIso(at('24:10') - 30_000));
});

test('the travel day is refreshed each round, later trips now and then, and past ones no more', () => {
  const seen = (time: string, match: Journey['match'] = 'found') => journeyOf({ match, syncedAt: toIso(at(time)) });
  assert.equal(isRefreshDue(seen('13:00'), at('13:01')), true);
  assert.equal(isRefreshDue(seen('-20:00'), at('-19:00')), false);
  assert.equal(isRefreshDue(seen('-20:00'), at('-14:00')), true);
  assert.equal(isRefreshDue(seen('-20:00', 'missing'), at('-19:00')), true);
  assert.equal(isRefreshDue(seen('15:00'), at('25:00')), false);
  assert.equal(isRefreshDue(savedOffline, at('99:00')), true);
});
