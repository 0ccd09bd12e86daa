import type { Reading, Run, Stopover } from '@tjt/core/model/run';
import { type Train, trainKey } from '@tjt/core/model/train';
import { remember } from '@tjt/core/status/remember';
import { type Language, translate } from '@tjt/core/text/translate';
import { berlinDate } from '@tjt/core/time/berlin';
import { SECOND, toIso } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { parseRunId } from '../timetable/run-id.ts';
import { boardRunId, runFromBoards, sharesStop, labelsOf } from './board-run.ts';
import type { BoardRun, BoardStore } from './board-store.ts';
import { type BoardView, viewRun } from './board-view.ts';
import type { Remark } from './remarks.ts';

/** A view also depends on the time and on other trains, so it is made anew this often even without news. */
const VIEW_LIFETIME = 10 * SECOND;
/** More than there are long-distance runs in two days. */
export const MOST_RUNS = 5000;

type Worded = Pick<Reading, 'stopovers' | 'messages'>;

interface CachedView {
  view: BoardView;
  feedStops: Stopover[] | undefined;
  revision: number;
  madeAt: number;
  worded: Worded;
}

function word({ stops, remarks }: BoardView, feed: Reading | null, language: Language): Worded {
  const textOf = (remark: Remark): string => translate[language](`remarks.${remark}`);
  return {
    stopovers: stops.map(({ stop, remarks: own }) =>
      own.length === 0 ? stop : { ...stop, remarks: [...own.map(textOf), ...stop.remarks] }
    ),
    messages: [...remarks.map(remark => ({ header: textOf(remark), text: null })), ...(feed?.messages ?? [])],
  };
}

function datesOf({ stopovers, serviceDate }: Run): Set<string> {
  const times = stopovers.flatMap(stop => [stop.plannedArr, stop.plannedDep]).filter(time => time !== null);
  return new Set([serviceDate, ...times.map(time => berlinDate(Date.parse(time)))]);
}
const callingDatesOf = remember(datesOf);

/** Answers for trains from what the boards have said so far. */
export class BoardTrains {
  private readonly store: BoardStore;
  private readonly built = new LRUCache<string, { run: Run | null; revision: number }>({ max: MOST_RUNS });
  private readonly views = new LRUCache<string, CachedView>({ max: MOST_RUNS });

  constructor(store: BoardStore) {
    this.store = store;
  }

  /** The runs of that train on that date that are not among those of the timetable. */
  runsOn(train: Train, date: string, inTimetable: Run[]): Run[] {
    const sources = this.store.runsNumbered(train.trainNumber).sort((a, b) => a.start - b.start);
    return sources.flatMap(source => {
      const run = this.build(source, train);
      const isWanted =
        run && callingDatesOf(run).has(date) && !inTimetable.some(other => sharesStop(source, other.stopovers));
      return isWanted ? run : [];
    });
  }

  runById(id: string): Run | null {
    const train = parseRunId(id);
    const found = train && this.store.runsNumbered(train.trainNumber).find(each => boardRunId(each, train) === id);
    return found ? this.build(found, train) : null;
  }

  /** The boards laid over the feed's reading. `sourceAt` is when either last answered. */
  read(run: Run, feed: Reading | null, now: number, sourceAt: number, language: Language): Reading {
    const revision = this.store.revisionOf(run.trainNumber);
    const key = `${language} ${run.id}`;
    let cached = this.views.get(key);
    if (cached?.revision !== revision || cached.feedStops !== feed?.stopovers || now - cached.madeAt > VIEW_LIFETIME) {
      const view = viewRun(run, feed, this.store, now);
      cached = { view, feedStops: feed?.stopovers, revision, madeAt: now, worded: word(view, feed, language) };
      this.views.set(key, cached);
    }
    const { readAt, coupledWith, replacement } = cached.view;
    return {
      ...cached.worded,
      isReported: readAt !== null,
      fetchedAt: toIso(readAt ?? sourceAt),
      sourceAt: toIso(sourceAt),
      serviceDate: run.serviceDate,
      demo: false,
      coupledWith,
      replacement,
    };
  }

  private build(source: BoardRun, train: Train): Run | null {
    const key = `${trainKey(train)} ${source.key}`;
    let built = this.built.get(key);
    if (built?.revision !== source.revision) {
      const isThisTrain = labelsOf(source).some(each => trainKey(each) === trainKey(train));
      built = { run: isThisTrain ? runFromBoards(source, train) : null, revision: source.revision };
      this.built.set(key, built);
    }
    return built.run;
  }
}
