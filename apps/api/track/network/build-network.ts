import { indexAt } from '@tjt/core/geo/index-at';
import { pointAt, slicePath } from '@tjt/core/position/path';
import { metresBetween, type Point, turnDegrees } from '../geometry/plane.ts';
import { trackHeading } from '../geometry/polyline.ts';
import type { Line } from './line.ts';
import { findLinks, type Link, type Place } from './links.ts';
import { arcOf, edgeOf, type Network } from './network.ts';

/** Junctions closer together than this are one. */
const SHORTEST_EDGE_METRES = 2;

/** A place where a line is cut into edges. A large network has a million, so each is kept small. */
interface Junction {
  along: number;
  point: Point;
  /** In the direction of the line's points. */
  heading: number;
  /** Null at the line's start. */
  edgeBefore: number | null;
  /** Null at the line's end. */
  edgeAfter: number | null;
  linked: readonly Junction[];
}

/** An arc where it leaves a junction. */
interface Exit {
  arc: number;
  heading: number;
}

const NO_JUNCTIONS: readonly Junction[] = [];

type Edges = Pick<Network, 'x' | 'y' | 'edgeFirstPoint' | 'edgeMetres' | 'edgeKmh' | 'edgeTraits'>;
type Turns = Pick<Network, 'arcFirstTurn' | 'turnArc' | 'turnDegrees' | 'turnGapMetres'>;

/** For each line, its junctions in order from one end to the other. */
function placeJunctions(lines: readonly Line[], links: readonly Link[]): Junction[][] {
  const cuts = lines.map((): number[] => []);
  for (const [, place] of links) cuts[place.line].push(place.along);
  let edge = 0;
  return lines.map(({ path }, line) => {
    const kept = [0];
    for (const along of cuts[line].sort((a, b) => a - b)) {
      if (Math.min(along - kept[kept.length - 1], path.length - along) >= SHORTEST_EDGE_METRES) kept.push(along);
    }
    kept.push(path.length);
    return kept.map((along, index) => ({
      along,
      point: pointAt(path, along),
      heading: trackHeading(path, along),
      edgeBefore: index > 0 ? edge - 1 : null,
      edgeAfter: index < kept.length - 1 ? edge++ : null,
      linked: NO_JUNCTIONS,
    }));
  });
}

function linkJunctions(junctions: Junction[][], links: readonly Link[]): void {
  const distances = junctions.map(ofLine => ofLine.map(({ along }) => along));
  function junctionAt({ line, along }: Place): Junction {
    const step = indexAt(distances[line], along, distances[line].length - 2);
    const before = junctions[line][step];
    const after = junctions[line][step + 1];
    return along - before.along <= after.along - along ? before : after;
  }

  for (const link of links) {
    const a = junctionAt(link[0]);
    const b = junctionAt(link[1]);
    if (a === b || a.linked.includes(b)) continue;
    // Unlike push, concat reserves no spare room.
    a.linked = a.linked.concat(b);
    b.linked = b.linked.concat(a);
  }
}

function findJunctions(lines: readonly Line[]): Junction[][] {
  const links = findLinks(lines);
  const junctions = placeJunctions(lines, links);
  linkJunctions(junctions, links);
  return junctions;
}

function cutEdges(lines: readonly Line[], junctions: Junction[][]): Edges {
  const x: number[] = [];
  const y: number[] = [];
  const count = junctions.reduce((sum, ofLine) => sum + ofLine.length - 1, 0);
  const edgeFirstPoint = new Uint32Array(count + 1);
  const edgeMetres = new Float32Array(count);
  const edgeKmh = new Uint16Array(count);
  const edgeTraits = new Uint8Array(count);

  let edge = 0;
  lines.forEach(({ path, kmh, traits }, line) => {
    for (let i = 1; i < junctions[line].length; i++, edge++) {
      const from = junctions[line][i - 1];
      const to = junctions[line][i];
      for (const point of slicePath(path, from.along, to.along)) {
        x.push(point.x);
        y.push(point.y);
      }
      edgeFirstPoint[edge + 1] = x.length;
      edgeMetres[edge] = to.along - from.along;
      edgeKmh[edge] = kmh;
      edgeTraits[edge] = traits;
    }
  });
  return { x: new Float32Array(x), y: new Float32Array(y), edgeFirstPoint, edgeMetres, edgeKmh, edgeTraits };
}

function exitsFrom({ heading, edgeBefore, edgeAfter }: Junction): Exit[] {
  const exits: Exit[] = [];
  if (edgeBefore !== null) exits.push({ arc: arcOf(edgeBefore, true), heading: heading + 180 });
  if (edgeAfter !== null) exits.push({ arc: arcOf(edgeAfter, false), heading });
  return exits;
}

function listTurns(junctions: Junction[][], arcCount: number): Turns {
  const arcFirstTurn = new Uint32Array(arcCount + 1);
  const arcs: number[] = [];
  const degrees: number[] = [];
  const gaps: number[] = [];

  function addTurnsFrom(arc: number, end: Junction, heading: number): void {
    for (const next of [end, ...end.linked]) {
      const gap = Math.round(metresBetween(end.point, next.point));
      for (const exit of exitsFrom(next)) {
        if (edgeOf(exit.arc) === edgeOf(arc)) continue;
        arcs.push(exit.arc);
        degrees.push(Math.round(turnDegrees(heading, exit.heading)));
        gaps.push(gap);
      }
    }
    arcFirstTurn[arc + 1] = arcs.length;
  }

  for (const ofLine of junctions) {
    for (let i = 1; i < ofLine.length; i++) {
      const from = ofLine[i - 1];
      const to = ofLine[i];
      addTurnsFrom(arcOf(from.edgeAfter!, false), to, to.heading);
      addTurnsFrom(arcOf(from.edgeAfter!, true), from, from.heading + 180);
    }
  }
  return {
    arcFirstTurn,
    turnArc: new Uint32Array(arcs),
    turnDegrees: new Uint8Array(degrees),
    turnGapMetres: new Uint16Array(gaps),
  };
}

/** Numbers the connected parts from 1. */
function labelIslands({ arcFirstTurn, turnArc }: Turns, edgeCount: number): Uint32Array {
  const edgeIsland = new Uint32Array(edgeCount);
  let island = 0;
  for (let seed = 0; seed < edgeCount; seed++) {
    if (edgeIsland[seed] !== 0) continue;
    edgeIsland[seed] = ++island;
    const waiting = [seed];
    for (let edge = waiting.pop(); edge !== undefined; edge = waiting.pop()) {
      for (let turn = arcFirstTurn[arcOf(edge, false)]; turn < arcFirstTurn[arcOf(edge + 1, false)]; turn++) {
        const next = edgeOf(turnArc[turn]);
        if (edgeIsland[next] !== 0) continue;
        edgeIsland[next] = island;
        waiting.push(next);
      }
    }
  }
  return edgeIsland;
}

/** Joins one or more lines into a network. */
export function buildNetwork(lines: readonly Line[]): Network {
  const junctions = findJunctions(lines);
  const edges = cutEdges(lines, junctions);
  const turns = listTurns(junctions, 2 * edges.edgeMetres.length);
  return { ...edges, ...turns, edgeIsland: labelIslands(turns, edges.edgeMetres.length) };
}
