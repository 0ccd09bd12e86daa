import { replaceDataFile } from '../db/replace.ts';
import { InputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { calendarSpan, dateOfDay } from './calendar.ts';
import type { Feed } from './gtfs/feed.ts';
import { readFeeds } from './gtfs/read-feed.ts';
import { TIMETABLE_FILE } from './timetable-file.ts';
import { writeTimetable } from './write-timetable.ts';

const MAX_NAMED_STATIONS = 10;

function tallyLines({ tally }: Feed): string[] {
  return [...tally].sort(([a], [b]) => b.localeCompare(a)).map(([what, count]) => `${formatCount(count)} ${what}`);
}

function period({ trips }: Feed): string {
  const spans = [...new Set(trips.map(trip => trip.calendar))].map(calendar => calendarSpan(calendar)!);
  const first = spans.reduce((day, span) => Math.min(day, span[0]), Infinity);
  const last = spans.reduce((day, span) => Math.max(day, span[1]), -Infinity);
  return `${dateOfDay(first)} to ${dateOfDay(last)}`;
}

function logSummary(feed: Feed, log: Log): void {
  const stops = [...feed.stops.values()].filter(stop => !stop.isBorderPoint);
  const stations = new Set(stops.map(stop => stop.station.eva));
  log(`Kept ${formatCount(feed.trips.length)} trips at ${formatCount(stations.size)} stations, ${period(feed)}.`);

  const byType = Map.groupBy(feed.trips, trip => trip.types.join('/'));
  log(`  ${[...byType].map(([type, trips]) => `${type} ${formatCount(trips.length)}`).join(', ')}`);
  for (const line of tallyLines(feed)) log(`  ${line}`);

  const unmatched = [...new Set(stops.filter(stop => !stop.hasEva).map(stop => stop.station.name))];
  if (unmatched.length > 0) {
    const names = unmatched.slice(0, MAX_NAMED_STATIONS).join(', ');
    const more = unmatched.length > MAX_NAMED_STATIONS ? ', …' : '';
    log(`  ${formatCount(unmatched.length)} stations kept without an EVA number: ${names}${more}`);
  }
}

/** Replaces the timetable with the long-distance trains of those feeds. Any fault, also of `check`, leaves the earlier one whole. */
export async function importTimetable(
  sources: string[],
  dataDir: string,
  log: Log,
  check?: (feeds: Feed[]) => void
): Promise<void> {
  const feeds: Feed[] = [];
  for (const source of sources) {
    for (const feed of await readFeeds(source, log)) {
      if (feed.trips.length === 0) {
        const reasons = tallyLines(feed).join('; ') || 'trips.txt is empty';
        throw new InputError(feed.label, `it has no numbered long-distance train (${reasons}). Nothing was changed`);
      }
      logSummary(feed, log);
      feeds.push(feed);
    }
  }
  check?.(feeds);
  await replaceDataFile(dataDir, TIMETABLE_FILE, db => writeTimetable(db, feeds));
  log(`Saved the timetable in ${dataDir}.`);
}
