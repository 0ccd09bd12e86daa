import type { Point } from '../geometry/plane.ts';

/**
 * A routable network, as columns.
 *
 * An edge is a piece of a line from one junction to the next. An arc is an edge in one direction: arc `2 * edge` runs
 * with its points and `2 * edge + 1` against them. A turn leads from the end of one arc to the start of another.
 */
export interface Network {
  x: Float32Array;
  y: Float32Array;
  /** An edge's points run from its entry here up to the next edge's. */
  edgeFirstPoint: Uint32Array;
  edgeMetres: Float32Array;
  edgeKmh: Uint16Array;
  edgeTraits: Uint8Array;
  /** The number of the connected part that the edge lies in. */
  edgeIsland: Uint32Array;
  /** An arc's turns run from its entry here up to the next arc's. */
  arcFirstTurn: Uint32Array;
  turnArc: Uint32Array;
  turnDegrees: Uint8Array;
  /** The distance from the one arc's end to the other's start. */
  turnGapMetres: Uint16Array;
}

export function edgeOf(arc: number): number {
  return arc >> 1;
}

export function isBackward(arc: number): boolean {
  return (arc & 1) === 1;
}

export function arcOf(edge: number, backward: boolean): number {
  return 2 * edge + Number(backward);
}

/** The index of the point at which an arc starts. */
export function arcStart({ edgeFirstPoint }: Network, arc: number): number {
  return isBackward(arc) ? edgeFirstPoint[edgeOf(arc) + 1] - 1 : edgeFirstPoint[edgeOf(arc)];
}

export function arcPoints({ x, y, edgeFirstPoint }: Network, arc: number): Point[] {
  const points: Point[] = [];
  const edge = edgeOf(arc);
  for (let i = edgeFirstPoint[edge]; i < edgeFirstPoint[edge + 1]; i++) points.push({ x: x[i], y: y[i] });
  return isBackward(arc) ? points.reverse() : points;
}

/** The length of each connected part, the longest first. */
export function islandMetres({ edgeMetres, edgeIsland }: Network): number[] {
  const islands = Map.groupBy(edgeMetres, (_, edge) => edgeIsland[edge]);
  return [...islands.values()].map(edges => edges.reduce((sum, metres) => sum + metres)).sort((a, b) => b - a);
}
