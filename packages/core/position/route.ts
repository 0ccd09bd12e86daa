import type { LatLon } from '../geo/distance.ts';
import type { Segment } from '../model/run.ts';
import { measurePath, nearestOnPath, pointAt, slicePath, type MeasuredPath } from './path.ts';

/** A station this close to the line counts as lying on it. */
export const ON_TRACK_METRES = 1500;

export interface Waypoint {
  eva: string;
  point: LatLon;
  /** Skipped on the way: the line does not bend to reach it. */
  bypassed: boolean;
}

export interface RouteStop {
  /** Metres along the path; never less than the stop before. */
  distance: number;
  /** On the path, except for a bypassed stop that the line does not come near. */
  point: LatLon;
}

/** A whole run as one line, with one entry in `stops` for each waypoint. */
export interface Route {
  path: MeasuredPath;
  stops: RouteStop[];
}

/**
 * Lays a run's stops along its shape. The two may disagree, since the shape is cached and the stops are live: where the
 * shape does not reach a stop, or there is no shape yet, the line is straight. The first and last are never bypassed.
 */
export function buildRoute(waypoints: readonly Waypoint[], segments: readonly Segment[]): Route {
  const joined = waypoints.filter(waypoint => !waypoint.bypassed);
  const hops = hopsBetween(joined, segments);
  const { path, joints } = measureChain(hops);

  const stops: RouteStop[] = [];
  let nextJoint = 0;
  for (const { point, bypassed } of waypoints) {
    if (bypassed) {
      const { distance, offset } = nearestOnPath(path, point, stops.at(-1)?.distance, joints[nextJoint]);
      stops.push({ distance, point: offset <= ON_TRACK_METRES ? pointAt(path, distance) : point });
    } else {
      const distance = joints[nextJoint++];
      stops.push({ distance, point: pointAt(path, distance) });
    }
  }
  return { path, stops };
}

/** Lines laid end to end, and the distances of their ends, beginning with 0. */
function measureChain(lines: readonly LatLon[][]): { path: MeasuredPath; joints: number[] } {
  const path = measurePath(lines.flat());
  let last = -1;
  return { path, joints: [0, ...lines.map(line => path.distances[(last += line.length)])] };
}

/** The line from each stop to the next. */
function hopsBetween(stops: readonly Waypoint[], segments: readonly Segment[]): LatLon[][] {
  if (segments.length === 0) return stops.slice(1).map((stop, i) => [stops[i].point, stop.point]);

  const { path, joints } = measureChain(segments.map(segment => segment.points));
  const jointEvas = [segments[0].fromEva, ...segments.map(segment => segment.toEva)];
  const stopEvas = stops.map(stop => stop.eva);
  const matched = matchInOrder(stopEvas, jointEvas).map(joint => (joint === null ? null : joints[joint]));

  let reached = 0;
  const anchors = stops.map((stop, i) => {
    if (matched[i] !== null) return (reached = matched[i]);
    const limit = matched.slice(i).find(distance => distance !== null);
    const { distance, offset } = nearestOnPath(path, stop.point, reached, limit);
    return offset <= ON_TRACK_METRES ? (reached = distance) : null;
  });

  const places = anchors.map((anchor, i) => (anchor === null ? stops[i].point : pointAt(path, anchor)));
  return anchors.slice(1).map((to, i) => {
    const from = anchors[i];
    return from === null || to === null ? [places[i], places[i + 1]] : slicePath(path, from, to);
  });
}

/** For each wanted station its index among the known, by longest common subsequence, as a station may occur twice. */
function matchInOrder(wanted: readonly string[], known: readonly string[]): (number | null)[] {
  const common = Array.from({ length: wanted.length + 1 }, () => new Uint16Array(known.length + 1));
  for (let w = wanted.length - 1; w >= 0; w--) {
    for (let k = known.length - 1; k >= 0; k--) {
      common[w][k] = wanted[w] === known[k] ? common[w + 1][k + 1] + 1 : Math.max(common[w + 1][k], common[w][k + 1]);
    }
  }

  let k = 0;
  return wanted.map((eva, w) => {
    while (k < known.length && eva !== known[k] && common[w][k + 1] > common[w + 1][k]) k++;
    return eva === known[k] ? k++ : null;
  });
}
