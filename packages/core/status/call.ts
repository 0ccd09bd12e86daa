import type { Stopover } from '../model/run.ts';
import { parseInstant } from '../time/instant.ts';
import { delayMinutes } from './delay.ts';

/** An arrival or a departure, as a traveller is told of it. Null is unknown. */
export interface Call {
  station: string;
  planned: number | null;
  /** The live time where there is one, or else the planned time. */
  expected: number | null;
  delayMin: number | null;
  platform: string | null;
  /** The planned platform, only when the train is now expected at another. */
  formerPlatform: string | null;
  cancelled: boolean;
}

function callAt(stop: Stopover, planned: string | null, live: string | null, sideCancelled: boolean): Call {
  const cancelled = stop.cancelled || sideCancelled;
  const actual = cancelled ? null : live;
  return {
    station: stop.name,
    planned: parseInstant(planned),
    expected: parseInstant(actual ?? planned),
    delayMin: delayMinutes(planned, actual),
    platform: stop.platform,
    formerPlatform: stop.platform === stop.plannedPlatform ? null : stop.plannedPlatform,
    cancelled,
  };
}

export function arrivalAt(stop: Stopover): Call {
  return callAt(stop, stop.plannedArr, stop.arr, stop.arrCancelled);
}

export function departureAt(stop: Stopover): Call {
  return callAt(stop, stop.plannedDep, stop.dep, stop.depCancelled);
}

/** A call that is known only from the traveller's own plan. */
export function plannedCall(station: string, time: string | null): Call {
  const planned = parseInstant(time);
  return {
    station,
    planned,
    expected: planned,
    delayMin: null,
    platform: null,
    formerPlatform: null,
    cancelled: false,
  };
}
