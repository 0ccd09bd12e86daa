import { distanceMetres, type LatLon, RADIANS_PER_DEGREE } from './distance.ts';

/** How to measure between points of one kind. The map works on the globe, and the server's router on a plane. */
export interface Surface<Point> {
  metresBetween(a: Point, b: Point): number;
  pointBetween(a: Point, b: Point, fraction: number): Point;
  /** The fraction of the way from `a` to `b` that is nearest to `target`; below 0 or above 1 if that is past an end. */
  nearestFraction(a: Point, b: Point, target: Point): number;
}

export const GLOBE: Surface<LatLon> = {
  metresBetween: (a, b) => distanceMetres(a[0], a[1], b[0], b[1]),
  pointBetween: (a, b, fraction) => [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction],
  nearestFraction(a, b, target) {
    const lonScale = Math.cos(target[0] * RADIANS_PER_DEGREE);
    const north = b[0] - a[0];
    const east = (b[1] - a[1]) * lonScale;
    return ((target[0] - a[0]) * north + (target[1] - a[1]) * lonScale * east) / (north * north + east * east);
  },
};
