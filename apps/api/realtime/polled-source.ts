import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@tjt/core/time/clock';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { isUrl } from '../input/fetch-bytes.ts';
import { asInputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { FeedAddress } from './feed/address.ts';
import type { LiveSource } from './live-source.ts';
import { LiveState } from './live-state.ts';
import { ownTimetable } from './own-timetable.ts';
import { runJob } from './run-job.ts';
import { indexTrips, type TripIndex } from './trip-index.ts';

export interface PollOptions {
  address: FeedAddress;
  /** The source's own timetable. Without one, its ids are those of the imported timetable. */
  timetableSource?: string;
  credit?: string;
  intervalMs: number;
  timetable: { readonly current: Timetable };
  clock: Clock;
  log: Log;
}

export interface PolledSource extends LiveSource {
  /** Settles when the first poll has ended, well or not. */
  firstPoll: Promise<void>;
  close(): void;
}

function publisherOf({ location }: FeedAddress): string {
  return `The GTFS-Realtime feed ${isUrl(location) ? `of ${new URL(location).hostname}` : path.basename(location)}`;
}

/** Polls a GTFS-Realtime feed for all users, one poll at a time. */
export function pollSource(options: PollOptions): PolledSource {
  const { address, timetableSource, intervalMs, timetable, clock, log } = options;
  const stop = new AbortController();
  const state = new LiveState();
  const own = timetableSource === undefined ? null : ownTimetable(timetableSource, address, clock, log, stop.signal);
  const indexes = new WeakMap<Timetable, TripIndex>();
  let credits = [publisherOf(address)];
  let lastCondition = '';

  function numbered(): TripIndex {
    const { current } = timetable;
    if (!indexes.has(current)) indexes.set(current, indexTrips(current.feeds()));
    return indexes.get(current)!;
  }

  /** A line for each change, and none for each poll. */
  function report(line: string, condition = line): void {
    if (condition !== lastCondition && !stop.signal.aborted) log(line);
    lastCondition = condition;
  }

  async function poll(): Promise<void> {
    if (timetable.current.demo) return;
    const imported = numbered();
    const source = (await own?.current()) ?? imported;
    const snapshot = await runJob({ kind: 'feed', address, wanted: source.wanted }, stop.signal);
    let trains = 0;
    try {
      trains = state.take(snapshot, source, clock());
    } catch (error) {
      throw asInputError(address.label, error);
    } finally {
      if (trains === 0) own?.doubt();
    }
    credits = [publisherOf(address), ...snapshot.credits, ...(own ? source.feeds.map(feed => feed.credit) : [])];

    if (clock() - (snapshot.madeAt ?? Infinity) > READING_LIFETIME)
      report(`Live data: ${address.label} is out of date.`);
    else if (trains === 0) report(`Live data: ${address.label} names none of the timetable's trains.`);
    else report(`Live data: ${address.label} reports on ${formatCount(trains)} trips.`, 'working');
  }

  const safePoll = (): Promise<void> => poll().catch((error: Error) => report(`No new live data. ${error.message}`));
  const firstPoll = safePoll();

  async function keepPolling(): Promise<void> {
    await firstPoll;
    while (await sleep(intervalMs, true, { signal: stop.signal }).catch(() => false)) await safePoll();
  }
  void keepPolling();

  return {
    firstPoll,
    get notices() {
      return [{ subject: 'Live data', credit: options.credit ?? [...new Set(credits)].join('; ') }];
    },
    read: run => state.read(run, numbered),
    close: () => stop.abort(),
  };
}
