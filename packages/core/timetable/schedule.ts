import { dateSchema, type Stopover } from '../model/run.ts';
import type { Station } from '../stations/catalog.ts';
import { asPlanned } from '../status/stopovers.ts';
import { fromBerlinWallTime, serviceDayStart } from '../time/berlin.ts';
import { DAY, SECOND, toIso } from '../time/instant.ts';

export const DAY_SECONDS = DAY / SECOND;

/** A stop in a timetable, on no day in particular. Times are seconds from the start of the service day. */
export interface StopTime {
  station: Station;
  arr: number;
  dep: number;
  platform: string | null;
  canBoard: boolean;
  canAlight: boolean;
}

/** A stop time on one day. Its times are instants. */
export type DatedStopTime = StopTime;

/** A real date in the years for which we know Berlin's clock and can write the instants. */
export function isServiceDate(text: string): boolean {
  return dateSchema.safeParse(text).success && text >= '1996' && text < '9999';
}

/** Whether, on that date, the times mean other instants as wall times than by GTFS's rule. */
export function meetsClockChange(stopTimes: readonly StopTime[], serviceDate: string): boolean {
  const midnight = Date.parse(serviceDate);
  const offsetAt = (time: number): number => fromBerlinWallTime(midnight + time * SECOND) - time * SECOND;
  const atNoon = offsetAt(DAY_SECONDS / 2);
  return offsetAt(stopTimes[0].dep) !== atNoon || offsetAt(stopTimes[stopTimes.length - 1].arr) !== atNoon;
}

/** Counts the times from noon minus 12 hours, as GTFS defines them. */
export function byServiceDay(stopTimes: readonly StopTime[], serviceDate: string): DatedStopTime[] {
  const start = serviceDayStart(serviceDate);
  return stopTimes.map(({ station, arr, dep, platform, canBoard, canAlight }) => {
    return { station, arr: start + arr * SECOND, dep: start + dep * SECOND, platform, canBoard, canAlight };
  });
}

/** Reads the times as Berlin's clocks show them. */
export function byWallTime(stopTimes: readonly StopTime[], serviceDate: string): DatedStopTime[] {
  const midnight = Date.parse(serviceDate);
  const dated = stopTimes.map(stop => ({ ...stop }));
  // A time in spring's missing hour moves on, but not past the time that follows it.
  let next = Infinity;
  for (const stop of [...dated].reverse()) {
    stop.dep = Math.min(next, fromBerlinWallTime(midnight + stop.dep * SECOND));
    stop.arr = Math.min(stop.dep, fromBerlinWallTime(midnight + stop.arr * SECOND));
    next = stop.arr;
  }
  return dated;
}

/** The stops as planned, with no live data. */
export function plannedStopovers(stopTimes: readonly DatedStopTime[]): Stopover[] {
  return stopTimes.map(({ station, arr, dep, platform, canBoard, canAlight }, seq) =>
    asPlanned({
      seq,
      eva: station.eva,
      name: station.name,
      lat: station.lat,
      lon: station.lon,
      plannedArr: seq === 0 ? null : toIso(arr),
      plannedDep: seq === stopTimes.length - 1 ? null : toIso(dep),
      plannedPlatform: platform,
      canBoard,
      canAlight,
    })
  );
}

/** Whether the train is planned to arrive or depart anywhere on a Berlin date. */
export function callsOnDate(stopTimes: readonly DatedStopTime[], date: string): boolean {
  const midnight = Date.parse(date);
  const [from, until] = [fromBerlinWallTime(midnight), fromBerlinWallTime(midnight + DAY)];
  const isOnDate = (time: number): boolean => time >= from && time < until;
  return stopTimes.some(({ arr, dep }, i) => (i > 0 && isOnDate(arr)) || (i < stopTimes.length - 1 && isOnDate(dep)));
}
