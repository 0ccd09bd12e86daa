import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { HOUR } from '@tjt/core/time/instant';
import { isServiceDate } from '@tjt/core/timetable/schedule';
import type { Steps } from '../db/steps.ts';
import { stationWithId } from '../timetable/match-station.ts';
import type { StopUpdate, TripUpdate } from './feed/snapshot.ts';
import { type DatedTrip, serviceDatesAround, type TripIndex } from './trip-index.ts';

/** An update without start_date is not about a run that is further off than this. */
const FARTHEST_UNDATED = 12 * HOUR;

/**
 * A stop update and what it is about: the planned stop at `index`, or something after that stop. That may be a point
 * that the train only passes, an extra stop, or a stop that we do not know.
 */
export type PlacedUpdate = { update: StopUpdate; index: number } & (
  { kind: 'planned' | 'passing' | 'unknown' } | { kind: 'extra'; station: Station }
);

export interface PlacedTrip {
  trip: DatedTrip;
  update: TripUpdate;
  stops: PlacedUpdate[];
}

function timeOf({ arrival, departure }: StopUpdate): number | null {
  return arrival.time ?? departure.time;
}

/** Of several stops at one station, the next one, unless the update's time says otherwise. -1 if there is none. */
function stopAt(station: Station, update: StopUpdate, { stopTimes }: DatedTrip, after: number): number {
  const all = [...stopTimes.keys()].filter(index => isSameStation(stopTimes[index].station, station));
  const next = all.find(index => index > after) ?? all.at(-1) ?? -1;
  const time = timeOf(update);
  if (time === null) return next;

  // The stop of the update before counts too, since a feed may list one stop twice.
  const planned = time - (update.arrival.delay ?? update.departure.delay ?? 0);
  const gap = (index: number): number => Math.abs(stopTimes[index].arr - planned);
  return all.filter(index => index >= after).sort((a, b) => gap(a) - gap(b))[0] ?? next;
}

function placeStop(update: StopUpdate, dated: DatedTrip, after: number): PlacedUpdate {
  const { sequence, stopId, assignedStopId } = update;
  const { stopTimes, passedStopIds } = dated.trip;
  const before = sequence === null ? after : stopTimes.findLastIndex(stopTime => stopTime.sequence <= sequence);
  const station = stopId === null ? null : (dated.feed.stops.get(stopId)?.station ?? stationWithId(stopId));
  const isAtStation = before >= 0 && !!station && isSameStation(station, stopTimes[before].station);

  // Where sequence and stop_id disagree the stop counts, since an extra stop makes some feeds renumber the rest.
  if (stopTimes[before]?.sequence === sequence && (isAtStation || stopId === null || stopId === assignedStopId)) {
    return { kind: 'planned', update, index: before };
  }
  if (stopId === null || passedStopIds.includes(stopId)) return { kind: 'passing', update, index: before };
  if (!station) return { kind: 'unknown', update, index: after };

  const index = stopAt(station, update, dated, after);
  if (index < 0) return { kind: 'extra', update, index: after, station };
  return { kind: 'planned', update, index };
}

function placeStops(update: TripUpdate, trip: DatedTrip): PlacedTrip {
  let after = -1;
  const stops = update.stops.map(stop => {
    const placed = placeStop(stop, trip, after);
    after = placed.index;
    return placed;
  });
  return { trip, update, stops };
}

/** Ids are arbitrary, so a feed that belongs to another timetable names our trips by chance, but with other stops. */
function fits({ trip, stops }: PlacedTrip): boolean {
  const agreeing = stops.filter(({ kind }) => kind !== 'extra' && kind !== 'unknown').length;
  const foreign = stops.filter(
    ({ kind, update }) =>
      kind === 'unknown' ||
      (kind === 'extra' && trip.trip.stopTimes.some(stopTime => stopTime.sequence === update.sequence))
  ).length;
  return foreign === 0 || agreeing > foreign;
}

/** How far the update's own times, or else the feed's, lie from the run. */
function distanceInTime({ trip: { stopTimes }, stops }: PlacedTrip, madeAt: number): number {
  const timed = stops.find(({ kind, update }) => kind === 'planned' && timeOf(update) !== null);
  if (timed) return Math.abs(timeOf(timed.update)! - stopTimes[timed.index].arr);
  return Math.max(0, stopTimes[0].dep - madeAt, madeAt - stopTimes[stopTimes.length - 1].arr);
}

function nearestInTime(candidates: PlacedTrip[], madeAt: number): PlacedTrip[] {
  const least = Math.min(FARTHEST_UNDATED, ...candidates.map(each => distanceInTime(each, madeAt)));
  return candidates.filter(each => distanceInTime(each, madeAt) === least);
}

/** Finds the one trip and day that an update is about. 'foreign' if it names one of our trips, but not its stops. */
function placeUpdate(update: TripUpdate, source: TripIndex, madeAt: number): PlacedTrip | 'foreign' | null {
  const { tripId, serviceDate } = update;
  const dates = serviceDate === null ? serviceDatesAround(madeAt, madeAt) : [serviceDate].filter(isServiceDate);
  const named = dates.flatMap(date => source.named(tripId, date)).map(trip => placeStops(update, trip));
  const fitting = named.filter(fits);
  if (fitting.length === 0) return named.length > 0 ? 'foreign' : null;

  const [found, ...others] = serviceDate === null ? nearestInTime(fitting, madeAt) : fitting;
  return found && others.every(other => other.trip.key === found.trip.key) ? found : null;
}

/** The updates that are about trips of the timetable. Throws if the feed belongs to another timetable. */
export function* placeUpdates(updates: TripUpdate[], source: TripIndex, madeAt: number): Steps<PlacedTrip[]> {
  const placed: (PlacedTrip | 'foreign' | null)[] = [];
  for (const update of updates) {
    placed.push(placeUpdate(update, source, madeAt));
    yield;
  }
  const trips = placed.filter(each => each !== null && each !== 'foreign');
  // Updates that name no stop, such as cancellations, fit any trip, and so are no evidence.
  const confirmed = trips.filter(({ stops }) => stops.some(({ update }) => update.stopId !== null));
  if (placed.filter(each => each === 'foreign').length > confirmed.length) {
    throw new Error("its ids are those of another timetable; give the source's own with --realtime-timetable");
  }
  return trips;
}
