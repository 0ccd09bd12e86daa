import FlatQueue from 'flatqueue';
import { type Point, unitsPerMetre } from '../geometry/plane.ts';
import { edgeOf, type Network } from '../network/network.ts';
import { type Pace, secondsPerMetre } from './costs.ts';
import { type Graph, toGraph } from './graph.ts';
import type { Berth, BerthCost } from './berths.ts';

export interface Query {
  departures: BerthCost[];
  arrivals: BerthCost[];
  destination: Point;
  pace: Pace;
  /** The search does not follow a way that could only end up longer. */
  maxMetres: number;
}

export interface Way {
  departure: Berth;
  arrival: Berth;
  /** From the departure's arc to the arrival's. */
  arcs: number[];
  metres: number;
  seconds: number;
}

/** A query as the innermost loop needs it. */
interface Goal {
  x: number;
  y: number;
  metresPerUnit: number;
  /** No line is faster. */
  secondsPerMetre: number;
  maxMetres: number;
  mayReverse: boolean;
}

/** A* over arcs rather than junctions, so that a turn can have a cost. Its tables are reused by every search. */
export class Search {
  private readonly network: Network;
  private readonly graph: Graph;
  private readonly queue: FlatQueue<number>;
  // The best way found to the start of each arc.
  private readonly seconds: Float64Array;
  private readonly metres: Float32Array;
  /** The arc before it; or, at the start of a way, the bitwise complement of the departure's index. */
  private readonly previous: Int32Array;
  // These hold the number of the search that last marked the arc, which saves clearing them.
  private readonly reachedIn: Uint32Array;
  private readonly settledIn: Uint32Array;
  private readonly arrivalIn: Uint32Array;
  private round = 0;

  constructor(network: Network) {
    const arcCount = 2 * network.edgeMetres.length;
    this.network = network;
    this.graph = toGraph(network);
    // A turn is queued at most twice: from a departure, and when its arc is settled.
    this.queue = new FlatQueue(2 * network.turnArc.length);
    this.seconds = new Float64Array(arcCount);
    this.metres = new Float32Array(arcCount);
    this.previous = new Int32Array(arcCount);
    this.reachedIn = new Uint32Array(arcCount);
    this.settledIn = new Uint32Array(arcCount);
    this.arrivalIn = new Uint32Array(arcCount);
  }

  /** A way that reverses between its ends is the last resort. */
  cheapest(query: Query): Way | null {
    const {
      destination: { x, y },
      pace,
      maxMetres,
    } = query;
    const goal = {
      x,
      y,
      metresPerUnit: 1 / unitsPerMetre(y),
      secondsPerMetre: secondsPerMetre(pace.topKmh),
      maxMetres,
      mayReverse: false,
    };
    return this.explore(query, goal) ?? this.explore(query, { ...goal, mayReverse: true });
  }

  private explore(query: Query, goal: Goal): Way | null {
    const { queue, network } = this;
    const round = ++this.round;
    const arrivals = new Map(query.arrivals.map(option => [option.berth.arc, option]));
    for (const arc of arrivals.keys()) this.arrivalIn[arc] = round;
    queue.clear();

    let best: Way | null = null;
    for (const [index, { berth, seconds }] of query.departures.entries()) {
      const rate = this.rate(berth.arc, query.pace);
      const rest = network.edgeMetres[edgeOf(berth.arc)] - berth.along;
      this.turnFrom(berth.arc, ~index, seconds + rest * rate, rest, goal);

      const arrival = arrivals.get(berth.arc);
      if (!arrival || arrival.berth.along <= berth.along) continue;
      const metres = arrival.berth.along - berth.along;
      const total = seconds + metres * rate + arrival.seconds;
      if (metres > query.maxMetres || (best && best.seconds <= total)) continue;
      best = { departure: berth, arrival: arrival.berth, arcs: [berth.arc], metres, seconds: total };
    }

    while (queue.length > 0 && queue.peekValue()! < (best?.seconds ?? Infinity)) {
      const arc = queue.pop()!;
      if (this.settledIn[arc] === round) continue;
      this.settledIn[arc] = round;
      const rate = this.rate(arc, query.pace);
      if (this.arrivalIn[arc] === round) {
        const { berth, seconds } = arrivals.get(arc)!;
        const total = this.seconds[arc] + berth.along * rate + seconds;
        const isInReach = this.metres[arc] + berth.along <= query.maxMetres;
        if (isInReach && total < (best?.seconds ?? Infinity)) best = this.wayTo(berth, total, query);
      }
      const length = network.edgeMetres[edgeOf(arc)];
      this.turnFrom(arc, arc, this.seconds[arc] + length * rate, this.metres[arc] + length, goal);
    }
    return best;
  }

  /** Seconds per metre. */
  private rate(arc: number, { topKmh, timeFactors }: Pace): number {
    const edge = edgeOf(arc);
    return secondsPerMetre(Math.min(this.network.edgeKmh[edge], topKmh)) * timeFactors[this.network.edgeTraits[edge]];
  }

  /** Queues every arc that follows `arc`, whose end was reached with these seconds and metres. */
  private turnFrom(arc: number, previous: number, seconds: number, metres: number, goal: Goal): void {
    const { graph, round } = this;
    const end = goal.mayReverse ? graph.firstTurn[arc + 1] : graph.firstReversal[arc];
    for (let turn = graph.firstTurn[arc]; turn < end; turn++) {
      const next = graph.turnArc[turn];
      const nextSeconds = seconds + graph.turnCost[turn];
      const isReached = this.reachedIn[next] === round;
      if (isReached && (this.seconds[next] <= nextSeconds || this.settledIn[next] === round)) continue;

      const dx = graph.startX[next] - goal.x;
      const dy = graph.startY[next] - goal.y;
      const toGo = (Math.sqrt(dx * dx + dy * dy) * (graph.metresPerUnit[next] + goal.metresPerUnit)) / 2;
      const nextMetres = metres + graph.turnGapMetres[turn];
      if (nextMetres + toGo > goal.maxMetres) continue;
      this.reachedIn[next] = round;
      this.seconds[next] = nextSeconds;
      this.metres[next] = nextMetres;
      this.previous[next] = previous;
      this.queue.push(next, nextSeconds + toGo * goal.secondsPerMetre);
    }
  }

  private wayTo(arrival: Berth, seconds: number, { departures }: Query): Way {
    const arcs: number[] = [];
    let arc = arrival.arc;
    for (; arc >= 0; arc = this.previous[arc]) arcs.push(arc);
    const departure = departures[~arc].berth;
    arcs.push(departure.arc);
    return { departure, arrival, arcs: arcs.reverse(), metres: this.metres[arrival.arc] + arrival.along, seconds };
  }
}
