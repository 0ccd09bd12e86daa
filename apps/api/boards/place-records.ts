import type { Stopover } from '@tjt/core/model/run';
import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { plannedInstantOf, plannedPath, stopsInOrder, timelessStopover } from './board-run.ts';
import type { BoardRun } from './board-store.ts';
import { type BoardStop, expectedTimeOf, isAddedStop, isCancelledStop } from './records.ts';
import { boardsOf, stationOfBoard, stationsOnPath } from './stations.ts';

/** A stop of a run, with the boards' records of it. */
export interface PlacedStop {
  /** A copy, to be filled in. */
  stop: Stopover;
  /** The boards' planned path has this station. */
  isOnPlannedPath?: boolean;
  /** Only a diversion leads here. */
  isAdded?: boolean;
  /** The record of the regular stop. */
  regular?: BoardStop;
  /** The record of the stop as it now happens: the regular one, or an added one, perhaps on another level. */
  current?: BoardStop;
}

/** Finds each station of a path among the stops, in order, and inserts those that are missing where it may. */
function weave(
  stops: PlacedStop[],
  path: readonly Station[],
  create: (station: Station) => PlacedStop | null
): PlacedStop[] {
  const found: PlacedStop[] = [];
  let cursor = 0;
  for (const station of path) {
    const isThere = ({ stop }: PlacedStop): boolean => isSameStation(stop, station);
    let position = stops.findIndex((placed, at) => at >= cursor && isThere(placed));
    if (position < 0) {
      const created = stops.some(isThere) ? null : create(station);
      if (!created) continue;
      stops.splice((position = cursor), 0, created);
    }
    found.push(stops[position]);
    cursor = position + 1;
  }
  return found;
}

/** The way that a record now gives the train; empty if it has not changed. */
function changedPath(record: BoardStop): Station[] {
  const { arr, dep, board } = record;
  if (!isAddedStop(record) && !arr?.changed.path && !dep?.changed.path) return [];
  const [before, after] = [arr, dep].map(event => stationsOnPath(event?.changed.path ?? event?.planned.path));
  const own = stationOfBoard(board);
  return own ? [...before, own, ...after] : [];
}

/** Of two calls at one station, the nearer in time; or else in position. */
function stopOf(record: BoardStop, stops: PlacedStop[]): PlacedStop | undefined {
  const station = stationOfBoard(record.board);
  const candidates = stops.filter(({ stop }) => station && isSameStation(stop, station));
  const time = record.dep?.planned.time ?? record.arr?.planned.time ?? expectedTimeOf(record);
  const isTimed = time !== undefined && candidates.every(({ stop }) => plannedInstantOf(stop) !== undefined);
  const gapOf = (placed: PlacedStop): number =>
    Math.abs(isTimed ? plannedInstantOf(placed.stop)! - time : placed.stop.seq + 1 - record.index);
  return candidates.sort((a, b) => gapOf(a) - gapOf(b)).at(0);
}

/** Lays the boards' records along a run's stops, and inserts the stations that only the boards have. */
export function placeRecords(stopovers: readonly Stopover[], runs: BoardRun[]): PlacedStop[] {
  const stops: PlacedStop[] = stopovers.map(stop => ({ stop: { ...stop } }));
  for (const run of runs) {
    const path = plannedPath(run).map(({ station }) => station);
    // A station abroad that seems to be missing is more likely there under another name.
    const found = weave(stops, path, station =>
      boardsOf(station).length > 0 ? { stop: timelessStopover(station) } : null
    );
    for (const placed of found) placed.isOnPlannedPath = true;
  }

  const records = runs.flatMap(stopsInOrder);
  for (const record of records) {
    weave(stops, changedPath(record), station => ({ stop: timelessStopover(station), isAdded: true }));
  }
  for (const record of records) {
    const placed = stopOf(record, stops);
    if (!placed) continue;
    if (!isAddedStop(record)) placed.regular = joinSections(placed.regular, record);
    else if (placed.isAdded || !isCancelledStop(record)) placed.current = record;
  }
  for (const placed of stops) placed.current ??= placed.regular;
  return stops;
}

/** Where the boards list a train as two runs, one has the arrival at their common station and one the departure. */
function joinSections(first: BoardStop | undefined, second: BoardStop): BoardStop {
  if (!first) return second;
  // The boards may also cancel a run and list the train anew.
  const [main, other] = isCancelledStop(second) ? [first, second] : [second, first];
  return { ...main, arr: main.arr ?? other.arr, dep: main.dep ?? other.dep, readAt: main.readAt ?? other.readAt };
}
