import type { Journey, Trip, TripPlan } from '../model/journey.ts';
import { trainKey } from '../model/train.ts';
import { namesResemble, placeKey } from '../stations/names.ts';
import { planOf, type Ride } from './leg.ts';
import { parseInstant } from '../time/instant.ts';

/** What a form or an import hands over: the plan, and its ride if the run is already known. */
export interface TripChoice {
  plan: TripPlan;
  ride: Ride | null;
}

export function choiceOf(ride: Ride): TripChoice {
  return { plan: planOf(ride), ride };
}

type TripDetails = Pick<Trip, 'id' | 'note' | 'notify' | 'source' | 'createdAt'>;

export function createJourney({ plan, ride }: TripChoice, details: TripDetails): Journey {
  const { id, note, notify, source, createdAt } = details;
  const unmatched: Journey = {
    trip: { ...plan, id, note, notify, source, createdAt, serviceDate: plan.boardingDate, remoteTripId: null },
    match: 'pending',
    stopovers: [],
    segments: [],
    fetchedAt: null,
    syncedAt: null,
    demo: false,
  };
  return ride ? withRide(unmatched, ride) : unmatched;
}

/** The journey on the given ride. A reading belongs to one run, so it does not survive a change of run. */
export function withRide(journey: Journey, ride: Ride): Journey {
  const { id, serviceDate, stopovers, demo } = ride.run;
  return {
    ...journey,
    trip: { ...journey.trip, ...planOf(ride), serviceDate, remoteTripId: id },
    match: 'found',
    stopovers,
    fetchedAt: id === journey.trip.remoteTripId ? journey.fetchedAt : null,
    demo,
  };
}

/** The journey after an edit. What was learned of its run stays only while it is still the same run. */
export function editJourney(journey: Journey, choice: TripChoice): Journey {
  if (choice.ride?.run.id === journey.trip.remoteTripId) return withRide(journey, choice.ride);
  const { plan, ride } = choice;
  const isSameRide = !ride && isSameTrip(journey.trip, plan) && plan.plannedDeparture === journey.trip.plannedDeparture;
  if (!isSameRide) return createJourney(choice, journey.trip);
  const { originEva, originName, destEva, destName } = plan;
  return { ...journey, trip: { ...journey.trip, originEva, originName, destEva, destName } };
}

/** True when saving both would show one ride twice. An unknown time fits any. */
export function isSameTrip(a: TripPlan, b: TripPlan): boolean {
  const isSameTime = (time: 'plannedDeparture' | 'plannedArrival'): boolean =>
    a[time] !== null && parseInstant(a[time]) === parseInstant(b[time]);
  // A ticket's shortened names give way to the timetable's once the run is found.
  const isSamePlace = (eva: 'originEva' | 'destEva', name: 'originName' | 'destName'): boolean =>
    (a[eva] !== null && a[eva] === b[eva]) ||
    placeKey(a[name]) === placeKey(b[name]) ||
    (isSameTime('plannedDeparture') && isSameTime('plannedArrival') && namesResemble(a[name], b[name]));
  return (
    trainKey(a) === trainKey(b) &&
    a.boardingDate === b.boardingDate &&
    (a.plannedDeparture === null || b.plannedDeparture === null || isSameTime('plannedDeparture')) &&
    isSamePlace('originEva', 'originName') &&
    isSamePlace('destEva', 'destName')
  );
}
