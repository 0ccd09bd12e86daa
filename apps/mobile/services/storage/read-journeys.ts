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
  stopovers: string;
  reading: string | null;
  synced_at: string | null;
  demo: number;
}

export interface NearJourneys {
  journeys: Journey[];
  /** There are no others. */
  isComplete: boolean;
}

/**
 * The trips that may be on their travel day, the next ones and the last. Unless materialized, `near` would be worked
 * out again for each row.
 */
const NEAR_TRIPS = `
  WITH plans AS MATERIALIZED (
    SELECT rowid AS position, iif(json_valid(trip), trip ->> 'boardingDate', NULL) AS day
    FROM trips INDEXED BY trip_plans
  ), near AS MATERIALIZED (
    SELECT coalesce((SELECT max(day) FROM plans WHERE day <= since), since) AS first_day,
      date(coalesce((SELECT min(day) FROM plans WHERE day > today), today), '+${LONGEST_RUN_DAYS} days') AS last_day
    FROM (SELECT today, date(today, '-${LONGEST_RUN_DAYS + 1} days') AS since FROM (SELECT ? AS today))
  )
  SELECT *, (SELECT count(*) FROM plans) AS total FROM trips
  WHERE rowid IN (SELECT position FROM near, plans WHERE day BETWEEN first_day AND last_day) ORDER BY rowid`;

/** What the first map needs, however many trips are saved. */
export async function readNearJourneys(database: Database, now: number): Promise<NearJourneys> {
  const rows = await database.getAllAsync<TripRow & { total: number }>(NEAR_TRIPS, [berlinDate(now)]);
  return { journeys: rows.flatMap(row => journeyOf(row, now) ?? []), isComplete: rows.length === rows.at(0)?.total };
}

/** Every journey that can be read, in the order of saving. Those that are `known` are not read again. */
export async function readAllJourneys(database: Database, now: number, known: Journey[]): Promise<Journey[]> {
  const byId = new Map(known.map(journey => [journey.trip.id, journey]));
  const rows = await database.getAllAsync<TripRow>('SELECT * FROM trips ORDER BY rowid');
  return rows.flatMap(row => byId.get(row.id) ?? journeyOf(row, now) ?? []);
}

function journeyOf(row: TripRow, now: number): Journey | null {
  const trip = parseStored<Trip>(row.trip);
  if (trip?.id !== row.id) return null;
  const reading = row.reading === null ? null : parseStored<ReadingFacts>(row.reading);
  const stored = { trip, match: row.run_match, reading, syncedAt: row.synced_at, demo: row.demo === 1 };
  return withStops(stored, row.stopovers, now);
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
