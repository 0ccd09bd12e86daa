import type { Reading, Run, Stopover } from '@tjt/core/model/run';
import { type Train, trainKey } from '@tjt/core/model/train';
import { type Language, translate } from '@tjt/core/text/translate';
import { berlinDate } from '@tjt/core/time/berlin';
import { MINUTE, SECOND, toIso } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { parseRunId } from '../timetable/run-id.ts';
import { boardRunId, runFromBoards, sharesStop, trainsOf } from './board-run.ts';
import type { BoardRun, BoardStore } from './board-store.ts';
import { type BoardView, viewRun } from './board-view.ts';
import type { Remark } from './remarks.ts';

/** Longer than two alert checks. */
const FOLLOWED_FOR = 11 * MINUTE;
/** A view also depends on the time and on other trains, so it is made anew this often even without news. */
const VIEW_LIFETIME = 10 * SECOND;
/** More than there are long-distance runs in two days. */
const MOST_RUNS = 5000;

type Worded = Pick<Reading, 'stopovers' | 'messages'>;

interface CachedView {
  view: BoardView;
  feedStops: Stopover[] | undefined;
  revision: number;
  madeAt: number;
  worded: Partial<Record<Language, Worded>>;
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

function callsOn({ stopovers, serviceDate }: Run, date: string): boolean {
  const times = stopovers.flatMap(stop => [stop.plannedArr, stop.plannedDep]);
  return serviceDate === date || times.some(time => time !== null && berlinDate(Date.parse(time)) === date);
}

/** Answers for trains from what the boards have said so far, and notes which of them somebody follows. */
export class BoardTrains {
  private readonly store: BoardStore;
  private readonly built = new LRUCache<string, { run: Run | null; revision: number }>({ max: MOST_RUNS });
  private readonly views = new LRUCache<string, CachedView>({ max: MOST_RUNS });
  private readonly followers = new LRUCache<string, { run: Run; until: number }>({ max: MOST_RUNS });

  constructor(store: BoardStore) {
    this.store = store;
  }

  /** The runs of that train on that date that are not among those of the timetable. */
  runsOn(train: Train, date: string, inTimetable: Run[]): Run[] {
    return this.store
      .runsNumbered(train.trainNumber)
      .filter(each => !inTimetable.some(run => sharesStop(each, run.stopovers)))
      .sort((a, b) => a.start - b.start)
      .flatMap(each => this.build(each, train) ?? [])
      .filter(run => callsOn(run, date));
  }

  runById(id: string): Run | null {
    const train = parseRunId(id);
    const found = train && this.store.runsNumbered(train.trainNumber).find(each => boardRunId(each, train) === id);
    return found ? this.build(found, train) : null;
  }

  /** Returns whether nobody followed the run before. */
  follow(run: Run, now: number): boolean {
    const isNew = (this.followers.peek(run.id)?.until ?? 0) < now;
    this.followers.set(run.id, { run, until: now + FOLLOWED_FOR });
    return isNew;
  }

  followedViews(now: number): BoardView[] {
    const followed = [...this.followers.values()].filter(({ until }) => until >= now);
    return followed.map(({ run }) => {
      const cached = this.views.peek(run.id);
      if (cached && this.isCurrent(cached, run, now)) return cached.view;
      return viewRun(this.runById(run.id) ?? run, null, this.store, now);
    });
  }

  /** The boards laid over the feed's reading. `sourceAt` is when either last answered. */
  read(run: Run, feed: Reading | null, now: number, sourceAt: number, language: Language): Reading {
    let cached = this.views.get(run.id);
    if (!cached || cached.feedStops !== feed?.stopovers || !this.isCurrent(cached, run, now)) {
      const view = viewRun(run, feed, this.store, now);
      cached = { view, feedStops: feed?.stopovers, revision: this.revisionOf(run), madeAt: now, worded: {} };
      this.views.set(run.id, cached);
    }
    const { readAt, coupledWith, replacement } = cached.view;
    return {
      ...(cached.worded[language] ??= word(cached.view, feed, language)),
      isReported: readAt !== null,
      fetchedAt: toIso(readAt ?? sourceAt),
      sourceAt: toIso(sourceAt),
      serviceDate: run.serviceDate,
      demo: false,
      coupledWith,
      replacement,
    };
  }

  private isCurrent({ revision, madeAt }: CachedView, run: Run, now: number): boolean {
    return revision === this.revisionOf(run) && now - madeAt < VIEW_LIFETIME;
  }

  private revisionOf({ trainNumber }: Run): number {
    const runs = [...this.store.runsNumbered(trainNumber), ...this.store.runsReplacing(trainNumber)];
    return runs.reduce((sum, run) => sum + run.revision, 0);
  }

  private build(source: BoardRun, train: Train): Run | null {
    const key = `${trainKey(train)} ${source.key}`;
    let built = this.built.get(key);
    if (built?.revision !== source.revision) {
      const isThisTrain = trainsOf(source).some(each => trainKey(each) === trainKey(train));
      built = { run: isThisTrain ? runFromBoards(source, train) : null, revision: source.revision };
      this.built.set(key, built);
    }
    return built.run;
  }
}
