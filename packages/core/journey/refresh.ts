import type { Journey, ReadingFacts } from '../model/journey.ts';
import type { Reading, Run } from '../model/run.ts';
import { OutsideTimetableError, type TrainDataApi } from '../model/train-data-api.ts';
import { outlookOf } from '../status/outlook.ts';
import { hasLiveData, timetabledStops } from '../status/stopovers.ts';
import { isAfterTravelDay } from '../status/travel-day.ts';
import type { Clock } from '../time/clock.ts';
import { toIso } from '../time/instant.ts';
import { withRide } from './create.ts';
import { findLeg, leavesAsPlanned, matchRuns, planOf, type Ride } from './leg.ts';
import { wantsReading } from './refresh-due.ts';

/**
 * Brings a journey up to date, and saves it after each step, so that a later failure loses nothing.
 * "Not found" and silence erase nothing.
 */
export async function refreshJourney(
  journey: Journey,
  { api, clock, save }: { api: TrainDataApi; clock: Clock; save(journey: Journey): Promise<void> }
): Promise<void> {
  const saveSynced = (next: Journey): Promise<void> => save({ ...next, syncedAt: toIso(clock()) });

  const asksLive = wantsReading(journey, clock());
  const read = asksLive ? await readLive(journey, api) : null;
  if (read) return saveSynced(read);

  // The run is not known yet, the server no longer knows its id, or it is not the travel day.
  const found = await lookUp(journey, api, clock());
  await saveSynced(found);

  const wasJustAsked = asksLive && found.trip.remoteTripId === journey.trip.remoteTripId;
  if (wasJustAsked || !wantsReading(found, clock())) return;
  const foundAndRead = await readLive(found, api);
  if (foundAndRead) await saveSynced(foundAndRead);
}

export function readingFacts(reading: Reading): ReadingFacts {
  const { isReported, fetchedAt, sourceAt, messages, coupledWith, replacement } = reading;
  return { isReported, fetchedAt, sourceAt, messages, coupledWith, replacement };
}

/** Null if the server does not know the run, or the run no longer has the trip's stations. */
async function readLive(journey: Journey, api: TrainDataApi): Promise<Journey | null> {
  const reading = await api.getLive(journey.trip.remoteTripId!);
  if (!reading || !findLeg(reading.stopovers, journey.trip)) return null;

  if (!reading.isReported && hasLiveData(journey.stopovers)) {
    // The server has lost what it knew. What it said before stays, with its age.
    const known = journey.reading ?? {
      ...readingFacts(reading),
      fetchedAt: journey.syncedAt ?? journey.trip.createdAt,
    };
    return { ...journey, reading: { ...known, isReported: true, sourceAt: reading.sourceAt } };
  }
  const facts = readingFacts(reading);
  const next = { ...journey, stopovers: reading.stopovers, reading: facts };
  if (!outlookOf(next).arrival.cancelled) return next;
  const formerDelayMin = outlookOf(journey).arrival.delayMin ?? journey.reading?.formerDelayMin;
  return formerDelayMin ? { ...next, reading: { ...facts, formerDelayMin } } : next;
}

async function lookUp(journey: Journey, api: TrainDataApi, now: number): Promise<Journey> {
  const { trip } = journey;
  // Timetables drop the days that are gone, which says nothing against a trip that was made.
  const isRecord = journey.match === 'found' && isAfterTravelDay(journey, now);

  let found: Run[];
  try {
    found = await api.lookupRun(trip.trainType, trip.trainNumber, trip.boardingDate);
  } catch (error) {
    if (!(error instanceof OutsideTimetableError)) throw error;
    return isRecord ? journey : { ...journey, match: 'outsideTimetable' };
  }

  // A trip on a real train never turns into an invented one because a server lost its data.
  const wasReal = trip.remoteTripId !== null && !journey.demo;
  const runs = found.filter(run => !(wasReal && run.demo));
  const rides = matchRuns(runs, trip);
  const ride = rides.find(({ run }) => run.id === trip.remoteTripId) ?? (rides.length === 1 ? rides[0] : null);
  if (ride) return withFoundRide(journey, ride);
  return isRecord ? journey : { ...journey, match: runs.length === 0 ? 'missing' : 'ambiguous' };
}

/** A look-up fills in the times that a trip lacks, and replaces none: only the traveller does that. */
function withFoundRide(journey: Journey, ride: Ride): Journey {
  const { trip } = journey;
  const plan = planOf(ride);

  if (trip.remoteTripId === null && !leavesAsPlanned(ride, trip)) {
    // It may be another train altogether, so it is not followed until the traveller says so.
    return { ...journey, match: 'differs', stopovers: timetabledStops(ride.run.stopovers), demo: ride.run.demo };
  }
  const next = withRide(journey, ride);
  const plannedDeparture = trip.plannedDeparture ?? plan.plannedDeparture;
  const plannedArrival = trip.plannedArrival ?? plan.plannedArrival;
  const { keepsOwnTimes } = trip;
  return { ...next, trip: { ...next.trip, plannedDeparture, plannedArrival, ...(keepsOwnTimes && { keepsOwnTimes }) } };
}
