import type { Journey } from '../model/journey.ts';
import { rideTimes, travelDay } from '../status/travel-day.ts';
import { HOUR, MINUTE, parseInstant } from '../time/instant.ts';

const KNOWN_RUN_INTERVAL = 6 * HOUR;
const UNKNOWN_RUN_INTERVAL = 5 * MINUTE;
const LONGEST_DELAY = 6 * HOUR;

/** Whether the minute's round should ask the server about this journey. */
export function isRefreshDue(journey: Journey, now: number): boolean {
  const syncedAt = parseInstant(journey.syncedAt);
  if (syncedAt === null) return true;

  const { start, end } = travelDay(journey);
  if (now < start) return now - syncedAt >= (journey.match === 'found' ? KNOWN_RUN_INTERVAL : UNKNOWN_RUN_INTERVAL);
  if (now < end) return true;

  // A train last seen on its way may have been delayed past midnight since, and a look-up will tell.
  const arrival = rideTimes(journey).arrival ?? end;
  return syncedAt < arrival && now < arrival + LONGEST_DELAY;
}
