import type { Journey } from '../model/journey.ts';
import type { TrainDataApi } from '../model/train-data-api.ts';
import { findLeg, matchRuns } from './leg.ts';
import { hasLiveData, routeStops } from '../status/stopovers.ts';
import { isTravelDay, travelDay } from '../status/travel-day.ts';
import type { Clock } from '../time/clock.ts';
import { toIso } from '../time/instant.ts';
import { withRide } from './create.ts';

export interface RefreshOptions {
  api: TrainDataApi;
  clock: Clock;
  /** Called after each step, so that a later failure loses nothing. */
  save(journey: Journey): Promise<void>;
  /** Fetch the route even if it fits the stops, since the server may have better track by now. */
  renewRoute: boolean;
}

/** Brings a journey up to date. Rejects when the server cannot be reached; "not found" erases nothing. */
export async function refreshJourney(saved: Journey, options: RefreshOptions): Promise<void> {
  const { api, clock, save } = options;
  let journey = saved;
  const advance = async (next: Journey | null): Promise<boolean> => {
    if (next) await save((journey = next));
    return next !== null;
  };
  const readLive = async (): Promise<boolean> => advance(await withReading(journey, api, clock));
  const fetchRoute = async (renew: boolean): Promise<boolean> => advance(await withRoute(journey, api, renew));

  const hasReading = await readLive().catch(async error => {
    // A failing live source must not leave a new trip without its route.
    await fetchRoute(false);
    throw error;
  });

  if (hasReading) {
    await fetchRoute(options.renewRoute);
  } else if (clock() >= travelDay(saved).end && hasLiveData(saved.stopovers)) {
    // Sources soon forget a run, and its bare timetable must not replace the record of how it went.
    const latest = await withRun(journey, api);
    if (latest.match === 'found' && hasLiveData(latest.stopovers)) await advance(latest);
    await readLive();
    await fetchRoute(false);
  } else {
    // A run id that the server no longer knows is looked up again.
    await advance(await withRun(journey, api));
    await fetchRoute(options.renewRoute || journey.trip.remoteTripId !== saved.trip.remoteTripId);
    const wasJustAsked = saved.match === 'found' && journey.trip.remoteTripId === saved.trip.remoteTripId;
    if (!(wasJustAsked && isTravelDay(saved, clock())) && (await readLive())) await fetchRoute(false);
  }
  await advance({ ...journey, syncedAt: toIso(clock()) });
}

async function withRun(journey: Journey, api: TrainDataApi): Promise<Journey> {
  const { trip } = journey;
  const found = await api.lookupRun(trip.trainType, trip.trainNumber, trip.boardingDate);
  // A trip on a real train never turns into an invented one because a server lost its data.
  const wasReal = trip.remoteTripId !== null && !journey.demo;
  const runs = found.filter(run => !(wasReal && run.demo));
  const candidates = matchRuns(runs, trip);
  const known = candidates.find(ride => ride.run.id === trip.remoteTripId);
  if (known || candidates.length === 1) return withRide(journey, known ?? candidates[0]);
  return { ...journey, match: runs.length === 0 ? 'missing' : 'ambiguous' };
}

async function withReading(journey: Journey, api: TrainDataApi, clock: Clock): Promise<Journey | null> {
  const { trip, match } = journey;
  if (match !== 'found' || trip.remoteTripId === null || !isTravelDay(journey, clock())) return null;
  const reading = await api.getLive(trip.remoteTripId);
  const leg = reading && findLeg(reading.stopovers, trip);
  if (!reading || !leg) return null;

  const { trainType, trainNumber, serviceDate } = trip;
  const run = { id: trip.remoteTripId, trainType, trainNumber, serviceDate, ...reading };
  // With the server's clock ahead of the phone's, a reading would otherwise outlive its ten minutes.
  const fetchedAt = toIso(Math.min(Date.parse(reading.fetchedAt), clock()));
  return { ...withRide(journey, { run, ...leg }), fetchedAt };
}

async function withRoute(journey: Journey, api: TrainDataApi, renew: boolean): Promise<Journey | null> {
  const { trip, match } = journey;
  if (match !== 'found' || trip.remoteTripId === null || (!renew && routeFitsStops(journey))) return null;
  const shape = await api.getShape(trip.remoteTripId);
  // An unchanged route keeps its identity, so that the map does not draw it again.
  const isNew = shape && JSON.stringify(shape.segments) !== JSON.stringify(journey.segments);
  return isNew ? { ...journey, segments: shape.segments } : null;
}

function routeFitsStops({ stopovers, segments }: Journey): boolean {
  const stops = routeStops(stopovers);
  return (
    segments.length === stops.length - 1 &&
    segments.every(({ fromEva, toEva }, index) => fromEva === stops[index].eva && toEva === stops[index + 1].eva)
  );
}
