import type { Stopover } from '@tjt/core/model/run';
import { berlinDate } from '@tjt/core/time/berlin';
import { DAY, HOUR, MINUTE } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { trainsOf } from '../service/warm-up.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { plannedInstantOf, plannedPath } from './board-run.ts';
import type { BoardRun, BoardStore } from './board-store.ts';
import { hourOf } from './board-time.ts';
import { type BoardView, nextPosition, type ViewedStop } from './board-view.ts';
import { estimateTimes } from './estimate-times.ts';
import { expectedTimeOf, plannedTimeOf } from './records.ts';
import { boardsOf } from './stations.ts';

/** A stop is due from two hours before it. The margins let its board be read in time, and catch a late departure. */
const DUE_AHEAD = 2 * HOUR + 8 * MINUTE;
const DUE_AFTER = 8 * MINUTE;
/** A followed train's stop counts as its next a little before the train leaves the one before. */
const NEXT_AHEAD = MINUTE;
/** From this long before it sets out, a followed train's first stop counts as its next. */
const FOLLOWED_AHEAD = 2 * HOUR;
/** Where a stop's time is only an estimate, its plan is looked for in these hours around it. */
const HOURS_AROUND_ESTIMATE = [0, 1, -1, 2, -2];
/** For its plan, a followed train's stop counts as this many others. */
const FOLLOWED_WEIGHT = 100;

/** By board. */
type StopCounts = Map<string, number>;

/** What is worth asking for at one instant. */
export interface Demand {
  /** The boards of the followed trains' next stops. */
  next: StopCounts;
  /** Those of their later stops. */
  followed: StopCounts;
  /** Those where any train is due. */
  due: StopCounts;
  /** The hours of plan that all these stops lie in, each with a weight for the stops that wait for it. */
  plans: Map<string, { board: string; hour: number; weight: number }>;
}

/** A stop at a German station. */
interface Visit {
  boards: string[];
  dueAt: number;
  /** The hours in which to look for its plan, the likeliest first; none once that is known. */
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
    path.map(stop => stop.station),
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
    const demand: Demand = { next: new Map(), followed: new Map(), due: new Map(), plans: new Map() };
    for (const view of followed) addFollowed(demand, view, now);

    const addIfDue = (visit: Visit): void => {
      if (visit.dueAt >= now - DUE_AFTER && visit.dueAt <= now + DUE_AHEAD) addVisit(demand, demand.due, visit);
    };
    for (const date of new Set([berlinDate(now), berlinDate(now + DUE_AHEAD)])) {
      this.timetableVisits(date).forEach(addIfDue);
    }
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
          .map(stop => ({ boards: boardsOf(stop), dueAt: plannedInstantOf(stop)!, planHours: plannedHours(stop) }));
      this.days.set(current, new LRUCache({ max: 2, memoMethod }));
    }
    return this.days.get(current)!.memo(date);
  }
}

function addVisit(demand: Demand, group: StopCounts | null, { boards, planHours }: Visit): void {
  for (const board of boards) {
    group?.set(board, (group.get(board) ?? 0) + 1);
    planHours.forEach((hour, guess) => {
      const key = `${board} ${hour}`;
      const plan = demand.plans.get(key) ?? { board, hour, weight: 0 };
      plan.weight += (group === demand.due ? 1 : FOLLOWED_WEIGHT) / 2 ** guess;
      demand.plans.set(key, plan);
    });
  }
}

function followedVisit({ stop, current, dueAt }: ViewedStop): Visit {
  // A cancelled stop may have moved to another of the station's boards.
  const boards = current && !stop.cancelled ? [current.board] : boardsOf(stop);
  if (current && plannedTimeOf(current) !== undefined) return { boards, dueAt, planHours: [] };
  const hours = plannedHours(stop);
  return { boards, dueAt, planHours: hours.length > 0 ? hours : hoursAround(dueAt) };
}

function addFollowed(demand: Demand, { stops }: BoardView, now: number): void {
  if (stops[0].dueAt > now + DAY) return;
  const ahead = stops.slice(nextPosition(stops, now));
  const behind = stops.slice(0, -ahead.length);
  const isOver = ahead.every(({ dueAt }) => dueAt < now - DUE_AFTER);
  const isSoon = stops[0].dueAt <= now + FOLLOWED_AHEAD;
  // Where no board lists the next stop, as abroad, the nearest stop that is listed speaks for the train.
  const speaker = ahead.find(({ current }) => current) ?? behind.findLast(({ current }) => current);
  const nextStops = [ahead[0], stops[nextPosition(stops, now + NEXT_AHEAD)], speaker];

  // The stops behind it are wanted only for their plans, which complete the run.
  for (const stop of [...ahead, ...behind]) {
    let group: StopCounts | null = ahead.includes(stop) ? demand.followed : null;
    if (isSoon && nextStops.includes(stop)) group = demand.next;
    addVisit(demand, isOver ? null : group, followedVisit(stop));
  }
}
