import { type MeasuredPath, measurePathOn, pointAt } from '@tjt/core/position/path';
import simplify from 'simplify-js';
import { heading, PLANE, type Point, unitsPerMetre } from './plane.ts';

/** A heading is taken over this distance either way, since rounded coordinates make short steps point anywhere. */
const HEADING_REACH_METRES = 30;

export type PlanePath = MeasuredPath<Point>;

export function measureOnPlane(points: readonly Point[]): PlanePath {
  return measurePathOn(PLANE, points);
}

export function trackHeading(path: PlanePath, along: number): number {
  return heading(pointAt(path, along - HEADING_REACH_METRES), pointAt(path, along + HEADING_REACH_METRES));
}

/** No point of the original lies further than `metres` from the result. */
export function simplified(points: Point[], metres: number): Point[] {
  const nearestToEquator = points.reduce((least, { y }) => Math.min(least, Math.abs(y)), Infinity);
  return simplify(points, metres * unitsPerMetre(nearestToEquator), true);
}
