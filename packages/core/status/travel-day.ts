import type { Journey } from '../model/journey.ts';
import { addDays, berlinInstant } from '../time/berlin.ts';
import { MINUTE, parseInstant } from '../time/instant.ts';
import { findLeg } from '../journey/leg.ts';
import { remember } from './remember.ts';
import { expectedTimeline } from './timeline.ts';

export const AFTER_ARRIVAL = 30 * MINUTE;

type Travelled = Pick<Journey, 'trip' | 'stopovers'>;

export interface RideTimes {
  departure: number | null;
  arrival: number | null;
}

/** The best guess of when the traveller leaves and arrives. At a cancelled stop that is the planned time. */
export const rideTimes: (ride: Travelled) => RideTimes = remember(({ trip, stopovers }) => {
  const leg = findLeg(stopovers, trip);
  const timeline = expectedTimeline(stopovers);
  return {
    departure: timeline.find(stop => stop.index === leg?.from)?.dep ?? parseInstant(trip.plannedDeparture),
    arrival: timeline.find(stop => stop.index === leg?.to)?.arr ?? parseInstant(trip.plannedArrival),
  };
});

export interface TravelDay {
  start: number;
  /** The first instant that no longer belongs to it. */
  end: number;
}

/** The boarding date in Berlin. A ride still under way at midnight keeps it until 30 minutes after arrival. */
export const travelDay: (ride: Travelled) => TravelDay = remember(ride => {
  const midnight = berlinInstant(addDays(ride.trip.boardingDate, 1));
  const { arrival } = rideTimes(ride);
  return {
    start: berlinInstant(ride.trip.boardingDate),
    end: arrival !== null && arrival >= midnight ? arrival + AFTER_ARRIVAL : midnight,
  };
});

export function isTravelDay(ride: Travelled, now: number): boolean {
  const { start, end } = travelDay(ride);
  return now >= start && now < end;
}
