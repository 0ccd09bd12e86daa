import { setImmediate } from 'node:timers/promises';
import type { RunningTrains } from '@tjt/core/model/health';
import type { Reading, Run } from '@tjt/core/model/run';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { hasLiveData } from '@tjt/core/status/stopovers';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { trainsOf } from '../service/warm-up.ts';
import type { Timetable } from '../timetable/timetable.ts';

/** Every app asks /health, so the trains are not counted anew for each. */
const RECOUNT_MS = 1000;
/** How many trains are gone through before waiting requests get their turn. */
const BATCH = 50;

export interface RunningTrainsOptions {
  timetable: { readonly current: Timetable };
  /** The present reading of a run. Asking must not count as following the train. */
  read(run: Run): Reading | null;
  clock: Clock;
}

function isRunning({ stopovers }: Run, now: number): boolean {
  const [first, last] = [stopovers[0], stopovers[stopovers.length - 1]];
  return Date.parse(first.plannedDep!) <= now && now <= Date.parse(last.plannedArr!);
}

function isLive(reading: Reading | null, now: number): boolean {
  return reading !== null && hasLiveData(reading.stopovers) && now - Date.parse(reading.fetchedAt) < READING_LIFETIME;
}

/** Counts the trains that are under way by the timetable, and those of them that have fresh live data. */
export function createTrainCounter({ timetable, read, clock }: RunningTrainsOptions): () => Promise<RunningTrains> {
  let day: { timetable: Timetable; date: string; runs: Run[] } | undefined;
  let latest: { result: Promise<RunningTrains>; expiresAt: number } | undefined;

  async function runsOn(date: string): Promise<Run[]> {
    const { current } = timetable;
    if (day?.timetable === current && day.date === date) return day.runs;
    const runs: Run[] = [];
    for (const [index, train] of trainsOf(current).entries()) {
      if (index % BATCH === 0) await setImmediate();
      if (timetable.current !== current) return runsOn(date);
      runs.push(...current.runsOn(train, date));
    }
    day = { timetable: current, date, runs };
    return runs;
  }

  async function count(): Promise<RunningTrains> {
    const now = clock();
    const running = (await runsOn(berlinDate(now))).filter(run => isRunning(run, now));
    let withLiveData = 0;
    for (const [index, run] of running.entries()) {
      if (index % BATCH === 0) await setImmediate();
      if (isLive(read(run), now)) withLiveData++;
    }
    return {
      count: running.length,
      withLiveData,
      liveShare: running.length > 0 ? withLiveData / running.length : null,
    };
  }

  return () => {
    if (!latest || performance.now() > latest.expiresAt) {
      const next = {
        result: count().finally(() => (next.expiresAt = performance.now() + RECOUNT_MS)),
        expiresAt: Infinity,
      };
      latest = next;
    }
    return latest.result;
  };
}
