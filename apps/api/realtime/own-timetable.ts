import type { Clock } from '@tjt/core/time/clock';
import { HOUR } from '@tjt/core/time/instant';
import { sourceLabel } from '../input/address.ts';
import type { Validators } from '../input/fetch-bytes.ts';
import { InputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { type FeedAddress, headersFor } from './feed/address.ts';
import { askedPauseMs, runJob } from './run-job.ts';
import { indexTrips, type TripIndex } from './trip-index.ts';

const RENEWAL = 6 * HOUR;
/** When the feed stops fitting, its timetable is read again after this many polls, and no more often. */
const MISMATCHES_BEFORE_RENEWAL = 5;

/** The timetable that a live source brings along. Its ids change with each edition. */
export interface OwnTimetable {
  /** Reads it again when that is due. If this fails, the earlier edition stays; without one, it rejects. */
  current(): Promise<TripIndex>;
  /** Notes that a feed named none of its trips. */
  noteMismatch(): void;
  /** Why the last renewal failed. */
  readonly fault: string | null;
}

export function ownTimetable(
  source: string,
  feed: FeedAddress,
  clock: Clock,
  log: Log,
  stopped: AbortSignal
): OwnTimetable {
  let edition: { index: TripIndex; validators?: Validators } | null = null;
  let fault: string | null = null;
  let dueAt = -Infinity;
  let pausedUntil = -Infinity;
  let mismatches = 0;

  async function renew(): Promise<void> {
    const headers = headersFor(source, feed);
    const answer = await runJob({ kind: 'timetable', source, headers, validators: edition?.validators }, stopped);
    if (!answer) return;
    const index = indexTrips(answer.content);
    const { size } = index.wanted.trips;
    if (size === 0) throw new InputError(sourceLabel(source), 'it has no long-distance train');
    if (size !== edition?.index.wanted.trips.size) log(`The live source's timetable has ${formatCount(size)} trips.`);
    edition = { index, validators: answer.validators };
  }

  return {
    async current() {
      const isDue = clock() >= dueAt || mismatches >= MISMATCHES_BEFORE_RENEWAL;
      if (edition && (!isDue || clock() < pausedUntil)) return edition.index;
      mismatches = 0;
      try {
        await renew();
        fault = null;
        dueAt = clock() + RENEWAL;
      } catch (error) {
        if (!edition || stopped.aborted) throw error;
        fault = (error as Error).message;
        log(`Keeping the live source's earlier timetable. ${fault}`);
        pausedUntil = clock() + askedPauseMs(error);
        dueAt = clock() + HOUR;
      }
      return edition!.index;
    },
    noteMismatch: () => void mismatches++,
    get fault() {
      return fault;
    },
  };
}
