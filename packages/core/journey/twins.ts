import type { Journey, TripPlan } from '../model/journey.ts';
import { isSameTrip } from './create.ts';
import { lookupKey } from './draft.ts';
import { journeysOn } from './saved-index.ts';

/** The saved journey that is the same trip as this one. */
export function findTwin(saved: readonly Journey[], plan: TripPlan): Journey | undefined {
  return journeysOn(saved, plan).find(({ trip }) => isSameTrip(trip, plan));
}

/** Two saved journeys that are the same trip, the earlier saved first. An edit or a late look-up can make them so. */
export function findTwins(journeys: readonly Journey[]): [Journey, Journey] | null {
  const byTrainAndDate = new Map<string, Journey[]>();
  for (const journey of journeys) {
    const key = lookupKey(journey.trip);
    const earlier = byTrainAndDate.get(key) ?? [];
    const twin = earlier.find(({ trip }) => isSameTrip(trip, journey.trip));
    if (twin) return [twin, journey];
    byTrainAndDate.set(key, [...earlier, journey]);
  }
  return null;
}

function knowledgeOf({ trip, match, stopovers, reading }: Journey): number {
  const hasTimes = [trip.plannedDeparture !== null, trip.plannedArrival !== null];
  return [...hasTimes, match === 'found', stopovers.length > 0, reading !== null].filter(Boolean).length;
}

/** One journey under the id of `kept`. It has what the better known of the two has, and alerts if either had them. */
export function mergeTwins(kept: Journey, dropped: Journey): Journey {
  const better = knowledgeOf(dropped) > knowledgeOf(kept) ? dropped : kept;
  const trip = { ...better.trip, id: kept.trip.id, notify: kept.trip.notify || dropped.trip.notify };
  if (kept.trip.isBoarded || dropped.trip.isBoarded) trip.isBoarded = true;
  return { ...better, trip };
}

/** Both notes. Only whole lines count as said already: "Seat 4" is not part of "Seat 41". */
export function mergeNotes(kept: string, dropped: string): string {
  if (dropped === '' || `\n${kept}\n`.includes(`\n${dropped}\n`)) return kept;
  return kept === '' ? dropped : `${kept}\n${dropped}`;
}
