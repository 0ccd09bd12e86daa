import type { Journey } from '@tjt/core/model/journey';
import type { Database } from './database';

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

export function changedParts(before: Journey, after: Journey): (keyof Journey)[] {
  return PARTS.filter(part => before[part] !== after[part]);
}

/** Writes only those parts: most readings change nothing but their age. */
export async function updateJourney(database: Database, journey: Journey, parts: (keyof Journey)[]): Promise<void> {
  const columns = parts.map(part => COLUMNS[part]);
  if (columns.length === 0) return;
  await database.runAsync(`UPDATE trips SET ${columns.map(([name]) => `${name} = ?`).join()} WHERE id = ?`, [
    ...columns.map(([, write]) => write(journey)),
    journey.trip.id,
  ]);
}

export async function deleteJourney(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM trips WHERE id = ?', [id]);
}
