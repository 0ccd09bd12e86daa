import { EARTH_RADIUS_METRES, type LatLon, RADIANS_PER_DEGREE } from '@tjt/core/geo/distance';
import type { Surface } from '@tjt/core/geo/surface';

/** A place on the Mercator plane, where angles are true and a straight line is what the map draws. */
export interface Point {
  x: number;
  y: number;
}

/** Five decimals of a degree, about a metre. */
const ROUNDING = 1e5;

export function toPoint(lat: number, lon: number): Point {
  return {
    x: EARTH_RADIUS_METRES * lon * RADIANS_PER_DEGREE,
    y: EARTH_RADIUS_METRES * Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

export function toRoundedLatLon({ x, y }: Point): LatLon {
  const lat = (2 * Math.atan(Math.exp(y / EARTH_RADIUS_METRES))) / RADIANS_PER_DEGREE - 90;
  const lon = x / EARTH_RADIUS_METRES / RADIANS_PER_DEGREE;
  return [Math.round(lat * ROUNDING) / ROUNDING, Math.round(lon * ROUNDING) / ROUNDING];
}

/** The plane stretches towards the poles: this many of its units make a metre at `y`. */
export function unitsPerMetre(y: number): number {
  // The hyperbolic cosine; Math.cosh is slower.
  const growth = Math.exp(y / EARTH_RADIUS_METRES);
  return (growth + 1 / growth) / 2;
}

export function metresBetween(a: Point, b: Point): number {
  return Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2) / unitsPerMetre((a.y + b.y) / 2);
}

export function pointBetween(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

function nearestFraction(a: Point, b: Point, target: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return ((target.x - a.x) * dx + (target.y - a.y) * dy) / (dx * dx + dy * dy);
}

export const PLANE: Surface<Point> = { metresBetween, pointBetween, nearestFraction };

/** In degrees. */
export function heading(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}

/** From 0 for straight on to 180 for a reversal. */
export function turnDegrees(before: number, after: number): number {
  const turn = Math.abs(after - before) % 360;
  return turn > 180 ? 360 - turn : turn;
}

/** The turn at `b` on the way from `a` to `c`. */
export function cornerDegrees(a: Point, b: Point, c: Point): number {
  const sideways = (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
  const onward = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y);
  return Math.atan2(Math.abs(sideways), onward) / RADIANS_PER_DEGREE;
}

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function boxAround({ x, y }: Point, metres: number): Box {
  const reach = metres * unitsPerMetre(y);
  return [x - reach, y - reach, x + reach, y + reach];
}
