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
  reliesOnGuessedSpeeds,
  suggestsOldLine,
  timeWay,
  topKmh,
} from './schedule.ts';
import { type Query, Search, type Way } from './search.ts';
import { type Berth, type BerthCost, type StationBerths, berthFinder } from './berths.ts';

/** About 50 MB, and several times what a national timetable needs. */
const CACHED_POINTS = 1_000_000;
/** The memory of a cached way without its points, counted in points. */
const WAY_OVERHEAD = 20;
const CACHED_STATIONS = 2000;

/** How a hop's way has to fit the ones before and after it. */
export interface Joints {
  start?: Joint;
  end?: Joint;
}

export interface DrawnWay {
  departure: Berth;
  arrival: Berth;
  /** Its cost, without that of its joints. */
  seconds: number;
  points: readonly Point[];
}

function jointKey(joint: Joint | undefined): string {
  return joint ? `${joint.berth.arc}:${joint.canReverse}` : '';
}

/** Finds and remembers the way of one hop. */
export class Router {
  private readonly network: Network;
  private readonly search: Search;
  private readonly findBerths: (point: Point) => StationBerths;
  private readonly stations = new LRUCache<string, StationBerths>({ max: CACHED_STATIONS });
  private readonly ways = new LRUCache<string, { drawn: DrawnWay | null }>({
    maxSize: CACHED_POINTS,
    sizeCalculation: ({ drawn }) => WAY_OVERHEAD + (drawn?.points.length ?? 0),
  });

  constructor(network: Network) {
    this.network = network;
    this.search = new Search(network);
    this.findBerths = berthFinder(network);
  }

  /** Null where the network has no plausible way. */
  route(hop: Hop, joints: Joints = {}): DrawnWay | null {
    const { from, to, minutes } = hop;
    const key = [from.x, from.y, to.x, to.y, minutes, jointKey(joints.start), jointKey(joints.end)].join();
    let cached = this.ways.get(key);
    if (!cached) {
      const way = this.choose(hop, joints);
      cached = { drawn: way && this.draw(way, hop, joints) };
      this.ways.set(key, cached);
    }
    return cached.drawn;
  }

  private choose(hop: Hop, joints: Joints): Way | null {
    const query: Query = {
      departures: withJoint(this.berthsAt(hop.from).departures, joints.start),
      arrivals: withJoint(this.berthsAt(hop.to).arrivals, joints.end),
      destination: hop.to,
      pace: { topKmh: topKmh(hop), timeFactors: ANY_LINE },
      maxMetres: longestPlausibleMetres(metresBetween(hop.from, hop.to), hop.minutes),
    };
    const cheapest = this.sharesAnIsland(query) ? this.search.cheapest(query) : null;
    const scheduled = cheapest && this.alternativeByTimetable(cheapest, query, hop, joints);
    if (!scheduled) return cheapest;
    // The alternative was found with other weights, so its cost is not comparable. It takes over the first way's.
    const seconds = cheapest.seconds + jointsSeconds(scheduled, joints) - jointsSeconds(cheapest, joints);
    return { ...scheduled, seconds };
  }

  /** Another way, where the scheduled minutes are too few or too many for this one. */
  private alternativeByTimetable(way: Way, query: Query, hop: Hop, joints: Joints): Way | null {
    const timing = timeWay(this.network, way);
    if (isTooSlow(timing, hop)) return this.search.cheapest({ ...query, pace: FULL_SPEED });
    if (!suggestsOldLine(timing, hop)) return null;
    const old = this.search.cheapest({
      ...query,
      pace: { ...query.pace, timeFactors: CONVENTIONAL_LINES },
      maxMetres: Math.min(query.maxMetres, longestOldLineMetres(timing, hop)),
    });
    if (!old || !confirmsOldLine(timeWay(this.network, old), timing, hop)) return null;
    // A line whose speed is guessed may itself be the old line. That is likelier than a detour with a reversal.
    const takesReversal = jointsSeconds(old, joints) - jointsSeconds(way, joints) >= REVERSAL_SECONDS / 2;
    return takesReversal && reliesOnGuessedSpeeds(timing) ? null : old;
  }

  private berthsAt(point: Point): StationBerths {
    const key = `${point.x},${point.y}`;
    const station = this.stations.get(key) ?? this.findBerths(point);
    this.stations.set(key, station);
    return station;
  }

  private sharesAnIsland({ departures, arrivals }: Query): boolean {
    const islandOf = ({ berth }: BerthCost): number => this.network.edgeIsland[edgeOf(berth.arc)];
    const islands = new Set(departures.map(islandOf));
    return arrivals.some(option => islands.has(islandOf(option)));
  }

  private draw(way: Way, hop: Hop, joints: Joints): DrawnWay {
    const { departure, arrival } = way;
    const seconds = way.seconds - jointsSeconds(way, joints) + latenessSeconds(timeWay(this.network, way), hop);
    return { departure, arrival, seconds, points: drawWay(this.network, way) };
  }
}

function withJoint(options: BerthCost[], joint: Joint | undefined): BerthCost[] {
  return joint
    ? options.map(({ berth, seconds }) => ({ berth, seconds: seconds + jointSeconds(joint, berth) }))
    : options;
}

function jointsSeconds({ departure, arrival }: Way, { start, end }: Joints): number {
  return jointSeconds(start, departure) + jointSeconds(end, arrival);
}
