import { dateSchema, type Stopover } from '../model/run.ts';
import type { Station } from '../stations/catalog.ts';
import { asPlanned } from '../status/stopovers.ts';
import { addDays, berlinInstant, serviceDayStart } from '../time/berlin.ts';
import { DAY, SECOND, toIso } from '../time/instant.ts';

export const DAY_SECONDS = DAY / SECOND;

/** A stop in a timetable, on no day in particular. Times are seconds from the start of the service day. */
export interface StopTime {
  station: Station;
  arr: number;
  dep: number;
  platform: string | null;
}

/** A real date in the years for which we know Berlin's clock and can write the instants. */
export function isServiceDate(text: string): boolean {
  return dateSchema.safeParse(text).success && text >= '1996' && text < '9999';
}

/** The calls as the stopovers of one service date, with no live data. */
export function plannedStopovers(stopTimes: readonly StopTime[], serviceDate: string): Stopover[] {
  const start = serviceDayStart(serviceDate);
  return stopTimes.map(({ station, arr, dep, platform }, seq) =>
    asPlanned({
      seq,
      eva: station.eva,
      name: station.name,
      lat: station.lat,
      lon: station.lon,
      plannedArr: seq === 0 ? null : toIso(start + arr * SECOND),
      plannedDep: seq === stopTimes.length - 1 ? null : toIso(start + dep * SECOND),
      plannedPlatform: platform,
    })
  );
}

/** Whether the run of that service date is planned to arrive or depart anywhere on a Berlin date. */
export function callsOnDate(stopTimes: readonly StopTime[], serviceDate: string, date: string): boolean {
  if (!isServiceDate(serviceDate)) return false;
  const start = serviceDayStart(serviceDate);
  const from = (berlinInstant(date) - start) / SECOND;
  const until = (berlinInstant(addDays(date, 1)) - start) / SECOND;
  const isOnDate = (time: number): boolean => time >= from && time < until;
  return stopTimes.some(
    (stopTime, i) => (i > 0 && isOnDate(stopTime.arr)) || (i < stopTimes.length - 1 && isOnDate(stopTime.dep))
  );
}
