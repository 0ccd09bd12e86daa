import type { Reading, Run, Stopover } from '../model/run.ts';
import { toIso } from '../time/instant.ts';

export type PlannedStop = Pick<
  Stopover,
  'seq' | 'eva' | 'name' | 'lat' | 'lon' | 'plannedArr' | 'plannedDep' | 'plannedPlatform'
> &
  Partial<Pick<Stopover, 'arrPlatform' | 'canBoard' | 'canAlight'>>;

/** The stop as the timetable has it, with no live data. */
export function asPlanned(stop: PlannedStop): Stopover {
  return {
    seq: stop.seq,
    eva: stop.eva,
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    plannedArr: stop.plannedArr,
    arr: null,
    plannedDep: stop.plannedDep,
    dep: null,
    delayMin: null,
    plannedPlatform: stop.plannedPlatform,
    platform: stop.plannedPlatform,
    arrPlatform: stop.arrPlatform ? { planned: stop.arrPlatform.planned, expected: stop.arrPlatform.planned } : null,
    canBoard: stop.canBoard ?? true,
    canAlight: stop.canAlight ?? true,
    cancelled: false,
    arrCancelled: false,
    depCancelled: false,
    remarks: [],
  };
}

/** The reading of a source that has said nothing of this run. */
export function plannedReading({ serviceDate, demo, stopovers }: Run, sourceAt: number): Reading {
  const time = toIso(sourceAt);
  return {
    isReported: false,
    fetchedAt: time,
    sourceAt: time,
    serviceDate,
    demo,
    stopovers,
    messages: [],
    coupledWith: [],
    replacement: null,
  };
}

/** A stop that the live source added to the timetable's. One with no time at all is on the way, but no source lists it. */
export function isExtraStop(stop: Stopover): boolean {
  return stop.plannedArr === null && stop.plannedDep === null && (stop.arr !== null || stop.dep !== null);
}

/** The run as the timetable has it. */
export function timetabledStops(stopovers: readonly Stopover[]): Stopover[] {
  return stopovers.filter(stop => !isExtraStop(stop)).map(asPlanned);
}

/** Whether a time, a platform or a cancellation comes from a live source. */
export function hasLiveData(stopovers: readonly Stopover[]): boolean {
  return stopovers.some(
    stop =>
      stop.arr !== null ||
      stop.dep !== null ||
      stop.cancelled ||
      stop.arrCancelled ||
      stop.depCancelled ||
      stop.platform !== stop.plannedPlatform
  );
}

/** A train that serves fewer than two stops carries nobody. */
export function isRunCancelled(stopovers: readonly Stopover[]): boolean {
  return stopovers.length > 0 && stopovers.filter(stop => !stop.cancelled).length < 2;
}

/**
 * The stops that a run's shape joins. A stop skipped on the way is left out, since the train may be diverted round it.
 * Cancelled stops at either end stay, so that a shortened or cancelled run still shows its planned route.
 */
export function routeStops(stopovers: readonly Stopover[]): Stopover[] {
  const served = stopovers.map(stop => !stop.cancelled);
  const first = served.indexOf(true);
  const last = served.lastIndexOf(true);
  return stopovers.filter((_, index) => served[index] || index < first || index > last);
}
