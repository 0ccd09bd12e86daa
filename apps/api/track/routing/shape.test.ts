import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceMetres } from '@tjt/core/geo/distance';
import { checkProperty } from '@tjt/core/testing/property';
import * as fc from 'fast-check';
import {
  assertJoined,
  assertKm,
  km,
  type Km,
  line,
  metresFrom,
  place,
  sharpestTurn,
  sketchRun,
  sketchTrack,
  runThrough,
} from '../testing/sketch.ts';

describe('joining lines', () => {
  test('a line that ends near the middle of another joins it', () => {
    const track = sketchTrack(line(km('0,0 40,0')), line(km('20,0.02 30,3 40,10')));
    const shape = track.shapeOf(sketchRun('0,0 40,10'));
    assertKm(shape, 42.6);
    assert.ok(sharpestTurn(...shape) < 30);
  });

  test('lines that cross are a bridge, even if one is cut right there', () => {
    const track = sketchTrack(line(km('0,0 40,0')), line(km('0,-15 20,0.01')), line(km('20,0.01 40,15')));
    assert.equal(track.shapeOf(sketchRun('0,0 40,15'))[0].straight, true);
  });

  test('a small gap between two sources is closed, and a hole is not', () => {
    const across = (start: number) =>
      sketchTrack(line(km('0,0 20,0')), line(km(`${start},0 40,0`))).shapeOf(sketchRun('0,0 40,0'));
    assertKm(across(20.2), 40);
    assert.equal(across(22)[0].straight, true);
  });
});

describe('choosing a route', () => {
  const ends = [line(km('-5,0 0,0')), line(km('60,0 65,0'))];
  const roundabout = km('0,0 15,5 30,11 45,5 60,0');

  for (const [kind, properties] of Object.entries({
    'a slow line': { geschwindigkeit: 'ab 50 bis 100 km/h' },
    'a line without wires': { maxspeed: 160, elektrifizierung: 'nicht elektrifiziert' },
    'a freight line': { maxspeed: 160, bahnnutzung: 'Gz-Bahn' },
    'an S-Bahn line': { maxspeed: 160, bahnnutzung: 'S-Bahn' },
    'a branch line': { maxspeed: 160, usage: 'branch' },
  })) {
    test(`the main line is preferred to ${kind}, which is used if there is no other`, () => {
      const direct = line(km('0,0 60,0'), properties);
      assertKm(sketchTrack(...ends, direct, line(roundabout)).shapeOf(sketchRun('-5,0 65,0', { minutes: 40 })), 74);
      assertKm(sketchTrack(...ends, direct).shapeOf(sketchRun('-5,0 65,0', { minutes: 40 })), 70);
    });
  }

  const oldAndNew = sketchTrack(...ends, line(km('0,0 60,0'), { maxspeed: 250 }), line(roundabout, { maxspeed: 120 }));

  test('the scheduled minutes tell the new line from the old', () => {
    assertKm(oldAndNew.shapeOf(sketchRun('-5,0 65,0', { minutes: 26 })), 70);
    assertKm(oldAndNew.shapeOf(sketchRun('-5,0 65,0', { minutes: 35 })), 70);
    assertKm(oldAndNew.shapeOf(sketchRun('-5,0 65,0', { minutes: 46 })), 74);
  });

  test('a delay does not move a train to the old line, but the live times of an extra stop do', () => {
    const [first, last] = sketchRun('-5,0 65,0', { minutes: 26 });
    const [, slow] = sketchRun('-5,0 65,0', { minutes: 46 });
    const departed = { ...first, dep: first.plannedDep };
    assertKm(oldAndNew.shapeOf([departed, { ...last, arr: slow.plannedArr }]), 70);
    assertKm(oldAndNew.shapeOf([departed, { ...last, arr: slow.plannedArr, plannedArr: null }]), 74);
  });

  test('a train takes the long way round rather than reverse between stops', () => {
    const shape = sketchTrack(
      line(km('-40,0 10,0')),
      line(km('2,0 0,0.5 -1,2 -1,40')),
      line(km('4,0 6,1 7,3 6,5 1,8 -0.5,10 -1,12'))
    ).shapeOf(sketchRun('-40,0 -1,40', { minutes: 60 }));
    assert.ok(!shape[0].straight && sharpestTurn(...shape) < 60);
  });

  test('a vast detour round a hole is drawn straight', () => {
    const track = sketchTrack(line(km('0,0 -20,5 -30,20 -20,35 5,40 30,35 40,20 30,5 10,0')));
    assert.equal(track.shapeOf(sketchRun('0,0 10,0', { minutes: 90 }))[0].straight, true);
  });
});

