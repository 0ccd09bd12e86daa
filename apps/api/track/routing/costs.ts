import { TRAIT } from '../network/line.ts';
import { JUNCTION_METRES } from '../network/links.ts';

// Every cost is in seconds: running time, plus penalties.

/** Long-distance trains avoid such lines, but none is ruled out: Sylt has no wires. */
const TIME_FACTORS: [trait: number, factor: number][] = [
  [TRAIT.unelectrified, 1.3],
  [TRAIT.branch, 1.3],
  [TRAIT.freight, 1.4],
  [TRAIT.suburban, 4],
  [TRAIT.siding, 2],
];

/** The weights of a search from one stop to the next. */
export interface Pace {
  topKmh: number;
  /** The factor on running time, for each combination of traits. */
  timeFactors: Float64Array;
}

function factorTable(factors: typeof TIME_FACTORS): Float64Array {
  return Float64Array.from({ length: 256 }, (_, traits) =>
    factors.reduce((product, [trait, factor]) => (traits & trait ? product * factor : product), 1)
  );
}

export const ANY_LINE = factorTable(TIME_FACTORS);
export const CONVENTIONAL_LINES = factorTable([...TIME_FACTORS, [TRAIT.highSpeed, 3]]);
export const FULL_SPEED: Pace = { topKmh: 300, timeFactors: ANY_LINE };

export function secondsPerMetre(kmh: number): number {
  return 3.6 / kmh;
}

const GENTLE_TURN_DEGREES = 25;
const SECONDS_PER_DEGREE = 3;
/** Points are never this sharp, but on a coarsely drawn network a tight curve can look it. */
const SHARP_TURN_DEGREES = 60;
const SHARP_TURN_SECONDS = 120;
/** Trains hardly ever reverse between stops. */
const REVERSAL_DEGREES = 90;
const REVERSAL_SECONDS = 3600;
const SECONDS_PER_METRE_AT_JUNCTION = 0.7;
const SECONDS_PER_METRE_OF_GAP = 2;

export function isReversal(degrees: number): boolean {
  return degrees > REVERSAL_DEGREES;
}

function turningSeconds(degrees: number): number {
  if (isReversal(degrees)) return REVERSAL_SECONDS;
  const steering = SECONDS_PER_DEGREE * Math.max(0, degrees - GENTLE_TURN_DEGREES);
  return degrees > SHARP_TURN_DEGREES ? steering + SHARP_TURN_SECONDS : steering;
}

export function turnSeconds(degrees: number, gapMetres: number): number {
  const perMetre = gapMetres > JUNCTION_METRES ? SECONDS_PER_METRE_OF_GAP : SECONDS_PER_METRE_AT_JUNCTION;
  return turningSeconds(degrees) + gapMetres * perMetre;
}
