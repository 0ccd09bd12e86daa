import Flatbush from 'flatbush';
import { boxAround, type Point, turnDegrees } from '../geometry/plane.ts';
import { Polyline } from '../geometry/polyline.ts';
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

/** A berth that a route may start or end at, and what that costs. */
export interface Option {
  berth: Berth;
  seconds: number;
}

export interface Station {
  departures: Option[];
  arrivals: Option[];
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
  const path = new Polyline(arcPoints(network, arcOf(edge, false)));
  const { along, offset } = path.project(station);
  if (offset > reachMetres) return [];
  const point = path.pointAt(along);
  const heading = path.headingAt(along);
  return [
    { arc: arcOf(edge, false), along, point, heading, offset },
    { arc: arcOf(edge, true), along: path.metres - along, point, heading: heading + 180, offset },
  ];
}

function facesBuffers(network: Network, { arc, along, offset }: Berth): boolean {
  if (offset + network.edgeMetres[edgeOf(arc)] - along > TERMINUS.metres) return false;
  for (let turn = network.arcFirstTurn[arc]; turn < network.arcFirstTurn[arc + 1]; turn++) {
    if (network.turnDegrees[turn] <= ONWARD_DEGREES && network.turnGapMetres[turn] <= JUNCTION_METRES) return false;
  }
  return true;
}

function toStation(network: Network, berths: Berth[]): Station {
  const buffers = berths.filter(berth => facesBuffers(network, berth));
  const isPastBuffers = (heading: number): boolean =>
    buffers.filter(buffer => turnDegrees(buffer.heading, heading) < 90).length >= TERMINUS.lines;
  const option = (berth: Berth, outward: number): Option => ({
    berth,
    seconds: SECONDS_PER_METRE_OFF * berth.offset + (isPastBuffers(outward) ? PAST_BUFFERS_SECONDS : 0),
  });
  return {
    departures: berths.map(berth => option(berth, berth.heading)),
    arrivals: berths.map(berth => option(berth, berth.heading + 180)),
  };
}

/** Attaches a station to every edge in reach, since its levels and wings share one coordinate. */
export function stationFinder(network: Network): (point: Point) => Station {
  const index = indexEdges(network);
  const berthsWithin = (point: Point, metres: number): Berth[] =>
    index.search(...boxAround(point, metres)).flatMap(edge => berthsOn(network, edge, point, metres));

  return point => {
    const close = berthsWithin(point, STATION_WIDTH_METRES);
    return toStation(network, close.length > 0 ? close : berthsWithin(point, FURTHEST_BERTH_METRES));
  };
}
