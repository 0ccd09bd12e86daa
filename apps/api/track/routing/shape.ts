import type { LatLon } from '@tjt/core/geo/distance';
import type { Segment, Stopover } from '@tjt/core/model/run';
import { routeStops } from '@tjt/core/status/stopovers';
import { MINUTE } from '@tjt/core/time/instant';
import { type Point, toPoint, toRoundedLatLon } from '../geometry/plane.ts';
import { endingAt, startingAt } from './draw.ts';
import { type Joint, jointSeconds, leavesTimeToReverse } from './joint.ts';
import type { DrawnWay, Router } from './router.ts';
import type { Hop } from './schedule.ts';

/** A joint that costs no more than this is left as it is. */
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
function routeRun(router: Router, stops: readonly Stopover[], hops: readonly Hop[]): (DrawnWay | null)[] {
  const ways = hops.map(hop => router.route(hop));
  const canReverse = stops.map(stop => leavesTimeToReverse(minutesBetween(stop.plannedArr, stop.plannedDep)));
  const jointAt = (stop: number, berth: DrawnWay['arrival'] | undefined): Joint | undefined =>
    berth && { berth, canReverse: canReverse[stop] };

  for (let stop = 1; stop < hops.length; stop++) {
    const inbound = ways[stop - 1];
    const outbound = ways[stop];
    if (!inbound || !outbound) continue;
    const jointCost = (a: DrawnWay, b: DrawnWay): number => jointSeconds(jointAt(stop, a.arrival), b.departure);
    if (jointCost(inbound, outbound) <= SEAMLESS_SECONDS) continue;

    const start = jointAt(stop - 1, ways[stop - 2]?.arrival);
    const rerouteInbound = (b: DrawnWay): DrawnWay =>
      router.route(hops[stop - 1], { start, end: jointAt(stop, b.departure) }) ?? inbound;
    const rerouteOutbound = (a: DrawnWay): DrawnWay =>
      router.route(hops[stop], { start: jointAt(stop, a.arrival) }) ?? outbound;
    const cost = ([a, b]: DrawnWay[]): number =>
      jointSeconds(start, a.departure) + a.seconds + jointCost(a, b) + b.seconds;
    const newInbound = rerouteInbound(outbound);
    const newOutbound = rerouteOutbound(inbound);
    const candidates = [
      [inbound, outbound],
      [inbound, newOutbound],
      [newInbound, outbound],
      [newInbound, rerouteOutbound(newInbound)],
      [rerouteInbound(newOutbound), newOutbound],
    ];
    [ways[stop - 1], ways[stop]] = candidates.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  }
  return ways;
}

/** Where two segments meet: on the track if either has any, and as near to the station as can be. */
function meetingPoint(station: Point, inbound?: DrawnWay | null, outbound?: DrawnWay | null): Point {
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
  const ways = routeRun(router, stops, hops);
  const meetings = stations.map((station, i) => meetingPoint(station, ways[i - 1], ways[i]));

  return ways.map((way, i) => {
    const [start, end] = [meetings[i], meetings[i + 1]];
    const points = way ? endingAt(startingAt(way.points, start), end) : [start, end];
    return { fromEva: stops[i].eva, toEva: stops[i + 1].eva, points: toLatLons(points), straight: !way };
  });
}
