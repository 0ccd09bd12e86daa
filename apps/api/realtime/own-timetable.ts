import type { Clock } from '@tjt/core/time/clock';
import { HOUR } from '@tjt/core/time/instant';
import { sourceLabel } from '../input/download.ts';
import { InputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { type FeedAddress, headersFor } from './feed/address.ts';
import { runJob } from './run-job.ts';
import { indexTrips, type TripIndex } from './trip-index.ts';

const RENEWAL = 6 * HOUR;
/** When the feed stops fitting, its timetable is read again after this many polls, and no more often. */
const DOUBTS_BEFORE_RENEWAL = 5;

/** The timetable that a live source brings along. Its ids change with each edition. */
export interface OwnTimetable {
  /** Reads it again when that is due. If this fails, the earlier edition stays; without one, it rejects. */
  current(): Promise<TripIndex>;
  /** Notes that a feed did not fit it. */
  doubt(): void;
}

export function ownTimetable(
  source: string,
  feed: FeedAddress,
  clock: Clock,
  log: Log,
  stopped: AbortSignal
): OwnTimetable {
  let edition: TripIndex | null = null;
  let readAt = -Infinity;
  let doubts = 0;

  async function read(): Promise<TripIndex> {
    const index = indexTrips(await runJob({ kind: 'timetable', source, headers: headersFor(source, feed) }, stopped));
    const { size } = index.wanted.trips;
    if (size === 0) throw new InputError(sourceLabel(source), 'it has no long-distance train');
    if (size !== edition?.wanted.trips.size) log(`The live source's timetable has ${formatCount(size)} trips.`);
    return index;
  }

  return {
    async current() {
      if (edition && clock() - readAt < RENEWAL && doubts < DOUBTS_BEFORE_RENEWAL) return edition;
      readAt = clock();
      doubts = 0;
      try {
        edition = await read();
      } catch (error) {
        if (!edition || stopped.aborted) throw error;
        log(`Keeping the live source's earlier timetable. ${(error as Error).message}`);
      }
      return edition;
    },
    doubt: () => void doubts++,
  };
}
