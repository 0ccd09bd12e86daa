import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LatLon } from '../geo/distance.ts';
import { placeInGermany } from '../testing/places.ts';
import { fitCamera, freeArea, homeCamera, screenProjection, zoomForSpan, type Viewport } from './camera.ts';
import { contains } from './geometry.ts';
import { buildScene } from './scene.ts';

const NAMES = ['Frankfurt(M) Flughafen Fernbf', 'Ulm Hbf', 'Berlin Flughafen BER Terminal 1-2', 'Kassel-Wilhelmshöhe'];

const phone = (width: number, height: number): Viewport => ({
  width,
  height,
  top: 44,
  bottom: 240,
  controls: { x: width - 64, y: 56, width: 48, height: 152 },
});
const phones = fc.constantFrom(phone(320, 600), phone(390, 780), phone(430, 860));

function sceneThrough(points: LatLon[]) {
  const served = { bypassed: false, cancelled: false, arrCancelled: false, depCancelled: false };
  const stops = points.map((point, i) => ({ eva: `${i}`, name: NAMES[i % NAMES.length], point, ...served }));
  return buildScene({ stops, leg: { from: 0, to: stops.length - 1 } }, []);
}
const scenes = fc.array(placeInGermany, { minLength: 2, maxLength: 15 }).map(sceneThrough);

const northwards = sceneThrough(Array.from({ length: 20 }, (_, i) => [48 + i * 0.1, 9]));
const plain = { viewport: phone(390, 780) };

test('at zoom 0 the world is 256 points wide', () => {
  const toScreen = screenProjection({ center: [0, 0], zoom: 0 }, plain.viewport);
  assert.deepEqual(toScreen([0, 180]), { x: 195 + 128, y: 44 + 248 });
  assert.equal(Math.round(toScreen([85.0511, 0]).y), 44 + 248 - 128);
  assert.equal(zoomForSpan(360 / 8, 256), 3);
});

test('a fitted leg lies in the free area, and not under the controls', async () => {
  await fc.assert(
    fc.property(scenes, phones, ({ focus }, viewport) => {
      const points = focus.map(screenProjection(fitCamera(focus, viewport), viewport));
      assert.ok(points.every(point => contains(freeArea(viewport), point) && !contains(viewport.controls, point)));
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('a single place, or a sheet that covers everything, still gives a camera', () => {
  const covered = { ...plain.viewport, bottom: 2000 };
  const cameras = [fitCamera([[50, 8]], plain.viewport), fitCamera(northwards.focus, covered), homeCamera(covered)];
  assert.ok(cameras.flatMap(({ center, zoom }) => [...center, zoom]).every(Number.isFinite));
});
