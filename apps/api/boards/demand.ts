import type { Stopover } from '@tjt/core/model/run';
import type { Station } from '@tjt/core/stations/catalog';
import { berlinDate } from '@tjt/core/time/berlin';
import { HOUR, MINUTE } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { trainsOf } from '../service/warm-up.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { plannedInstantOf, plannedPath } from './board-run.ts';
import type { BoardRun, BoardStore } from './board-store.ts';
import { hourOf } from './board-time.ts';
import type { BoardView } from './board-view.ts';
import { estimateTimes } from './estimate-times.ts';
import { expectedTimeOf, plannedTimeOf } from './records.ts';
import { boardsOf } from './stations.ts';

/** A stop is due from two hours before it. The margins let its board be read in time, and catch a late departure. */
const DUE_AHEAD = 2 * HOUR + 8 * MINUTE;
const DUE_AFTER = 8 * MINUTE;
/** A followed train's stop counts as its next a little before the train leaves the one before. */
const NEXT_AHEAD = MINUTE;
/** Until then, a followed train that has not set out is read like any other. */
const FOLLOWED_AHEAD = 2 * HOUR;
/** Where a stop's time is only an estimate, its plan is looked for in these hours around it. */
const HOURS_AROUND_ESTIMATE = [0, 1, -1, 2, -2];

/** What is worth asking for at one instant. */
export interface Demand {
  /** The boards of the followed trains' next stops. */
  next: Set<string>;
  /** Those of their later stops. */
  followed: Set<string>;
  /** Those where any train is due. */
  due: Set<string>;
  /** The hours of plan that all these stops lie in, the followed trains' first. Some may have been read. */
  plans: { board: string; hour: number }[];
}

/** A stop at a German station. */
interface Visit {
  boards: string[];
  dueAt: number;
  /** The hours in which to look for its plan; none once that is known. */
  planHours: number[];
}

function hoursAround(estimate: number): number[] {
  return HOURS_AROUND_ESTIMATE.map(offset => hourOf(estimate) + offset);
}

function plannedHours({ plannedArr, plannedDep }: Stopover): number[] {
  return [plannedDep, plannedArr].flatMap(time => (time === null ? [] : hourOf(Date.parse(time))));
}

function visitsOf(run: BoardRun): Visit[] {
  const path = plannedPath(run);
  const times = path.map(({ record }, at) => (record && plannedTimeOf(record)) ?? (at === 0 ? run.start : undefined));
  const estimates = estimateTimes(
    path.map((stop): Station => stop.station),
    times
  );
  const unlisted = path.flatMap(({ station, record }, at): Visit[] => {
    if (record && plannedTimeOf(record) !== undefined) return [];
    return [{ boards: boardsOf(station), dueAt: estimates[at], planHours: [hourOf(estimates[at])] }];
  });
  const listed = [...run.stops.values()].flatMap((stop): Visit[] => {
    const dueAt = expectedTimeOf(stop);
    return dueAt === undefined ? [] : [{ boards: [stop.board], dueAt, planHours: [] }];
  });
  return [...listed, ...unlisted];
}

/** Finds the stops that are followed or due, in the timetable and on the boards. */
export class DemandSurvey {
  private readonly store: BoardStore;
  private readonly timetable: { readonly current: Timetable };
  private readonly runVisits = new WeakMap<BoardRun, { revision: number; visits: Visit[] }>();
  private readonly days = new WeakMap<Timetable, LRUCache<string, Visit[]>>();

  constructor(store: BoardStore, timetable: { readonly current: Timetable }) {
    this.store = store;
    this.timetable = timetable;
  }

  take(followed: BoardView[], now: number): Demand {
    const demand: Demand = { next: new Set(), followed: new Set(), due: new Set(), plans: [] };
    for (const view of followed) addFollowed(demand, view, now);

    const addIfDue = (visit: Visit): void => {
      if (visit.dueAt >= now - DUE_AFTER && visit.dueAt <= now + DUE_AHEAD) addVisit(demand, demand.due, visit);
    };
    for (const date of new Set([berlinDate(now), berlinDate(now + DUE_AHEAD)]))
      this.timetableVisits(date).forEach(addIfDue);
    for (const run of this.store.runs.values()) {
      if (run.start <= now + DUE_AHEAD) this.boardVisits(run).forEach(addIfDue);
    }
    return demand;
  }

  private boardVisits(run: BoardRun): Visit[] {
    if (this.runVisits.get(run)?.revision !== run.revision) {
      this.runVisits.set(run, { revision: run.revision, visits: visitsOf(run) });
    }
    return this.runVisits.get(run)!.visits;
  }

  private timetableVisits(date: string): Visit[] {
    const { current } = this.timetable;
    if (!this.days.has(current)) {
      const trains = trainsOf(current);
      const memoMethod = (day: string): Visit[] =>
        trains
          .flatMap(train => current.runsOn(train, day))
          .flatMap(run => run.stopovers)
          .map(stop => ({ boards: boardsOf(stop), dueAt: plannedInstantOf(stop)!, planHours: plannedHours(stop) }))
          .sort((a, b) => a.dueAt - b.dueAt);
      this.days.set(current, new LRUCache({ max: 2, memoMethod }));
    }
    return this.days.get(current)!.memo(date);
  }
}

function addVisit(demand: Demand, group: Set<string> | null, { boards, planHours }: Visit): void {
  for (const board of boards) {
    group?.add(board);
    for (const hour of planHours) demand.plans.push({ board, hour });
  }
}

function addFollowed(demand: Demand, { stops, next }: BoardView, now: number): void {
  const visits = stops.map(({ stop, current, dueAt }): Visit => {
    // A cancelled stop may have moved to another of the station's boards.
    const boards = current && !stop.cancelled ? [current.board] : boardsOf(stop);
    if (current && plannedTimeOf(current) !== undefined) return { boards, dueAt, planHours: [] };
    const hours = plannedHours(stop);
    return { boards, dueAt, planHours: hours.length > 0 ? hours : hoursAround(dueAt) };
  });

  const isRunning = visits[0].dueAt <= now + FOLLOWED_AHEAD;
  const isOver = visits.every(({ dueAt }) => dueAt < now - DUE_AFTER);
  let isNextFound = !isRunning;
  visits.slice(next).forEach((visit, offset) => {
    addVisit(demand, isOver ? null : isNextFound ? demand.followed : demand.next, visit);
    const { stop } = stops[next + offset];
    if (visit.boards.length > 0 && visit.dueAt > now + NEXT_AHEAD && stop.cancelled === stops[next].stop.cancelled) {
      isNextFound = true;
    }
  });
  // The stops behind it complete the run. For a train that has left Germany, the last of them is all there is to read.
  const behind = visits.slice(0, next).filter(visit => visit.boards.length > 0);
  for (const visit of behind) addVisit(demand, !isOver && visit === behind.at(-1) ? demand.followed : null, visit);
}
