import { isSameStation } from '@tjt/core/stations/same-station';
import { plannedInstantOf } from './board-run.ts';
import type { BoardStore } from './board-store.ts';
import { hourOf } from './board-time.ts';
import type { PlacedStop } from './place-records.ts';
import { eventsOf, plannedTimeOf } from './records.ts';
import { boardsOf, stationsOnPath } from './stations.ts';

/** Whether the changed path at the nearest stop with changes has that stop; undefined if the path is as planned. */
function isOnChangedPath(stops: PlacedStop[], position: number, decided: Set<PlacedStop>): boolean | undefined {
  for (let distance = 1; distance < stops.length; distance++) {
    for (const [side, other] of [
      ['arr', stops[position + distance]],
      ['dep', stops[position - distance]],
    ] as const) {
      const changed = decided.has(other) ? other.current?.[side]?.changed : undefined;
      if (!changed) continue;
      if (changed.path === undefined || (changed.path === '' && !changed.isCancelled)) return undefined;
      return stationsOnPath(changed.path).some(station => isSameStation(station, stops[position].stop));
    }
  }
  return undefined;
}

/**
 * Whether the planned path speaks for that position. Beyond either end of the path the train may run under another
 * number, and only the plan at that end says so.
 */
function isCovered(stops: PlacedStop[], position: number): boolean {
  const first = stops.findIndex(placed => placed.isOnPlannedPath);
  const last = stops.findLastIndex(placed => placed.isOnPlannedPath);
  if (first < 0) return false;
  if (position > first && position < last) return true;
  const end = stops[position < first ? first : last].regular;
  return (
    end !== undefined && plannedTimeOf(end) !== undefined && !eventsOf(end).some(event => event.planned.isTransition)
  );
}

/** Building works can take a stop out of the boards' plan while the timetable still has it. */
function isMissingFromPlan({ stop, isOnPlannedPath, current }: PlacedStop, store: BoardStore): boolean {
  const time = plannedInstantOf(stop);
  const boards = boardsOf(stop);
  if (isOnPlannedPath || current || time === undefined || boards.length === 0) return false;
  const plans = boards.map(board => store.planRead(board, hourOf(time)));
  return plans.every(plan => plan !== undefined) && plans.some(plan => !plan.isEmpty);
}

/**
 * Cancels the stops that other stations' boards show to be dropped, such as those abroad, and returns the stops without
 * those of a withdrawn diversion. `decided` are the stops whose own boards have spoken.
 */
export function cancelDroppedStops(stops: PlacedStop[], decided: Set<PlacedStop>, store: BoardStore): PlacedStop[] {
  const kept = stops.filter((placed, position) => {
    if (decided.has(placed)) return true;
    const isServed = isOnChangedPath(stops, position, decided);
    if (placed.isAdded) return isServed === true;
    if (placed.isOnPlannedPath ? isServed === false : isCovered(stops, position) && isMissingFromPlan(placed, store)) {
      placed.stop.cancelled = true;
    }
    return true;
  });

  // A stop that the boards do not know, such as a border point, falls with its neighbours.
  kept.forEach((placed, position) => {
    if (placed.isOnPlannedPath || placed.current || placed.isAdded) return;
    const before = kept.findLast((other, at) => at < position && other.isOnPlannedPath);
    const after = kept.find((other, at) => at > position && other.isOnPlannedPath);
    const neighbours = [before, after].filter(other => other !== undefined);
    if (neighbours.length > 0 && neighbours.every(({ stop }) => stop.cancelled)) placed.stop.cancelled = true;
  });
  return kept;
}
