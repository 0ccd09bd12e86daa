import path from 'node:path';
import { DamagedFileError } from '../db/data-file.ts';
import { runInTurns } from '../db/steps.ts';
import { openTimetable } from '../timetable/open-timetable.ts';
import { TIMETABLE_FILE } from '../timetable/timetable-file.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { countTrains, type TimetablePeriod, periodOf } from './timetable-period.ts';

export interface ServedTimetable extends Timetable {
  /** Null unless it was imported. */
  period: TimetablePeriod | null;
}

/** Stands where real trains are wanted, but no timetable is there. */
export const NO_TIMETABLE: ServedTimetable = {
  demo: false,
  period: null,
  notices: [],
  runsOn: () => [],
  runById: () => null,
  feeds: () => [],
  close() {},
};

/** Null if no timetable was imported. It reads every trip, so damage that SQLite cannot see shows now. */
export async function openServedTimetable(dataDir: string): Promise<ServedTimetable | null> {
  const timetable = openTimetable(dataDir);
  if (!timetable) return null;
  try {
    // Kept, because several parts of the server ask for them.
    const feeds = await timetable.feedsInTurns();
    const period = periodOf(await runInTurns(countTrains(feeds.flatMap(feed => feed.trips))));
    return { ...timetable, feeds: () => feeds, period };
  } catch {
    timetable.close();
    throw new DamagedFileError(path.join(dataDir, TIMETABLE_FILE.name), 'a trip cannot be read');
  }
}
