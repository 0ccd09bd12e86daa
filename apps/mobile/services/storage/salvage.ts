import { forgetRun } from '@tjt/core/journey/forget-run';
import type { Journey } from '@tjt/core/model/journey';
import type { Stopover } from '@tjt/core/model/run';
import { travelDay } from '@tjt/core/status/travel-day';

type StoredJourney = Omit<Journey, 'stopovers'> & { stopovers: Stopover[] | null };

/** The journey; else its trip alone, if only the run is damaged; else null. */
export function salvage({ stopovers, ...rest }: StoredJourney): Journey | null {
  const whole = Array.isArray(stopovers) ? [{ ...rest, stopovers }] : [];
  return [...whole, forgetRun(rest)].find(isUsable) ?? null;
}

function isUsable(journey: Journey): boolean {
  try {
    travelDay(journey);
    return true;
  } catch {
    return false;
  }
}
