import type { Stopover } from '@tjt/core/model/run';
import { hasLiveData } from '@tjt/core/status/stopovers';
import type { Database } from './database';
import { parseStored } from './stored-json';

type Migration = (database: Database) => Promise<void>;

const createTables: Migration = database =>
  database.execAsync(
    `CREATE TABLE trips (
       id TEXT PRIMARY KEY,
       trip TEXT NOT NULL,
       run_match TEXT NOT NULL,
       stopovers TEXT NOT NULL,
       fetched_at TEXT,
       synced_at TEXT,
       demo INTEGER NOT NULL
     );
     CREATE TABLE routes (
       trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
       segments TEXT NOT NULL
     );
     CREATE TABLE punctuality (
       train_key TEXT PRIMARY KEY,
       history TEXT NOT NULL
     );
     CREATE TABLE settings (
       name TEXT PRIMARY KEY,
       value TEXT NOT NULL
     );`
  );

/** Notes get a table, a reading is more than its time, and stops say where one may board. Damage is left as it is. */
const separateNotes: Migration = async database => {
  await database.execAsync(
    `CREATE TABLE notes (
       trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
       note TEXT NOT NULL
     );
     ALTER TABLE trips RENAME COLUMN fetched_at TO reading;
     ALTER TABLE routes ADD COLUMN stops TEXT;
     CREATE INDEX route_stops ON routes (trip_id, stops);
     CREATE INDEX trip_plans ON trips (id, trip, run_match, reading, synced_at, demo);`
  );
  const rows = await database.getAllAsync<{ id: string; trip: string; stopovers: string; reading: string | null }>(
    'SELECT id, trip, stopovers, reading FROM trips'
  );
  for (const row of rows) {
    const { note, ...trip } = parseStored<{ note?: string }>(row.trip) ?? {};
    const stored = parseStored<Partial<Stopover>[]>(row.stopovers);
    const stopovers = Array.isArray(stored)
      ? (stored.map(stop => ({ arrPlatform: null, canBoard: true, canAlight: true, ...stop })) as Stopover[])
      : null;
    const reading = row.reading && {
      isReported: hasLiveData(stopovers ?? []),
      fetchedAt: row.reading,
      sourceAt: row.reading,
      messages: [],
      coupledWith: [],
      replacement: null,
    };
    if (note) await database.runAsync('INSERT INTO notes VALUES (?, ?)', [row.id, JSON.stringify(note)]);
    await database.runAsync('UPDATE trips SET trip = ?, stopovers = ?, reading = ? WHERE id = ?', [
      note === undefined ? row.trip : JSON.stringify(trip),
      stopovers ? JSON.stringify(stopovers) : row.stopovers,
      reading && JSON.stringify(reading),
      row.id,
    ]);
  }
};

/** Step N takes the database from version N to N + 1. A released step is never edited: add another. */
export const MIGRATIONS = [createTables, separateNotes];
