import { HOUR, MINUTE, SECOND } from '@tjt/core/time/instant';
import type { BoardStore } from './board-store.ts';
import { formatPlanHour, hourOf } from './board-time.ts';
import type { Demand } from './demand.ts';
import { longDistanceBoards } from './stations.ts';

/** The budget that the periods below are made for. With a larger one they shrink. */
export const USUAL_RATE = 60;
const FASTEST_PACE = 1 / 50;

/** How old each group's changes may get before they are overdue. */
const PERIODS = { next: 75 * SECOND, followed: 5 * MINUTE, due: 6 * MINUTE, hub: 15 * MINUTE, idle: 3 * HOUR };
/** Special trains stand only in the changes, and nearly all of them pass one of the busiest stations. */
const HUBS = 40;
/** Spare requests go to changes no sooner than after this share of their period. */
const EARLIEST_SHARE = 0.25;
/** A board that was never read counts as this old. */
const NEVER_READ_AGE = HOUR;
const SURVEY_EVERY = 15 * SECOND;

/** The source keeps plans from 14 hours back to some time tomorrow. */
const PLAN_HOURS_BACK = 13;
const PLAN_HOURS_AHEAD = 18;
/** An hour that was empty from further off than this may not have been published yet, and is read once more. */
const PUBLISHED_HOURS_AHEAD = 6;
const PLAN_RETRY_AFTER = 5 * MINUTE;
/** Plans that no stop is waiting for get one request in this many, and all that are spare. */
const STOCK_PLAN_EVERY = 10;
/** Nearly every train of the day is in these plans: so many of the busiest boards, for so many hours. */
const FIRST_STOCK = { boards: 20, hours: 12 };

/** An hour of a board's plan, or without an hour its changes. */
export interface BoardRequest {
  board: string;
  hour?: number;
}
type PlanRequest = Required<BoardRequest>;

export function pathOf({ board, hour }: BoardRequest): string {
  return hour === undefined ? `fchg/${board}` : `plan/${board}/${formatPlanHour(hour)}`;
}

/** Every board's rank with every hour from now, the busy stations and the near hours first. */
function stockOrder(boardCount: number): { rank: number; offset: number }[] {
  const entries = [];
  for (let rank = 0; rank < boardCount; rank++) {
    for (let offset = -PLAN_HOURS_BACK; offset <= PLAN_HOURS_AHEAD; offset++) {
      entries.push({ rank, offset, cost: (rank + 5) * (offset < 0 ? 1 - 2 * offset : 1 + offset) });
    }
  }
  return entries.sort((a, b) => a.cost - b.cost);
}

interface Candidate {
  request: BoardRequest;
  /** Age as a share of the period. From 1, it is overdue. */
  urgency: number;
}

export interface SchedulerOptions {
  store: BoardStore;
  survey(now: number): Demand;
  ratePerMinute: number;
}

/**
 * Chooses what to spend each request on. Three lanes take turns, so that none can starve another: followed trains' next
 * stops, plans, and all other boards. A lane with nothing overdue passes.
 */
export class Scheduler {
  /** By how much all periods shrink. */
  readonly pace: number;
  private readonly options: SchedulerOptions;
  private readonly boards = longDistanceBoards();
  /** The same boards, those with the most trains due first. */
  private ranked = this.boards;
  /** The plans to keep in stock, so that any of today's trains can be looked up. */
  private readonly stock = stockOrder(this.boards.length);
  private stockPosition = 0;
  private readonly changesAskedAt = new Map<string, number>();
  private readonly plansAskedAt = new Map<string, number>();
  private nextPeriods = new Map<string, number>();
  private otherPeriods = new Map<string, number>();
  /** The most wanted last. */
  private wantedPlans: PlanRequest[] = [];
  private surveyAt = -Infinity;
  private lane = 0;
  private requestsSincePlan = 0;

  constructor(options: SchedulerOptions) {
    this.options = options;
    this.pace = Math.min(1, Math.max(USUAL_RATE / options.ratePerMinute, FASTEST_PACE));
  }

  /** Demand has changed, and the next request should know. */
  surveySoon(): void {
    this.surveyAt = -Infinity;
  }

  /** These boards are likely to have news, and count as never read. */
  askSoon(boards: string[]): void {
    for (const board of boards) this.changesAskedAt.delete(board);
  }

