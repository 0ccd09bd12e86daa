import type { Journey, Trip } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import { trainKey } from '../model/train.ts';
import { addDays, berlinDate, berlinTime } from '../time/berlin.ts';
import { toTypedDate } from '../time/parse.ts';
import { draftOf, type TrainOnDate, type TripDraft } from './draft.ts';
import { departureOf, findLeg, isSameRun, NO_RUN_ID, type Ride } from './leg.ts';
import { journeysOn } from './saved-index.ts';

/** A journey's ride as the phone last saw it. Null if its run or its stops are not known. */
export function savedRide({ trip, match, stopovers, demo }: Journey): Ride | null {
  const leg = findLeg(stopovers, trip);
  if (!leg || match === 'ambiguous') return null;
  const { remoteTripId, trainType, trainNumber } = trip;
  const start = departureOf(stopovers[0]);
  // A trip that follows no run has its boarding date for a service date.
  const serviceDate = remoteTripId === null && start !== null ? berlinDate(Date.parse(start)) : trip.serviceDate;
  return { run: { id: remoteTripId ?? NO_RUN_ID, trainType, trainNumber, serviceDate, demo, stopovers }, ...leg };
}

/** The runs of a train on a date that saved trips hold. They serve while the server gives none. */
export function savedRuns(journeys: readonly Journey[], train: TrainOnDate): Run[] {
  const runs = journeysOn(journeys, train).flatMap(journey => savedRide(journey)?.run ?? []);
  return runs.filter((run, index) => runs.findIndex(other => isSameRun(other, run)) === index);
}

/** The trip that was added last for each train, the newest first. */
export function recentTrips(journeys: readonly Journey[], limit: number): Trip[] {
  const trips = journeys.map(({ trip }) => trip).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const byTrain = new Map<string, Trip>();
  for (const trip of trips) {
    if (!byTrain.has(trainKey(trip))) byTrain.set(trainKey(trip), trip);
  }
  return [...byTrain.values()].slice(0, limit);
}

/** A trip's train and stations, on the next day on which its time of departure is still ahead. */
export function rideAgainDraft(trip: Trip, now: number): TripDraft {
  const draft = draftOf(trip);
  const hasLeftToday = draft.time !== '' && draft.time < berlinTime(now);
  return { ...draft, date: toTypedDate(addDays(berlinDate(now), hasLeftToday ? 1 : 0)), time: '' };
}

/** A trip's stations and date, for the train that was taken in its place. */
export function otherTrainDraft(trip: Trip): TripDraft {
  return { ...draftOf(trip), number: '', time: '' };
}
