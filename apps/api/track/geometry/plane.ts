import { EARTH_RADIUS_METRES, type LatLon, RADIANS_PER_DEGREE } from '@tjt/core/geo/distance';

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
  const lat = Math.atan(Math.sinh(y / EARTH_RADIUS_METRES)) / RADIANS_PER_DEGREE;
  const lon = x / EARTH_RADIUS_METRES / RADIANS_PER_DEGREE;
  return [Math.round(lat * ROUNDING) / ROUNDING, Math.round(lon * ROUNDING) / ROUNDING];
}

/** The plane stretches towards the poles: this many of its units make a metre at `y`. */
export function unitsPerMetre(y: number): number {
  return Math.cosh(y / EARTH_RADIUS_METRES);
}

export function metresBetween(a: Point, b: Point): number {
  return Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2) / unitsPerMetre((a.y + b.y) / 2);
}

export function pointBetween(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** How far from `a` to `b`, between 0 and 1, lies the place nearest to `target`. */
export function nearestFraction(a: Point, b: Point, target: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const fraction = ((target.x - a.x) * dx + (target.y - a.y) * dy) / (dx * dx + dy * dy);
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}

/** In degrees. */
export function heading(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}

/** From 0 for straight on to 180 for a reversal. */
export function turnDegrees(before: number, after: number): number {
  const turn = Math.abs(after - before) % 360;
  return turn > 180 ? 360 - turn : turn;
}

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function boxAround({ x, y }: Point, metres: number): Box {
  const reach = metres * unitsPerMetre(y);
  return [x - reach, y - reach, x + reach, y + reach];
}