  /** False after a first start or a long outage, while many of the day's trains are still unknown. */
  hasFirstStock(now: number): boolean {
    const hours = Array.from({ length: FIRST_STOCK.hours }, (_, offset) => hourOf(now) + offset);
    const plans = this.ranked
      .slice(0, FIRST_STOCK.boards)
      .flatMap(board => hours.map(hour => this.options.store.planRead(board, hour)));
    // Not all of them, or one board that always fails would keep this false.
    return plans.filter(plan => plan !== undefined).length >= 0.9 * plans.length;
  }

  /** Null if everything is fresh. The request counts as asked, so one that fails waits for its next turn. */
  next(now: number): BoardRequest | null {
    if (now >= this.surveyAt) this.survey(now);
    const request = this.choose(now);
    if (!request) return null;
    if (request.hour === undefined) {
      this.changesAskedAt.set(request.board, now);
      this.requestsSincePlan++;
    } else {
      this.plansAskedAt.set(`${request.board} ${request.hour}`, now);
      this.requestsSincePlan = 0;
    }
    return request;
  }

  private choose(now: number): BoardRequest | null {
    const lanes = [this.oldestOf(this.nextPeriods, now), this.firstPlan(now), this.oldestOf(this.otherPeriods, now)];
    for (let turn = 1; turn <= lanes.length; turn++) {
      const lane = (this.lane + turn) % lanes.length;
      const candidate = lanes[lane];
      if (!candidate || candidate.urgency < 1) continue;
      this.lane = lane;
      return candidate.request;
    }
    const [next, plan, other] = lanes;
    const changes = next && other && other.urgency < next.urgency ? next : (other ?? next);
    return plan?.request ?? (changes && changes.urgency >= EARLIEST_SHARE ? changes.request : null);
  }

  private oldestOf(periods: Map<string, number>, now: number): Candidate | null {
    let oldest: Candidate | null = null;
    for (const [board, period] of periods) {
      const urgency = (now - (this.changesAskedAt.get(board) ?? now - NEVER_READ_AGE)) / (period * this.pace);
      if (!oldest || urgency > oldest.urgency) oldest = { request: { board }, urgency };
    }
    return oldest;
  }

  private firstPlan(now: number): Candidate | null {
    const { wantedPlans, stock } = this;
    while (wantedPlans.length > 0 && !this.lacksPlan(wantedPlans.at(-1)!, now)) wantedPlans.pop();
    if (wantedPlans.length > 0) return { request: wantedPlans.at(-1)!, urgency: 1 };

    for (; this.stockPosition < stock.length; this.stockPosition++) {
      const { rank, offset } = stock[this.stockPosition];
      const request = { board: this.ranked[rank], hour: hourOf(now) + offset };
      if (!this.lacksPlan(request, now)) continue;
      // With no timetable, the first plans are how we learn that any train is due.
      const urgency = this.stockPosition < HUBS ? 1 : (this.requestsSincePlan + 1) / STOCK_PLAN_EVERY;
      return { request, urgency };
    }
    return null;
  }

  private lacksPlan({ board, hour }: PlanRequest, now: number): boolean {
    const hoursAhead = hour - hourOf(now);
    if (hoursAhead < -PLAN_HOURS_BACK || hoursAhead > PLAN_HOURS_AHEAD) return false;
    const read = this.options.store.planRead(board, hour);
    if (read) {
      const wasEarly = read.isEmpty && hour - hourOf(read.readAt) > PUBLISHED_HOURS_AHEAD;
      if (!wasEarly || hoursAhead > PUBLISHED_HOURS_AHEAD) return false;
    }
    return !this.plansAskedAt.has(`${board} ${hour}`);
  }

  private survey(now: number): void {
    this.surveyAt = now + SURVEY_EVERY * this.pace;
    const retryAfter = PLAN_RETRY_AFTER * this.pace;
    for (const [key, askedAt] of this.plansAskedAt) if (now - askedAt > retryAfter) this.plansAskedAt.delete(key);

    const { next, followed, due, plans } = this.options.survey(now);
    this.wantedPlans = [...plans.values()].sort((a, b) => b.weight - a.weight).reverse();
    this.ranked = this.boards.toSorted((a, b) => (due.get(b) ?? 0) - (due.get(a) ?? 0));
    this.stockPosition = 0;
    this.nextPeriods = new Map([...next.keys()].map(board => [board, PERIODS.next]));
    this.otherPeriods = new Map(this.ranked.map((board, rank) => [board, rank < HUBS ? PERIODS.hub : PERIODS.idle]));
    for (const board of due.keys()) this.otherPeriods.set(board, PERIODS.due);
    for (const board of followed.keys()) this.otherPeriods.set(board, PERIODS.followed);
  }
}
