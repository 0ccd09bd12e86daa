import { berlinDate } from '@tjt/core/time/berlin';
import { sourceLabel } from '../input/address.ts';
import { RefusedError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import type { FeedTrip } from '../timetable/gtfs/feed.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { openTimetable } from '../timetable/open-timetable.ts';
import type { ImportJob } from './run-import.ts';
import { reasonToRefuse, reviewDate } from './timetable-guard.ts';
import { endWarning, periodOf, trainsByDay } from './timetable-period.ts';

/** None if the stored timetable cannot be read: any release is better than that. */
function storedTrips(dataDir: string): FeedTrip[] {
  try {
    const timetable = openTimetable(dataDir);
    const trips = timetable?.feeds().flatMap(feed => feed.trips);
    timetable?.close();
    return trips ?? [];
  } catch {
    return [];
  }
}

/** Imports a timetable, unless it is worse than the stored one. */
export function replaceTimetable({ sources, dataDir, now, force }: ImportJob, log: Log): Promise<void> {
  const today = berlinDate(now);
  return importTimetable(sources, dataDir, log, feeds => {
    const release = feeds.flatMap(feed => feed.trips);
    if (!force) {
      const current = storedTrips(dataDir);
      const reason = reasonToRefuse(current, release, today);
      const label = sources.map(sourceLabel).join(', ');
      if (reason) throw new RefusedError(label, reason, reviewDate(current, release, today));
    }

    const warning = endWarning(periodOf(trainsByDay(release)), today);
    if (warning) log(`Warning: ${warning}.`);
  });
}
