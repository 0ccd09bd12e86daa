import { RADIANS_PER_DEGREE, type LatLon } from '../geo/distance.ts';
import { indexAt } from '../geo/index-at.ts';
import { GLOBE, type Surface } from '../geo/surface.ts';

/** A line of at least one point, measured once so that a place on it is found by a binary search. */
export interface MeasuredPath<Point = LatLon> {
  surface: Surface<Point>;
  points: readonly Point[];
  /** Metres from the start to each point. */
  distances: readonly number[];
  /** In metres. */
  length: number;
}

export function measurePathOn<Point>(surface: Surface<Point>, points: readonly Point[]): MeasuredPath<Point> {
  let length = 0;
  const distances = points.map((point, i) => {
    if (i > 0) length += surface.metresBetween(points[i - 1], point);
    return length;
  });
  return { surface, points, distances, length };
}

export function measurePath(points: readonly LatLon[]): MeasuredPath {
  return measurePathOn(GLOBE, points);
}

/** The place so many metres along the path, or its nearer end. */
export function pointAt<Point>({ surface, points, distances }: MeasuredPath<Point>, distance: number): Point {
  const i = indexAt(distances, distance);
  if (distance <= distances[i] || i === points.length - 1) return points[i];
  return surface.pointBetween(points[i], points[i + 1], (distance - distances[i]) / (distances[i + 1] - distances[i]));
}

export function slicePath<Point>(path: MeasuredPath<Point>, from: number, to: number): Point[] {
  const { points, distances } = path;
  const slice = [pointAt(path, from)];
  for (let i = indexAt(distances, from) + 1; i < points.length - 1 && distances[i] < to; i++) slice.push(points[i]);
  slice.push(pointAt(path, to));
  return slice;
}

/** Degrees clockwise from north, taken over `reach` metres either side so that small bends do not count. */
export function headingAt(path: MeasuredPath, distance: number, reach: number): number {
  const [fromLat, fromLon] = pointAt(path, distance - reach);
  const [toLat, toLon] = pointAt(path, distance + reach);
  const east = (toLon - fromLon) * Math.cos(fromLat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, toLat - fromLat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The place on a path that is nearest to a target. */
export interface NearestPlace {
  /** Metres along the path. */
  distance: number;
  /** Metres from there to the target. */
  offset: number;
}

/** Looks only at the step from the point with that index to the next, and only between the two distances. */
export function nearestOnStep<Point>(
  { surface, points, distances }: MeasuredPath<Point>,
  step: number,
  target: Point,
  from = 0,
  to = Infinity
): NearestPlace {
  const start = distances[step];
  const end = distances[step + 1];
  if (start === end) return { distance: start, offset: surface.metresBetween(points[step], target) };

  const unbounded = start + (end - start) * surface.nearestFraction(points[step], points[step + 1], target);
  const distance = Math.min(Math.max(unbounded, start, from), end, to);
  const place = surface.pointBetween(points[step], points[step + 1], (distance - start) / (end - start));
  return { distance, offset: surface.metresBetween(place, target) };
}

const POINTS_PER_SAMPLE = 32;

/** Where the part of the path between two distances comes closest to the target; of equal places, the first. */
export function nearestOnPath<Point>(
  path: MeasuredPath<Point>,
  target: Point,
  from = 0,
  to = path.length
): NearestPlace {
  const { surface, points, distances } = path;
  let nearest = { distance: from, offset: surface.metresBetween(pointAt(path, from), target) };
  let step = indexAt(distances, from);

  let offsetToBeat = nearest.offset;
  for (let i = step + POINTS_PER_SAMPLE; i < points.length && distances[i] <= to; i += POINTS_PER_SAMPLE) {
    offsetToBeat = Math.min(offsetToBeat, surface.metresBetween(points[i], target));
  }

  while (step < points.length - 1 && distances[step] <= to) {
    const candidate = nearestOnStep(path, step, target, from, to);
    if (candidate.offset < nearest.offset) nearest = candidate;
    offsetToBeat = Math.min(offsetToBeat, candidate.offset);
    // Each metre along the path leads at most a metre nearer, so the steps that cannot get near enough are skipped.
    step = Math.max(step + 1, indexAt(distances, candidate.distance + candidate.offset - offsetToBeat));
  }
  return nearest;
}
