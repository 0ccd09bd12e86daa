import { replaceEqualDeep } from '@tanstack/react-query';
import { refreshJourney } from '@tjt/core/journey/refresh';
import { isRefreshDue } from '@tjt/core/journey/refresh-due';
import type { Journey, Trip } from '@tjt/core/model/journey';
import { NoDataError, UnreachableError } from '@tjt/core/model/train-data-api';
import { agendaAt } from '@tjt/core/status/agenda';
import { isTravelDay } from '@tjt/core/status/travel-day';
import { parseInstant } from '@tjt/core/time/instant';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { logger } from './logger';
import type { Services } from './services';

const PARALLEL_REFRESHES = 4;
/** Of the trips on other days than today, a round refreshes only so many. The rest have their turn in the next. */
export const OTHER_DAYS_PER_ROUND = 10;

export interface SyncState {
  /** The server cannot be reached. */
  isOffline: boolean;
  /** It answered, but the last refresh failed on the phone: a full disk, or a fault of ours. */
  hasFailed: boolean;
}

type SyncServices = Pick<Services, 'api' | 'clock' | 'serverClock' | 'store' | 'routes'>;

/** Keeps the saved journeys and their routes up to date with the server, and knows whether it can be reached. */
export class JourneySync {
  readonly state = createStore<SyncState>(() => ({ isOffline: false, hasFailed: false }));
  private readonly running = new Map<string, Promise<void>>();
  /** By trip id, the run whose route has been fetched since the app started. */
  private readonly renewedRoutes = new Map<string, string>();
  private readonly limit = pLimit(PARALLEL_REFRESHES);
  private disconnects = 0;
  private readonly services: SyncServices;

  constructor(services: SyncServices) {
    this.services = services;
  }

  /** The phone says that it has no network. The next answer from the server overrules that. */
  noteDisconnect(): void {
    this.disconnects++;
    this.state.setState({ isOffline: true });
  }

  /** Refreshes what is due, today's trips first. Never rejects. */
  async refreshDue(): Promise<void> {
    const { api, clock, serverClock, store } = this.services;
    const due = roundAt(store.all, clock());
    // With nothing to ask, the banner would outlast an outage, and a corrected clock its cause.
    if (due.length === 0 && (this.state.getState().isOffline || serverClock.offset !== 0)) {
      await this.noteOutcome(() => api.getServerInfo());
    }

    await this.refreshInTurn(due.map(({ trip }) => trip.id));
  }

  /** A few at a time, and no more once the server is out of reach. Never rejects. */
  async refreshInTurn(ids: string[]): Promise<void> {
    let isReachable = true;
    await this.limit.map(ids, async id => {
      if (isReachable) await this.join(id);
      isReachable &&= !this.state.getState().isOffline;
    });
    this.services.store.publish();
  }

  /** Never rejects. */
  async refresh(id: string): Promise<void> {
    await this.join(id);
    this.services.store.publish();
  }

  /** Starts the trip's refresh, unless one is under way. */
  private join(id: string): Promise<void> {
    let work = this.running.get(id);
    if (!work) {
      work = this.noteOutcome(() => this.fetchAndSave(id)).finally(() => this.running.delete(id));
      this.running.set(id, work);
    }
    return work;
  }

  private async noteOutcome(work: () => Promise<unknown>): Promise<void> {
    const disconnectsBefore = this.disconnects;
    const outcome: SyncState = { isOffline: false, hasFailed: false };
    try {
      await work();
    } catch (error) {
      outcome.isOffline = error instanceof UnreachableError;
      outcome.hasFailed = !outcome.isOffline && !(error instanceof NoDataError);
      if (outcome.hasFailed) logger.error('Could not refresh a trip', error);
    }
    // An answer that was asked for before a change of network says nothing of the present.
    if (this.disconnects !== disconnectsBefore) return;
    this.state.setState(state => replaceEqualDeep(state, outcome), true);
  }

  private async fetchAndSave(id: string): Promise<void> {
    const { api, clock, store } = this.services;
    const journey = store.find(id);
    if (!journey) return;

    let expected = journey.trip;
    let wasEdited = false;
    const merge = (current: Journey, next: Journey): Journey => {
      wasEdited ||= planText(current.trip) !== planText(expected);
      if (wasEdited) return current;
      expected = next.trip;
      // What has not changed keeps its identity, and so is neither written nor drawn again.
      return replaceEqualDeep(current, { ...next, trip: { ...next.trip, notify: current.trip.notify } });
    };

    try {
      await refreshJourney(journey, { api, clock, save: next => store.update(id, current => merge(current, next)) });
    } catch (error) {
      // A live source that is down must not leave a new trip without its route.
      if (!(error instanceof NoDataError)) throw error;
    }
    if (wasEdited) return this.fetchAndSave(id);
    await this.fetchRoute(id);
    const after = store.find(id);
    if (after && planText(after.trip) !== planText(expected)) return this.fetchAndSave(id);
  }

  private async fetchRoute(id: string): Promise<void> {
    const { api, store, routes } = this.services;
    const journey = store.find(id);
    const runId = journey?.match === 'found' ? journey.trip.remoteTripId : null;
    if (!journey || runId === null) return;

    const fits = await routes.fits(id, journey.stopovers);
    // The server may have better track by now, which is worth its download only for a route that is looked at.
    const isRenewalDue = routes.get(id) !== undefined && this.renewedRoutes.get(id) !== runId;
    if (fits && !isRenewalDue) return;

    const shape = await api.getShape(runId);
    if (store.find(id)?.trip.remoteTripId !== runId) return;
    if (shape) await routes.save(id, shape.segments);
    this.renewedRoutes.set(id, runId);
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

/** Everything of a trip that an answer from the server must not overwrite. */
function planText({ notify, ...plan }: Trip): string {
  return JSON.stringify(plan, Object.keys(plan).sort());
}
