import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { type LatLon, lengthMetres } from '../geo/distance.ts';
import { placeInGermany } from '../testing/places.ts';
import { headingAt, measurePath, nearestOnPath, nearestOnStep, pointAt, slicePath } from './path.ts';

const corner = measurePath([
  [50, 8],
  [50.01, 8],
  [50.01, 8],
  [51, 8],
  [51, 9],
]);
const NORTHWARD = corner.distances[3];

test('a point is found by length, not by counting points', () => {
  const [lat, lon] = pointAt(corner, NORTHWARD / 2);
  assert.ok(Math.abs(lat - 50.5) < 1e-9);
  assert.equal(lon, 8);
});

test('a distance beyond either end gives that end', () => {
  assert.deepEqual(pointAt(corner, -5), [50, 8]);
  assert.deepEqual(pointAt(corner, corner.length + 5), [51, 9]);
});

test('a path without length is its one place', () => {
  const path = measurePath([
    [50, 8],
    [50, 8],
  ]);
  assert.deepEqual(pointAt(path, 1), [50, 8]);
  assert.deepEqual(nearestOnPath(path, [50, 8]), { distance: 0, offset: 0 });
});

test('a slice keeps the corners between its ends', () => {
  const slice = slicePath(corner, NORTHWARD - 1000, NORTHWARD + 1000);
  assert.deepEqual(slice[1], [51, 8]);
  assert.ok(Math.abs(lengthMetres(slice) - 2000) < 1);
});

test('the heading is clockwise from north', () => {
  assert.equal(headingAt(corner, 5000, 100), 0);
  assert.equal(headingAt(corner, corner.length, 100), 90);
  assert.equal(Math.round(headingAt(corner, NORTHWARD, 100)), 45);
});

test('the nearest point is sought only between the given distances', () => {
  assert.ok(Math.abs(nearestOnPath(corner, [50.5, 8.01]).distance - NORTHWARD / 2) < 1);
  assert.equal(nearestOnPath(corner, [50.5, 8.01], 0, 1000).distance, 1000);
  assert.equal(nearestOnPath(corner, [50.5, 8.01], 90_000).distance, 90_000);
});

test('every point along any path lies on it', async () => {
  const line = fc.array(placeInGermany, { minLength: 2, maxLength: 12 });
  await fc.assert(
    fc.property(line, fc.nat(1000), (points, permille) => {
      const path = measurePath(points);
      assert.ok(nearestOnPath(path, pointAt(path, (path.length * permille) / 1000)).offset < 0.01);
    }),
    { seed: 1 }
  );
});

test('skipping steps does not miss the nearest place', () => {
  const offset = fc.integer({ min: -200, max: 200 }).map(thousandths => thousandths / 1000);
  const place = fc.tuple(offset, offset).map(([north, east]): LatLon => [50 + north, 8 + east]);
  fc.assert(
    fc.property(fc.array(place, { minLength: 2, maxLength: 200, size: 'max' }), place, (points, target) => {
      const path = measurePath(points);
      const least = Math.min(...points.slice(1).map((_, step) => nearestOnStep(path, step, target).offset));
      assert.ok(Math.abs(nearestOnPath(path, target).offset - least) < 1);
    }),
    { seed: 1 }
  );
});
