import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LatLon } from '../geo/distance.ts';
import { placeInGermany } from '../testing/places.ts';
import { checkProperty } from '../testing/property.ts';
import { fitCamera, freeArea, homeCamera, screenProjection, zoomForSpan, type Viewport } from './camera.ts';
import { contains, encloses, grow, overlaps } from './geometry.ts';
import { estimateTextWidth, setLabel } from './label-text.ts';
import { buildScene } from './scene.ts';
import { layOutStops, type LayoutOptions, type PlacedStop } from './stop-layout.ts';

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

function nameBoxes(stops: PlacedStop[], { camera, viewport }: LayoutOptions) {
  const toScreen = screenProjection(camera, viewport);
  return stops.flatMap(({ point, label }) =>
    label ? [{ ...label, x: toScreen(point).x + label.x, y: toScreen(point).y + label.y }] : []
  );
}

const northwards = sceneThrough(Array.from({ length: 20 }, (_, i) => [48 + i * 0.1, 9]));
const plain = { viewport: phone(390, 780), fontScale: 1, measure: estimateTextWidth };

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

test('in the fitted view both ends are named and no name is cut off, in any text size', async () => {
  await fc.assert(
    fc.property(scenes, phones, fc.constantFrom(1, 1.35, 3), (scene, viewport, fontScale) => {
      const options = { ...plain, viewport, fontScale, camera: fitCamera(scene.focus, viewport) };
      const stops = layOutStops(scene, options);
      assert.equal(stops.filter(stop => stop.role === 'legEnd' && stop.label).length, 2);
      for (const box of nameBoxes(stops, options)) {
        assert.ok(encloses(freeArea(viewport), box) && !overlaps(box, viewport.controls));
      }
    }),
    { seed: 2, numRuns: 300 }
  );
});

test('a stop beyond the edge shows no piece of its name', async () => {
  await checkProperty(
    fc.property(scenes, phones, fc.integer({ min: 50, max: 90 }), (scene, viewport, tenths) => {
      const options = { ...plain, viewport, camera: { center: scene.focus[0], zoom: tenths / 10 } };
      const free = freeArea(viewport);
      const toScreen = screenProjection(options.camera, viewport);
      const unseen = layOutStops(scene, options).filter(stop => !contains(free, toScreen(stop.point)));
      for (const box of nameBoxes(unseen, options)) assert.ok(!overlaps(box, grow(free, -1)));
    })
  );
});

test('no two names overlap at any zoom', async () => {
  await fc.assert(
    fc.property(scenes, phones, fc.integer({ min: 30, max: 120 }), (scene, viewport, tenths) => {
      const options = { ...plain, viewport, camera: { center: scene.focus[0], zoom: tenths / 10 } };
      const boxes = nameBoxes(layOutStops(scene, options), options);
      boxes.forEach((box, i) => assert.ok(!boxes.slice(i + 1).some(other => overlaps(box, other))));
    }),
    { seed: 3, numRuns: 200 }
  );
});

test('zooming in brings more names, and none lies on the line', () => {
  const counts = [4, 6, 7.5].map(zoom => {
    const options = { ...plain, camera: { center: [48.95, 9] as LatLon, zoom } };
    const boxes = nameBoxes(layOutStops(northwards, options), options).slice(2);
    assert.ok(boxes.every(box => box.x > 195 || box.x + box.width < 195));
    return boxes.length;
  });
  assert.ok(counts[0] < counts[1] && counts[1] < counts[2], `${counts}`);
});

test('a name keeps its side while that side is clear', () => {
  const scene = sceneThrough([
    [48, 9],
    [49, 9],
  ]);
  const view = (lon: number) => ({ ...plain, camera: { center: [48, lon] as LatLon, zoom: 8 } });
  const atEdge = layOutStops(scene, view(8.2));
  const sideOf = (stops: PlacedStop[]) => stops.find(stop => stop.eva === '0')!.label!.side;
  assert.notEqual(sideOf(layOutStops(scene, view(8.7))), sideOf(layOutStops(scene, view(9.9))));
  assert.equal(sideOf(layOutStops(scene, { ...view(8.7), previous: atEdge })), sideOf(atEdge));
});

test('a long name breaks where its lines are most even', () => {
  const { lines, width } = setLabel(NAMES[0], { size: 14, bold: true }, 176, estimateTextWidth);
  assert.deepEqual(lines, ['Frankfurt(M)', 'Flughafen Fernbf']);
  assert.ok(width <= 176);
});
