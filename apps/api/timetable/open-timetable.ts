import type { Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import { callsOnDate, plannedStopovers } from '@tjt/core/timetable/schedule';
import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { readDataFile } from '../db/data-file.ts';
import { runAtOnce, runInTurns } from '../db/steps.ts';
import { mergeRuns } from './merge-runs.ts';
import { readNamedFeeds } from './named-feeds.ts';
import { formatRunId, joinedFingerprint, parseRunId } from './run-id.ts';
import { ownSections, sectionsAround } from './sections.ts';
import { tripReader } from './stored-trips.ts';
import { type Section, type ThroughTrain, throughTrains } from './through-trains.ts';
import { TIMETABLE_FILE } from './timetable-file.ts';
import type { ImportedTimetable } from './timetable.ts';

// Germany has about 1,500 long-distance runs a day, so this holds every one that is being followed.
const CACHED_RUNS = 5000;

function idOf({ trainType, trainNumber }: Train, { sections }: ThroughTrain): string {
  const fingerprint = joinedFingerprint(sections.map(section => section.trip.fingerprint));
  return formatRunId({ trainType, trainNumber, serviceDate: sections[0].serviceDate, fingerprint });
}

function alone(section: Section): ThroughTrain {
  return { sections: [section], stopTimes: section.stopTimes };
}

function readTimetable(db: Database): ImportedTimetable {
  const stations = db.prepare<[], Station>('SELECT eva, name, lat, lon FROM stations ORDER BY id').all();
  const credits = db.prepare<[], string>('SELECT DISTINCT credit FROM feeds').pluck().all();
  const trips = tripReader(db, stations);
  const runs = new LRUCache<string, Run>({ max: CACHED_RUNS });

  function runOf(train: Train, through: ThroughTrain): Run {
    const id = idOf(train, through);
    let run = runs.get(id);
    if (!run) {
      const { trainType, trainNumber } = train;
      const { serviceDate } = through.sections[0];
      run = { id, trainType, trainNumber, serviceDate, demo: false, stopovers: plannedStopovers(through.stopTimes) };
      runs.set(id, run);
    }
    return run;
  }

  return {
    demo: false,
    notices: credits.map(credit => ({ subject: 'Timetable', credit })),
    runsOn(train, date) {
      const { own, others } = sectionsAround(trips, train, date);
      const found = throughTrains([...own, ...others])
        .filter(({ sections, stopTimes }) => sections.some(each => own.includes(each)) && callsOnDate(stopTimes, date))
        // Where a feed has the train whole, that trip is preferred to the same stops in sections.
        .sort((a, b) => a.sections.length - b.sections.length);
      return mergeRuns(found.map(through => runOf(train, through)));
    },
    runById(id) {
      const cached = runs.get(id);
      if (cached) return cached;
      const key = parseRunId(id);
      if (!key) return null;
      const isNamed = (through: ThroughTrain): boolean => through.stopTimes.length >= 2 && idOf(key, through) === id;
      const searchAround = (): ThroughTrain | undefined => {
        const { own, others } = sectionsAround(trips, key, key.serviceDate);
        // An id from before a section was joined to the next still names that section.
        return [...own.map(alone), ...throughTrains([...own, ...others])].find(isNamed);
      };
      const found = ownSections(trips, key, key.serviceDate).map(alone).find(isNamed) ?? searchAround();
      return found ? runOf(key, found) : null;
    },
    feeds: () => runAtOnce(readNamedFeeds(db, stations)),
    feedsInTurns: () => runInTurns(readNamedFeeds(db, stations)),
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
