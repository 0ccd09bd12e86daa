import { pointAt } from '@tjt/core/position/path';
import { heading, toPoint, turnDegrees } from '../geometry/plane.ts';
import { measureOnPlane, type PlanePath, simplified } from '../geometry/polyline.ts';

/** What a source says of a line, as bits. They are stored, so their values never change. */
export const TRAIT = {
  unelectrified: 1,
  branch: 2,
  freight: 4,
  suburban: 8,
  siding: 16,
  highSpeed: 32,
  speedGuessed: 64,
} as const;

export interface LineAttributes {
  /** Null where the source does not say. */
  kmh: number | null;
  traits: number;
}

/** One line of a source, ready to be joined with the others. */
export interface Line {
  path: PlanePath;
  kmh: number;
  traits: number;
}

/** Shapes are simplified once more when drawn; the two tolerances and the rounding add up to less than 10 m. */
const TOLERANCE_METRES = 3;
const SHORTEST_METRES = 2;
const HIGH_SPEED_KMH = 250;
/** Old lines are upgraded to this at most. */
const FASTEST_UPGRADE_KMH = 200;
export const CONVENTIONAL_KMH = 160;
const SLOWEST_GUESS_KMH = 70;
/** A curve of radius r metres allows about this many km/h times the root of r. */
const KMH_PER_ROOT_RADIUS = 2.8;
const CURVE_SAMPLE_METRES = 400;
/** A shorter line may be straight by chance. */
const SHORTEST_HIGH_SPEED_LINE_METRES = 20_000;
const SHORT_LINE_KMH = 130;

/** Lines are built as straight as their speed needs, so the mean radius tells the speed where the source does not. */
function guessKmh(path: PlanePath): number {
  const samples = Math.floor(path.length / CURVE_SAMPLE_METRES);
  if (samples < 4) return SHORT_LINE_KMH;
  const spacing = path.length / samples;
  const headings = Array.from({ length: samples }, (_, i) =>
    heading(pointAt(path, i * spacing), pointAt(path, (i + 1) * spacing))
  );
  const degrees = headings.slice(1).reduce((sum, next, i) => sum + turnDegrees(headings[i], next), 0);
  const radius = (path.length - spacing) / ((degrees * Math.PI) / 180);
  const fastest = path.length >= SHORTEST_HIGH_SPEED_LINE_METRES ? HIGH_SPEED_KMH : CONVENTIONAL_KMH;
  return Math.round(Math.min(fastest, Math.max(SLOWEST_GUESS_KMH, KMH_PER_ROOT_RADIUS * Math.sqrt(radius))));
}

/** Positions are GeoJSON's, longitude first. Null for a line that has next to no length. */
export function toLine(positions: readonly (readonly number[])[], attributes: LineAttributes): Line | null {
  if (positions.length < 2) return null;
  const points = positions.map(position => toPoint(position[1], position[0]));
  // The copy has no spare room, which would add up over all the lines that are kept.
  const path = measureOnPlane(simplified(points, TOLERANCE_METRES).slice());
  if (path.length < SHORTEST_METRES) return null;
  const kmh = attributes.kmh ?? guessKmh(path);
  const isHighSpeed = kmh > FASTEST_UPGRADE_KMH;
  const traits = attributes.traits | (isHighSpeed ? TRAIT.highSpeed : 0) | (attributes.kmh ? 0 : TRAIT.speedGuessed);
  return { path, kmh, traits };
}
