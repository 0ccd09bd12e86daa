import type { TrainType } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import type { StopTime } from '@tjt/core/timetable/schedule';
import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { Calendar } from './calendar.ts';
import { FIRST_FORMAT_WITH_BLOCKS, type StoredStopTime } from './timetable-file.ts';

// Germany has about 1,500 long-distance runs a day, so this holds every train that is being followed.
const CACHED_TRAINS = 3000;
/** A block is one vehicle's day. More trips than this under one block_id show that it means something else. */
const MOST_TRIPS_IN_BLOCK = 200;

export const TRIP_ROWS = 'SELECT * FROM trips JOIN feed_trips ON trip = trips.id';

/** A row of TRIP_ROWS. */
export interface TripRow {
  number: string;
  types: string;
  fingerprint: string;
  calendar: string;
  calls: string;
  passed_stop_ids: string;
  block?: string | null;
}

export interface StoredTrip {
  number: string;
  types: TrainType[];
  fingerprint: string;
  calendar: Calendar;
  stopTimes: StopTime[];
  passedStopIds: string[];
  blockId: string | null;
}

/** Of two copies of one trip, that with more platforms comes first. */
export interface TripReader {
  withNumber(number: string): StoredTrip[];
  inBlock(blockId: string): StoredTrip[];
}

export function toStoredTrip(row: TripRow, stations: Station[]): StoredTrip {
  return {
    number: row.number,
    types: row.types.split(',') as TrainType[],
    fingerprint: row.fingerprint,
    calendar: JSON.parse(row.calendar) as Calendar,
    stopTimes: (JSON.parse(row.calls) as StoredStopTime[]).map(([station, arr, dep, platform, only]) => ({
      station: stations[station],
      arr,
      dep,
      platform,
      canBoard: only !== 'setDown',
      canAlight: only !== 'pickUp',
    })),
    passedStopIds: JSON.parse(row.passed_stop_ids) as string[],
    blockId: row.block ?? null,
  };
}

function platformCount({ stopTimes }: StoredTrip): number {
  return stopTimes.filter(stopTime => stopTime.platform !== null).length;
}

export function tripReader(db: Database, stations: Station[]): TripReader {
  function tripsBy(column: 'number' | 'block', most = Infinity): (value: string) => StoredTrip[] {
    const select = db.prepare<[string], TripRow>(`${TRIP_ROWS} WHERE ${column} = ?`);
    const cache = new LRUCache<string, StoredTrip[]>({
      max: CACHED_TRAINS,
      memoMethod(value) {
        const rows = select.all(value);
        if (rows.length > most) return [];
        return rows.map(row => toStoredTrip(row, stations)).sort((a, b) => platformCount(b) - platformCount(a));
      },
    });
    return value => cache.memo(value);
  }

  const hasBlocks = (db.pragma('user_version', { simple: true }) as number) >= FIRST_FORMAT_WITH_BLOCKS;
  return { withNumber: tripsBy('number'), inBlock: hasBlocks ? tripsBy('block', MOST_TRIPS_IN_BLOCK) : () => [] };
}
