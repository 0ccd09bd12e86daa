import type { Run } from '@tjt/core/model/run';
import { MINUTE } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import type { BoardStore } from './board-store.ts';
import { MOST_RUNS } from './board-trains.ts';
import { type BoardView, viewRun } from './board-view.ts';

/** Longer than two alert checks. */
const FOLLOWED_FOR = 11 * MINUTE;
/** With every train in the country followed, renewing all views at once would hold up requests. */
const MOST_RENEWALS = 100;

interface Followed {
  run: Run;
  until: number;
  view?: BoardView;
  revision?: number;
  viewedAt: number;
}

/** The runs that somebody has lately asked for. */
export class FollowedRuns {
  private readonly runs = new LRUCache<string, Followed>({ max: MOST_RUNS });
  private readonly store: BoardStore;
  private readonly rebuild: (id: string) => Run | null;

  /** `rebuild` gives the present state of a run that is built from the boards. */
  constructor(store: BoardStore, rebuild: (id: string) => Run | null) {
    this.store = store;
    this.rebuild = rebuild;
  }

  /** Returns whether nobody followed the run before. */
  add(run: Run, now: number): boolean {
    const known = this.runs.get(run.id);
    if (known) known.until = now + FOLLOWED_FOR;
    else this.runs.set(run.id, { run, until: now + FOLLOWED_FOR, viewedAt: 0 });
    return !known;
  }

  views(now: number): BoardView[] {
    for (const { run, until } of [...this.runs.values()]) if (until < now) this.runs.delete(run.id);
    const followed = [...this.runs.values()];
    const outdated = followed.filter(({ run, revision }) => revision !== this.store.revisionOf(run.trainNumber));
    for (const each of outdated.sort((a, b) => a.viewedAt - b.viewedAt).slice(0, MOST_RENEWALS)) {
      each.view = viewRun(this.rebuild(each.run.id) ?? each.run, null, this.store, now);
      each.revision = this.store.revisionOf(each.run.trainNumber);
      each.viewedAt = now;
    }
    return followed.flatMap(({ view }) => view ?? []);
  }
}
