import Flatbush from 'flatbush';
import { boxAround, type Point } from '../geometry/plane.ts';
import { Polyline } from '../geometry/polyline.ts';
import { arcOf, arcPoints, type Network } from '../network/network.ts';

/** A station further than this from all track is not on the network. */
export const FURTHEST_BERTH_METRES = 1500;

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

/** Gives a station two berths on every edge in reach, nearest first: its levels and wings share one coordinate. */
export function berthFinder(network: Network): (station: Point) => Berth[] {
  const index = indexEdges(network);

  function berthsOn(edge: number, station: Point): Berth[] {
    const path = new Polyline(arcPoints(network, arcOf(edge, false)));
    const { along, offset } = path.project(station);
    if (offset > FURTHEST_BERTH_METRES) return [];
    const point = path.pointAt(along);
    const heading = path.headingAt(along);
    return [
      { arc: arcOf(edge, false), along, point, heading, offset },
      { arc: arcOf(edge, true), along: path.metres - along, point, heading: heading + 180, offset },
    ];
  }

  return station =>
    index
      .search(...boxAround(station, FURTHEST_BERTH_METRES))
      .flatMap(edge => berthsOn(edge, station))
      .sort((a, b) => a.offset - b.offset);
}
