import assert from 'node:assert/strict';
import { type LatLon, lengthMetres } from '@tjt/core/geo/distance';
import type { Segment, Stopover } from '@tjt/core/model/run';
import { nearestOnPath } from '@tjt/core/position/path';
import { asPlanned } from '@tjt/core/status/stopovers';
import { MINUTE, toIso } from '@tjt/core/time/instant';
import { heading, toPoint, turnDegrees } from '../geometry/plane.ts';
import { measureOnPlane } from '../geometry/polyline.ts';
import { buildNetwork } from '../network/build-network.ts';
import { collectGeoJson } from '../read/geojson.ts';
import { LineCollector } from '../read/line-collector.ts';
import { trackOn } from '../track.ts';

/** Invented railways are sketched in kilometres east and north of 50° N, 9° E. */
export type Km = [east: number, north: number];

export function place([east, north]: Km): LatLon {
  return [50 + north / 111.195, 9 + east / 71.475];
}

export function line(points: Km[], properties: object = { maxspeed: 160 }) {
  const coordinates = points.map(point => place(point).reverse());
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** Points as "0,0 10,0 20,5". */
export function km(points: string) {
  return points.split(' ').map(point => point.split(',').map(Number) as Km);
}

export function collection(...features: object[]) {
  return { type: 'FeatureCollection', features };
}

export function sketchTrack(...features: object[]) {
  const collector = new LineCollector();
  collectGeoJson(collection(...features), 'sketch', collector);
  return trackOn({ network: buildNetwork(collector.lines), credits: [] });
}

/** A run through these places, with the same minutes between any two and at each. */
export function runThrough(places: LatLon[], { minutes = 30, dwell = 2 } = {}): Stopover[] {
  return places.map(([lat, lon], seq) =>
    asPlanned({
      seq,
      eva: `${8000001 + seq}`,
      name: `Stop ${seq}`,
      lat,
      lon,
      plannedArr: seq === 0 ? null : toIso((seq * (minutes + dwell) - dwell) * MINUTE),
      plannedDep: seq === places.length - 1 ? null : toIso(seq * (minutes + dwell) * MINUTE),
      plannedPlatform: null,
    })
  );
}

export function sketchRun(stops: string, timing?: { minutes?: number; dwell?: number }) {
  return runThrough(km(stops).map(place), timing);
}

export function kmOf(...segments: Segment[]) {
  return segments.reduce((sum, { points }) => sum + lengthMetres(points), 0) / 1000;
}

export function assertKm(segments: Segment[], expected: number, tolerance = 0.01) {
  assert.ok(!segments.some(segment => segment.straight), 'a segment is straight');
  const actual = kmOf(...segments);
  assert.ok(Math.abs(actual / expected - 1) <= tolerance, `${actual.toFixed(1)} km, expected ${expected}`);
}

export function assertJoined(segments: Segment[]) {
  segments.slice(1).forEach((segment, i) => assert.deepEqual(segment.points[0], segments[i].points.at(-1)));
}

/** In degrees, within the segments and where they meet. */
export function sharpestTurn(...segments: Segment[]) {
  const points = segments.flatMap((segment, i) => segment.points.slice(i === 0 ? 0 : 1)).map(p => toPoint(...p));
  const headings = points.slice(1).map((point, i) => heading(points[i], point));
  return Math.max(0, ...headings.slice(1).map((next, i) => turnDegrees(headings[i], next)));
}

export function metresFrom(path: LatLon[], point: LatLon) {
  return nearestOnPath(measureOnPlane(path.map(p => toPoint(...p))), toPoint(...point)).offset;
}
