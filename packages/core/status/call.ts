import { parseInstant } from '../time/instant.ts';
import type { DelayLevel } from './delay.ts';
import type { Basis } from './expected-times.ts';

/** An arrival or a departure, as every surface shows it. Null is unknown. */
export interface Call {
  station: string;
  planned: number | null;
  /** The one time that counts. For a cancelled call it is the planned one. */
  expected: number | null;
  basis: Basis;
  /** Null for a time that is only planned. */
  delayMin: number | null;
  level: DelayLevel;
  /** A reading from about the expected time backs it, so once that has come we may say "Left" or "Arrived". */
  isConfirmed: boolean;
  platform: string | null;
  /** The planned platform, only when the train is now expected at another. */
  formerPlatform: string | null;
  cancelled: boolean;
}

/** A call of which only the plan is known. */
export function plannedCall(station: string, time: string | null): Call {
  const planned = parseInstant(time);
  return {
    station,
    planned,
    expected: planned,
    basis: 'planned',
    delayMin: null,
    level: 'unknown',
    isConfirmed: false,
    platform: null,
    formerPlatform: null,
    cancelled: false,
  };
}

export function asCancelled(call: Call): Call {
  return {
    ...call,
    expected: call.planned,
    basis: 'planned',
    delayMin: null,
    level: 'veryLate',
    isConfirmed: false,
    cancelled: true,
  };
}

/** A train that will not take the traveller where they are going is not "on time" for them. */
export function withoutGreen(call: Call): Call {
  return call.level === 'onTime' ? { ...call, level: 'unknown' } : call;
}
