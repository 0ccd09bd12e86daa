import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMetres, lengthMetres, type LatLon } from '../geo/distance.ts';
import { plannedStops } from '../testing/journeys.ts';
import { curvedShape, pointOf } from '../testing/tracks.ts';
import { buildRoute, type Waypoint } from './route.ts';

const stops = plannedStops();
const shape = curvedShape(stops);
const waypoints = stops.map((stop): Waypoint => ({ eva: stop.eva, point: pointOf(stop), bypassed: false }));
const lengths = shape.map(segment => lengthMetres(segment.points));
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const near = (actual: number, expected: number, within = 1) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not ${expected}`);
const extra = (point: LatLon, bypassed = false): Waypoint => ({ eva: 'extra', point, bypassed });

test('a stop sits where its segments meet, not at the station building', () => {
  const offTrack = waypoints.map(stop => ({ ...stop, point: [stop.point[0] + 0.002, stop.point[1]] as LatLon }));
  buildRoute(offTrack, shape).stops.forEach((stop, index) => {
    assert.deepEqual(stop.point, pointOf(stops[index]));
    near(stop.distance, sum(lengths.slice(0, index)));
  });
});

test('without a shape the stops are joined straight', () => {
  near(buildRoute(waypoints, []).path.length, lengthMetres(stops.map(pointOf)));
});

test('a station called at twice has two distances', () => {
  const order = [0, 1, 2, 1, 3];
  const loop = curvedShape(order.map(index => stops[index]));
  const route = buildRoute(
    order.map(index => waypoints[index]),
    loop
  );
  near(route.stops[3].distance - route.stops[1].distance, sum(loop.slice(1, 3).map(hop => lengthMetres(hop.points))));
});

test('a first call that the shape lacks does not take the place of the second', () => {
  const route = buildRoute([waypoints[0], waypoints[3], ...waypoints.slice(1)], shape);
  near(route.path.length - route.stops[2].distance, sum(lengths.slice(1)));
});

test('an extra stop beside the cached track is put on it', () => {
  const [lat, lon] = shape[1].points[25];
  const route = buildRoute(waypoints.toSpliced(2, 0, extra([lat, lon + 0.003])), shape);
  near(route.path.length, sum(lengths));
  near(distanceMetres(...route.stops[2].point, lat, lon), 0, 220);
});

test('an extra stop far from the cached track is reached by straight lines', () => {
  const mainz: LatLon = [50.001, 7.9];
  const route = buildRoute(waypoints.toSpliced(2, 0, extra(mainz)), shape);
  assert.deepEqual(route.stops[2].point, mainz);
  near(route.path.length, sum(lengths) - lengths[1] + lengthMetres([waypoints[1].point, mainz, waypoints[2].point]));
});

test('a shape that is longer than the run is cut, and a shorter one extended', () => {
  near(buildRoute(waypoints.slice(1, 4), shape).path.length, lengths[1] + lengths[2]);
  const lastHop = lengthMetres([waypoints[3].point, waypoints[4].point]);
  near(buildRoute(waypoints, shape.slice(0, 3)).path.length, sum(lengths.slice(0, 3)) + lastHop);
});

test('the line does not bend to a bypassed stop, which keeps its own place', () => {
  const mainz: LatLon = [50.001, 7.9];
  const route = buildRoute(waypoints.toSpliced(2, 0, extra(mainz, true)), shape);
  near(route.path.length, sum(lengths));
  assert.deepEqual(route.stops[2].point, mainz);
  assert.ok(route.stops[1].distance <= route.stops[2].distance && route.stops[2].distance <= route.stops[3].distance);
});
