import { hash } from 'node:crypto';
import type { Run, Stopover } from '@tjt/core/model/run';
import { type Train, trainKey } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { asPlanned } from '@tjt/core/status/stopovers';
import { berlinDate } from '@tjt/core/time/berlin';
import { HOUR, toIso } from '@tjt/core/time/instant';
import { formatRunId } from '../timetable/run-id.ts';
import type { BoardRun } from './board-store.ts';
import { notBefore } from './board-time.ts';
import { type BoardStop, eventsOf, isAddedStop, plannedTimeOf } from './records.ts';
import { stationOfBoard, stationsOnPath } from './stations.ts';

/** Building works move a train by less than this, and its number runs only once in that time. */
const LONGEST_RETIMING = 3 * HOUR;

/** A station on a run's planned path, with its board's record if that has been read. */
export interface PathStop {
  station: Station;
  record?: BoardStop;
}

export function stopsInOrder(run: BoardRun): BoardStop[] {
  return [...run.stops.values()].sort((a, b) => a.index - b.index);
}

/** The run's planned path. Any one of its stops names it all; an added stop is not itself part of it. */
export function plannedPath(run: BoardRun): PathStop[] {
  const records = stopsInOrder(run);
  const witness = records.find(record => eventsOf(record).some(event => event.planned.path));
  if (!witness) return [];
  const own = isAddedStop(witness) ? undefined : stationOfBoard(witness.board);
  const stations = [...stationsOnPath(witness.arr?.planned.path), own, ...stationsOnPath(witness.dep?.planned.path)];
  const path: PathStop[] = stations.flatMap(station => (station ? { station } : []));

  let cursor = 0;
  for (const record of records) {
    const station = stationOfBoard(record.board);
    if (!station || isAddedStop(record)) continue;
    // A run can call at a station twice, and a name that could not be placed shifts the positions down.
    const fits = (stop: PathStop, at: number): boolean => at >= cursor && isSameStation(stop.station, station);
    const upToIndex = path.findLastIndex((stop, at) => at < record.index && fits(stop, at));
    const position = upToIndex >= 0 ? upToIndex : path.findIndex(fits);
    if (position < 0) continue;
    path[position].record = record;
    cursor = position + 1;
  }
  return path;
}

/** The names under which a run is listed; it can change its type or number on the way. */
export function labelsOf(run: BoardRun): Train[] {
  return [...new Map(stopsInOrder(run).map(({ train }) => [trainKey(train), train])).values()];
}

/** Made from the boards' own key alone, so that it stays the same as more of the run becomes known. */
export function boardRunId(run: BoardRun, { trainType, trainNumber }: Train): string {
  const fingerprint = `b${hash('sha1', run.key).slice(0, 11)}`;
  return formatRunId({ trainType, trainNumber, serviceDate: berlinDate(run.start), fingerprint });
}

export function timelessStopover({ eva, name, lat, lon }: Station): Stopover {
  return asPlanned({ seq: 0, eva, name, lat, lon, plannedArr: null, plannedDep: null, plannedPlatform: null });
}

/** Whether the first station of the path is known, and so is the one that the run's start time belongs to. */
function startsAtOrigin(run: BoardRun): boolean {
  const path = stopsInOrder(run).find(record => record.arr?.planned.path)?.arr?.planned.path;
  return path === undefined || stationsOnPath(path.split('|')[0]).length > 0;
}

/** A run that the timetable lacks. A stop whose board has not listed it, as abroad, has no times. */
export function runFromBoards(run: BoardRun, train: Train): Run | null {
  const path = plannedPath(run);
  if (path.length < 2) return null;

  let latest = run.start;
  const inOrder = (time: number | undefined): string | null =>
    time === undefined ? null : toIso((latest = notBefore(latest, time)));
  const start = startsAtOrigin(run) ? run.start : undefined;
  const stopovers = path.map(({ station, record }, seq) => ({
    ...timelessStopover(station),
    seq,
    plannedArr: seq === 0 ? null : inOrder(record?.arr?.planned.time),
    plannedDep: seq === path.length - 1 ? null : inOrder(record?.dep?.planned.time ?? (seq === 0 ? start : undefined)),
  }));
  const { trainType, trainNumber } = train;
  return {
    id: boardRunId(run, train),
    trainType,
    trainNumber,
    serviceDate: berlinDate(run.start),
    demo: false,
    stopovers,
  };
}

export function plannedInstantOf(stop: Stopover): number | undefined {
  const time = stop.plannedDep ?? stop.plannedArr;
  return time === null ? undefined : Date.parse(time);
}

/** Whether the boards' run is at one of these stops at about its planned time. */
export function sharesStop(run: BoardRun, stopovers: readonly Stopover[]): boolean {
  const isAmongThem = (station: Station | undefined, time: number | undefined): boolean => {
    if (!station || time === undefined) return false;
    const isThen = (stop: Stopover): boolean => Math.abs((plannedInstantOf(stop) ?? NaN) - time) <= LONGEST_RETIMING;
    return stopovers.some(stop => isThen(stop) && isSameStation(stop, station));
  };
  return (
    [...run.stops.values()].some(record => isAmongThem(stationOfBoard(record.board), plannedTimeOf(record))) ||
    isAmongThem(plannedPath(run).at(0)?.station, run.start)
  );
}
