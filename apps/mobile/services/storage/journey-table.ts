import type { Journey, RunMatch } from '@tjt/core/model/journey';
import type { Database } from './database';
import { salvage } from './salvage';
import { parseStored } from './stored-json';

interface TripRow {
  id: string;
  trip: string;
  run_match: RunMatch;
  stopovers: string;
  reading: string | null;
  synced_at: string | null;
  demo: number;
}

/** How each part of a journey is stored. */
const COLUMNS: { [Part in keyof Journey]: [name: string, write: (journey: Journey) => string | number | null] } = {
  trip: ['trip', ({ trip }) => JSON.stringify(trip)],
  match: ['run_match', ({ match }) => match],
  stopovers: ['stopovers', ({ stopovers }) => JSON.stringify(stopovers)],
  reading: ['reading', ({ reading }) => reading && JSON.stringify(reading)],
  syncedAt: ['synced_at', ({ syncedAt }) => syncedAt],
  demo: ['demo', ({ demo }) => Number(demo)],
};
const PARTS = Object.keys(COLUMNS) as (keyof Journey)[];

/** Every journey that can be read. */
export async function readJourneys(database: Database): Promise<Journey[]> {
  const rows = await database.getAllAsync<TripRow>('SELECT * FROM trips ORDER BY rowid');
  return rows.flatMap(
    row =>
      salvage(row.id, {
        trip: parseStored(row.trip),
        match: row.run_match,
        stopovers: parseStored(row.stopovers),
        reading: row.reading === null ? null : parseStored(row.reading),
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

export async function insertJourney(database: Database, journey: Journey): Promise<void> {
  const columns = Object.values(COLUMNS);
  await database.runAsync(
    `INSERT INTO trips (id, ${columns.map(([name]) => name).join()}) VALUES (?${', ?'.repeat(columns.length)})`,
    [journey.trip.id, ...columns.map(([, write]) => write(journey))]
  );
}

/** Writes only the parts that differ: most readings change nothing but their age. */
export async function updateJourney(database: Database, before: Journey, after: Journey): Promise<void> {
  const columns = PARTS.filter(part => before[part] !== after[part]).map(part => COLUMNS[part]);
  if (columns.length === 0) return;
  await database.runAsync(`UPDATE trips SET ${columns.map(([name]) => `${name} = ?`).join()} WHERE id = ?`, [
    ...columns.map(([, write]) => write(after)),
    after.trip.id,
  ]);
}

export async function deleteJourney(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM trips WHERE id = ?', [id]);
}
