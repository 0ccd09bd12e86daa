import type { LatLon } from '@tjt/core/geo/distance';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTrack } from '../track/track.ts';
import { scratchDir } from '../testing/cli.ts';
import { plannedStops } from '@tjt/core/testing/journeys';
import { stationsPassed } from './stations-passed.ts';

const namesAlong = (points: LatLon[], straight = false) =>
  stationsPassed({ fromEva: 'a', toEva: 'b', points, straight }).map(pass => pass.name);

test('from Frankfurt to Fulda the train passes the Kinzig valley, in order, and neither of its two stops', async () => {
  const track = await openTrack(scratchDir());
  const segment = track.shapeOf(plannedStops())[2];
  const names = namesAlong(segment.points);
  const known = ['Hanau Hbf', 'Gelnhausen', 'Wächtersbach', 'Schlüchtern', 'Flieden'];
  assert.deepEqual(
    names.filter(name => known.includes(name)),
    known
  );
  assert.ok(!names.includes('Fulda') && !names.includes('Frankfurt(Main)Hbf'));
  assert.deepEqual(namesAlong(segment.points.toReversed()), names.toReversed());
});

const THROUGH_BERLIN_HBF: LatLon[] = [
  [52.5256, 13.345],
  [52.5256, 13.395],
];

test('a station with several levels is passed once', () => {
  assert.equal(namesAlong(THROUGH_BERLIN_HBF).filter(name => name.startsWith('Berlin Hbf')).length, 1);
});

test('a straight line over a gap passes nothing', () => {
  assert.deepEqual(namesAlong(THROUGH_BERLIN_HBF, true), []);
});
