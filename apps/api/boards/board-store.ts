import { LONGEST_RUN_DAYS } from '@tjt/core/model/train';
import { DAY } from '@tjt/core/time/instant';
import { hourOf } from './board-time.ts';
import type { BoardEvent, BoardStop, StopRecord } from './records.ts';

const KEPT_FOR = LONGEST_RUN_DAYS * DAY;
/** Twenty times what Germany's boards list in that time. */
const MOST_STOPS = 1_000_000;

/** One run, as far as the boards have shown it. */
export interface BoardRun {
  key: string;
  start: number;
  stops: Map<string, BoardStop>;
  /** Counts up with every record that is taken. */
  revision: number;
}

/** One hour of one board's plan that has been read. */
export interface PlanRead {
  board: string;
  hour: number;
  readAt: number;
  /** It listed no train of any kind, or was not there. */
  isEmpty: boolean;
}

function mergeEvent(known: BoardEvent | undefined, news: BoardEvent | undefined): BoardEvent | undefined {
  if (!known || !news) return news ?? (known && { planned: known.planned, changed: {} });
  return { planned: mergePlanned(known.planned, news.planned), changed: news.changed };
}

function mergePlanned(known: BoardEvent['planned'], news: BoardEvent['planned']): BoardEvent['planned'] {
  return {
    time: news.time ?? known.time,
    platform: news.platform ?? known.platform,
    path: news.path ?? known.path,
    isAdded: news.isAdded ?? known.isAdded,
    isHidden: news.isHidden ?? known.isHidden,
    wings: news.wings ?? known.wings,
    isTransition: news.isTransition ?? known.isTransition,
  };
}

/** A record of changes is complete: a change that it no longer lists is withdrawn. It may leave the plan out. */
function withChanges(known: BoardStop, news: BoardStop): BoardStop {
  return {
    ...news,
    replaces: news.replaces ?? known.replaces,
    arr: mergeEvent(known.arr, news.arr),
    dep: mergeEvent(known.dep, news.dep),
  };
}

function addTo(index: Map<string, Set<BoardRun>>, key: string, run: BoardRun): void {
  index.set(key, (index.get(key) ?? new Set<BoardRun>()).add(run));
}

/** Everything that the boards have said of long-distance trains. A stop that they fall silent on stays as it was. */
export class BoardStore {
  readonly runs = new Map<string, BoardRun>();
  private readonly byNumber = new Map<string, Set<BoardRun>>();
  private readonly byReplacedNumber = new Map<string, Set<BoardRun>>();
  private readonly byWing = new Map<string, Set<BoardRun>>();
  private readonly plans = new Map<string, Map<number, PlanRead>>();
  /** Each board's latest changes to runs that no answer has named yet. Most are regional, but a plan may follow. */
  private readonly unnamed = new Map<string, { readAt: number; records: Map<string, StopRecord> }>();
  private stopCount = 0;

  /** Returns the stops that changed. */
  takePlan(read: PlanRead, records: StopRecord[]): BoardStop[] {
    this.putPlanRead(read);
    const { board } = read;
    const unnamed = this.unnamed.get(board);
    return records.flatMap(({ train, ...record }) => {
      if (!train) return [];
      const planned: BoardStop = { ...record, train, board, readAt: null };
      const waiting = unnamed?.records.get(record.id);
      const known = this.runs.get(record.runKey)?.stops.get(record.id);
      const changes = known ?? (waiting && { ...waiting, train, board, readAt: unnamed!.readAt });
      return this.putStop(changes && changes.readAt !== null ? withChanges(planned, changes) : planned);
    });
  }

  /** Returns the stops that changed. */
  takeChanges(board: string, records: StopRecord[], readAt: number): BoardStop[] {
    const unnamed = new Map<string, StopRecord>();
    this.unnamed.set(board, { readAt, records: unnamed });
    return records.flatMap(record => {
      const stops = this.runs.get(record.runKey)?.stops;
      const known = stops?.get(record.id);
      const train = record.train ?? (known ?? stops?.values().next().value)?.train;
      if (!train) {
        unnamed.set(record.id, record);
        return [];
      }
      const news = { ...record, train, board, readAt };
      return this.putStop(known ? withChanges(known, news) : news);
    });
  }

  putStop(stop: BoardStop): BoardStop {
    const run = this.runs.get(stop.runKey) ?? { key: stop.runKey, start: stop.runStart, stops: new Map(), revision: 0 };
    if (!run.stops.has(stop.id)) {
      if (this.stopCount >= MOST_STOPS) throw new Error('the boards list far more trains than there are');
      this.stopCount++;
    }
    run.stops.set(stop.id, stop);
    run.revision++;
    this.runs.set(run.key, run);
    addTo(this.byNumber, stop.train.trainNumber, run);
    if (stop.replaces) addTo(this.byReplacedNumber, stop.replaces.trainNumber, run);
    for (const wing of wingsOf(stop)) addTo(this.byWing, wing, run);
    return stop;
  }

  putPlanRead(read: PlanRead): void {
    this.plans.set(read.board, (this.plans.get(read.board) ?? new Map()).set(read.hour, read));
  }

  planRead(board: string, hour: number): PlanRead | undefined {
    return this.plans.get(board)?.get(hour);
  }

  /** Of any type and day. */
  runsNumbered(trainNumber: string): BoardRun[] {
    return [...(this.byNumber.get(trainNumber) ?? [])];
  }

  runsReplacing(trainNumber: string): BoardRun[] {
    return [...(this.byReplacedNumber.get(trainNumber) ?? [])];
  }

  /** Changes whenever there is news of a train with that number, or of its replacement. */
  revisionOf(trainNumber: string): number {
    const runs = [...this.runsNumbered(trainNumber), ...this.runsReplacing(trainNumber)];
    return runs.reduce((sum, run) => sum + run.revision, 0);
  }

  /** Only one of two coupled runs names the other. */
  runsCoupledTo(run: BoardRun): BoardRun[] {
    const named = [...run.stops.values()].flatMap(wingsOf).flatMap(key => this.runs.get(key) ?? []);
    return [...new Set([...named, ...(this.byWing.get(run.key) ?? [])])];
  }

  /** Returns the instant before which everything is forgotten. */
  forgetOld(now: number): number {
    const cutoff = now - KEPT_FOR;
    for (const run of this.runs.values()) {
      if (run.start >= cutoff) continue;
      this.runs.delete(run.key);
      this.stopCount -= run.stops.size;
    }
    for (const index of [this.byNumber, this.byReplacedNumber, this.byWing]) {
      for (const [key, runs] of index) {
        for (const run of runs) if (run.start < cutoff) runs.delete(run);
        if (runs.size === 0) index.delete(key);
      }
    }
    for (const hours of this.plans.values()) {
      for (const hour of hours.keys()) if (hour < hourOf(cutoff)) hours.delete(hour);
    }
    return cutoff;
  }
}

function wingsOf({ arr, dep }: BoardStop): string[] {
  return [...(arr?.planned.wings ?? []), ...(dep?.planned.wings ?? [])];
}
