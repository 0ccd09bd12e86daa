import type { Journey } from '../model/journey.ts';
import { outlookOf } from '../status/outlook.ts';
import { endOf, isTravelDay, isWithin, widestTravelDay } from '../status/travel-day.ts';
import { HOUR, MINUTE, parseInstant } from '../time/instant.ts';

const KNOWN_RUN_INTERVAL = 6 * HOUR;
const UNKNOWN_RUN_INTERVAL = 5 * MINUTE;
const LONGEST_DELAY = 6 * HOUR;

/** A train last seen on its way may have been delayed past midnight since, which would lengthen its travel day. */
function mayStillRun(journey: Journey, now: number): boolean {
  if (!isWithin(widestTravelDay(journey.trip), now) || outlookOf(journey).arrival.isConfirmed) return false;
  const end = endOf(journey);
  return (parseInstant(journey.syncedAt) ?? 0) < end && now < end + LONGEST_DELAY;
}

/** Live data is asked for only on the travel day. */
export function wantsReading(journey: Journey, now: number): boolean {
  if (journey.match !== 'found' || journey.trip.remoteTripId === null) return false;
  return isTravelDay(journey, now) || mayStillRun(journey, now);
}

/** Whether a round of refreshes should ask the server about this journey. */
export function isRefreshDue(journey: Journey, now: number): boolean {
  const syncedAt = parseInstant(journey.syncedAt);
  if (syncedAt === null) return true;
  if (now >= widestTravelDay(journey.trip).start) return isTravelDay(journey, now) || mayStillRun(journey, now);
  // A time in the future was noted by a wrong clock.
  return Math.abs(now - syncedAt) >= (journey.match === 'found' ? KNOWN_RUN_INTERVAL : UNKNOWN_RUN_INTERVAL);
}
