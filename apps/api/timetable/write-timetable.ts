import type { Station } from '@tjt/core/stations/catalog';
import type { StopTime } from '@tjt/core/timetable/schedule';
import type { Database } from 'better-sqlite3';
import type { Feed } from './gtfs/feed.ts';
import { fingerprintOf } from './run-id.ts';
import type { StoredStopTime } from './timetable-file.ts';

type StationId = (station: Station) => number;

/** Stores each station when it is first met. Of two feeds' descriptions of one EVA number, the first counts. */
function stationWriter(db: Database): StationId {
  const insert = db.prepare('INSERT INTO stations VALUES (?, ?, ?, ?, ?)');
  const ids = new Map<string, number>();
  return ({ eva, name, lat, lon }) => {
    if (!ids.has(eva)) {
      insert.run(ids.size, eva, name, lat, lon);
      ids.set(eva, ids.size);
    }
    return ids.get(eva)!;
  };
}

function toStored(
  { station, arr, dep, platform, canBoard, canAlight }: StopTime,
  stationId: StationId
): StoredStopTime {
  if (canBoard && canAlight) return [stationId(station), arr, dep, platform];
  return [stationId(station), arr, dep, platform, canBoard ? 'pickUp' : 'setDown'];
}

function writeStopPairs(db: Database, feeds: Feed[], stationId: StationId): void {
  const pairs = new Map<string, { from: number; to: number; seconds: number[] }>();
  for (const { stopTimes } of feeds.flatMap(feed => feed.trips)) {
    for (let i = 1; i < stopTimes.length; i++) {
      const [from, to] = [stationId(stopTimes[i - 1].station), stationId(stopTimes[i].station)];
      const key = from < to ? `${from} ${to}` : `${to} ${from}`;
      if (!pairs.has(key)) pairs.set(key, { from, to, seconds: [] });
      pairs.get(key)!.seconds.push(stopTimes[i].arr - stopTimes[i - 1].dep);
    }
  }
  const insert = db.prepare('INSERT INTO stop_pairs VALUES (?, ?, ?)');
  for (const { from, to, seconds } of pairs.values()) {
    insert.run(from, to, seconds.sort((a, b) => a - b)[Math.floor(seconds.length / 2)] / 60);
  }
}

/** Fills the empty tables of TIMETABLE_FILE. */
export function writeTimetable(db: Database, feeds: Feed[]): void {
  const stationId = stationWriter(db);
  const insertFeed = db.prepare('INSERT INTO feeds VALUES (?, ?)');
  const insertStop = db.prepare('INSERT INTO feed_stops VALUES (?, ?, ?, ?, ?)');
  const insertTrip = db.prepare('INSERT INTO trips VALUES (NULL, ?, ?, ?, ?, ?, ?)');
  const insertFeedTrip = db.prepare('INSERT INTO feed_trips VALUES (last_insert_rowid(), ?, ?, ?, ?, ?, ?, ?, ?)');

  feeds.forEach(({ credit, stops, trips }, feedId) => {
    insertFeed.run(feedId, credit);
    for (const [stopId, { station, platform, parentId, isBorderPoint }] of stops) {
      if (!isBorderPoint) insertStop.run(feedId, stopId, stationId(station), platform, parentId);
    }
    for (const trip of trips) {
      const { number, types, calendar, stopTimes, blockId, tripId, routeId, agencyId, routeType } = trip;
      const stored = JSON.stringify(stopTimes.map(stopTime => toStored(stopTime, stationId)));
      const block = blockId && `${feedId} ${blockId}`;
      insertTrip.run(number, types.join(), fingerprintOf(stopTimes), JSON.stringify(calendar), stored, block);
      const stopIds = JSON.stringify(stopTimes.map(stopTime => stopTime.stopId));
      const sequences = JSON.stringify(stopTimes.map(stopTime => stopTime.sequence));
      const passedStopIds = JSON.stringify(trip.passedStopIds);
      insertFeedTrip.run(feedId, tripId, routeId, stopIds, sequences, passedStopIds, agencyId, routeType);
    }
  });
  writeStopPairs(db, feeds, stationId);
}
