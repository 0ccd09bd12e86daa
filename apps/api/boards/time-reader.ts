import { MINUTE, parseInstant, toIso } from '@tjt/core/time/instant';
import { notBefore } from './board-time.ts';
import type { BoardEvent } from './records.ts';

/** No train is this early; such a time lies in the second pass of autumn's doubled hour. */
const EARLIEST_RUNNING = 15 * MINUTE;
/** Nor does one make up this much between two stops. */
const MOST_RECOVERED = 30 * MINUTE;
/** Two timetables often differ by this much, which says nothing of how the train is running. */
const USUAL_DIFFERENCE = { earlier: MINUTE, later: 4 * MINUTE };

/** Gives a board's time for an arrival or a departure, whose planned time is the timetable's. Null is unknown. */
export type TimeReader = (event: BoardEvent | undefined, planned: string | null) => string | null;

/** For one run. Its events must be read in running order, because each depends on the delay before it. */
export function createTimeReader(): TimeReader {
  let delay = 0;

  return (event, plannedIso) => {
    const planned = parseInstant(plannedIso);
    const inRightPass = (time: number, lateness: number): number => notBefore((planned ?? time) + lateness, time);
    const boardPlanned = event?.planned.time === undefined ? null : inRightPass(event.planned.time, -EARLIEST_RUNNING);

    if (event?.changed.time !== undefined) {
      const time = inRightPass(event.changed.time, Math.max(delay - MOST_RECOVERED, -EARLIEST_RUNNING));
      if (!event.changed.isCancelled) delay = Math.max(0, time - (boardPlanned ?? planned ?? time - delay));
      return toIso(time);
    }
    if (boardPlanned === null) return null;
    if (planned === null) return toIso(boardPlanned);

    // Building works have moved the stop. The timetable's time stays the planned one, since it is on the ticket.
    const isRetimed =
      planned - boardPlanned > USUAL_DIFFERENCE.earlier || boardPlanned - planned > USUAL_DIFFERENCE.later;
    return isRetimed ? toIso(boardPlanned + delay) : null;
  };
}
