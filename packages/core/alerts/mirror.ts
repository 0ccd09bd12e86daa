import type { Mirror, MirroredTrip } from '../model/alerts.ts';
import type { Journey, TripPlan } from '../model/journey.ts';
import { trainName } from '../model/train.ts';
import { shortStationName } from '../stations/names.ts';
import { addDays, berlinInstant } from '../time/berlin.ts';
import { DAY, parseInstant } from '../time/instant.ts';

const LONGEST_RIDE = 3 * DAY;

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
  return Math.min(arrival, berlinInstant(boardingDate) + LONGEST_RIDE) + DAY;
}

/** "ICE 125 to Frankfurt" */
export function alertTitle(mirror: Mirror): string {
  const title = `${trainName(mirror)} to ${shortStationName(mirror.destName)}`;
  return mirror.demo ? `${title} (demo data)` : title;
}
