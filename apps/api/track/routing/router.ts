import { LRUCache } from 'lru-cache';
import { metresBetween, type Point } from '../geometry/plane.ts';
import { edgeOf, type Network } from '../network/network.ts';
import { ANY_LINE, CONVENTIONAL_LINES, FULL_SPEED } from './costs.ts';
import { drawWay } from './draw.ts';
import { type Joint, jointSeconds, REVERSAL_SECONDS } from './joint.ts';
import { longestPlausibleMetres } from './plausible.ts';
import {
  confirmsOldLine,
  type Hop,
  isTooSlow,
  latenessSeconds,
  longestOldLineMetres,
  onlyLooksFast,
  suggestsOldLine,
  timeWay,
  topKmh,
} from './schedule.ts';
import { type Query, Search, type Way } from './search.ts';
import { type Berth, type Option, type Station, stationFinder } from './station.ts';

/** About 50 MB, and several times what a national timetable needs. */
const CACHED_POINTS = 1_000_000;
/** What a cached route takes besides its points, in points. */
const ROUTE_OVERHEAD = 20;
const CACHED_STATIONS = 2000;

/** How a route has to fit the ones before and after it. */
export interface Joints {
  start?: Joint;
  end?: Joint;
}

export interface Route {
  departure: Berth;
  arrival: Berth;
  /** Its cost, without that of its joints. */
  seconds: number;
  points: readonly Point[];
}

function jointKey(joint: Joint | undefined): string {
  return joint ? `${joint.berth.arc}:${joint.canReverse}` : '';
}

/** Finds and remembers the route of one hop. */
export class Router {
  private readonly network: Network;
  private readonly search: Search;
  private readonly findStation: (point: Point) => Station;
  private readonly stations = new LRUCache<string, Station>({ max: CACHED_STATIONS });
  private readonly routes = new LRUCache<string, { route: Route | null }>({
    maxSize: CACHED_POINTS,
    sizeCalculation: ({ route }) => ROUTE_OVERHEAD + (route?.points.length ?? 0),
  });

  constructor(network: Network) {
    this.network = network;
    this.search = new Search(network);
    this.findStation = stationFinder(network);
  }

  /** Null where the network has no plausible route. */
  route(hop: Hop, joints: Joints = {}): Route | null {
    const { from, to, minutes } = hop;
    const key = [from.x, from.y, to.x, to.y, minutes, jointKey(joints.start), jointKey(joints.end)].join();
    let cached = this.routes.get(key);
    if (!cached) {
      const way = this.choose(hop, joints);
      cached = { route: way && this.toRoute(way, hop, joints) };
      this.routes.set(key, cached);
    }
    return cached.route;
  }

  private choose(hop: Hop, joints: Joints): Way | null {
    const query: Query = {
      departures: withJoint(this.stationAt(hop.from).departures, joints.start),
      arrivals: withJoint(this.stationAt(hop.to).arrivals, joints.end),
      destination: hop.to,
      pace: { topKmh: topKmh(hop), reluctance: ANY_LINE },
      maxMetres: longestPlausibleMetres(metresBetween(hop.from, hop.to), hop.minutes),
    };
    const natural = this.sharesAnIsland(query) ? this.search.cheapest(query) : null;
    const scheduled = natural && this.alternativeByTimetable(natural, query, hop, joints);
    if (!scheduled) return natural;
    // Costs at different paces cannot be compared, and being the timetable's choice must not count against a way.
    const seconds = natural.seconds + jointsSeconds(scheduled, joints) - jointsSeconds(natural, joints);
    return { ...scheduled, seconds };
  }

  /** Another way, where the scheduled minutes are too few or too many for this one. */
  private alternativeByTimetable(way: Way, query: Query, hop: Hop, joints: Joints): Way | null {
    const timing = timeWay(this.network, way);
    if (isTooSlow(timing, hop)) return this.search.cheapest({ ...query, pace: FULL_SPEED });
    if (!suggestsOldLine(timing, hop)) return null;
    const old = this.search.cheapest({
      ...query,
      pace: { ...query.pace, reluctance: CONVENTIONAL_LINES },
      maxMetres: Math.min(query.maxMetres, longestOldLineMetres(timing, hop)),
    });
    if (!old || !confirmsOldLine(timeWay(this.network, old), timing, hop)) return null;
    // A straight line may be the old one itself, which is likelier than a detour that takes a reversal as well.
    const takesReversal = jointsSeconds(old, joints) - jointsSeconds(way, joints) >= REVERSAL_SECONDS / 2;
    return takesReversal && onlyLooksFast(timing) ? null : old;
  }

  private stationAt(point: Point): Station {
    const key = `${point.x},${point.y}`;
    const station = this.stations.get(key) ?? this.findStation(point);
    this.stations.set(key, station);
    return station;
  }

  private sharesAnIsland({ departures, arrivals }: Query): boolean {
    const islandOf = ({ berth }: Option): number => this.network.edgeIsland[edgeOf(berth.arc)];
    const islands = new Set(departures.map(islandOf));
    return arrivals.some(option => islands.has(islandOf(option)));
  }

  private toRoute(way: Way, hop: Hop, joints: Joints): Route {
    const { departure, arrival } = way;
    const seconds = way.seconds - jointsSeconds(way, joints) + latenessSeconds(timeWay(this.network, way), hop);
    return { departure, arrival, seconds, points: drawWay(this.network, way) };
  }
}

function withJoint(options: Option[], joint: Joint | undefined): Option[] {
  return joint
    ? options.map(({ berth, seconds }) => ({ berth, seconds: seconds + jointSeconds(joint, berth) }))
    : options;
}

function jointsSeconds({ departure, arrival }: Way, { start, end }: Joints): number {
  return jointSeconds(start, departure) + jointSeconds(end, arrival);
}
