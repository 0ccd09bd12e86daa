import { distanceMetres } from '@tjt/core/geo/distance';
import type { Message, Stopover } from '@tjt/core/model/run';
import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { stopDelay } from '@tjt/core/status/delay';
import { expectTimes } from '@tjt/core/status/expected-times';
import { asPlanned, isRunCancelled } from '@tjt/core/status/stopovers';
import type { Language } from '@tjt/core/text/translate';
import { parseInstant, toIso } from '@tjt/core/time/instant';
import type { Counterpart } from './join.ts';
import type { LastReport } from './last-reports.ts';
import type { TripTexts } from './service-alerts.ts';
import { type ExtraStop, isCancelled } from './trip-report.ts';

/** Of a stop's remarks, and of a train's messages. */
const MAX_TEXTS = 5;
/** An arbitrary stop_id can look like the number of a station anywhere, so an extra stop must lie near the way. */
const FARTHEST_EXTRA_METRES = 150_000;

export interface ReportedCounterpart extends Counterpart {
  report: LastReport | undefined;
  texts: TripTexts[];
}

function isoOf(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** Fills in what earlier counterparts have left unknown. */
function overlay(stops: Stopover[], { trip, positions, report, texts }: ReportedCounterpart, language: Language): void {
  const first = positions.findIndex(position => position >= 0);
  const last = positions.findLastIndex(position => position >= 0);
  stops[first].remarks.push(...texts.flatMap(({ messages }) => messages.map(message => message[language].header)));

  stops.forEach((stop, index) => {
    const position = positions[index];
    if (position < 0) return;
    const { platform } = trip.stopTimes[position];
    if (platform !== null && stop.plannedPlatform === null) stop.plannedPlatform = stop.platform = platform;
    stop.remarks.push(...texts.flatMap(({ remarks }) => remarks[position].map(remark => remark[language])));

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

  if (report && isCancelled(report)) {
    // Also the stops on that stretch that the source's timetable lacks.
    for (const stop of stops.slice(first + 1, last).filter(each => !each.arr)) {
      stop.arrCancelled = stop.depCancelled = true;
    }
  }
}

function insertExtra(stops: Stopover[], { station, arr, dep, platform }: ExtraStop): void {
  const isNear = (stop: Station): boolean =>
    distanceMetres(stop.lat, stop.lon, station.lat, station.lon) < FARTHEST_EXTRA_METRES;
  if (!stops.some(isNear) || stops.some(stop => isSameStation(stop, station))) return;

  const times = expectTimes(
    stops.map(stop => ({
      planned: stop.cancelled ? null : parseInstant(stop.plannedArr ?? stop.plannedDep),
      live: parseInstant(stop.arr ?? stop.dep),
    }))
  );
  const position = times.findLastIndex(expected => expected !== null && expected.time <= arr) + 1;
  const stop = asPlanned({ ...station, seq: 0, plannedArr: null, plannedDep: null, plannedPlatform: platform });
  stops.splice(position, 0, { ...stop, arr: toIso(arr), dep: toIso(dep) });
}

/** Nothing arrives at the first stop that is served, and nothing leaves the last. */
export function settleEnds(stops: Stopover[]): void {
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
  language: Language
): Stopover[] {
  const stops = planned.map(stop => ({ ...stop, remarks: [...stop.remarks] }));
  for (const counterpart of counterparts) overlay(stops, counterpart, language);
  for (const stop of stops) {
    stop.remarks = [...new Set(stop.remarks)].slice(0, MAX_TEXTS);
    stop.cancelled = (stop.arrCancelled || !stop.plannedArr) && (stop.depCancelled || !stop.plannedDep);
  }
  for (const extra of counterparts.flatMap(({ report }) => report?.extras ?? [])) insertExtra(stops, extra);
  settleEnds(stops);
  return stops.map((stop, seq) => ({ ...stop, seq, delayMin: stopDelay(stop) }));
}

/** What the source says of the whole train, each header once. */
export function messagesOf(counterparts: ReportedCounterpart[], language: Language): Message[] {
  const messages = counterparts.flatMap(({ texts }) =>
    texts.flatMap(each => each.messages.map(message => message[language]))
  );
  const byHeader = Map.groupBy(messages, message => message.header);
  return [...byHeader.values()].map(([first]) => first).slice(0, MAX_TEXTS);
}
