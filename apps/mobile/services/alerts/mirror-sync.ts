import { mirrorExpiry, mirrorOf } from '@tjt/core/alerts/mirror';
import type { MirroredTrip } from '@tjt/core/model/alerts';
import { NotRegisteredError, SubscriptionRefusedError } from '@tjt/core/model/push-service';
import { alertTitle } from '@tjt/core/wording/alert';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { t } from '../../constants/language';
import type { JourneyStore } from '../journey-store';
import { logger } from '../logger';
import type { Environment } from '../services';
import { readSetting, writeSetting } from '../storage/settings-table';

const SETTING = 'mirrors';

/** By trip id, the mirror that the server has confirmed, as JSON; null where it may hold any or none. */
type Held = Record<string, string | null>;

export interface MirrorState {
  held: Held;
  /** The server could not be brought up to date. */
  isBehind: boolean;
  /** By trip id, why the server refused it. */
  refusals: Record<string, string>;
}

/**
 * Makes the server hold exactly the trips that have notifications on. A trip is noted down before it is sent and struck
 * off only after it is erased, so no outage or kill can leave a mirror forgotten.
 */
export class MirrorSync {
  readonly state = createStore<MirrorState>(() => ({ held: {}, isBehind: false, refusals: {} }));
  private readonly inTurn = pLimit(1);
  private queued: Promise<void> | undefined;
  private readonly environment: Environment;
  private readonly store: JourneyStore;

  static async open(environment: Environment, store: JourneyStore): Promise<MirrorSync> {
    const mirrors = new MirrorSync(environment, store);
    mirrors.state.setState({ held: (await readSetting<Held>(environment.database, SETTING)) ?? {} });
    return mirrors;
  }

  private constructor(environment: Environment, store: JourneyStore) {
    this.environment = environment;
    this.store = store;
  }

  get hasSubscriptions(): boolean {
    return hasSubscriptions(this.state.getState());
  }

  /** Saves the traveller's choice, or the reason why it cannot be followed. */
  async setNotify(tripId: string, notify: boolean, refusal = ''): Promise<void> {
    await this.store.update(tripId, journey => ({ ...journey, trip: { ...journey.trip, notify } }));
    this.state.setState(({ refusals }) => ({ refusals: { ...refusals, [tripId]: refusal } }));
  }

  /** Sends what differs, and nothing if nothing does. Never rejects. */
  reconcile(): Promise<void> {
    return (this.queued ??= this.inTurn(async () => {
      this.queued = undefined;
      const isBehind = await this.sendChanges().then(
        () => false,
        error => {
          logger.unlessUnanswered('Could not bring the mirrors up to date', error);
          return true;
        }
      );
      this.state.setState({ isBehind });
    }));
  }

  /** Sends these trips, or by default all, again or erases them, whatever the server has confirmed. */
  async resend(tripIds = Object.keys(this.held)): Promise<void> {
    await this.inTurn(() => this.markUnconfirmed(tripIds));
    await this.reconcile();
  }

  /** Mends where the server's list of this phone's trips is not what it had confirmed. */
  async compareWith(serverTripIds: string[]): Promise<void> {
    const lost = Object.keys(this.held).filter(tripId => this.held[tripId] !== null && !serverTripIds.includes(tripId));
    // The iOS keychain outlives the app, so a new install can inherit mirrors that it has no record of.
    const strays = serverTripIds.filter(tripId => !(tripId in this.held));
    if (lost.length + strays.length > 0) await this.resend([...lost, ...strays]);
  }

  private get held(): Held {
    return this.state.getState().held;
  }

  private wanted(tripId: string): MirroredTrip | null {
    const journey = this.store.find(tripId);
    return journey?.trip.notify && this.environment.clock() < mirrorExpiry(journey.trip) ? mirrorOf(journey) : null;
  }

  private async sendChanges(mayRegister = true): Promise<void> {
    const { push } = this.environment;
    await this.store.loadAll();
    const unwanted = Object.keys(this.held).filter(tripId => !this.wanted(tripId));
    // Of a deleted trip, only its id stays on the phone until the server can be told.
    await this.markUnconfirmed(unwanted);
    for (const tripId of unwanted) await this.erase(tripId);

    try {
      for (const { trip } of this.store.all) if (trip.notify) await this.send(trip.id);
    } catch (error) {
      if (!(error instanceof NotRegisteredError && mayRegister)) throw error;
      await this.markUnconfirmed(Object.keys(this.held));
      await push.register();
      await this.sendChanges(false);
    }
  }

  private async send(tripId: string): Promise<void> {
    const mirror = this.wanted(tripId);
    const text = JSON.stringify(mirror);
    if (!mirror || this.held[tripId] === text) return;

    await this.markUnconfirmed([tripId]);
    try {
      await this.environment.push.subscribe(mirror);
      await this.record({ ...this.held, [tripId]: text });
    } catch (error) {
      if (!(error instanceof SubscriptionRefusedError)) throw error;
      // The traveller may have left the trip's sheet, or the app, long ago.
      const body = t('alerts.refused', { reason: error.message });
      await this.environment.notifier.show({ tripId, kind: 'refusal', title: alertTitle(t, mirror), body });
      await this.setNotify(tripId, false, error.message);
      await this.erase(tripId);
    }
  }

  private async erase(tripId: string): Promise<void> {
    await this.environment.push.unsubscribe(tripId);
    const { [tripId]: erased, ...others } = this.held;
    await this.record(others);
  }

  private async markUnconfirmed(tripIds: string[]): Promise<void> {
    if (tripIds.every(tripId => this.held[tripId] === null)) return;
    await this.record({ ...this.held, ...Object.fromEntries(tripIds.map(tripId => [tripId, null])) });
  }

  private async record(held: Held): Promise<void> {
    await writeSetting(this.environment.database, SETTING, held);
    this.state.setState({ held });
  }
}

export function hasSubscriptions({ held }: MirrorState): boolean {
  return Object.values(held).some(mirror => mirror !== null);
}
