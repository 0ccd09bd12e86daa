import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Journey } from '../model/journey.ts';
import { tripState } from '../status/trip-state.ts';
import { at, cancelled, delayed, journeyOf, plannedStops, STATIONS } from '../testing/journeys.ts';
import { curvedShape, pointOf } from '../testing/tracks.ts';
import { outlineOf } from './outline.ts';
import { buildScene } from './scene.ts';

const outlineAtNoon = (journey: Journey) => outlineOf(tripState(journey, at('12:00')));
const sceneOf = (journey: Journey) => buildScene(outlineAtNoon(journey)!, curvedShape(journey.stopovers));
const linesOf = (journey: Journey) =>
  sceneOf(journey).lines.map(line => `${line.key.split(' ')[0]} ${line.role}${line.cancelled ? ' cancelled' : ''}`);

test('the leg is one line from origin to destination, and the camera fits only that', () => {
  const { lines, focus } = sceneOf(journeyOf());
  assert.deepEqual(linesOf(journeyOf()), ['0-1 rest', '1-3 leg', '3-4 rest']);
  for (const points of [lines[1].points, focus]) {
    assert.deepEqual([points[0], points.at(-1)], [pointOf(STATIONS.mannheim), pointOf(STATIONS.fulda)]);
  }
});

test("a line's key changes with its points, and only then", () => {
  const keyOf = segments => buildScene(outlineAtNoon(journeyOf())!, segments).lines[1].key;
  const shape = curvedShape(plannedStops());
  const moved = structuredClone(shape);
  moved[1].points[7][0] += 0.0001;
  assert.equal(keyOf(structuredClone(shape)), keyOf(shape));
  assert.equal(new Set([shape, moved, []].map(keyOf)).size, 3);
});

test("stops come in order of importance, the leg's ends first", () => {
  assert.deepEqual(
    sceneOf(journeyOf()).stops.map(stop => `${stop.shortName} ${stop.role}`),
    ['Mannheim legEnd', 'Fulda legEnd', 'Frankfurt onLeg', 'Stuttgart runEnd', 'Hannover runEnd']
  );
});

test('a new delay leaves the outline equal', () => {
  assert.deepEqual(outlineAtNoon(journeyOf({ stopovers: delayed(plannedStops(), 12) })), outlineAtNoon(journeyOf()));
});

test('a skipped stop is marked, and the line through it is not', () => {
  const journey = journeyOf({ stopovers: cancelled(plannedStops(), [2]) });
  assert.deepEqual(linesOf(journey), ['0-1 rest', '1-3 leg', '3-4 rest']);
  assert.deepEqual(
    sceneOf(journey).stops.flatMap(stop => (stop.cancelled ? [stop.shortName] : [])),
    ['Frankfurt']
  );
});

test('the part after an early end is cancelled', () => {
  const journey = journeyOf({ stopovers: cancelled(plannedStops(), [3, 4]) });
  assert.deepEqual(linesOf(journey), ['0-1 rest', '1-2 leg', '2-3 leg cancelled', '3-4 rest cancelled']);
});

test('a cancelled run still shows its planned route', () => {
  const journey = journeyOf({ stopovers: cancelled(plannedStops(), [0, 1, 2, 3, 4]) });
  assert.deepEqual(linesOf(journey), ['0-1 rest cancelled', '1-3 leg cancelled', '3-4 rest cancelled']);
});

test('a station called at twice has one marker, that of the more important call', () => {
  const stopovers = plannedStops([
    ['mannheim', null, '12:00'],
    ['frankfurt', '12:40', '12:44'],
    ['mannheim', '13:20', '13:26'],
    ['stuttgart', '14:00', null],
  ]);
  const markers = sceneOf(journeyOf({ stopovers, from: 2, to: 3 })).stops;
  assert.deepEqual(
    markers.filter(stop => stop.id === STATIONS.mannheim.eva).map(stop => stop.role),
    ['legEnd']
  );
});

test('a trip whose run is unknown is a straight line between its stations, by number or by name', () => {
  const { trip, ...rest } = journeyOf();
  const unknown = { ...rest, stopovers: [], trip: { ...trip, destEva: null } };
  const { lines } = sceneOf(unknown);
  assert.deepEqual(
    lines.map(line => line.points.map(point => point.map(degrees => degrees.toFixed(1)).join())),
    [['49.5,8.5', '50.6,9.7']]
  );
  assert.equal(outlineAtNoon({ ...unknown, trip: { ...unknown.trip, destName: 'Nowhere' } }), null);
});
