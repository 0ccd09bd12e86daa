import type { Station } from '@tjt/core/stations/catalog';
import type { Database } from 'better-sqlite3';
import type { Steps } from '../db/steps.ts';
import type { FeedStop, FeedTrip } from './gtfs/feed.ts';
import { StoredTrip, type TripRow } from './stored-trips.ts';

export type NamedStop = Pick<FeedStop, 'station' | 'platform' | 'parentId'>;

/** A feed's trips and stops with the ids by which live data names them. */
export interface NamedFeed {
  credit: string;
  trips: FeedTrip[];
  stops: ReadonlyMap<string, NamedStop>;
}

interface FeedTripRow extends TripRow {
  trip_id: string;
  route_id: string;
  stop_ids: string;
  stop_sequences: string;
  agency_id?: string | null;
  route_type?: number | null;
}

interface StopRow {
  stop_id: string;
  station: number;
  platform: string | null;
  parent_id: string | null;
}

function toTrip(row: FeedTripRow, stations: Station[]): FeedTrip {
  const { number, types, calendar, stopTimes, passedStopIds, blockId } = new StoredTrip(row, stations);
  const stopIds = JSON.parse(row.stop_ids) as string[];
  const sequences = JSON.parse(row.stop_sequences) as number[];
  return {
    number,
    types,
    calendar,
    blockId,
    tripId: row.trip_id,
    routeId: row.route_id,
    agencyId: row.agency_id ?? null,
    routeType: row.route_type ?? null,
    stopTimes: stopTimes.map((each, index) =>
      Object.assign(each, { stopId: stopIds[index], sequence: sequences[index] })
    ),
    passedStopIds,
  };
}

export function* readNamedFeeds(db: Database, stations: Station[]): Steps<NamedFeed[]> {
  const feeds = db.prepare<[], { id: number; credit: string }>('SELECT id, credit FROM feeds').all();
  const trips = db.prepare<[number], FeedTripRow>(
    'SELECT * FROM feed_trips JOIN trips ON trips.id = trip WHERE feed = ?'
  );
  const stops = db.prepare<[number], StopRow>('SELECT * FROM feed_stops WHERE feed = ?');
  const toStop = (row: StopRow): NamedStop => ({
    station: stations[row.station],
    platform: row.platform,
    parentId: row.parent_id,
  });
  const named: NamedFeed[] = [];
  for (const { id, credit } of feeds) {
    const feedTrips: FeedTrip[] = [];
    for (const row of trips.iterate(id)) {
      feedTrips.push(toTrip(row, stations));
      yield;
    }
    named.push({ credit, trips: feedTrips, stops: new Map(stops.all(id).map(row => [row.stop_id, toStop(row)])) });
  }
  return named;
}
