import type { Journey, ReadingFacts, RunMatch, Trip } from '@tjt/core/model/journey';
import type { Stopover } from '@tjt/core/model/run';
import { widestTravelDay } from '@tjt/core/status/travel-day';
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
export async function readJourneys(database: Database, now: number): Promise<Journey[]> {
  const rows = await database.getAllAsync<TripRow>('SELECT * FROM trips ORDER BY rowid');
  return rows.map(row => journeyOf(row, now)).filter(journey => journey !== null);
}

function journeyOf(row: TripRow, now: number): Journey | null {
  const trip = parseStored<Trip>(row.trip);
  if (trip?.id !== row.id) return null;
  const stored = {
    trip,
    match: row.run_match,
    reading: row.reading === null ? null : parseStored<ReadingFacts>(row.reading),
    syncedAt: row.synced_at,
    demo: row.demo === 1,
  };
  const read = (): Journey | null => salvage({ ...stored, stopovers: parseStored(row.stopovers) });
  if (!isFarAway(trip, now)) return read();

  // Stops are most of a row, and of hundreds of trips only a few are ever looked at.
  let stopovers: Stopover[] | undefined;
  return {
    ...stored,
    get stopovers() {
      return (stopovers ??= read()?.stopovers ?? []);
    },
  };
}

/** False for a plan that is too damaged to tell, or to be shown without its stops. */
function isFarAway(trip: Trip, now: number): boolean {
  if (typeof trip.originName !== 'string' || typeof trip.destName !== 'string') return false;
  const { start, end } = widestTravelDay(trip);
  return start < end && (now < start || now >= end);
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
