import type { Stopover } from '@tjt/core/model/run';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { isExtraStop } from '@tjt/core/status/stopovers';
import { toIso } from '@tjt/core/time/instant';
import { plannedInstantOf } from './board-run.ts';
import type { PlacedStop } from './place-records.ts';
import { type BoardEvent, type BoardStop, expectedTimeOf } from './records.ts';
import type { TimeReader } from './time-reader.ts';

/** Whether the boards' changes decide this stop. They do unless they are a forecast that the feed has long outdated. */
export function hasBoardChanges({ stop, current }: PlacedStop, feedAt: number | null): boolean {
  if (!current || current.readAt === null) return false;
  // A board is no longer read for a train that has left, so this is its last word.
  if (current.readAt >= (expectedTimeOf(current) ?? plannedInstantOf(stop) ?? Infinity)) return true;
  const isInFeed = stop.arr !== null || stop.dep !== null || stop.cancelled;
  return !(isInFeed && feedAt !== null && feedAt - current.readAt > READING_LIFETIME);
}

function plannedTime(event: BoardEvent | undefined): string | null {
  return event?.planned.time === undefined ? null : toIso(event.planned.time);
}

function applyPlatforms(stop: Stopover, regular: BoardStop, current: BoardStop, hasChanges: boolean): void {
  const movedByFeed = !hasChanges && stop.platform !== stop.plannedPlatform;
  const platformsOf = (side: 'arr' | 'dep'): NonNullable<Stopover['arrPlatform']> => {
    const planned = regular[side]?.planned.platform ?? stop.plannedPlatform;
    const expected = current[side]?.changed.platform ?? current[side]?.planned.platform ?? planned;
    return { planned, expected: movedByFeed ? stop.platform : expected };
  };
  const departure = platformsOf(current.dep ? 'dep' : 'arr');
  const arrival = current.arr ? platformsOf('arr') : departure;
  stop.plannedPlatform = departure.planned;
  stop.platform = departure.expected;
  stop.arrPlatform = arrival.planned === departure.planned && arrival.expected === departure.expected ? null : arrival;
}

/** Writes a stop's own records over what the timetable and the feed have said of it. */
export function applyRecords(
  { stop, regular, current, isAdded }: PlacedStop,
  hasChanges: boolean,
  timeOf: TimeReader
): void {
  if (!current) return;
  // An extra stop has no planned times. The feed may have added it already.
  const isExtra = isAdded || (!regular && isExtraStop(stop));
  if (!isExtra) {
    stop.plannedArr ??= plannedTime((regular ?? current).arr);
    stop.plannedDep ??= plannedTime((regular ?? current).dep);
  }
  if (current.arr?.planned.time !== undefined) stop.canAlight = !current.arr.planned.isHidden;
  if (current.dep?.planned.time !== undefined) stop.canBoard = !current.dep.planned.isHidden;
  applyPlatforms(stop, regular ?? current, current, hasChanges);

  // With a live time and no planned one, a regular stop would pass for an extra one. So it waits for its plan.
  const isTimed = isExtra || stop.plannedArr !== null || stop.plannedDep !== null;
  const arr = isTimed ? timeOf(current.arr, stop.plannedArr) : null;
  const dep = isTimed ? timeOf(current.dep, stop.plannedDep) : null;
  if (!hasChanges) {
    stop.arr ??= arr;
    stop.dep ??= dep;
    return;
  }
  stop.arrCancelled = current.arr?.changed.isCancelled ?? false;
  stop.depCancelled = current.dep?.changed.isCancelled ?? false;
  stop.cancelled =
    (stop.arrCancelled || stop.depCancelled) &&
    (stop.arrCancelled || !current.arr) &&
    (stop.depCancelled || !current.dep);
  stop.arr = stop.arrCancelled ? null : (arr ?? stop.arr);
  stop.dep = stop.depCancelled ? null : (dep ?? stop.dep);
}
