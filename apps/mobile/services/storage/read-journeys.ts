import type { Journey, ReadingFacts, RunMatch, Trip } from '@tjt/core/model/journey';
import type { Stopover } from '@tjt/core/model/run';
import { LONGEST_RUN_DAYS } from '@tjt/core/model/train';
import { widestTravelDay } from '@tjt/core/status/travel-day';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Database } from './database';
import { salvage } from './salvage';
import { parseStored } from './stored-json';

interface TripRow {
  id: string;
  trip: string;
  run_match: RunMatch;
  /** Null for a distant trip. */
  stopovers: string | null;
  reading: string | null;
  synced_at: string | null;
  demo: number;
}

export interface StoredJourneys {
  /** Every journey that can be read. Distant ones, which the map does not start with, lack their stops. */
  journeys: Journey[];
  /** Those journeys with their stops, by id. */
  readDistant(): Promise<Map<string, Journey>>;
}

/**
 * Stops are nine tenths of a row. They are read for trips that may be on their travel day, and for the next ones.
 * Unless materialized, `near` would be worked out again for each row.
 */
const FIRST_READ = `
  WITH plans AS MATERIALIZED (
    SELECT rowid AS position, id, trip, run_match, reading, synced_at, demo,
      iif(json_valid(trip), trip ->> 'boardingDate', NULL) AS day
    FROM trips INDEXED BY trip_plans
  ), near AS MATERIALIZED (
    SELECT date(today, '-${LONGEST_RUN_DAYS + 1} days') AS first_day,
      date(coalesce((SELECT min(day) FROM plans WHERE day > today), today), '+${LONGEST_RUN_DAYS} days') AS last_day
    FROM (SELECT ? AS today)
  )
  SELECT id, trip, run_match, reading, synced_at, demo,
    iif(day < first_day OR day > last_day, NULL, (SELECT stopovers FROM trips WHERE rowid = position)) AS stopovers
  FROM near, plans ORDER BY position`;

export async function readJourneys(database: Database, now: number): Promise<StoredJourneys> {
  const journeys: Journey[] = [];
  const distant = new Map<string, Omit<Journey, 'stopovers'>>();
  for (const row of await database.getAllAsync<TripRow>(FIRST_READ, [berlinDate(now)])) {
    const trip = parseStored<Trip>(row.trip);
    if (trip?.id !== row.id) continue;
    const reading = row.reading === null ? null : parseStored<ReadingFacts>(row.reading);
    const stored = { trip, match: row.run_match, reading, syncedAt: row.synced_at, demo: row.demo === 1 };
    const journey = withStops(stored, row.stopovers ?? '[]', now);
    if (journey) journeys.push(journey);
    if (journey && row.stopovers === null) distant.set(row.id, stored);
  }

  async function readDistant(): Promise<Map<string, Journey>> {
    const whole = new Map<string, Journey>();
    if (distant.size === 0) return whole;
    for (const row of await database.getAllAsync<{ id: string; stopovers: string }>(
      'SELECT id, stopovers FROM trips'
    )) {
      const stored = distant.get(row.id);
      const journey = stored && withStops(stored, row.stopovers, now);
      if (journey) whole.set(row.id, journey);
    }
    return whole;
  }
  return { journeys, readDistant };
}

/** Far from the travel day the stops are parsed when they are first looked at, which for most trips is never. */
function withStops(stored: Omit<Journey, 'stopovers'>, text: string, now: number): Journey | null {
  const parse = (): Journey | null => salvage({ ...stored, stopovers: parseStored(text) });
  if (!isFarFromTravelDay(stored.trip, now)) return parse();

  let stopovers: Stopover[] | undefined;
  return {
    ...stored,
    get stopovers() {
      return (stopovers ??= parse()?.stopovers ?? []);
    },
  };
}

/** False for a damaged plan, which has to be checked at once. */
function isFarFromTravelDay(trip: Trip, now: number): boolean {
  if (typeof trip.originName !== 'string' || typeof trip.destName !== 'string') return false;
  const { start, end } = widestTravelDay(trip);
  return start < end && (now < start || now >= end);
}
