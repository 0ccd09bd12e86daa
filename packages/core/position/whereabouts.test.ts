import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LatLon } from '../geo/distance.ts';
import type { Segment } from '../model/run.ts';
import { buildRoute } from './route.ts';
import { placeNear } from './whereabouts.ts';

const stop = (name: string, point: LatLon, bypassed = false) => ({ eva: name, name, point, bypassed });
const pass = (name: string, km: number, rank = 100) => ({ eva: name, name, metres: km * 1000, rank });

// Each degree of latitude is 111 km.
const [south, middle, north] = [stop('Süd Hbf', [50, 9]), stop('Mitte(Main)Hbf', [51, 9]), stop('Nord', [52, 9])];
const segments: Segment[] = [
  {
    from: south,
    to: middle,
    passes: [pass('Süd-Vorort', 3), pass('Gelnhausen', 40), pass('Haitz', 43, 900), pass('Flieden', 50)],
  },
  { from: middle, to: north, passes: [pass('Bebra', 50)] },
].map(({ from, to, passes }) => ({
  fromEva: from.eva,
  toEva: to.eva,
  points: [from.point, to.point],
  straight: false,
  passes,
}));

const placesAt = (route, kms: number[]) => kms.map(km => placeNear(route, km * 1000));

test('a train is near the closest station, a town before its suburbs, and far from all near none', () => {
  const route = buildRoute([south, middle, north], segments);
  assert.deepEqual(placesAt(route, [3, 6, 44, 46, 80, 110, 161]), [
    'Süd',
    'Süd-Vorort',
    'Gelnhausen',
    'Flieden',
    null,
    'Mitte',
    'Bebra',
  ]);
});

test('a route stored without passing stations knows its stops', () => {
  const stored = segments.map(({ passes, ...segment }) => segment);
  assert.deepEqual(placesAt(buildRoute([south, middle, north], stored), [12, 44]), ['Süd', null]);
});

test('a run that now starts later keeps its passing stations in place', () => {
  const route = buildRoute([middle, north], segments);
  assert.deepEqual(
    route.passes.map(({ name, distance }) => [name, Math.round(distance)]),
    [['Bebra', 50_000]]
  );
});

test('a diversion passes none of the old stations, and is not near the stop that it leaves out', () => {
  const route = buildRoute([south, stop('Umweg', [51, 10]), stop(middle.name, middle.point, true), north], segments);
  assert.deepEqual(route.passes, []);
  assert.notEqual(placeNear(route, route.stops[2].distance), 'Mitte');
});
