import { sourceLabel } from '../../input/address.ts';
import type { InputFile } from '../../input/input-file.ts';
import { withInputFiles } from '../../input/input-files.ts';
import { INPUT_LIMITS } from '../../input/limits.ts';
import type { Log } from '../../input/progress.ts';
import { calendarSpan } from '../calendar.ts';
import { type FeedFiles, findFeeds } from './feed-files.ts';
import { type Feed, type FeedTrip, Tally } from './feed.ts';
import { narrowTypes } from './narrow-types.ts';
import { readCalendars } from './read-calendars.ts';
import { checkTimeZone, readCredit } from './read-publisher.ts';
import { readStops } from './read-stops.ts';
import { readStopTimes, readTrips } from './read-trips.ts';
import { tripStopTimes } from './trip-stop-times.ts';

export interface ReadOptions {
  /** Keeps long-distance trips that have only a line, such as those of a live source's own timetable. */
  keepUnnumbered?: boolean;
  /** How messages name the source, if it is a download's copy. */
  label?: string;
}

/** Each table is streamed, and narrows down what is kept of the next, so memory follows the trains that are kept. */
async function readFeed(files: FeedFiles, { keepUnnumbered = false }: ReadOptions): Promise<Feed> {
  await checkTimeZone(files);
  const tally = new Tally();
  const feed = { label: files.label, credit: await readCredit(files), tally };

  const listed = await readTrips(files, keepUnnumbered, tally);
  if (listed.size === 0) return { ...feed, trips: [], stops: new Map() };
  const serviceIds = [...listed.values()].map(trip => trip.serviceId);
  const calendars = await readCalendars(files, serviceIds);
  const stops = await readStops(files, await readStopTimes(files, listed, tally));

  const trips: FeedTrip[] = [];
  for (const { serviceId, rows, ...trip } of listed.values()) {
    const calendar = calendars.get(serviceId)!;
    const stopTimes = calendarSpan(calendar) ? tripStopTimes(rows, stops, tally) : 'no day of service';
    if (typeof stopTimes === 'string') {
      tally.count(`trips left out: ${stopTimes}`);
    } else {
      trip.passedStopIds.push(...rows.map(({ stopId }) => stopId).filter(id => stops.get(id)!.isBorderPoint));
      trips.push({ ...trip, types: narrowTypes(trip, stopTimes), calendar, stopTimes });
    }
    listed.delete(trip.tripId);
  }
  return { ...feed, trips, stops };
}

/** The long-distance trains of each GTFS feed in a folder, a zip or the zip at an address. */
export function readFeeds(source: string, log: Log, options: ReadOptions = {}): Promise<Feed[]> {
  const { label = sourceLabel(source) } = options;
  async function readAll(inputs: InputFile[]): Promise<Feed[]> {
    const feeds: Feed[] = [];
    for (const files of findFeeds(label, inputs)) {
      log(`Reading ${files.label}…`);
      feeds.push(await readFeed(files, options));
    }
    return feeds;
  }
  return withInputFiles(source, log, readAll, INPUT_LIMITS, label);
}
