import type { Stopover } from '@tjt/core/model/run';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { MINUTE, parseInstant, toIso } from '@tjt/core/time/instant';
import { notBefore } from './board-time.ts';
import type { PlacedStop } from './place-records.ts';
import type { BoardEvent, BoardStop } from './records.ts';

/** No train is this early; such a time lies in the second pass of autumn's doubled hour. */
const EARLIEST_RUNNING = 15 * MINUTE;

/** Whether the boards' changes decide this stop. They do unless the feed has spoken of it long after them. */
export function hasBoardChanges({ stop, current }: PlacedStop, feedAt: number | null): boolean {
  if (!current || current.readAt === null) return false;
  const isInFeed = stop.arr !== null || stop.dep !== null || stop.cancelled;
  return !(isInFeed && feedAt !== null && feedAt - current.readAt > READING_LIFETIME);
}

function plannedTime(event: BoardEvent | undefined): string | null {
  return event?.planned.time === undefined ? null : toIso(event.planned.time);
}

/** The timetable's time stays the planned one, since it is on the ticket. A board that plans another expects that. */
function expectedTime(event: BoardEvent | undefined, planned: string | null): string | null {
  const time = event?.changed.time ?? event?.planned.time;
  if (time === undefined) return null;
  const expected = toIso(notBefore((parseInstant(planned) ?? time) - EARLIEST_RUNNING, time));
  return event?.changed.time === undefined && expected === planned ? null : expected;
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
export function applyRecords({ stop, regular, current, isAdded }: PlacedStop, hasChanges: boolean): void {
  if (!current) return;
  // An extra stop has no planned times.
  if (!isAdded) {
    stop.plannedArr ??= plannedTime((regular ?? current).arr);
    stop.plannedDep ??= plannedTime((regular ?? current).dep);
  }
  if (current.arr?.planned.time !== undefined) stop.canAlight = !current.arr.planned.isHidden;
  if (current.dep?.planned.time !== undefined) stop.canBoard = !current.dep.planned.isHidden;
  applyPlatforms(stop, regular ?? current, current, hasChanges);

  const arr = expectedTime(current.arr, stop.plannedArr);
  const dep = expectedTime(current.dep, stop.plannedDep);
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
