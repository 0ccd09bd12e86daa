import { distanceMetres, RADIANS_PER_DEGREE, type LatLon } from '../geo/distance.ts';
import { indexAt } from '../geo/index-at.ts';

/** A line of at least one point, measured once so that every later question about it is a binary search. */
export interface MeasuredPath {
  lats: Float64Array;
  lons: Float64Array;
  /** Metres from the start to each point. */
  distances: Float64Array;
  length: number;
}

export function measurePath(points: readonly LatLon[]): MeasuredPath {
  const lats = new Float64Array(points.length);
  const lons = new Float64Array(points.length);
  const distances = new Float64Array(points.length);
  let length = 0;
  for (let i = 0; i < points.length; i++) {
    lats[i] = points[i][0];
    lons[i] = points[i][1];
    if (i > 0) length += distanceMetres(lats[i - 1], lons[i - 1], lats[i], lons[i]);
    distances[i] = length;
  }
  return { lats, lons, distances, length };
}

/** The place so many metres along the path, or its nearer end. */
export function pointAt(path: MeasuredPath, distance: number): LatLon {
  const { lats, lons, distances } = path;
  const i = indexAt(distances, distance);
  if (distance <= distances[i] || i === distances.length - 1) return [lats[i], lons[i]];
  const share = (distance - distances[i]) / (distances[i + 1] - distances[i]);
  return [lats[i] + (lats[i + 1] - lats[i]) * share, lons[i] + (lons[i + 1] - lons[i]) * share];
}

export function slicePath(path: MeasuredPath, from: number, to: number): LatLon[] {
  const points = [pointAt(path, from)];
  for (let i = indexAt(path.distances, from) + 1; path.distances[i] < to; i++)
    points.push([path.lats[i], path.lons[i]]);
  points.push(pointAt(path, to));
  return points;
}

/** Degrees clockwise from north, taken over `reach` metres either side so that small bends do not count. */
export function headingAt(path: MeasuredPath, distance: number, reach: number): number {
  const [fromLat, fromLon] = pointAt(path, distance - reach);
  const [toLat, toLon] = pointAt(path, distance + reach);
  const east = (toLon - fromLon) * Math.cos(fromLat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, toLat - fromLat) / RADIANS_PER_DEGREE + 360) % 360;
}

export interface Foot {
  /** Metres along the path. */
  distance: number;
  /** Metres from there to the place that was asked for. */
  offset: number;
}

/** Where the part of the path between two distances comes closest to a place. */
export function nearestOnPath(path: MeasuredPath, [lat, lon]: LatLon, from = 0, to = path.length): Foot {
  const { lats, lons, distances } = path;
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  let distance = from;
  let least = Infinity;
  for (let i = indexAt(distances, from); i < distances.length - 1 && distances[i] <= to; i++) {
    const span = distances[i + 1] - distances[i];
    if (span === 0) continue;
    const x = (lon - lons[i]) * narrowing;
    const y = lat - lats[i];
    const dx = (lons[i + 1] - lons[i]) * narrowing;
    const dy = lats[i + 1] - lats[i];
    const square = distances[i] + (span * (x * dx + y * dy)) / (dx * dx + dy * dy);
    const candidate = Math.min(Math.max(square, distances[i], from), distances[i + 1], to);
    const share = (candidate - distances[i]) / span;
    const gap = (x - dx * share) ** 2 + (y - dy * share) ** 2;
    if (gap < least) {
      least = gap;
      distance = candidate;
    }
  }
  return { distance, offset: distanceMetres(lat, lon, ...pointAt(path, distance)) };
}
