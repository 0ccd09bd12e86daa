import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@tjt/core/time/clock';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { isUrl, type Validators } from '../input/fetch-bytes.ts';
import { asInputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { retryDelayMs } from '../input/retry.ts';
import { runInTurns } from '../db/steps.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { FeedAddress } from './feed/address.ts';
import type { Fault, LiveSource, SourceStatus } from './live-source.ts';
import { LiveState, type SavedState } from './live-state.ts';
import { ownTimetable } from './own-timetable.ts';
import { askedPauseMs, runJob } from './run-job.ts';
import { loadState, saveState } from './state-file.ts';
import { indexTrips, type TripIndex } from './trip-index.ts';

export interface PollOptions {
  address: FeedAddress;
  /** The source's own timetable. Without one, its ids are those of the imported timetable. */
  timetableSource?: string;
  credit?: string;
  intervalMs: number;
  timetable: { readonly current: Timetable };
  /** Where the last reports are kept across a restart. */
  dataDir: string;
  clock: Clock;
  log: Log;
}

export interface PolledSource extends LiveSource {
  status(): SourceStatus;
  /** Settles when the first poll has ended, well or not. */
  firstPoll: Promise<void>;
  /** Settles when the last reports are saved. */
  close(): Promise<void>;
}

/** After failures the pause grows to this many intervals: by default, half of the time for which a dot is shown. */
const LONGEST_PAUSE_INTERVALS = 5;

function publisherOf({ location }: FeedAddress): string {
  return `GTFS-Realtime: ${isUrl(location) ? new URL(location).hostname : path.basename(location)}`;
}

/** Polls a GTFS-Realtime feed for all users, one poll at a time. */
export function pollSource(options: PollOptions): PolledSource {
  const { address, timetableSource, intervalMs, timetable, dataDir, clock, log } = options;
  const stop = new AbortController();
  const state = new LiveState(loadState(dataDir, log), clock());
  const own = timetableSource === undefined ? null : ownTimetable(timetableSource, address, clock, log, stop.signal);
  const indexes = new WeakMap<Timetable, TripIndex>();
  let credits = [publisherOf(address)];
  /** Of the last feed that was taken in, and the timetable with which it was read. */
  let taken: { source: TripIndex; validators?: Validators } | null = null;
  let readAt: number | null = null;
  let pollFault: string | null = null;
  let saveFault: string | null = null;
  let lastFault: Fault | null = null;
  let failures = 0;
  let lastCondition = '';

  function numbered(): TripIndex {
    const { current } = timetable;
    if (!indexes.has(current)) indexes.set(current, indexTrips(current.feeds()));
    return indexes.get(current)!;
  }

  /** A line for each change, and none for each poll. */
  function logCondition(line: string, condition = line): void {
    if (condition !== lastCondition && !stop.signal.aborted) log(line);
    lastCondition = condition;
  }

  async function save(saved: SavedState): Promise<void> {
    try {
      await saveState(dataDir, saved);
      saveFault = null;
    } catch (error) {
      const { message } = error as Error;
      if (message !== saveFault) log(`The live data would not outlive a restart. ${message}`);
      saveFault = message;
    }
  }

  async function readFeed(): Promise<void> {
    const imported = numbered();
    const source = (await own?.current()) ?? imported;
    // With another timetable, the same feed names other trains, so it has to be sent again.
    const validators = taken?.source === source ? taken.validators : undefined;
    const answer = await runJob({ kind: 'feed', address, wanted: source.wanted, validators }, stop.signal);
    if (!answer) return;

    let saved: SavedState | null;
    try {
      saved = await runInTurns(state.take(answer.content, source, clock()));
    } catch (error) {
      own?.noteMismatch();
      throw asInputError(address.label, error);
    }
    taken = { source, validators: answer.validators };
    credits = [publisherOf(address), ...answer.content.credits, ...(own ? source.feeds.map(feed => feed.credit) : [])];
    if (saved) await save(saved);
  }

  /** Returns the pause before the next poll. */
  async function poll(): Promise<number> {
    if (timetable.current.demo) return intervalMs;
    try {
      await readFeed();
    } catch (error) {
      pollFault = (error as Error).message;
      logCondition(`No new live data. ${pollFault}`);
      const backOff = { firstMs: intervalMs, longestMs: LONGEST_PAUSE_INTERVALS * intervalMs };
      return retryDelayMs(++failures, backOff, askedPauseMs(error));
    }

    failures = 0;
    readAt = clock();
    pollFault = readAt - state.asOf! > READING_LIFETIME ? `${address.label} is out of date` : null;
    if (state.tripCount === 0) own?.noteMismatch();

    if (pollFault) logCondition(`Live data: ${pollFault}.`);
    else if (state.tripCount === 0) logCondition(`Live data: ${address.label} names none of the timetable's trains.`);
    else logCondition(`Live data: ${address.label} reports on ${formatCount(state.tripCount)} trips.`, 'working');
    return intervalMs;
  }

  const presentFault = (): string | null => pollFault ?? own?.fault ?? saveFault;

  async function pollAndNoteFault(): Promise<number> {
    const pause = await poll();
    const message = presentFault();
    if (message) lastFault = { at: clock(), message };
    return pause;
  }

  const firstPause = pollAndNoteFault();

  async function keepPolling(): Promise<void> {
    let pause = await firstPause;
    while (await sleep(pause, true, { signal: stop.signal }).catch(() => false)) pause = await pollAndNoteFault();
  }
  const polling = keepPolling();

  return {
    firstPoll: firstPause.then(() => {}),
    get notices() {
      return [{ subject: 'Live data', credit: options.credit ?? [...new Set(credits)].join('; ') }];
    },
    read: (run, _now, language = 'en') => state.read(run, numbered, language),
    status: () => ({ readAt, fault: presentFault(), lastFault }),
    close() {
      stop.abort();
      return polling;
    },
  };
}
