import type { Journey, Trip, TripPlan } from '../model/journey.ts';
import { trainKey } from '../model/train.ts';
import { namesResemble, placeKey } from '../stations/names.ts';
import { hasLiveData } from '../status/stopovers.ts';
import { parseInstant } from '../time/instant.ts';
import { findLeg, NO_RUN_ID, planOf, type Ride } from './leg.ts';
import { withOwnTimes } from './timetable-times.ts';

/** What a form or an import hands over: the plan, and its ride if the run is already known. */
export interface TripChoice {
  plan: TripPlan;
  ride: Ride | null;
  /** The traveller has chosen the plan's times over the timetable's. */
  keepsOwnTimes?: boolean;
}

export function choiceOf(ride: Ride): TripChoice {
  return { plan: planOf(ride), ride };
}

type TripDetails = Pick<Trip, 'id' | 'notify' | 'source' | 'createdAt'>;

export function createJourney({ plan, ride, keepsOwnTimes }: TripChoice, details: TripDetails): Journey {
  const { id, notify, source, createdAt } = details;
  const unmatched: Journey = {
    trip: { ...plan, id, notify, source, createdAt, serviceDate: plan.boardingDate, remoteTripId: null },
    match: 'pending',
    stopovers: [],
    reading: null,
    syncedAt: null,
    demo: false,
  };
  if (keepsOwnTimes) unmatched.trip.keepsOwnTimes = true;
  return ride ? withRide(unmatched, ride) : unmatched;
}

/** The journey on the given ride, with the run's stations and times. */
export function withRide(journey: Journey, ride: Ride): Journey {
  const { keepsOwnTimes, ...trip } = journey.trip;
  const { id, serviceDate, stopovers, demo } = ride.run;
  const plan = planOf(ride);
  // A new timetable gives the same run a new id.
  const isSameRun = id === trip.remoteTripId || (trainKey(plan) === trainKey(trip) && serviceDate === trip.serviceDate);
  // Silence is no news: a source that has forgotten the run withdraws nothing that it said before.
  const keepsKnownStops =
    isSameRun && hasLiveData(journey.stopovers) && !hasLiveData(stopovers) && findLeg(journey.stopovers, plan) !== null;
  return {
    ...journey,
    trip: { ...trip, ...plan, serviceDate, remoteTripId: id === NO_RUN_ID ? null : id },
    match: id === NO_RUN_ID ? 'pending' : 'found',
    stopovers: keepsKnownStops ? journey.stopovers : stopovers,
    reading: isSameRun ? journey.reading : null,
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
  const renamed = { ...journey, trip: { ...journey.trip, originEva, originName, destEva, destName } };
  return choice.keepsOwnTimes ? withOwnTimes(renamed) : renamed;
}

/** True when saving both would show one ride twice. An unknown time fits any; a train may call at a station twice. */
export function isSameTrip(a: TripPlan, b: TripPlan): boolean {
  const isSameTime = (time: 'plannedDeparture' | 'plannedArrival'): boolean =>
    a[time] !== null && parseInstant(a[time]) === parseInstant(b[time]);
  const fits = (time: 'plannedDeparture' | 'plannedArrival'): boolean =>
    a[time] === null || b[time] === null || isSameTime(time);
  // A ticket's shortened names give way to the timetable's once the run is found.
  const isSamePlace = (eva: 'originEva' | 'destEva', name: 'originName' | 'destName'): boolean =>
    (a[eva] !== null && a[eva] === b[eva]) ||
    placeKey(a[name]) === placeKey(b[name]) ||
    (isSameTime('plannedDeparture') && isSameTime('plannedArrival') && namesResemble(a[name], b[name]));
  return (
    trainKey(a) === trainKey(b) &&
    a.boardingDate === b.boardingDate &&
    fits('plannedDeparture') &&
    fits('plannedArrival') &&
    isSamePlace('originEva', 'originName') &&
    isSamePlace('destEva', 'destName')
  );
}
