import type { DataFile } from '../db/data-file.ts';

/** One element of `trips.calls`. The station is a row of `stations`; times are seconds from the service day's start. */
export type StoredStopTime = [
  station: number,
  arr: number,
  dep: number,
  platform: string | null,
  only?: 'setDown' | 'pickUp',
];

/** Format 1 lacks `only` above and the columns block, agency_id and route_type. It is read as it is. */
export const FIRST_FORMAT_WITH_BLOCKS = 2;

export const TIMETABLE_FILE: DataFile = {
  name: 'timetable.sqlite',
  formatVersion: 2,
  schema: `
    CREATE TABLE feeds (id INTEGER PRIMARY KEY, credit TEXT NOT NULL);

    CREATE TABLE stations (
      id INTEGER PRIMARY KEY, eva TEXT NOT NULL, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
    );

    CREATE TABLE trips (
      id INTEGER PRIMARY KEY,
      number TEXT NOT NULL,
      types TEXT NOT NULL,       -- "ICE", or all that it may be: "IC,EC"
      fingerprint TEXT NOT NULL, -- of its stations and times; part of a run's id
      calendar TEXT NOT NULL,    -- JSON: Calendar
      calls TEXT NOT NULL,       -- JSON: StoredStopTime[]
      block TEXT                 -- the feed's id and its block_id
    );
    CREATE INDEX trips_by_number ON trips (number);
    CREATE INDEX trips_by_block ON trips (block) WHERE block IS NOT NULL;

    -- The feeds' own ids, by which live data names trips and stops. The arrays are JSON, in the order of trips.calls.
    CREATE TABLE feed_trips (
      trip INTEGER PRIMARY KEY, feed INTEGER NOT NULL, trip_id TEXT NOT NULL, route_id TEXT NOT NULL,
      stop_ids TEXT NOT NULL, stop_sequences TEXT NOT NULL,
      passed_stop_ids TEXT NOT NULL, -- in no order: border points and the like
      agency_id TEXT, route_type INTEGER
    );
    CREATE TABLE feed_stops (
      feed INTEGER NOT NULL, stop_id TEXT NOT NULL, station INTEGER NOT NULL, platform TEXT, parent_id TEXT,
      PRIMARY KEY (feed, stop_id)
    ) WITHOUT ROWID;

    CREATE TABLE stop_pairs (from_station INTEGER NOT NULL, to_station INTEGER NOT NULL, minutes REAL NOT NULL);
  `,
};