describe('at a stop', () => {
  test('a train that changes to a parallel line has no kink', () => {
    const track = sketchTrack(line(km('0,0 20.1,0')), line(km('19.9,0.08 40,0.08')));
    const shape = track.shapeOf(sketchRun('0,0 20,0.03 40,0.08'));
    assertKm(shape, 40);
    assertJoined(shape);
    assert.ok(sharpestTurn(...shape) < 20);
  });

  test('a train leaves on the level on which it arrived', () => {
    const lowLevel = line(km('-20,20 -5,10 -1,5 0,2 0,-20'));
    const highLevel = line(km('-5,10 -4,8 -5,4 -4,1 -2,0 20,0'));
    const shape = sketchTrack(lowLevel, highLevel).shapeOf(sketchRun('-20,20 0,0 20,0'));
    assert.ok(!shape.some(segment => segment.straight) && sharpestTurn(...shape) < 60);
    assertJoined(shape);
  });

  test('a train reverses at a terminus instead of taking the suburban tunnel', () => {
    const track = sketchTrack(
      line(km('-30,0 0,0')),
      line(km('-2,0 -1,0.06 0,0.06')),
      line(km('-3,0 -2,-0.1 30,-0.1')),
      line(km('-1,0 -1.5,-0.2 -1.8,-0.8 -1.5,-1.5 -0.5,-2 4,-2 8,-0.1'))
    );
    const shape = track.shapeOf(sketchRun('-30,0 0.05,0 30,-0.1', { dwell: 5 }));
    assertJoined(shape);
    assert.ok(metresFrom(shape[1].points, place([2, -2])) < 10);
  });

  test('a straight segment starts on the track, where the routed one ends', () => {
    const shape = sketchTrack(line(km('0,0 30,0'))).shapeOf(sketchRun('0,0 20,0.2 50,30'));
    assert.deepEqual(
      shape.map(segment => segment.straight),
      [false, true]
    );
    assertJoined(shape);
    assert.ok(distanceMetres(...shape[1].points[0], ...place([20, 0])) < 10);
  });

  test('a cancelled stop is left out', () => {
    const stops = sketchRun('0,0 10,5 20,0');
    stops[1].cancelled = true;
    const shape = sketchTrack(line(km('0,0 30,0'))).shapeOf(stops);
    assert.deepEqual(
      shape.map(({ fromEva, toEva }) => [fromEva, toEva]),
      [['8000001', '8000003']]
    );
    assertKm(shape, 20);
  });
});

describe('for any network and run', () => {
  const RUNS = 150;
  const coordinate = fc.integer({ min: 0, max: 60 }).map(step => step / 20);
  const spot = fc.tuple(coordinate, coordinate);

  test('segments are joined, rounded, and the same whatever was asked before', async () => {
    const lines = fc.array(fc.array(spot, { minLength: 2, maxLength: 5 }), { maxLength: 12 });
    const run = fc.array(spot, { maxLength: 6 });
    await checkProperty(
      fc.property(lines, run, run, fc.integer({ min: -1, max: 30 }), (sketched, places, others, minutes) => {
        const features = [km('0,0 3,3'), ...sketched].map(points => line(points, {}));
        const stops = runThrough(places.map(place), { minutes });
        const shape = sketchTrack(...features).shapeOf(stops);
        assert.equal(shape.length, Math.max(0, stops.length - 1));
        assertJoined(shape);
        for (const { points } of shape) {
          assert.ok(points.length >= 2);
          for (const value of points.flat()) assert.equal(value, Number(value.toFixed(5)));
        }
        const used = sketchTrack(...features);
        used.shapeOf(runThrough([...others, ...places].map(place), { minutes }));
        assert.deepEqual(used.shapeOf(stops), shape);
      }),
      RUNS
    );
  });

  test('a shape stays within 10 m of a winding line, however that is cut up', async () => {
    const bends = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 60, maxLength: 150 });
    await checkProperty(
      fc.property(bends, fc.integer({ min: 2, max: 40 }), (degrees, pieceLength) => {
        const points: Km[] = [[0, 0]];
        let angle = 0;
        for (const bend of degrees) {
          angle = Math.max(-1, Math.min(1, angle + (bend * Math.PI) / 180));
          const [east, north] = points.at(-1)!;
          points.push([east + 0.05 * Math.cos(angle), north + 0.05 * Math.sin(angle)]);
        }
        const pieces = [];
        for (let i = 0; i < points.length - 1; i += pieceLength) {
          const piece = points.slice(i, i + pieceLength + 1);
          pieces.push(line(pieces.length % 2 ? piece.reverse() : piece));
        }
        const original = points.map(place);
        const [segment] = sketchTrack(...pieces).shapeOf(runThrough([original[0], original.at(-1)!]));
        assert.equal(segment.straight, false);
        for (const point of original) assert.ok(metresFrom(segment.points, point) <= 10);
        for (const point of segment.points) assert.ok(metresFrom(original, point) <= 10);
      }),
      RUNS
    );
  });
});
