import type { LatLon } from '../geo/distance.ts';
import { toWorld } from './camera.ts';
import { boundsOf, overlaps, type Box, type Point } from './geometry.ts';

/** A line projected once, at zoom 0, so that drawing it at another zoom takes only multiplication. */
export interface FlatLine {
  xs: Float64Array;
  ys: Float64Array;
  bounds: Box;
}

export function flatten(places: readonly LatLon[]): FlatLine {
  const points = places.map(toWorld);
  const line = { xs: new Float64Array(points.length), ys: new Float64Array(points.length), bounds: boundsOf(points) };
  points.forEach(({ x, y }, i) => {
    line.xs[i] = x;
    line.ys[i] = y;
  });
  return line;
}

export interface Picture {
  zoom: number;
  /** Where latitude and longitude 0 lie in it. */
  origin: Point;
  /** The part that must be right. */
  area: Box;
  /** A point this close to the one before it adds nothing. */
  spacing: number;
}

/** The points that shape the line, or the land that it encloses, within a picture's area. */
export function visiblePoints({ xs, ys, bounds }: FlatLine, { zoom, origin, area, spacing }: Picture): Point[] {
  const scale = 2 ** zoom;
  const left = (area.x - origin.x) / scale;
  const top = (area.y - origin.y) / scale;
  const right = left + area.width / scale;
  const bottom = top + area.height / scale;
  if (!overlaps(bounds, { x: left, y: top, width: right - left, height: bottom - top })) return [];

  const near = spacing / scale;
  /** One bit for each edge of the area that the point lies beyond. */
  const sidesOf = (i: number): number =>
    (xs[i] < left ? 1 : xs[i] > right ? 2 : 0) | (ys[i] < top ? 4 : ys[i] > bottom ? 8 : 0);

  const points: Point[] = [];
  let kept = 0;
  for (let i = 0; i < xs.length; i++) {
    if (i > 0 && i < xs.length - 1) {
      if ((sidesOf(i) & sidesOf(kept) & sidesOf(i + 1)) !== 0) continue;
      if (Math.abs(xs[i] - xs[kept]) + Math.abs(ys[i] - ys[kept]) < near) continue;
    }
    points.push({ x: origin.x + xs[i] * scale, y: origin.y + ys[i] * scale });
    kept = i;
  }
  return points;
}
