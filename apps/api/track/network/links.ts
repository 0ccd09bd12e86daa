import { nearestOnStep, pointAt } from '@tjt/core/position/path';
import Flatbush from 'flatbush';
import { boxAround, heading, type Point, toRoundedLatLon, turnDegrees } from '../geometry/plane.ts';
import { trackHeading } from '../geometry/polyline.ts';
import type { Line } from './line.ts';

/** Junctions lie in the middle of lines, and sources draw them only roughly. Lines that merely cross are bridges. */
export const JUNCTION_METRES = 30;
/** How far a line that leads nowhere is extended to meet another: sources seldom agree where they meet. */
const GAP_METRES = 400;
const TOUCHING_METRES = 3;
const PARALLEL_DEGREES = 20;
export const ONWARD_DEGREES = 45;
/** A line can end on itself, as a loop does, but not this close to that end. */
const SHORTEST_LOOP_METRES = 1000;

/** The widest real yard has a few dozen tracks within reach of an end. Work and memory grow with the square. */
const MAX_STEPS_IN_REACH = 5000;
const MAX_LINKS_PER_END = 16;

/** More lines lie in one place than any railway has. */
export class TooDenseError extends Error {}

/** A place on the line with this index. */
export interface Place {
  line: number;
  along: number;
}

/** Where a train can pass from the end of one line to another line, or back. */
export type Link = [Place, Place];

interface LineEnd extends Place {
  point: Point;
  outward: number;
}

interface Neighbour extends Place {
  /** Metres from the end whose neighbour it is. */
  offset: number;
}

/** Finds, for each line within reach of an end, its nearest place. */
function neighbourFinder(lines: readonly Line[]): (end: LineEnd, metres: number) => Neighbour[] {
  const stepCount = lines.reduce((count, { path }) => count + path.points.length - 1, 0);
  const index = new Flatbush(stepCount);
  const lineOf = new Uint32Array(stepCount);
  const firstStepOf = new Uint32Array(lines.length);
  let id = 0;
  lines.forEach(({ path: { points } }, line) => {
    firstStepOf[line] = id;
    for (let i = 1; i < points.length; i++) {
      const a = points[i - 1];
      const b = points[i];
      index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
      lineOf[id++] = line;
    }
  });
  index.finish();

  return (end, metres) => {
    const nearest = new Map<number, Neighbour>();
    const steps = index.search(...boxAround(end.point, metres));
    if (steps.length > MAX_STEPS_IN_REACH) {
      const place = toRoundedLatLon(end.point).join(', ');
      throw new TooDenseError(`more than ${MAX_STEPS_IN_REACH} pieces of line lie within ${metres} m of ${place}`);
    }
    for (const step of steps) {
      const line = lineOf[step];
      const { distance: along, offset } = nearestOnStep(lines[line].path, step - firstStepOf[line], end.point);
      if (line === end.line && Math.abs(along - end.along) < SHORTEST_LOOP_METRES) continue;
      if (offset <= (nearest.get(line)?.offset ?? metres)) nearest.set(line, { line, along, offset });
    }
    return [...nearest.values()];
  };
}

function endsOf({ path }: Line, line: number): LineEnd[] {
  return [
    { line, along: 0, point: pointAt(path, 0), outward: trackHeading(path, 0) + 180 },
    { line, along: path.length, point: pointAt(path, path.length), outward: trackHeading(path, path.length) },
  ];
}

export function findLinks(lines: readonly Line[]): Link[] {
  const neighboursOf = neighbourFinder(lines);

  /** The least turn with which a train leaving by `end` can travel on along the neighbour. */
  function onwardTurn(end: LineEnd, { line, along }: Neighbour): number {
    const { path } = lines[line];
    const turn = turnDegrees(end.outward, trackHeading(path, along));
    return Math.min(along < path.length - 1 ? turn : 180, along > 1 ? 180 - turn : 180);
  }

  function isParallel(end: LineEnd, { line, along }: Neighbour): boolean {
    const turn = turnDegrees(end.outward, trackHeading(lines[line].path, along));
    return Math.min(turn, 180 - turn) <= PARALLEL_DEGREES;
  }

  function isAhead(end: LineEnd, { line, along }: Neighbour): boolean {
    return turnDegrees(end.outward, heading(end.point, pointAt(lines[line].path, along))) <= 120;
  }

  function partnersOf(end: LineEnd): Neighbour[] {
    const near = neighboursOf(end, JUNCTION_METRES);
    const onward = near.filter(other => onwardTurn(end, other) <= ONWARD_DEGREES);
    // An end that touches its continuation is only a cut in a longer line. On a bridge it must not join the line below.
    if (onward.some(other => other.offset <= TOUCHING_METRES)) {
      return near.filter(other => other.offset <= TOUCHING_METRES || isParallel(end, other));
    }
    if (onward.length > 0) return near;
    return neighboursOf(end, GAP_METRES).filter(
      other => other.offset <= JUNCTION_METRES || (isAhead(end, other) && onwardTurn(end, other) <= 90)
    );
  }

  return lines.flatMap(endsOf).flatMap(end =>
    partnersOf(end)
      .sort((a, b) => a.offset - b.offset)
      .slice(0, MAX_LINKS_PER_END)
      .map((other): Link => [end, other])
  );
}
