import type { LatLon } from '@tjt/core/geo/distance';
import type { Segment, Stopover } from '@tjt/core/model/run';
import { routeStops } from '@tjt/core/status/stopovers';
import { MINUTE } from '@tjt/core/time/instant';
import { type Point, toPoint, toRoundedLatLon } from '../geometry/plane.ts';
import { endingAt, startingAt } from './draw.ts';
import { type Joint, jointSeconds, leavesTimeToReverse } from './joint.ts';
import type { Route, Router } from './router.ts';
import type { Hop } from './schedule.ts';

/** Routes that meet as well as this are left as they are. */
const SEAMLESS_SECONDS = 5;

function minutesBetween(earlier: string | null, later: string | null): number | null {
  return earlier === null || later === null ? null : Math.round((Date.parse(later) - Date.parse(earlier)) / MINUTE);
}

/** An extra stop has only live times, and those are never compared with planned ones. */
function runningMinutes(from: Stopover, to: Stopover): number | null {
  const minutes = minutesBetween(from.plannedDep, to.plannedArr) ?? minutesBetween(from.dep, to.arr);
  return minutes !== null && minutes > 0 ? minutes : null;
}

/**
 * Routes each hop by itself, then mends every stop at which the train would arrive on one line and leave on another,
 * by routing either side again to fit the other.
 */
function routeRun(router: Router, stops: readonly Stopover[], hops: readonly Hop[]): (Route | null)[] {
  const routes = hops.map(hop => router.route(hop));
  const canReverse = stops.map(stop => leavesTimeToReverse(minutesBetween(stop.plannedArr, stop.plannedDep)));
  const jointAt = (stop: number, berth: Route['arrival'] | undefined): Joint | undefined =>
    berth && { berth, canReverse: canReverse[stop] };

  for (let stop = 1; stop < hops.length; stop++) {
    const inbound = routes[stop - 1];
    const outbound = routes[stop];
    if (!inbound || !outbound) continue;
    const meeting = (a: Route, b: Route): number => jointSeconds(jointAt(stop, a.arrival), b.departure);
    if (meeting(inbound, outbound) <= SEAMLESS_SECONDS) continue;

    const start = jointAt(stop - 1, routes[stop - 2]?.arrival);
    const toFit = (b: Route): Route =>
      router.route(hops[stop - 1], { start, end: jointAt(stop, b.departure) }) ?? inbound;
    const fromFit = (a: Route): Route => router.route(hops[stop], { start: jointAt(stop, a.arrival) }) ?? outbound;
    const cost = ([a, b]: Route[]): number => jointSeconds(start, a.departure) + a.seconds + meeting(a, b) + b.seconds;
    const newInbound = toFit(outbound);
    const newOutbound = fromFit(inbound);
    const candidates = [
      [inbound, outbound],
      [inbound, newOutbound],
      [newInbound, outbound],
      [newInbound, fromFit(newInbound)],
      [toFit(newOutbound), newOutbound],
    ];
    [routes[stop - 1], routes[stop]] = candidates.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  }
  return routes;
}

/** Where two segments meet: on the track if either has any, and as near to the station as can be. */
function meetingPoint(station: Point, inbound?: Route | null, outbound?: Route | null): Point {
  const berths = [inbound?.arrival, outbound?.departure].filter(berth => berth !== undefined);
  return berths.sort((a, b) => a.offset - b.offset)[0]?.point ?? station;
}

function toLatLons(points: readonly Point[]): LatLon[] {
  const distinct: LatLon[] = [];
  for (const point of points) {
    const next = toRoundedLatLon(point);
    const last = distinct.at(-1);
    if (last?.[0] !== next[0] || last[1] !== next[1]) distinct.push(next);
  }
  return distinct.length > 1 ? distinct : [distinct[0], distinct[0]];
}

export function shapeRun(router: Router, stopovers: readonly Stopover[]): Segment[] {
  const stops = routeStops(stopovers);
  const stations = stops.map(stop => toPoint(stop.lat, stop.lon));
  const hops = stops.slice(1).map((to, i) => ({
    from: stations[i],
    to: stations[i + 1],
    minutes: runningMinutes(stops[i], to),
  }));
  const routes = routeRun(router, stops, hops);
  const meetings = stations.map((station, i) => meetingPoint(station, routes[i - 1], routes[i]));

  return routes.map((route, i) => {
    const [start, end] = [meetings[i], meetings[i + 1]];
    const points = route ? endingAt(startingAt(route.points, start), end) : [start, end];
    return { fromEva: stops[i].eva, toEva: stops[i + 1].eva, points: toLatLons(points), straight: !route };
  });
}
