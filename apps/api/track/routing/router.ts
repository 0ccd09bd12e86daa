import { LRUCache } from 'lru-cache';
import { metresBetween, type Point } from '../geometry/plane.ts';
import { TRAIT } from '../network/line.ts';
import { edgeOf, type Network } from '../network/network.ts';
import { type Berth, berthFinder } from './berths.ts';
import { ANY_LINE, CONVENTIONAL_LINES, offsetSeconds, type Pace, secondsPerMetre } from './costs.ts';
import { drawWay } from './draw.ts';
import { type Joint, jointSeconds } from './joint.ts';
import { longestPlausibleMetres } from './plausible.ts';
import { type Option, type Query, Search, type Way } from './search.ts';

/** A station's platforms lie within this distance of the nearest track. Only if none leads anywhere are others tried. */
const STATION_WIDTH_METRES = 350;
/** A train's top speed, from its average in a straight line. */
const TOP_SPEED_FACTOR = 1.6;
const SLOWEST_TOP_KMH = 120;
const FASTEST_TOP_KMH = 300;
const UNSCHEDULED_TOP_KMH = 200;
const CACHED_POINTS = 1_000_000;
const CACHED_STATIONS = 2000;

/** The stretch from one stop to the next. */
export interface Hop {
  from: Point;
  to: Point;
  /** By the timetable; null where it does not say. */
  minutes: number | null;
}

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
  pace: Pace;
  points: readonly Point[];
}

function topKmh({ from, to, minutes }: Hop): number {
  if (minutes === null) return UNSCHEDULED_TOP_KMH;
  const average = metresBetween(from, to) / 1000 / (minutes / 60);
  return Math.min(FASTEST_TOP_KMH, Math.max(SLOWEST_TOP_KMH, TOP_SPEED_FACTOR * average));
}

function jointKey(joint: Joint | undefined): string {
  return joint ? `${joint.berth.arc}:${joint.canReverse}` : '';
}

/** Finds and remembers the route of one hop. */
export class Router {
  private readonly network: Network;
  private readonly search: Search;
  private readonly findBerths: (station: Point) => Berth[];
  private readonly berths = new LRUCache<string, Berth[]>({ max: CACHED_STATIONS });
  private readonly routes = new LRUCache<string, { route: Route | null }>({
    maxSize: CACHED_POINTS,
    sizeCalculation: ({ route }) => 20 + (route?.points.length ?? 0),
  });

  constructor(network: Network) {
    this.network = network;
    this.search = new Search(network);
    this.findBerths = berthFinder(network);
  }

  /** Null where the network has no plausible route. */
  route(hop: Hop, joints: Joints = {}): Route | null {
    const { from, to, minutes } = hop;
    const key = [from.x, from.y, to.x, to.y, minutes, jointKey(joints.start), jointKey(joints.end)].join();
    let cached = this.routes.get(key);
    if (!cached) {
      cached = { route: joints.start || joints.end ? this.refit(hop, joints) : this.choose(hop) };
      this.routes.set(key, cached);
    }
    return cached.route;
  }

  private choose(hop: Hop): Route | null {
    const pace = { topKmh: topKmh(hop), reluctance: ANY_LINE };
    const fastest = this.cheapest(hop, pace, {});
    if (!fastest) return null;
    if (this.isTooFast(fastest, hop)) {
      const slowPace = { ...pace, reluctance: CONVENTIONAL_LINES };
      const slower = this.cheapest(hop, slowPace, {});
      if (slower && this.fitsBetter(slower, fastest, hop)) return this.toRoute(slower, slowPace, {});
    }
    return this.toRoute(fastest, pace, {});
  }

  /** Keeps the pace that the timetable chose, so that the costs of the two routes can be compared. */
  private refit(hop: Hop, joints: Joints): Route | null {
    const pace = this.route(hop)?.pace;
    const way = pace && this.cheapest(hop, pace, joints);
    return way ? this.toRoute(way, pace, joints) : null;
  }

  minutesOn({ arcs, metres }: Way): number {
    const { edgeMetres, edgeKmh } = this.network;
    let s = 0,
      m = 0;
    for (const arc of arcs) {
      s += edgeMetres[edgeOf(arc)] * secondsPerMetre(edgeKmh[edgeOf(arc)]);
      m += edgeMetres[edgeOf(arc)];
    }
    return (s / 60) * (metres / m) * 1.1 + 3;
  }

  private isTooFast(way: Way, { minutes }: Hop): boolean {
    const { edgeMetres, edgeTraits } = this.network;
    const fast = way.arcs.reduce(
      (sum, arc) => sum + (edgeTraits[edgeOf(arc)] & TRAIT.highSpeed ? edgeMetres[edgeOf(arc)] : 0),
      0
    );
    return minutes !== null && fast > 15_000 && minutes > 1.25 * this.minutesOn(way);
  }

  private fitsBetter(slower: Way, fastest: Way, { minutes }: Hop): boolean {
    const misfit = (way: Way): number => Math.abs(this.minutesOn(way) - minutes!);
    return misfit(slower) < misfit(fastest) && this.minutesOn(slower) < minutes! * 1.05;
  }

  private cheapest(hop: Hop, pace: Pace, joints: Joints): Way | null {
    const maxMetres = longestPlausibleMetres(metresBetween(hop.from, hop.to), hop.minutes);
    for (const width of [STATION_WIDTH_METRES, Infinity]) {
      const departures = this.optionsAt(hop.from, width, joints.start);
      const arrivals = this.optionsAt(hop.to, width, joints.end);
      const query: Query = { departures, arrivals, destination: hop.to, pace, maxMetres };
      const way = this.sharesAnIsland(query) ? this.search.cheapest(query) : null;
      if (way) return way;
    }
    return null;
  }

  private optionsAt(station: Point, width: number, joint: Joint | undefined): Option[] {
    const key = `${station.x},${station.y}`;
    const berths = this.berths.get(key) ?? this.findBerths(station);
    this.berths.set(key, berths);
    return berths
      .filter(berth => berth.offset <= berths[0].offset + width)
      .map(berth => ({ berth, seconds: offsetSeconds(berth.offset) + jointSeconds(joint, berth) }));
  }

  private sharesAnIsland({ departures, arrivals }: Query): boolean {
    const islandOf = ({ berth }: Option): number => this.network.edgeIsland[edgeOf(berth.arc)];
    const islands = new Set(departures.map(islandOf));
    return arrivals.some(option => islands.has(islandOf(option)));
  }

  private toRoute(way: Way, pace: Pace, { start, end }: Joints): Route {
    const { departure, arrival } = way;
    const seconds = way.seconds - jointSeconds(start, departure) - jointSeconds(end, arrival);
    return { departure, arrival, seconds, pace, points: drawWay(this.network, way) };
  }
}
