import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LatLon } from '@tjt/core/geo/distance';
import { scratchDir } from '../testing/cli.ts';
import { assertJoined, assertKm, metresFrom, runThrough } from './testing/sketch.ts';
import { openTrack } from './track.ts';

const PLACES = {
  Amsterdam: [52.379, 4.9],
  Basel: [47.547, 7.589],
  Bonn: [50.732, 7.097],
  Deutz: [50.9409, 6.9746],
  Düsseldorf: [51.22, 6.794],
  Flughafen: [50.053, 8.57],
  Frankfurt: [50.107, 8.663],
  Freiburg: [47.998, 7.841],
  Fulda: [50.555, 9.684],
  Hamburg: [53.553, 10.007],
  Hannover: [52.377, 9.742],
  Herford: [52.119, 8.664],
  Karlsruhe: [48.994, 8.402],
  Kassel: [51.313, 9.447],
  Koblenz: [50.351, 7.588],
  Köln: [50.943, 6.959],
  Mainz: [50.001, 8.259],
  Mannheim: [49.479, 8.469],
  Siegburg: [50.794, 7.203],
  Stuttgart: [48.784, 9.182],
  Ulm: [48.399, 9.982],
  Utrecht: [52.089, 5.11],
} satisfies Record<string, LatLon>;

const track = await openTrack(scratchDir());
const shapeOf = (names: (keyof typeof PLACES)[], minutes: number, dwell = 5) =>
  track.shapeOf(
    runThrough(
      names.map(name => PLACES[name]),
      { minutes, dwell }
    )
  );

test('with nothing imported the built-in track serves, with its credit', () => {
  assert.equal(track.builtIn, true);
  assert.match(track.notices[0].credit, /OpenStreetMap contributors, ODbL/);
});

for (const [from, to, minutes, kilometres] of [
  ['Köln', 'Flughafen', 50, 168.5],
  ['Köln', 'Flughafen', 130, 210],
  ['Köln', 'Bonn', 19, 33.5],
  ['Bonn', 'Koblenz', 32, 59.2],
  ['Koblenz', 'Mainz', 50, 92],
  ['Mannheim', 'Stuttgart', 38, 107],
  ['Stuttgart', 'Ulm', 42, 88],
  ['Stuttgart', 'Ulm', 56, 93],
  ['Frankfurt', 'Fulda', 54, 104],
  ['Fulda', 'Kassel', 30, 90],
  ['Kassel', 'Hannover', 55, 144],
  ['Hannover', 'Herford', 46, 95.6],
  ['Freiburg', 'Basel', 40, 62],
  ['Utrecht', 'Amsterdam', 25, 39],
] as const) {
  test(`${from} to ${to} in ${minutes} minutes is about ${kilometres} km`, () => {
    assertKm(shapeOf([from, to], minutes), kilometres, 0.02);
  });
}

test('a train reverses at Frankfurt and keeps out of the S-Bahn tunnel', () => {
  const shape = shapeOf(['Mannheim', 'Frankfurt', 'Fulda'], 50);
  assertJoined(shape);
  const konstablerwache: LatLon = [50.1147, 8.6868];
  assert.ok(metresFrom(shape[1].points, konstablerwache) > 1000);
});

test('a short stop at Köln Messe/Deutz, whose low level is missing, brings no loop round the city', () => {
  assertKm(shapeOf(['Düsseldorf', 'Deutz', 'Siegburg'], 15, 2), 63, 0.02);
});

test('a slow night train goes straight on at Mannheim, not back over the Rhine and through Speyer', () => {
  assertKm(shapeOf(['Mainz', 'Mannheim', 'Karlsruhe'], 44).slice(1), 60, 0.02);
});

test('beyond the built-in area a run goes on in a straight line', () => {
  const shape = shapeOf(['Kassel', 'Hannover', 'Hamburg'], 70);
  assert.deepEqual(
    shape.map(segment => segment.straight),
    [false, true]
  );
  assertJoined(shape);
});
