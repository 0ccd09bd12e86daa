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

/** A row of `trips`, with a column of `feed_trips`. */
export interface TripRow {
  number: string;
  types: string;
  fingerprint: string;
  calendar: string;
  calls: string;
  passed_stop_ids: string;
  block?: string | null;
}

/** Most of a train's trips are for other days than the one that is asked for, so stop times are read on demand. */
export class StoredTrip {
  readonly number: string;
  readonly types: TrainType[];
  readonly fingerprint: string;
  readonly calendar: Calendar;
  readonly passedStopIds: string[];
  readonly blockId: string | null;
  private readonly stations: Station[];
  private content: string | StopTime[];

  constructor(row: TripRow, stations: Station[]) {
    this.number = row.number;
    this.types = row.types.split(',') as TrainType[];
    this.fingerprint = row.fingerprint;
    this.calendar = JSON.parse(row.calendar) as Calendar;
    this.passedStopIds = JSON.parse(row.passed_stop_ids) as string[];
    this.blockId = row.block ?? null;
    this.stations = stations;
    this.content = row.calls;
  }

  get stopTimes(): StopTime[] {
    if (typeof this.content !== 'string') return this.content;
    this.content = (JSON.parse(this.content) as StoredStopTime[]).map(([station, arr, dep, platform, only]) => ({
      station: this.stations[station],
      arr,
      dep,
      platform,
      canBoard: only !== 'setDown',
      canAlight: only !== 'pickUp',
    }));
    return this.content;
  }
}

export interface TripReader {
  withNumber(number: string): StoredTrip[];
  inBlock(blockId: string): StoredTrip[];
}

export function tripReader(db: Database, stations: Station[]): TripReader {
  function tripsBy(column: 'number' | 'block', most = Infinity): (value: string) => StoredTrip[] {
    const select = db.prepare<[string], TripRow>(
      `SELECT trips.*, passed_stop_ids FROM trips JOIN feed_trips ON trip = trips.id WHERE ${column} = ?`
    );
    const cache = new LRUCache<string, StoredTrip[]>({
      max: CACHED_TRAINS,
      memoMethod(value) {
        const rows = select.all(value);
        return rows.length > most ? [] : rows.map(row => new StoredTrip(row, stations));
      },
    });
    return value => cache.memo(value);
  }

  const hasBlocks = (db.pragma('user_version', { simple: true }) as number) >= FIRST_FORMAT_WITH_BLOCKS;
  return { withNumber: tripsBy('number'), inBlock: hasBlocks ? tripsBy('block', MOST_TRIPS_IN_BLOCK) : () => [] };
}
