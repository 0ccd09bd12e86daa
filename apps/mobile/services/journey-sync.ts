import { refreshJourney } from '@tjt/core/journey/refresh';
import { isRefreshDue } from '@tjt/core/journey/refresh-due';
import type { Journey, Trip } from '@tjt/core/model/journey';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { agendaAt } from '@tjt/core/status/agenda';
import type { Clock } from '@tjt/core/time/clock';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { JourneyStore } from './journey-store';

const PARALLEL_REFRESHES = 4;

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

  /** Refreshes what is due, the soonest trip first. Never rejects. */
  async refreshDue(): Promise<void> {
    const now = this.clock();
    const { upcoming, past } = agendaAt(this.store.all, now);
    const due = [...upcoming, ...past].filter(journey => isRefreshDue(journey, now));
    // With nothing to ask, the banner would otherwise outlast the outage.
    if (due.length === 0 && this.state.getState().isOffline) await this.noteOutcome(this.api.getServerInfo());

    let isReachable = true;
    await this.limit.map(due, async ({ trip }) => {
      if (isReachable) await this.refresh(trip.id);
      isReachable &&= !this.state.getState().isOffline;
    });
  }

  /** Refreshes one journey, or joins the refresh that is under way. Never rejects. */
  refresh(id: string): Promise<void> {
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
    await this.store.readRoute(id);
    const journey = this.store.find(id);
    if (!journey) return;

    let expected = journey.trip;
    let wasEdited = false;
    const merge = (current: Journey, next: Journey): Journey => {
      wasEdited ||= planText(current.trip) !== planText(expected);
      if (wasEdited) return current;
      expected = next.trip;
      return { ...next, trip: { ...next.trip, note: current.trip.note, notify: current.trip.notify } };
    };
    await refreshJourney(journey, {
      api: this.api,
      clock: this.clock,
      renewRoute: !this.renewedRoutes.has(id),
      save: next => this.store.update(id, current => merge(current, next)),
    });
    if (wasEdited) return this.fetchAndSave(id);
    this.renewedRoutes.add(id);
  }
}

/** Everything of a trip that an answer from the server depends on. */
function planText({ note, notify, ...plan }: Trip): string {
  return JSON.stringify(plan);
}
