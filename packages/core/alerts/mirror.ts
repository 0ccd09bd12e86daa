import type { Mirror, MirroredTrip } from '../model/alerts.ts';
import type { Journey, TripPlan } from '../model/journey.ts';
import type { Reading } from '../model/run.ts';
import { LONGEST_RUN_DAYS } from '../model/train.ts';
import { addDays, berlinInstant } from '../time/berlin.ts';
import { DAY, parseInstant } from '../time/instant.ts';

/** Field by field, so that nothing new in a trip can leave the phone unnoticed. */
export function mirrorOf({ trip, demo }: Journey): MirroredTrip {
  return {
    id: trip.id,
    trainType: trip.trainType,
    trainNumber: trip.trainNumber,
    boardingDate: trip.boardingDate,
    originEva: trip.originEva,
    originName: trip.originName,
    destEva: trip.destEva,
    destName: trip.destName,
    plannedDeparture: trip.plannedDeparture,
    plannedArrival: trip.plannedArrival,
    remoteTripId: trip.remoteTripId,
    demo,
  };
}

/** A day after the planned arrival or, where that is unknown, after the end of the boarding date. */
export function mirrorExpiry({ boardingDate, plannedArrival }: TripPlan): number {
  const arrival = parseInstant(plannedArrival) ?? berlinInstant(addDays(boardingDate, 1));
  return Math.min(arrival, berlinInstant(boardingDate) + LONGEST_RUN_DAYS * DAY) + DAY;
}

/** The journey that a phone would have of a mirrored trip, so that the server works out the very same state. */
export function mirroredJourney({ demo, ...plan }: Mirror, reading: Reading | null): Journey {
  const details = { id: '', notify: true, source: 'manual', createdAt: '' } as const;
  const trip = { ...plan, ...details, serviceDate: reading?.serviceDate ?? plan.boardingDate };
  return {
    trip,
    match: 'found',
    stopovers: reading?.stopovers ?? [],
    reading,
    syncedAt: null,
    demo: reading?.demo ?? demo,
  };
}
