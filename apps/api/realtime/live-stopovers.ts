import { distanceMetres } from '@tjt/core/geo/distance';
import type { Stopover } from '@tjt/core/model/run';
import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { stopDelay } from '@tjt/core/status/delay';
import { asPlanned, isRunCancelled } from '@tjt/core/status/stopovers';
import { expectedTimeline } from '@tjt/core/status/timeline';
import { toIso } from '@tjt/core/time/instant';
import type { ServiceAlert } from './feed/snapshot.ts';
import type { Counterpart } from './join.ts';
import { remarksOf } from './remarks.ts';
import type { ExtraStop, TripReport } from './trip-report.ts';

const MAX_REMARKS_PER_STOP = 5;
/** An arbitrary stop_id can look like the number of a station anywhere, so an extra stop must lie near the way. */
const FARTHEST_EXTRA_METRES = 150_000;

export interface ReportedCounterpart extends Counterpart {
  report: TripReport | undefined;
}

function isoOf(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** Fills in what earlier counterparts have left unknown. */
function overlay(stops: Stopover[], { trip, positions, report }: ReportedCounterpart, alerts: ServiceAlert[]): void {
  const remarks = remarksOf(
    alerts,
    trip,
    report,
    positions.find(position => position >= 0)!
  );
  stops.forEach((stop, index) => {
    const position = positions[index];
    if (position < 0) return;
    const { platform } = trip.trip.stopTimes[position];
    if (platform !== null && stop.plannedPlatform === null) stop.plannedPlatform = stop.platform = platform;
    stop.remarks = [...new Set([...stop.remarks, ...remarks[position]])].slice(0, MAX_REMARKS_PER_STOP);

    const live = report?.stopTimes[position];
    if (!live) return;
    if (live.moved) stop.platform = live.moved.platform;
    // The trip may be only a section of the run, and then says nothing of the way into its first stop or out of its last.
    if (position > 0 && stop.plannedArr && !stop.arr && !stop.arrCancelled) {
      stop.arr = isoOf(live.arr);
      stop.arrCancelled = live.skipped;
    }
    if (position < trip.stopTimes.length - 1 && stop.plannedDep && !stop.dep && !stop.depCancelled) {
      stop.dep = isoOf(live.dep);
      stop.depCancelled = live.skipped;
    }
  });

  if (report?.stopTimes.every(stopTime => stopTime.skipped)) {
    // Also the stops on that stretch that the source's timetable lacks.
    const between = stops.slice(
      positions.findIndex(at => at >= 0) + 1,
      positions.findLastIndex(at => at >= 0)
    );
    for (const stop of between.filter(each => !each.arr)) stop.arrCancelled = stop.depCancelled = true;
  }
}

function insertExtra(stops: Stopover[], { station, arr, dep, platform }: ExtraStop): void {
  const isNear = (stop: Station): boolean =>
    distanceMetres(stop.lat, stop.lon, station.lat, station.lon) < FARTHEST_EXTRA_METRES;
  if (!stops.some(isNear) || stops.some(stop => isSameStation(stop, station))) return;

  const previous = expectedTimeline(stops).findLast(timed => timed.arr <= arr);
  const stop = asPlanned({ ...station, seq: 0, plannedArr: null, plannedDep: null, plannedPlatform: platform });
  const position = previous ? previous.index + 1 : 0;
  stops.splice(position, 0, { ...stop, arr: toIso(arr), dep: toIso(dep) });
}

/** Nothing arrives at the first stop that is served, and nothing leaves the last. */
function settleEnds(stops: Stopover[]): void {
  const served = isRunCancelled(stops) ? [] : stops.filter(stop => !stop.cancelled);
  for (const stop of stops) {
    stop.cancelled = !served.includes(stop);
    if (stop.cancelled || stop === served[0]) {
      stop.arr = null;
      stop.arrCancelled = stop.plannedArr !== null;
    }
    if (stop.cancelled || stop === served.at(-1)) {
      stop.dep = null;
      stop.depCancelled = stop.plannedDep !== null;
    }
  }
}

/** A run's planned stops with all that the source says of its counterparts. */
export function liveStopovers(
  planned: Stopover[],
  counterparts: ReportedCounterpart[],
  alerts: ServiceAlert[]
): Stopover[] {
  const stops = planned.map(stop => ({ ...stop }));
  for (const counterpart of counterparts) overlay(stops, counterpart, alerts);
  for (const stop of stops) {
    stop.cancelled = (stop.arrCancelled || !stop.plannedArr) && (stop.depCancelled || !stop.plannedDep);
  }
  for (const extra of counterparts.flatMap(({ report }) => report?.extras ?? [])) insertExtra(stops, extra);
  settleEnds(stops);
  return stops.map((stop, seq) => ({ ...stop, seq, delayMin: stopDelay(stop) }));
}
