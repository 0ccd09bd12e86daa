import { MAX_EVENTS, type AlertEvent } from '@tjt/core/model/alerts';
import { NotRegisteredError } from '@tjt/core/model/push-service';
import { SECOND } from '@tjt/core/time/instant';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { readSetting, writeSetting } from '../storage/settings-table';

const SETTING = 'shown-alerts';
const SHORTEST_PAUSE = SECOND;
const LONGEST_PAUSE = 30 * SECOND;

type InboxServices = Pick<Services, 'database' | 'push' | 'notifier' | 'store' | 'sync' | 'mirrors'>;

/** Takes events from the server, shows each once, and refreshes the trips that they concern. */
export class AlertInbox {
  private readonly inTurn = pLimit(1);
  private readonly concerned = new Set<string>();
  private readonly services: InboxServices;

  constructor(services: InboxServices) {
    this.services = services;
    services.push.onEvent(event => this.inTurn(() => this.showOnce(event)));
  }

  /** Takes what is waiting; with a signal, also waits for it. Never rejects, but says whether the server answered. */
  async collect(waitUnless?: AbortSignal): Promise<boolean> {
    const { push, mirrors } = this.services;
    if (!mirrors.hasSubscriptions) return true;
    try {
      await push.receive(waitUnless).finally(() => this.followUp());
      return true;
    } catch (error) {
      if (error instanceof NotRegisteredError) await mirrors.resend().catch(() => {});
      return false;
    }
  }

  /** Keeps a request open until aborted, and tries ever more slowly while the server is out of reach. */
  async listen(signal: AbortSignal): Promise<void> {
    let pause = SHORTEST_PAUSE;
    while (!signal.aborted) {
      pause = (await this.collect(signal)) ? SHORTEST_PAUSE : Math.min(2 * pause, LONGEST_PAUSE);
      if (!signal.aborted) await new Promise(resolve => setTimeout(resolve, pause));
    }
  }

  /** An event comes again when its acknowledgement was lost. */
  private async showOnce(event: AlertEvent): Promise<void> {
    const { database, notifier, store } = this.services;
    const shown = (await readSetting<string[]>(database, SETTING)) ?? [];
    if (shown.includes(event.id)) return;
    if (store.find(event.tripId)?.trip.notify) await notifier.show(event);
    await writeSetting(database, SETTING, [...shown, event.id].slice(-2 * MAX_EVENTS));
    this.concerned.add(event.tripId);
  }

  private async followUp(): Promise<void> {
    const { store, sync, mirrors } = this.services;
    const tripIds = [...this.concerned];
    this.concerned.clear();
    // The iOS keychain outlives the app, so a new install can inherit mirrors that it has no record of.
    const strays = tripIds.filter(tripId => !store.find(tripId)?.trip.notify);
    await Promise.all([mirrors.resend(strays), ...tripIds.map(tripId => sync.refresh(tripId))]);
  }
}
