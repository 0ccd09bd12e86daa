import { forgetRun } from '@tjt/core/journey/forget-run';
import type { Journey, Trip } from '@tjt/core/model/journey';
import type { Stopover } from '@tjt/core/model/run';
import { agendaAt } from '@tjt/core/status/agenda';

type StoredJourney = Omit<Journey, 'trip' | 'stopovers'> & { trip: Trip | null; stopovers: Stopover[] | null };

/** The journey; else its trip alone, if only the run is damaged; else null. */
export function salvage(id: string, { trip, stopovers, ...rest }: StoredJourney): Journey | null {
  if (trip?.id !== id) return null;
  const whole = Array.isArray(stopovers) ? [{ ...rest, trip, stopovers }] : [];
  return [...whole, forgetRun({ ...rest, trip })].find(hasPlaceInAgenda) ?? null;
}

// Every screen and the widget sort the journeys first. The work is remembered, so it costs the start nothing.
function hasPlaceInAgenda(journey: Journey): boolean {
  try {
    agendaAt([journey], 0);
    return true;
  } catch {
    return false;
  }
}
