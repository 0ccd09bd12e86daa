import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { runSchema } from '../model/run.ts';
import { type Train, TRAIN_TYPES, trainKey } from '../model/train.ts';
import { hasLiveData, isRunCancelled } from '../status/stopovers.ts';
import { expectedTimeline } from '../status/timeline.ts';
import { berlinInstant } from '../time/berlin.ts';
import { MINUTE } from '../time/instant.ts';
import { createDemoApi } from './demo-api.ts';
import * as fixtures from '../demo/fixtures.ts';
import { DEMO_SERVICES } from '../demo/services.ts';
import { demoRunsUnderWay } from '../demo/under-way.ts';

const DATE = '2030-03-14';
const NOW = berlinInstant(DATE, '15:00');
const api = createDemoApi(() => NOW);

const runsOf = (train: Train, date = DATE) => api.lookupRun(train.trainType, train.trainNumber, date);
const stopsOf = async (train: Train, date = DATE) => (await runsOf(train, date))[0].stopovers;
const delaysOf = async (train: Train) => [...new Set((await stopsOf(train)).map(stop => stop.delayMin))];

test('all seven types run, each train under a number of its own', async () => {
  assert.deepEqual(new Set(DEMO_SERVICES.map(service => service.trainType)), new Set(TRAIN_TYPES));
  assert.equal(new Set(DEMO_SERVICES.map(trainKey)).size, DEMO_SERVICES.length);
  for (const service of DEMO_SERVICES) assert.ok(runSchema.parse((await runsOf(service))[0]).demo);
});

test('the delay fixtures', async () => {
  assert.deepEqual(await delaysOf(fixtures.DELAYED_TRAIN), [12]);
  assert.deepEqual(await delaysOf(fixtures.VERY_LATE_TRAIN), [25]);
  assert.deepEqual(await delaysOf(fixtures.ON_TIME_TRAIN), [0]);
  assert.deepEqual(await delaysOf(fixtures.NO_LIVE_DATA_TRAIN), [null]);
  assert.deepEqual(await runsOf(fixtures.MISSING_TRAIN), []);
});

test('the platform fixture changes on the way and at the destination', async () => {
  const changed = (await stopsOf(fixtures.PLATFORM_CHANGE_TRAIN)).filter(
    stop => stop.platform !== stop.plannedPlatform
  );
  assert.deepEqual(
    changed.map(stop => [stop.name, stop.plannedPlatform, stop.platform, stop.remarks.length]),
    [
      ['Köln Hbf', '5', '6', 1],
      ['Frankfurt(Main)Hbf', '19', '18', 1],
    ]
  );
});

test('one fixture is cancelled; another skips a stop and ends early', async () => {
  assert.ok(isRunCancelled(await stopsOf(fixtures.CANCELLED_TRAIN)));
  const stops = await stopsOf(fixtures.SHORTENED_TRAIN);
  const cancelled = stops.filter(stop => stop.cancelled).map(stop => stop.name);
  assert.deepEqual(cancelled, ['Bingen(Rhein) Hbf', 'Heidelberg Hbf', 'Stuttgart Hbf']);
  assert.equal(stops.find(stop => stop.depCancelled && !stop.cancelled)?.name, 'Mannheim Hbf');
});

test('the day fixtures are under way at 15:00', async () => {
  const { NIGHT_TRAIN, MISSING_TRAIN, ...dayTrains } = fixtures;
  for (const train of Object.values(dayTrains)) {
    const stops = await stopsOf(train);
    assert.ok(Date.parse(stops[0].plannedDep!) < NOW && NOW < Date.parse(stops.at(-1)!.plannedArr!), trainKey(train));
  }
});

test('the night train is found from both its dates', async () => {
  assert.deepEqual(
    (await runsOf(fixtures.NIGHT_TRAIN)).map(run => run.serviceDate),
    ['2030-03-13', DATE]
  );
});

test('a future run has no live data', async () => {
  assert.ok(!hasLiveData(await stopsOf(fixtures.CANCELLED_TRAIN, '2030-03-15')));
});

test('an id gives the reading and a shape that joins the stops', async () => {
  const [run] = await runsOf(fixtures.DELAYED_TRAIN);
  assert.deepEqual((await api.getLive(run.id))?.stopovers, run.stopovers);
  assert.equal((await api.getShape(run.id))?.segments.length, run.stopovers.length - 1);
  assert.equal(await api.getLive('ICE-105'), null);
});

function assertGoodFirstRun(now: number) {
  const [{ stopovers }] = demoRunsUnderWay(now);
  const timeline = expectedTimeline(stopovers);
  assert.ok(hasLiveData(stopovers) && !isRunCancelled(stopovers));
  assert.ok(timeline[0].dep <= now && timeline.at(-1)!.arr >= now + 30 * MINUTE);
}

test('at any instant, a train with live data has at least 30 minutes to go', async () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
  await fc.assert(fc.property(instants, assertGoodFirstRun), { seed: 3, numRuns: 200 });
});

test('that also holds all through the days of the clock changes', () => {
  for (const date of ['2030-03-31', '2030-10-27']) {
    for (let minute = -120; minute < 26 * 60; minute += 7) assertGoodFirstRun(berlinInstant(date) + minute * MINUTE);
  }
});
