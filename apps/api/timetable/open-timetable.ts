import type { Run } from '@tjt/core/model/run';
import { type Train, trainKey } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import { addDays } from '@tjt/core/time/berlin';
import { callsOnDate, DAY_SECONDS, plannedStopovers, type StopTime } from '@tjt/core/timetable/schedule';
import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { readDataFile } from '../db/data-file.ts';
import { type Calendar, dayNumber, runsOnDay } from './calendar.ts';
import { mergeRuns } from './merge-runs.ts';
import { readNamedFeeds } from './named-feeds.ts';
import { formatRunId, parseRunId } from './run-id.ts';
import { type StoredStopTime, TIMETABLE_FILE } from './timetable-file.ts';
import type { ImportedTimetable } from './timetable.ts';

// Germany has about 1,500 long-distance runs a day, so these hold every train that is being followed.
const CACHED_TRAINS = 3000;
const CACHED_RUNS = 5000;

interface StoredTrip {
  fingerprint: string;
  calendar: Calendar;
  stopTimes: StopTime[];
}

interface TripRow {
  types: string;
  fingerprint: string;
  calendar: string;
  calls: string;
}

function platformCount({ stopTimes }: StoredTrip): number {
  return stopTimes.filter(stopTime => stopTime.platform !== null).length;
}

/** Gives a train's trips; of two copies of one trip, that with more platforms comes first. */
function tripReader(db: Database, stations: Station[]): (train: Train) => StoredTrip[] {
  const select = db.prepare<[string], TripRow>(
    'SELECT types, fingerprint, calendar, calls FROM trips WHERE number = ?'
  );
  const toTrip = ({ fingerprint, calendar, calls }: TripRow): StoredTrip => ({
    fingerprint,
    calendar: JSON.parse(calendar) as Calendar,
    stopTimes: (JSON.parse(calls) as StoredStopTime[]).map(([id, arr, dep, platform]) => {
      return { station: stations[id], arr, dep, platform };
    }),
  });
  const cache = new LRUCache<string, StoredTrip[], Train>({
    max: CACHED_TRAINS,
    memoMethod: (_key, _stale, { context: { trainType, trainNumber } }) =>
      select
        .all(trainNumber)
        .filter(row => row.types.split(',').includes(trainType))
        .map(toTrip)
        .sort((a, b) => platformCount(b) - platformCount(a)),
  });
  return train => cache.memo(trainKey(train), { context: train });
}

/** The service dates on which a trip may have set out to call on that date. */
function serviceDatesFor({ calendar, stopTimes }: StoredTrip, date: string): string[] {
  const day = dayNumber(date);
  // One day more at each end, because a service day starts an hour off midnight when the clocks change.
  const mostDaysBack = Math.floor(stopTimes[stopTimes.length - 1].arr / DAY_SECONDS) + 1;
  const dates: string[] = [];
  for (let back = mostDaysBack; back >= -1; back--) {
    if (runsOnDay(calendar, day - back)) dates.push(addDays(date, -back));
  }
  return dates.filter(serviceDate => callsOnDate(stopTimes, serviceDate, date));
}

function readTimetable(db: Database): ImportedTimetable {
  const stations = db.prepare<[], Station>('SELECT eva, name, lat, lon FROM stations ORDER BY id').all();
  const credits = db.prepare<[], string>('SELECT DISTINCT credit FROM feeds').pluck().all();
  const tripsOf = tripReader(db, stations);
  const runs = new LRUCache<string, Run>({ max: CACHED_RUNS });

  function runOf({ trainType, trainNumber }: Train, { fingerprint, stopTimes }: StoredTrip, serviceDate: string): Run {
    const id = formatRunId({ trainType, trainNumber, serviceDate, fingerprint });
    let run = runs.get(id);
    if (!run) {
      run = {
        id,
        trainType,
        trainNumber,
        serviceDate,
        demo: false,
        stopovers: plannedStopovers(stopTimes, serviceDate),
      };
      runs.set(id, run);
    }
    return run;
  }

  return {
    demo: false,
    notices: credits.map(credit => ({ subject: 'Timetable', credit })),
    runsOn: (train, date) =>
      mergeRuns(tripsOf(train).flatMap(trip => serviceDatesFor(trip, date).map(day => runOf(train, trip, day)))),
    runById(id) {
      const cached = runs.get(id);
      if (cached) return cached;
      const key = parseRunId(id);
      if (!key) return null;
      const day = dayNumber(key.serviceDate);
      const trip = tripsOf(key).find(each => each.fingerprint === key.fingerprint && runsOnDay(each.calendar, day));
      return trip ? runOf(key, trip, key.serviceDate) : null;
    },
    feeds: () => readNamedFeeds(db, stations),
    stopPairs: () =>
      db
        .prepare<[], [number, number, number]>('SELECT from_station, to_station, minutes FROM stop_pairs')
        .raw()
        .all()
        .map(([from, to, minutes]) => ({ from: stations[from], to: stations[to], minutes })),
    close: () => db.close(),
  };
}

/** Null if no timetable was imported. */
export function openTimetable(dataDir: string): ImportedTimetable | null {
  return readDataFile(dataDir, TIMETABLE_FILE, readTimetable);
}
