import type { Station } from '@tjt/core/stations/catalog';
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
  /** One for each of the trip's calls. */
  stopTimes: LiveStopTime[];
  extras: ExtraStop[];
}

function believable(delay: number | null): number | null {
  return delay !== null && delay >= EARLIEST && delay <= LATEST ? delay : null;
}

function statedDelay({ time, delay }: EventUpdate, planned: number): number | null {
  return believable(time === null ? delay : time - planned);
}

function movedTo(
  { assignedStopId, stopId }: StopUpdate,
  { trip, feed }: DatedTrip,
  index: number
): LiveStopTime['moved'] {
  const platformOf = (id: string): string | null => feed.stops.get(id)?.platform ?? null;
  // Some feeds just name the new platform as the stop. Naming the station as a whole moves nothing.
  const target = assignedStopId ?? (stopId !== null && platformOf(stopId) !== null ? stopId : null);
  return target === null || target === trip.stopTimes[index].stopId
    ? null
    : { stopId: target, platform: platformOf(target) };
}

/** A delay that was only carried forward gives way to a time that the source states further on. */
function capCarriedTimes(stopTimes: LiveStopTime[], stated: Set<string>): void {
  let nextStated = Infinity;
  for (const [index, stopTime] of [...stopTimes.entries()].reverse()) {
    for (const side of ['dep', 'arr'] as const) {
      const time = stopTime[side];
      if (time === null) continue;
      if (stated.has(`${side}${index}`)) nextStated = time;
      else stopTime[side] = Math.min(time, nextStated);
    }
  }
}

function liveStopTimes({ trip, update, stops }: PlacedTrip): LiveStopTime[] {
  const byIndex = Map.groupBy(stops, placed => placed.index);
  const updateOf = (kind: PlacedUpdate['kind'], index: number): StopUpdate | undefined =>
    byIndex.get(index)?.find(placed => placed.kind === kind)?.update;
  const firstNamed = stops.find(placed => placed.kind === 'call')?.index ?? Infinity;
  const stated = new Set<string>();
  let carried = believable(update.delay);

  function expected(side: 'arr' | 'dep', index: number, event: EventUpdate | undefined): number | null {
    const planned = trip.stopTimes[index][side];
    const delay = event ? statedDelay(event, planned) : null;
    // A train that is early waits for its time at the next stop, so only lateness carries forward.
    if (delay === null) return carried === null ? null : planned + Math.max(0, carried);
    stated.add(`${side}${index}`);
    carried = delay;
    return planned + delay;
  }

  function passPointsAfter(index: number): void {
    for (const { kind, update: point } of byIndex.get(index) ?? []) {
      if (kind !== 'passing' || point.status === 'skipped') continue;
      carried =
        point.status === 'noData' ? null : (believable(point.departure.delay ?? point.arrival.delay) ?? carried);
    }
  }

  const stopTimes = trip.stopTimes.map((_, index): LiveStopTime => {
    passPointsAfter(index - 1);
    const stop = updateOf('call', index);
    const isLeftOut = update.status === 'replaced' && !stop && index > firstNamed;
    if (update.status === 'cancelled' || stop?.status === 'skipped' || isLeftOut) {
      return { arr: null, dep: null, skipped: true, moved: null };
    }
    const moved = stop ? movedTo(stop, trip, index) : null;
    if (stop?.status === 'noData') {
      carried = null;
      return { arr: null, dep: null, skipped: false, moved };
    }
    const arr = expected('arr', index, stop?.arrival);
    const dep = expected('dep', index, (updateOf('secondHalf', index) ?? stop)?.departure);
    return { arr, dep, skipped: false, moved };
  });
  capCarriedTimes(stopTimes, stated);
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
