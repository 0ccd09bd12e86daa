import { refreshJourney } from '@tjt/core/journey/refresh';
import { isRefreshDue } from '@tjt/core/journey/refresh-due';
import type { Journey, Trip } from '@tjt/core/model/journey';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { agendaAt } from '@tjt/core/status/agenda';
import { isTravelDay } from '@tjt/core/status/travel-day';
import type { Clock } from '@tjt/core/time/clock';
import { parseInstant } from '@tjt/core/time/instant';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { JourneyStore } from './journey-store';

const PARALLEL_REFRESHES = 4;
/** Of the trips on other days than today, a round refreshes only so many. The rest have their turn a minute later. */
export const OTHER_DAYS_PER_ROUND = 20;

/** Keeps the saved journeys up to date with the server, and knows whether it can be reached. */
export class JourneySync {
  readonly state = createStore(() => ({ isOffline: false }));
  private readonly running = new Map<string, Promise<void>>();
  private readonly renewedRoutes = new Set<string>();
  private readonly limit = pLimit(PARALLEL_REFRESHES);
  private disconnects = 0;
  private readonly store: JourneyStore;
  private readonly api: TrainDataApi;
  private readonly clock: Clock;

  constructor(store: JourneyStore, api: TrainDataApi, clock: Clock) {
    this.store = store;
    this.api = api;
    this.clock = clock;
  }

  /** The phone says that it has no network. The next answer from the server overrules that. */
  noteDisconnect(): void {
    this.disconnects++;
    this.state.setState({ isOffline: true });
  }

  /** Refreshes what is due, today's trips first. Never rejects. */
  async refreshDue(): Promise<void> {
    const due = roundAt(this.store.all, this.clock());
    // With nothing to ask, the banner would otherwise outlast the outage.
    if (due.length === 0 && this.state.getState().isOffline) await this.noteOutcome(this.api.getServerInfo());

    let isReachable = true;
    await this.limit.map(due, async ({ trip }) => {
      if (isReachable) await this.refreshOnce(trip.id);
      isReachable &&= !this.state.getState().isOffline;
    });
  }

  /** Reads the route of a journey that the traveller looks at, and refreshes it. Never rejects. */
  refresh(id: string): Promise<void> {
    // The refresh reads the route too, and reports a failure.
    this.store.readRoute(id).catch(() => {});
    return this.refreshOnce(id);
  }

  /** Joins the refresh that is under way, if there is one. */
  private refreshOnce(id: string): Promise<void> {
    let work = this.running.get(id);
    if (!work) {
      work = this.noteOutcome(this.fetchAndSave(id)).finally(() => this.running.delete(id));
      this.running.set(id, work);
    }
    return work;
  }

  private async noteOutcome(work: Promise<unknown>): Promise<void> {
    const disconnectsBefore = this.disconnects;
    const hasFailed = await work.then(
      () => false,
      () => true
    );
    // An answer that was asked for before a change of network says nothing of the present.
    if (this.disconnects === disconnectsBefore) this.state.setState({ isOffline: hasFailed });
  }

  private async fetchAndSave(id: string): Promise<void> {
    const segments = await this.store.peekRoute(id);
    const journey = this.store.find(id);
    if (!journey) return;

    let expected = journey.trip;
    let wasEdited = false;
    const merge = (current: Journey, next: Journey): Journey => {
      wasEdited ||= planText(current.trip) !== planText(expected);
      if (wasEdited) return current;
      expected = next.trip;
      const trip = { ...next.trip, note: current.trip.note, notify: current.trip.notify };
      return { ...next, trip, segments: next.segments === segments ? current.segments : next.segments };
    };
    // Better track is worth its download only for a route that is looked at.
    const renewRoute = this.store.hasRoute(id) && !this.renewedRoutes.has(id);
    await refreshJourney(
      { ...journey, segments },
      {
        api: this.api,
        clock: this.clock,
        renewRoute,
        save: next => this.store.update(id, current => merge(current, next)),
      }
    );
    if (wasEdited) return this.fetchAndSave(id);
    if (renewRoute) this.renewedRoutes.add(id);
  }
}

function roundAt(journeys: Journey[], now: number): Journey[] {
  const { upcoming, past } = agendaAt(journeys, now);
  const due = [...upcoming, ...past].filter(journey => isRefreshDue(journey, now));
  // Those that have waited longest come first, so that none waits for ever.
  const lastAsked = ({ syncedAt }: Journey): number => parseInstant(syncedAt) ?? 0;
  const others = due.filter(journey => !isTravelDay(journey, now)).sort((a, b) => lastAsked(a) - lastAsked(b));
  return [...due.filter(journey => isTravelDay(journey, now)), ...others.slice(0, OTHER_DAYS_PER_ROUND)];
}

/** Everything of a trip that an answer from the server depends on. */
function planText({ note, notify, ...plan }: Trip): string {
  return JSON.stringify(plan);
}
