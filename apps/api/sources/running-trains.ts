import type { RunningTrains } from '@tjt/core/model/health';
import type { Reading, Run } from '@tjt/core/model/run';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { hasLiveData } from '@tjt/core/status/stopovers';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { runInTurns, type Steps } from '../db/steps.ts';
import { trainsOf } from '../service/warm-up.ts';
import type { Timetable } from '../timetable/timetable.ts';

/** Every app asks /health, so the trains are not counted anew for each. */
const RECOUNT_MS = 1000;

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

  function* runsOn(date: string): Steps<Run[]> {
    const { current } = timetable;
    if (day?.timetable === current && day.date === date) return day.runs;
    const runs: Run[] = [];
    for (const train of trainsOf(current)) {
      runs.push(...current.runsOn(train, date));
      yield;
      // It was replaced and closed meanwhile.
      if (timetable.current !== current) return yield* runsOn(date);
    }
    day = { timetable: current, date, runs };
    return runs;
  }

  function* count(now: number): Steps<RunningTrains> {
    const running = (yield* runsOn(berlinDate(now))).filter(run => isRunning(run, now));
    let withLiveData = 0;
    for (const run of running) {
      if (isLive(read(run), now)) withLiveData++;
      yield;
    }
    const liveShare = running.length > 0 ? withLiveData / running.length : null;
    return { count: running.length, withLiveData, liveShare };
  }

  return () => {
    if (!latest || performance.now() > latest.expiresAt) {
      const next = {
        result: runInTurns(count(clock())).finally(() => (next.expiresAt = performance.now() + RECOUNT_MS)),
        expiresAt: Infinity,
      };
      latest = next;
    }
    return latest.result;
  };
}
