import type { Station } from '@tjt/core/stations/catalog';
import { expectTimes, type TimedEvent } from '@tjt/core/status/expected-times';
import { DAY, MINUTE } from '@tjt/core/time/instant';
import type { EventUpdate, StopUpdate } from './feed/snapshot.ts';
import type { PlacedTrip, PlacedUpdate } from './place-updates.ts';
import type { DatedTrip } from './trip-index.ts';

/** Feeds show trains 30 to 60 minutes early that are not. A night train can really gain a quarter of an hour. */
const EARLIEST = -20 * MINUTE;
const LATEST = DAY;

/** Live instants; null is unknown. */
export interface LiveStopTime {
  arr: number | null;
  dep: number | null;
  skipped: boolean;
  /** Where the train now stops, if not as planned. */
  moved: { stopId: string; platform: string | null } | null;
}

export interface ExtraStop {
  station: Station;
  arr: number;
  dep: number;
  platform: string | null;
}

/** What the source says of one trip on one day. */
export interface TripReport {
  /** One for each of the trip's stop times. */
  stopTimes: LiveStopTime[];
  extras: ExtraStop[];
}

function believable(delay: number | null): number | null {
  return delay !== null && delay >= EARLIEST && delay <= LATEST ? delay : null;
}

function eventOf(planned: number, update: EventUpdate | undefined): TimedEvent {
  const delay = update ? believable(update.time === null ? update.delay : update.time - planned) : null;
  return { planned, live: delay === null ? null : planned + delay };
}

function movedTo(update: StopUpdate, { trip, feed }: DatedTrip, index: number): LiveStopTime['moved'] {
  const { assignedStopId, stopId } = update;
  const platformOf = (id: string): string | null => feed.stops.get(id)?.platform ?? null;
  // Some feeds just name the new platform as the stop. Naming the station as a whole moves nothing.
  const target = assignedStopId ?? (stopId !== null && platformOf(stopId) !== null ? stopId : null);
  if (target === null || target === trip.stopTimes[index].stopId) return null;
  return { stopId: target, platform: platformOf(target) };
}

/** Consecutive stops over which a delay carries forward. NO_DATA ends a stretch, and so does a delay between stops. */
interface Stretch {
  /** The delay with which the train enters it. */
  delay: number | null;
  stops: { live: LiveStopTime; arrival: TimedEvent; departure: TimedEvent }[];
}

function fillInTimes({ delay, stops }: Stretch): void {
  // The delay has no time of its own, so it goes in as an event long before the others.
  const entry = { planned: 0, live: delay };
  const [, ...times] = expectTimes([entry, ...stops.flatMap(stop => [stop.arrival, stop.departure])]).map(expected =>
    expected && expected.basis !== 'planned' ? expected.time : null
  );
  stops.forEach(({ live }, index) => {
    live.arr = times[2 * index];
    live.dep = times[2 * index + 1];
  });
}

function liveStopTimes({ trip, update, stops }: PlacedTrip): LiveStopTime[] {
  const byIndex = Map.groupBy(stops, placed => placed.index);
  const updatesAt = (kind: PlacedUpdate['kind'], index: number): StopUpdate[] =>
    (byIndex.get(index) ?? []).filter(placed => placed.kind === kind).map(placed => placed.update);
  const listsAllStops = update.status === 'replaced' && stops.length > 0;
  const stretches: Stretch[] = [{ delay: believable(update.delay), stops: [] }];

  const stopTimes = trip.stopTimes.map((planned, index): LiveStopTime => {
    for (const { status, arrival, departure } of updatesAt('passing', index - 1)) {
      const delay = status === 'served' ? believable(departure.delay ?? arrival.delay) : null;
      if (delay !== null || status === 'noData') stretches.push({ delay, stops: [] });
    }

    // Some feeds change a platform by listing the stop twice: skipped at the old platform, served at the new one.
    const listed = updatesAt('planned', index);
    const served = listed.filter(stop => stop.status !== 'skipped');
    if (update.status === 'cancelled' || (served.length === 0 && (listed.length > 0 || listsAllStops))) {
      return { arr: null, dep: null, skipped: true, moved: null };
    }

    const live = { arr: null, dep: null, skipped: false, moved: served[0] ? movedTo(served[0], trip, index) : null };
    const timed = served.filter(stop => stop.status !== 'noData');
    if (served.length > 0 && timed.length === 0) {
      stretches.push({ delay: null, stops: [] });
    } else {
      const arrival = eventOf(planned.arr, timed.at(0)?.arrival);
      const departure = eventOf(planned.dep, timed.at(-1)?.departure);
      stretches.at(-1)!.stops.push({ live, arrival, departure });
    }
    return live;
  });
  stretches.forEach(fillInTimes);
  return stopTimes;
}

function extraStops({ trip: { stopTimes, feed }, update, stops }: PlacedTrip): ExtraStop[] {
  if (update.status === 'cancelled') return [];
  const isOnTheWay = (time: number | null): time is number =>
    time !== null && time > stopTimes[0].dep - DAY && time < stopTimes[stopTimes.length - 1].arr + LATEST;

  return stops.flatMap(placed => {
    const { arrival, departure, status, stopId, assignedStopId } = placed.update;
    const [arr, dep] = [arrival.time ?? departure.time, departure.time ?? arrival.time];
    if (placed.kind !== 'extra' || status !== 'served' || !isOnTheWay(arr) || !isOnTheWay(dep)) return [];
    return { station: placed.station, arr, dep, platform: feed.stops.get(assignedStopId ?? stopId!)?.platform ?? null };
  });
}

/** Reads a trip update by the rules of the GTFS-Realtime reference. */
export function reportOf(placed: PlacedTrip): TripReport {
  return { stopTimes: liveStopTimes(placed), extras: extraStops(placed) };
}

export function isCancelled({ stopTimes }: TripReport): boolean {
  return stopTimes.every(stopTime => stopTime.skipped);
}
