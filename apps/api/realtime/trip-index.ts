import { LONGEST_RUN_DAYS } from '@tjt/core/model/train';
import { isSameStation } from '@tjt/core/stations/same-station';
import { addDays, berlinDate } from '@tjt/core/time/berlin';
import { DAY, MINUTE } from '@tjt/core/time/instant';
import type { DatedStopTime } from '@tjt/core/timetable/schedule';
import { LRUCache } from 'lru-cache';
import { dayNumber, runsOnDay } from '../timetable/calendar.ts';
import { datedStopTimes } from '../timetable/dated-stop-times.ts';
import type { FeedTrip, TrainIdentity } from '../timetable/gtfs/feed.ts';
import type { NamedFeed } from '../timetable/named-feeds.ts';
import { fingerprintOf } from '../timetable/run-id.ts';
import type { WantedIds } from './feed/snapshot.ts';

const CACHED_DAYS = 10;

/** A train's planned way on one day. */
export interface Schedule extends TrainIdentity {
  stopTimes: DatedStopTime[];
}

export interface TripSchedule extends Schedule {
  /** Names the trip by its content, so that what is known of it outlives a change of ids. */
  key: string;
  serviceDate: string;
}

export interface DatedTrip extends TripSchedule {
  trip: FeedTrip;
  feed: NamedFeed;
}

export interface TripIndex {
  feeds: NamedFeed[];
  wanted: WantedIds;
  /** The trips of that service date with that trip_id. Each feed may have one. */
  named(tripId: string, serviceDate: string): DatedTrip[];
  has(trip: TripSchedule): boolean;
  /** The trips that share a station and a planned minute with the schedule. */
  meeting(schedule: Schedule): DatedTrip[];
}

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);

export function isSameStopTime(a: DatedStopTime, b: DatedStopTime): boolean {
  const isSameTime = minuteOf(a.arr) === minuteOf(b.arr) || minuteOf(a.dep) === minuteOf(b.dep);
  return isSameTime && isSameStation(a.station, b.station);
}

/** The service dates of all trips that may be under way between two instants. */
export function serviceDatesAround(from: number, until: number): string[] {
  const dates = [berlinDate(from - LONGEST_RUN_DAYS * DAY)];
  while (dates.at(-1)! <= berlinDate(until)) dates.push(addDays(dates.at(-1)!, 1));
  return dates;
}

function dated(trip: FeedTrip, feed: NamedFeed, serviceDate: string): DatedTrip {
  const { types, number } = trip;
  const stopTimes = datedStopTimes(trip, serviceDate);
  const key = `${types} ${number} ${serviceDate} ${fingerprintOf(trip.stopTimes)}`;
  return { key, types, number, stopTimes, serviceDate, trip, feed };
}

/** The trips of one service date. */
interface ServiceDay {
  keys: Set<string>;
  byMinute: Map<number, { stopTime: DatedStopTime; trip: DatedTrip }[]>;
}

function minutesOf({ arr, dep }: DatedStopTime): number[] {
  return arr === dep ? [minuteOf(arr)] : [minuteOf(arr), minuteOf(dep)];
}

function serviceDay(feeds: NamedFeed[], serviceDate: string): ServiceDay {
  const day = dayNumber(serviceDate);
  const trips = feeds.flatMap(feed =>
    feed.trips.filter(trip => runsOnDay(trip.calendar, day)).map(trip => dated(trip, feed, serviceDate))
  );
  const byMinute: ServiceDay['byMinute'] = new Map();
  for (const trip of trips) {
    for (const stopTime of trip.stopTimes) {
      for (const minute of minutesOf(stopTime)) {
        if (!byMinute.has(minute)) byMinute.set(minute, []);
        byMinute.get(minute)!.push({ stopTime, trip });
      }
    }
  }
  return { keys: new Set(trips.map(trip => trip.key)), byMinute };
}

export function indexTrips(feeds: NamedFeed[]): TripIndex {
  const trips = feeds.flatMap(feed => feed.trips.map(trip => ({ trip, feed })));
  const byId = Map.groupBy(trips, ({ trip }) => trip.tripId);
  const days = new LRUCache<string, ServiceDay>({
    max: CACHED_DAYS,
    memoMethod: date => serviceDay(feeds, date),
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
    has: ({ key, serviceDate }) => days.memo(serviceDate).keys.has(key),
    meeting({ stopTimes }) {
      const met = new Set<DatedTrip>();
      for (const date of serviceDatesAround(stopTimes[0].dep, stopTimes[stopTimes.length - 1].arr)) {
        const { byMinute } = days.memo(date);
        for (const stopTime of stopTimes) {
          for (const other of minutesOf(stopTime).flatMap(minute => byMinute.get(minute) ?? [])) {
            if (isSameStopTime(stopTime, other.stopTime)) met.add(other.trip);
          }
        }
      }
      return [...met];
    },
  };
}
