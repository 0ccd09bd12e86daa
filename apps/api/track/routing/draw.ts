import { slicePath } from '@tjt/core/position/path';
import { cornerDegrees, metresBetween, type Point, pointBetween } from '../geometry/plane.ts';
import { measureOnPlane, simplified } from '../geometry/polyline.ts';
import { arcPoints, type Network } from '../network/network.ts';
import type { Way } from './search.ts';

const TOLERANCE_METRES = 5;
/** A gap this small disappears when the line is simplified. */
const SEAMLESS_METRES = 2;
const CROSSOVER_DEGREES = 15;
/** A crossover leaves the track at most this many times the width of its gap before the gap. */
const CROSSOVER_GAPS = 5;
/** Corners that no track has: sharper than these degrees, with a side shorter than these metres. */
const SPUR = { degrees: 110, metres: 500 };
const JOG = { degrees: 60, metres: 40 };

/**
 * Makes a path end at a place beside or behind its end. It leaves its track early enough to get there at a shallow
 * angle, as over a set of points, instead of running to its end and stepping sideways.
 */
function steerTo(path: Point[], target: Point): void {
  const gap = metresBetween(path[path.length - 1], target);
  let budget = gap * CROSSOVER_GAPS;
  if (gap <= SEAMLESS_METRES && path.length > 1) path.pop();
  while (gap > SEAMLESS_METRES && budget > 0 && path.length > 1) {
    const end = path[path.length - 1];
    const before = path[path.length - 2];
    const length = metresBetween(before, end);
    const isShallow = cornerDegrees(before, end, target) <= CROSSOVER_DEGREES;
    if (isShallow && length > SEAMLESS_METRES) break;
    const stride = Math.min(length, gap / 2);
    if (stride === length) path.pop();
    else path[path.length - 1] = pointBetween(end, before, stride / length);
    budget -= stride;
  }
  path.push(target);
}

export function endingAt(path: readonly Point[], target: Point): Point[] {
  const steered = [...path];
  steerTo(steered, target);
  return steered;
}

export function startingAt(path: readonly Point[], target: Point): Point[] {
  return endingAt(path.toReversed(), target).reverse();
}

/** The way's unbroken stretches of track. */
function stretchesOf(network: Network, { arcs, departure, arrival }: Way): Point[][] {
  const stretches: Point[][] = [];
  arcs.forEach((arc, index) => {
    let points = arcPoints(network, arc);
    const isFirst = index === 0;
    const isLast = index === arcs.length - 1;
    if (isFirst || isLast) {
      points = slicePath(measureOnPlane(points), isFirst ? departure.along : 0, isLast ? arrival.along : Infinity);
    }
    const stretch = stretches.at(-1);
    if (!stretch || metresBetween(stretch[stretch.length - 1], points[0]) > SEAMLESS_METRES) stretches.push(points);
    else for (let i = 1; i < points.length; i++) stretch.push(points[i]);
  });
  return stretches;
}

function isSpur(before: Point, tip: Point, after: Point): boolean {
  const turn = cornerDegrees(before, tip, after);
  if (turn <= JOG.degrees) return false;
  const shorterSide = Math.min(metresBetween(before, tip), metresBetween(tip, after));
  return shorterSide <= (turn > SPUR.degrees ? SPUR.metres : JOG.metres);
}

/** Traced lines sometimes overshoot a junction or a platform and double back. */
function withoutSpurs(points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    while (kept.length > 1 && isSpur(kept[kept.length - 2], kept[kept.length - 1], point)) kept.pop();
    kept.push(point);
  }
  return kept;
}

export function drawWay(network: Network, way: Way): Point[] {
  const [path, ...rest] = stretchesOf(network, way);
  for (const stretch of rest) {
    const end = path[path.length - 1];
    const hasRoom = metresBetween(path[0], end) > CROSSOVER_GAPS * metresBetween(end, stretch[0]);
    if (hasRoom) steerTo(path, stretch[0]);
    for (const point of (hasRoom ? stretch : startingAt(stretch, end)).slice(1)) path.push(point);
  }
  return withoutSpurs(simplified(path, TOLERANCE_METRES));
}
