import { distanceMetres } from '@tjt/core/geo/distance';
import type { Station } from '@tjt/core/stations/catalog';
import { addDays, berlinDate, serviceDayStart } from '@tjt/core/time/berlin';
import { DAY, MINUTE, SECOND } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { dayNumber, runsOnDay } from '../timetable/calendar.ts';
import type { FeedTrip, TrainIdentity } from '../timetable/gtfs/feed.ts';
import type { NamedFeed } from '../timetable/named-feeds.ts';
import { fingerprintOf } from '../timetable/run-id.ts';
import type { WantedIds } from './feed/snapshot.ts';

/** Two timetables may give a station's levels, or a station abroad, different ids. */
const SAME_STATION_METRES = 500;
/** The longest real trip ends 58 hours after its service day starts. */
const LONGEST_TRIP = 3 * DAY;
const CACHED_DAYS = 10;

/** Planned instants. At either end of a trip, both are the same. */
export interface DatedCall {
  station: Station;
  arr: number;
  dep: number;
}

/** A train's planned way on one day. */
export interface Itinerary extends TrainIdentity {
  calls: DatedCall[];
}

export interface DatedTrip extends Itinerary {
  serviceDate: string;
  trip: FeedTrip;
  feed: NamedFeed;
}

export interface TripIndex {
  feeds: NamedFeed[];
  wanted: WantedIds;
  /** The trips of that service date with that trip_id. Each feed may have one. */
  named(tripId: string, serviceDate: string): DatedTrip[];
  /** The trips that share a call with the itinerary. */
  meeting(itinerary: Itinerary): DatedTrip[];
}

export function isSameStation(a: Station, b: Station): boolean {
  return a.eva === b.eva || distanceMetres(a.lat, a.lon, b.lat, b.lon) < SAME_STATION_METRES;
}

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);

export function isSameCall(a: DatedCall, b: DatedCall): boolean {
  const isSameTime = minuteOf(a.arr) === minuteOf(b.arr) || minuteOf(a.dep) === minuteOf(b.dep);
  return isSameTime && isSameStation(a.station, b.station);
}

/** Names a trip by its content, so that what is known of it outlives a change of ids. */
export function tripKey({ types, number, serviceDate, trip }: DatedTrip): string {
  return `${types} ${number} ${serviceDate} ${fingerprintOf(trip.calls)}`;
}

/** The service dates of all trips that may be under way between two instants. */
export function serviceDatesAround(from: number, until: number): string[] {
  const dates = [berlinDate(from - LONGEST_TRIP)];
  while (dates.at(-1)! <= berlinDate(until)) dates.push(addDays(dates.at(-1)!, 1));
  return dates;
}

function dated(trip: FeedTrip, feed: NamedFeed, serviceDate: string): DatedTrip {
  const start = serviceDayStart(serviceDate);
  const calls = trip.calls.map(({ station, arr, dep }) => ({
    station,
    arr: start + arr * SECOND,
    dep: start + dep * SECOND,
  }));
  return { types: trip.types, number: trip.number, calls, serviceDate, trip, feed };
}

type CallsByMinute = Map<number, { call: DatedCall; trip: DatedTrip }[]>;

function minutesOf({ arr, dep }: DatedCall): number[] {
  return arr === dep ? [minuteOf(arr)] : [minuteOf(arr), minuteOf(dep)];
}

function callsByMinute(feeds: NamedFeed[], serviceDate: string): CallsByMinute {
  const day = dayNumber(serviceDate);
  const trips = feeds.flatMap(feed =>
    feed.trips.filter(trip => runsOnDay(trip.calendar, day)).map(trip => dated(trip, feed, serviceDate))
  );
  const byMinute: CallsByMinute = new Map();
  for (const trip of trips) {
    for (const call of trip.calls) {
      for (const minute of minutesOf(call)) {
        if (!byMinute.has(minute)) byMinute.set(minute, []);
        byMinute.get(minute)!.push({ call, trip });
      }
    }
  }
  return byMinute;
}

export function indexTrips(feeds: NamedFeed[]): TripIndex {
  const trips = feeds.flatMap(feed => feed.trips.map(trip => ({ trip, feed })));
  const byId = Map.groupBy(trips, ({ trip }) => trip.tripId);
  const days = new LRUCache<string, CallsByMinute>({
    max: CACHED_DAYS,
    memoMethod: date => callsByMinute(feeds, date),
  });

  return {
    feeds,
    wanted: {
      trips: new Set(byId.keys()),
      routes: new Set(trips.map(({ trip }) => trip.routeId)),
      stops: new Set(feeds.flatMap(feed => [...feed.stops.keys()])),
    },
    named: (tripId, serviceDate) =>
      (byId.get(tripId) ?? [])
        .filter(({ trip }) => runsOnDay(trip.calendar, dayNumber(serviceDate)))
        .map(({ trip, feed }) => dated(trip, feed, serviceDate)),
    meeting({ calls }) {
      const met = new Set<DatedTrip>();
      for (const date of serviceDatesAround(calls[0].dep, calls[calls.length - 1].arr)) {
        const byMinute = days.memo(date);
        for (const call of calls) {
          for (const other of minutesOf(call).flatMap(minute => byMinute.get(minute) ?? [])) {
            if (isSameCall(call, other.call)) met.add(other.trip);
          }
        }
      }
      return [...met];
    },
  };
}
