import type { LatLon } from '../geo/distance.ts';
import type { Pass, Segment } from '../model/run.ts';
import { measurePath, nearestOnPath, pointAt, slicePath, type MeasuredPath } from './path.ts';

/** A station this close to the line counts as lying on it. */
export const ON_TRACK_METRES = 1500;

export interface Waypoint {
  eva: string;
  name: string;
  point: LatLon;
  /** Skipped on the way: the line does not bend to reach it. */
  bypassed: boolean;
}

export interface RouteStation {
  eva: string;
  name: string;
  /** Metres along the path; never less than that of the station before. */
  distance: number;
  point: LatLon;
  /** False for a bypassed stop that the line does not come near. Its point is then the station's own. */
  isOnLine: boolean;
}

/** A whole run as one line. */
export interface Route {
  path: MeasuredPath;
  /** One for each waypoint. */
  stops: RouteStation[];
  /** The stations that the train passes without stopping, in order. */
  passes: (RouteStation & Pick<Pass, 'rank'>)[];
}

/** The way from one stop to the next. */
interface Hop {
  points: LatLon[];
  passes: Pass[];
}

/**
 * Lays a run's stops along its shape. The two may disagree, since the shape is cached and the stops are live: where the
 * shape does not reach a stop, or there is no shape yet, the line is straight. The first and last are never bypassed.
 */
export function buildRoute(waypoints: readonly Waypoint[], segments: readonly Segment[]): Route {
  const joined = waypoints.filter(waypoint => !waypoint.bypassed);
  const hops = hopsBetween(joined, segments);
  const { path, joints } = measureChain(hops.map(hop => hop.points));

  const stops: RouteStation[] = [];
  let nextJoint = 0;
  for (const { eva, name, point, bypassed } of waypoints) {
    if (bypassed) {
      const { distance, offset } = nearestOnPath(path, point, stops.at(-1)?.distance, joints[nextJoint]);
      const isOnLine = offset <= ON_TRACK_METRES;
      stops.push({ eva, name, distance, point: isOnLine ? pointAt(path, distance) : point, isOnLine });
    } else {
      const distance = joints[nextJoint++];
      stops.push({ eva, name, distance, point: pointAt(path, distance), isOnLine: true });
    }
  }

  const stopEvas = new Set(waypoints.map(waypoint => waypoint.eva));
  const passes = passesAlong(hops, joints)
    .filter(({ eva }) => !stopEvas.has(eva))
    .map(({ metres, ...pass }) => ({ ...pass, distance: metres, point: pointAt(path, metres), isOnLine: true }));
  return { path, stops, passes };
}

/** The passes of lines laid end to end, counted from the start of the first. */
function passesAlong(lines: readonly { passes?: Pass[] }[], joints: readonly number[]): Pass[] {
  return lines.flatMap(({ passes = [] }, i) => passes.map(pass => ({ ...pass, metres: joints[i] + pass.metres })));
}

/** Lines laid end to end, and the distances of their ends, beginning with 0. */
function measureChain(lines: readonly LatLon[][]): { path: MeasuredPath; joints: number[] } {
  const path = measurePath(lines.flat());
  let last = -1;
  return { path, joints: [0, ...lines.map(line => path.distances[(last += line.length)])] };
}

function straightHop(from: LatLon, to: LatLon): Hop {
  return { points: [from, to], passes: [] };
}

function hopsBetween(stops: readonly Waypoint[], segments: readonly Segment[]): Hop[] {
  if (segments.length === 0) return stops.slice(1).map((stop, i) => straightHop(stops[i].point, stop.point));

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
  const passes = passesAlong(segments, joints);
  return anchors.slice(1).map((to, i) => {
    const from = anchors[i];
    if (from === null || to === null) return straightHop(places[i], places[i + 1]);
    return {
      points: slicePath(path, from, to),
      passes: passes
        .filter(({ metres }) => metres > from && metres < to)
        .map(pass => ({ ...pass, metres: pass.metres - from })),
    };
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
