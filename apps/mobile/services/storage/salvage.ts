import { forgetRun } from '@tjt/core/journey/forget-run';
import type { Journey, Trip } from '@tjt/core/model/journey';
import type { Stopover } from '@tjt/core/model/run';
import { travelDay } from '@tjt/core/status/travel-day';

type StoredJourney = Omit<Journey, 'trip' | 'stopovers'> & { trip: Trip | null; stopovers: Stopover[] | null };

/** The journey; else its trip alone, if only the run is damaged; else null. */
export function salvage(id: string, { trip, stopovers, ...rest }: StoredJourney): Journey | null {
  if (trip?.id !== id) return null;
  const whole = Array.isArray(stopovers) ? [{ ...rest, trip, stopovers }] : [];
  return [...whole, forgetRun({ ...rest, trip })].find(isUsable) ?? null;
}

function isUsable(journey: Journey): boolean {
  try {
    travelDay(journey);
    return true;
  } catch {
    return false;
  }
}
