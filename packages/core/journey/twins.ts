import type { Journey } from '../model/journey.ts';
import { isSameTrip } from './create.ts';
import { lookupKey } from './draft.ts';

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

function knowledgeOf({ trip, stopovers, reading }: Journey): number {
  return [trip.plannedDeparture !== null, stopovers.length > 0, reading !== null].filter(Boolean).length;
}

/** One journey under the id of `kept`. It has what the better known of the two has, and alerts if either had them. */
export function mergeTwins(kept: Journey, dropped: Journey): Journey {
  const better = knowledgeOf(dropped) > knowledgeOf(kept) ? dropped : kept;
  return { ...better, trip: { ...better.trip, id: kept.trip.id, notify: kept.trip.notify || dropped.trip.notify } };
}

export function mergeNotes(kept: string, dropped: string): string {
  if (kept.includes(dropped)) return kept;
  return kept === '' ? dropped : `${kept}\n${dropped}`;
}
