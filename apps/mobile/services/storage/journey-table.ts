import type { Journey, RunMatch } from '@tjt/core/model/journey';
import type { Segment } from '@tjt/core/model/run';
import type { Database } from './database';
import { salvage } from './salvage';
import { parseStored } from './stored-json';

interface TripRow {
  id: string;
  trip: string;
  run_match: RunMatch;
  stopovers: string;
  fetched_at: string | null;
  synced_at: string | null;
  demo: number;
}

/** Every journey that can be read, without its route: routes are large, and the map shows one at a time. */
export async function readJourneys(database: Database): Promise<Journey[]> {
  const rows = await database.getAllAsync<TripRow>('SELECT * FROM trips ORDER BY rowid');
  return rows.flatMap(
    row =>
      salvage(row.id, {
        trip: parseStored(row.trip),
        match: row.run_match,
        stopovers: parseStored(row.stopovers),
        segments: [],
        fetchedAt: row.fetched_at,
        syncedAt: row.synced_at,
        demo: row.demo === 1,
      }) ?? []
  );
}

/** Also of the rows that cannot be read. */
export async function readTripIds(database: Database): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>('SELECT id FROM trips');
  return rows.map(({ id }) => id);
}

export async function writeJourney(database: Database, journey: Journey): Promise<void> {
  const { trip, match, stopovers, fetchedAt, syncedAt, demo } = journey;
  await database.runAsync(
    `INSERT INTO trips VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET trip = excluded.trip, run_match = excluded.run_match, stopovers = excluded.stopovers,
       fetched_at = excluded.fetched_at, synced_at = excluded.synced_at, demo = excluded.demo`,
    [trip.id, JSON.stringify(trip), match, JSON.stringify(stopovers), fetchedAt, syncedAt, Number(demo)]
  );
}

export async function deleteJourney(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM trips WHERE id = ?', [id]);
}

export async function readRoute(database: Database, id: string): Promise<Segment[]> {
  const row = await database.getFirstAsync<{ segments: string }>('SELECT segments FROM routes WHERE trip_id = ?', [id]);
  return (row && parseStored<Segment[]>(row.segments)) ?? [];
}

export async function writeRoute(database: Database, id: string, segments: Segment[]): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO routes VALUES (?, ?)', [id, JSON.stringify(segments)]);
}
