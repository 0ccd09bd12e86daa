import type { Stopover } from '../model/run.ts';
import { parseInstant } from '../time/instant.ts';
import { delayMinutes } from './delay.ts';

/** When the train is expected at a stop that it serves. */
export interface TimedStop {
  /** Position in the run's stopovers. */
  index: number;
  arr: number;
  dep: number;
  /** Live, or carried forward from an earlier stop; null while nothing is known. */
  arrDelayMin: number | null;
  depDelayMin: number | null;
}

interface Moment {
  time: number;
  isLive: boolean;
  delayMin: number | null;
}

/**
 * The best guess of the train's whole course: served stops only, with every time filled in and none before the one
 * that precedes it. A known delay carries forward to stops without live data; running early does not.
 */
export function expectedTimeline(stopovers: readonly Stopover[]): TimedStop[] {
  const served: { index: number; arrival: Moment; departure: Moment }[] = [];
  let carried = 0;
  let carriedMin: number | null = null;

  const expect = (plannedIso: string | null, liveIso: string | null): Moment | null => {
    const planned = parseInstant(plannedIso);
    const live = parseInstant(liveIso);
    if (live === null)
      return planned === null ? null : { time: planned + carried, isLive: false, delayMin: carriedMin };
    if (planned !== null) {
      carried = Math.max(0, live - planned);
      carriedMin = delayMinutes(plannedIso, liveIso);
    }
    return { time: live, isLive: true, delayMin: carriedMin };
  };

  stopovers.forEach((stop, index) => {
    if (stop.cancelled) return;
    const arrival = stop.arrCancelled ? null : expect(stop.plannedArr, stop.arr);
    const departure = stop.depCancelled ? null : expect(stop.plannedDep, stop.dep);
    const either = arrival ?? departure;
    if (either) served.push({ index, arrival: either, departure: departure ?? either });
  });

  putInOrder(served.flatMap(({ arrival, departure }) => [arrival, departure]));
  return served.map(({ index, arrival, departure }) => ({
    index,
    arr: arrival.time,
    dep: departure.time,
    arrDelayMin: arrival.delayMin,
    depDelayMin: departure.delayMin,
  }));
}

function putInOrder(moments: Moment[]): void {
  // A guess gives way to a later live time...
  let nextLive = Infinity;
  for (const moment of [...moments].reverse()) {
    if (moment.isLive) nextLive = moment.time;
    else moment.time = Math.min(moment.time, nextLive);
  }
  // ...and where the source contradicts itself, the later stop waits for the earlier one.
  let latest = -Infinity;
  for (const moment of moments) latest = moment.time = Math.max(moment.time, latest);
}
