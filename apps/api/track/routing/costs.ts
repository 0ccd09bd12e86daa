import { TRAIT } from '../network/line.ts';
import { JUNCTION_METRES } from '../network/links.ts';

// Every cost is in seconds: running time, plus the time that a train would spend to avoid something.

/** Long-distance trains avoid such lines, but none is ruled out: Sylt has no wires. */
const RELUCTANCE: [trait: number, factor: number][] = [
  [TRAIT.unelectrified, 1.3],
  [TRAIT.branch, 1.3],
  [TRAIT.freight, 1.4],
  [TRAIT.suburban, 1.8],
  [TRAIT.siding, 2],
];

/** How a train regards the network on one stretch between stops. */
export interface Pace {
  topKmh: number;
  /** The factor on running time, for each combination of traits. */
  reluctance: Float64Array;
}

function reluctanceTable(factors: typeof RELUCTANCE): Float64Array {
  return Float64Array.from({ length: 256 }, (_, traits) =>
    factors.reduce((product, [trait, factor]) => (traits & trait ? product * factor : product), 1)
  );
}

export const ANY_LINE = reluctanceTable(RELUCTANCE);
export const CONVENTIONAL_LINES = reluctanceTable([...RELUCTANCE, [TRAIT.highSpeed, 3]]);

export function secondsPerMetre(kmh: number): number {
  return 3.6 / kmh;
}

export const SHARP_TURN_DEGREES = 60;
const GENTLE_TURN_DEGREES = 25;
/** Trains hardly ever reverse between stops. */
const SHARP_TURN_SECONDS = 3600;

export function turnSeconds(degrees: number, gapMetres: number): number {
  const turning = degrees > SHARP_TURN_DEGREES ? SHARP_TURN_SECONDS : 3 * Math.max(0, degrees - GENTLE_TURN_DEGREES);
  return turning + gapMetres * (gapMetres > JUNCTION_METRES ? 2 : 0.7);
}

/** For stopping this far from the station. It outweighs the running time saved, or trains would stop short. */
export function offsetSeconds(metres: number): number {
  return metres / 4;
}
