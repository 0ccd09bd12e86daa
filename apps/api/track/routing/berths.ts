import { nearestOnPath, pointAt } from '@tjt/core/position/path';
import Flatbush from 'flatbush';
import { boxAround, type Point, turnDegrees } from '../geometry/plane.ts';
import { measureOnPlane, trackHeading } from '../geometry/polyline.ts';
import { JUNCTION_METRES, ONWARD_DEGREES } from '../network/links.ts';
import { arcOf, arcPoints, edgeOf, type Network } from '../network/network.ts';

/** A station further than this from all track is not on the network. */
const FURTHEST_BERTH_METRES = 1500;
/** A station's platforms lie within this distance of its coordinate, if that is accurate. */
const STATION_WIDTH_METRES = 600;
/** For each metre between berth and station. It outweighs the running time saved, or trains would stop short. */
const SECONDS_PER_METRE_OFF = 0.25;
/** A station is a terminus if this many lines end this near to it. */
const TERMINUS = { lines: 2, metres: 300 };
/** Track that goes on past a terminus's buffers is a suburban tunnel, though few sources say so. */
const PAST_BUFFERS_SECONDS = 600;

/** Where a train can stand at a station, facing one way. */
export interface Berth {
  arc: number;
  /** From the start of the arc. */
  along: number;
  point: Point;
  heading: number;
  /** From the station's coordinate. */
  offset: number;
}

/** A berth at which a way may start or end, and the cost of using it. */
export interface BerthCost {
  berth: Berth;
  seconds: number;
}

export interface StationBerths {
  departures: BerthCost[];
  arrivals: BerthCost[];
}

function indexEdges({ x, y, edgeFirstPoint, edgeMetres }: Network): Flatbush {
  const index = new Flatbush(edgeMetres.length);
  for (let edge = 0; edge < edgeMetres.length; edge++) {
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let i = edgeFirstPoint[edge]; i < edgeFirstPoint[edge + 1]; i++) {
      minX = Math.min(minX, x[i]);
      minY = Math.min(minY, y[i]);
      maxX = Math.max(maxX, x[i]);
      maxY = Math.max(maxY, y[i]);
    }
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return index;
}

/** One berth in each direction, where the edge comes nearest to the station. */
function berthsOn(network: Network, edge: number, station: Point, reachMetres: number): Berth[] {
  const path = measureOnPlane(arcPoints(network, arcOf(edge, false)));
  const { distance: along, offset } = nearestOnPath(path, station);
  if (offset > reachMetres) return [];
  const point = pointAt(path, along);
  const heading = trackHeading(path, along);
  return [
    { arc: arcOf(edge, false), along, point, heading, offset },
    { arc: arcOf(edge, true), along: path.length - along, point, heading: heading + 180, offset },
  ];
}

function facesBuffers(network: Network, { arc, along, offset }: Berth): boolean {
  if (offset + network.edgeMetres[edgeOf(arc)] - along > TERMINUS.metres) return false;
  for (let turn = network.arcFirstTurn[arc]; turn < network.arcFirstTurn[arc + 1]; turn++) {
    if (network.turnDegrees[turn] <= ONWARD_DEGREES && network.turnGapMetres[turn] <= JUNCTION_METRES) return false;
  }
  return true;
}

function withCosts(network: Network, berths: Berth[]): StationBerths {
  const buffers = berths.filter(berth => facesBuffers(network, berth));
  const isPastBuffers = (heading: number): boolean =>
    buffers.filter(buffer => turnDegrees(buffer.heading, heading) < 90).length >= TERMINUS.lines;
  const withCost = (berth: Berth, outward: number): BerthCost => ({
    berth,
    seconds: SECONDS_PER_METRE_OFF * berth.offset + (isPastBuffers(outward) ? PAST_BUFFERS_SECONDS : 0),
  });
  return {
    departures: berths.map(berth => withCost(berth, berth.heading)),
    arrivals: berths.map(berth => withCost(berth, berth.heading + 180)),
  };
}

/** Attaches a station to every edge in reach, since its levels and wings share one coordinate. */
export function berthFinder(network: Network): (point: Point) => StationBerths {
  const index = indexEdges(network);
  const berthsWithin = (point: Point, metres: number): Berth[] =>
    index.search(...boxAround(point, metres)).flatMap(edge => berthsOn(network, edge, point, metres));

  return point => {
    const close = berthsWithin(point, STATION_WIDTH_METRES);
    return withCosts(network, close.length > 0 ? close : berthsWithin(point, FURTHEST_BERTH_METRES));
  };
}
