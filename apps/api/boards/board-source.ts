import type { Reading, Run } from '@tjt/core/model/run';
import { LONGEST_RUN_DAYS, type Train } from '@tjt/core/model/train';
import { plannedReading } from '@tjt/core/status/stopovers';
import type { Language } from '@tjt/core/text/translate';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { DAY, HOUR } from '@tjt/core/time/instant';
import type { Timetable } from '../timetable/timetable.ts';
import type { BoardFile } from './board-file.ts';
import { plannedPath } from './board-run.ts';
import { BoardStore } from './board-store.ts';
import { BoardTrains } from './board-trains.ts';
import { DemandSurvey } from './demand.ts';
import { FollowedRuns } from './followed-runs.ts';
import type { Answer, BoardStop } from './records.ts';
import { type BoardRequest, Scheduler } from './scheduler.ts';
import { boardsOf } from './stations.ts';

export interface BoardSourceOptions {
  timetable: { readonly current: Timetable };
  ratePerMinute: number;
  clock: Clock;
  /** Without one, nothing outlasts the process. */
  file?: Pick<BoardFile, 'save' | 'forgetBefore'>;
}

/** The boards know nothing of a run after tomorrow, and we keep none for longer than it can last. */
function isWithinReach({ serviceDate }: Run, now: number): boolean {
  const sinceServiceDate = now - Date.parse(serviceDate);
  return sinceServiceDate > -DAY && sinceServiceDate < (LONGEST_RUN_DAYS + 1) * DAY;
}

/** The station boards apart from the network: what to ask next, what the answers said, and what that means for a train. */
export class BoardSource {
  /** When a board last answered; null if none ever has. */
  readAt: number | null = null;
  readonly scheduler: Scheduler;
  private readonly store = new BoardStore();
  private readonly trains = new BoardTrains(this.store);
  private readonly followed = new FollowedRuns(this.store, id => this.trains.runById(id));
  private readonly clock: Clock;
  private readonly file: BoardSourceOptions['file'];
  private tidiedAt = -Infinity;

  constructor({ timetable, ratePerMinute, clock, file }: BoardSourceOptions) {
    const { store, followed } = this;
    this.clock = clock;
    this.file = file;
    const demand = new DemandSurvey(store, timetable);
    this.scheduler = new Scheduler({
      store,
      ratePerMinute,
      survey: now => demand.take(followed.views(now), now),
    });
  }

  restore({ plans, stops }: BoardFile['saved']): void {
    const { store } = this;
    const now = this.clock();
    for (const read of plans) store.putPlanRead(read);
    for (const stop of stops) {
      // With --now, the clock can start before the file was written.
      const readAt = stop.readAt === null ? null : Math.min(stop.readAt, now);
      store.putStop({ ...stop, readAt });
      if (readAt !== null) this.readAt = Math.max(this.readAt ?? readAt, readAt);
    }
  }

  /** Null is a plan that the source does not have. */
  take({ board, hour }: BoardRequest, answer: Answer | null): void {
    const { store, file } = this;
    const now = this.clock();
    if (answer) this.readAt = now;
    const { records, isEmpty } = answer ?? { records: [], isEmpty: true };
    const plan = hour === undefined ? null : { board, hour, readAt: now, isEmpty };
    const stops = plan ? store.takePlan(plan, records) : store.takeChanges(board, records, now);
    for (const stop of stops) this.completeReplacement(stop);
    if (now - this.tidiedAt >= HOUR) {
      this.tidiedAt = now;
      const cutoff = store.forgetOld(now);
      file?.forgetBefore(cutoff);
    }
    file?.save(stops, plan ? [plan] : []);
  }

  /** A new replacement stands only in the changes, and travellers need its times at their own stations at once. */
  private completeReplacement({ replaces, runKey, board }: BoardStop): void {
    const run = this.store.runs.get(runKey)!;
    if (!replaces || run.revision > 1) return;
    const boards = plannedPath(run).flatMap(({ station }) => boardsOf(station));
    this.scheduler.askSoon(boards.filter(other => other !== board));
  }

  /** The runs of that train on that date that are not among those of the timetable. */
  runsOn(train: Train, date: string, inTimetable: Run[]): Run[] {
    return this.trains.runsOn(train, date, inTimetable);
  }

  /** Whether a train of that date may be missing only because its plans have yet to be read. */
  isCatchingUp(date: string): boolean {
    const now = this.clock();
    return this.readAt === null || (date === berlinDate(now) && !this.scheduler.hasFirstStock(now));
  }

  runById(id: string): Run | null {
    return this.trains.runById(id);
  }

  /** Somebody has asked for this run, so its stations are read first for a while. */
  follow(run: Run): void {
    const now = this.clock();
    if (isWithinReach(run, now) && this.followed.add(run, now)) this.scheduler.surveySoon();
  }

  /** The boards laid over the feed's reading of a run, from memory. Null until either has answered. */
  read(run: Run, feed: Reading | null, language: Language): Reading | null {
    if (!feed && this.readAt === null) return null;
    const sourceAt = Math.max(this.readAt ?? 0, feed ? Date.parse(feed.sourceAt) : 0);
    const now = this.clock();
    if (!isWithinReach(run, now)) return feed ?? plannedReading(run, sourceAt);
    return this.trains.read(run, feed, now, sourceAt, language);
  }
}
