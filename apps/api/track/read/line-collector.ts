import { pointAt } from '@tjt/core/position/path';
import { formatCount } from '../../input/progress.ts';
import { type Line, toLine } from '../network/line.ts';
import { attributesOf, reasonToDrop, type Tags } from './attributes.ts';

/** Beyond this the Mercator plane, like the map, has no place. */
const MAX_LATITUDE = 85;
const MAX_NESTING = 4;

/** A fault in one geometry. The reader adds the file and the feature or row. */
export class GeometryError extends Error {}

interface Geometry {
  type?: unknown;
  coordinates?: unknown;
  geometries?: unknown;
}

function listOf(value: unknown, what: string): unknown[] {
  if (!Array.isArray(value)) throw new GeometryError(`its ${what} are not a list`);
  return value;
}

function positionsOf(coordinates: unknown): number[][] {
  const positions = listOf(coordinates, 'coordinates');
  for (const position of positions) {
    if (!Array.isArray(position) || typeof position[0] !== 'number' || typeof position[1] !== 'number') {
      throw new GeometryError('a position is not a pair of numbers');
    }
    if (!(Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= MAX_LATITUDE)) {
      const place = `${position[0]}, ${position[1]}`;
      throw new GeometryError(`${place} is not a longitude and latitude; convert the file to WGS 84 (EPSG:4326)`);
    }
  }
  return positions as number[][];
}

function linesIn(geometry: unknown, depth = 0): number[][][] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Geometry;
  if (type === 'LineString') return [positionsOf(coordinates)];
  if (type === 'MultiLineString') return listOf(coordinates, 'coordinates').map(positionsOf);
  if (type !== 'GeometryCollection') return [];
  if (depth === MAX_NESTING) throw new GeometryError(`its collections are nested more than ${MAX_NESTING} deep`);
  return listOf(geometries, 'geometries').flatMap(part => linesIn(part, depth + 1));
}

/** The same for a line given twice, in either direction. */
function fingerprint({ path, kmh, traits }: Line): string {
  const { points, length: metres } = path;
  const middle = pointAt(path, metres / 2);
  const first = points[0];
  const last = points[points.length - 1];
  return [first.x + last.x, first.y + last.y, middle.x, middle.y, metres, kmh, traits].map(Math.round).join();
}

/** Gathers the lines of all sources, and counts what it drops. */
export class LineCollector {
  readonly lines: Line[] = [];
  readonly dropped = new Map<string, number>();
  private readonly seen = new Set<string>();

  /** Takes a GeoJSON geometry that has not been checked. Returns how many lines it has, kept or not. */
  add(geometry: unknown, tags: Tags): number {
    const parts = linesIn(geometry);
    const reason = parts.length === 0 ? 'not a line' : reasonToDrop(tags);
    if (reason) this.drop(reason);
    else for (const positions of parts) this.keep(toLine(positions, attributesOf(tags)));
    return parts.length;
  }

  private keep(line: Line | null): void {
    if (!line) return this.drop('without length');
    const key = fingerprint(line);
    if (this.seen.has(key)) return this.drop('given twice');
    this.seen.add(key);
    this.lines.push(line);
  }

  private drop(reason: string): void {
    this.dropped.set(reason, (this.dropped.get(reason) ?? 0) + 1);
  }
}

export function describeLineCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'line' : 'lines'}`;
}
