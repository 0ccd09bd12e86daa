import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import type { LatLon } from '../geo/distance.ts';
import { checkProperty } from '../testing/property.ts';
import { flatten, visiblePoints } from './flat-line.ts';
import { contains, type Point } from './geometry.ts';

const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };
const picture = { zoom: 6, origin: { x: 0, y: 0 }, area: { x: -50, y: -50, width: 100, height: 100 }, spacing: 0 };
const degrees = fc.integer({ min: -300, max: 300 }).map(hundredths => hundredths / 100);
const places = fc.array(fc.tuple(degrees, degrees), { minLength: 3, maxLength: 40, size: 'max' });

/** How often a ring winds round a point. */
function winding(ring: Point[], { x, y }: Point) {
  const turns = ring.map((a, i) => {
    const b = ring[(i + 1) % ring.length];
    return Math.atan2((a.x - x) * (b.y - y) - (a.y - y) * (b.x - x), (a.x - x) * (b.x - x) + (a.y - y) * (b.y - y));
  });
  return Math.round(turns.reduce((sum, turn) => sum + turn) / (2 * Math.PI)) + 0;
}

test('what is left out changes neither the line nor the land within the area', async () => {
  await checkProperty(
    fc.property(places, ring => {
      const line = flatten(ring);
      const all = visiblePoints(line, { ...picture, area: EVERYWHERE });
      const kept = visiblePoints(line, picture);
      const inside = (points: Point[]) => points.filter(point => contains(picture.area, point));
      assert.deepEqual(inside(kept), inside(all));
      for (const x of [-49.123, 0.457, 48.789]) {
        for (const y of [-48.321, 0.754, 49.987]) assert.equal(winding(kept, { x, y }), winding(all, { x, y }));
      }
    })
  );
});

test('a long line keeps few points when seen from close by or from far away', () => {
  const line = flatten(Array.from({ length: 10_001 }, (_, i): LatLon => [0, i / 1000 - 5]));
  assert.ok(visiblePoints(line, { ...picture, zoom: 14 }).length < 20);
  assert.ok(visiblePoints(line, { ...picture, zoom: 2, spacing: 1 }).length < 35);
});
