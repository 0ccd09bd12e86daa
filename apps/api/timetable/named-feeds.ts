import type { TrainType } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import type { Database } from 'better-sqlite3';
import type { Calendar } from './calendar.ts';
import type { FeedStop, FeedTrip } from './gtfs/feed.ts';
import type { StoredStopTime } from './timetable-file.ts';

export type NamedStop = Pick<FeedStop, 'station' | 'platform' | 'parentId'>;

/** A feed's trips and stops with the ids by which live data names them. */
export interface NamedFeed {
  credit: string;
  trips: FeedTrip[];
  stops: ReadonlyMap<string, NamedStop>;
}

type TripRow = Record<
  | 'trip_id'
  | 'route_id'
  | 'number'
  | 'types'
  | 'calendar'
  | 'calls'
  | 'stop_ids'
  | 'stop_sequences'
  | 'passed_stop_ids',
  string
>;

interface StopRow {
  stop_id: string;
  station: number;
  platform: string | null;
  parent_id: string | null;
}

function toTrip(row: TripRow, stations: Station[]): FeedTrip {
  const stopIds = JSON.parse(row.stop_ids) as string[];
  const sequences = JSON.parse(row.stop_sequences) as number[];
  return {
    tripId: row.trip_id,
    routeId: row.route_id,
    number: row.number,
    types: row.types.split(',') as TrainType[],
    calendar: JSON.parse(row.calendar) as Calendar,
    stopTimes: (JSON.parse(row.calls) as StoredStopTime[]).map(([station, arr, dep, platform], index) => {
      return { station: stations[station], arr, dep, platform, stopId: stopIds[index], sequence: sequences[index] };
    }),
    passedStopIds: JSON.parse(row.passed_stop_ids) as string[],
  };
}

export function readNamedFeeds(db: Database, stations: Station[]): NamedFeed[] {
  const feeds = db.prepare<[], { id: number; credit: string }>('SELECT id, credit FROM feeds').all();
  const trips = db.prepare<[number], TripRow>('SELECT * FROM feed_trips JOIN trips ON trips.id = trip WHERE feed = ?');
  const stops = db.prepare<[number], StopRow>('SELECT * FROM feed_stops WHERE feed = ?');
  const toStop = (row: StopRow): NamedStop => ({
    station: stations[row.station],
    platform: row.platform,
    parentId: row.parent_id,
  });
  return feeds.map(({ id, credit }) => ({
    credit,
    trips: trips.all(id).map(row => toTrip(row, stations)),
    stops: new Map(stops.all(id).map(row => [row.stop_id, toStop(row)])),
  }));
}
