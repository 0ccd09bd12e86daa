import type { Change } from '@tjt/core/changes/change';
import { MAX_EVENTS, type AlertEvent } from '@tjt/core/model/alerts';
import { NotRegisteredError } from '@tjt/core/model/push-service';
import { tripState } from '@tjt/core/status/trip-state';
import { SECOND } from '@tjt/core/time/instant';
import { changeText, isWorrying } from '@tjt/core/wording/change';
import pLimit from 'p-limit';
import { t } from '../../constants/language';
import { logger } from '../logger';
import type { Services } from '../services';
import { readSetting, writeSetting } from '../storage/settings-table';

const SETTING = 'shown-alerts';
const SHORTEST_PAUSE = SECOND;
const LONGEST_PAUSE = 30 * SECOND;

type InboxServices = Pick<Services, 'clock' | 'database' | 'push' | 'notifier' | 'store' | 'sync' | 'mirrors'>;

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
      await mirrors.compareWith(await push.receive(waitUnless).finally(() => this.refreshConcerned()));
      return true;
    } catch (error) {
      if (error instanceof NotRegisteredError) await this.registerAgain();
      else logger.unlessUnanswered('Could not collect the alerts', error);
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

  private registerAgain(): Promise<void> {
    return this.services.mirrors.resend().catch(error => logger.error('Could not mirror the trips again', error));
  }

  /** An event comes again when its acknowledgement was lost. */
  private async showOnce(event: AlertEvent): Promise<void> {
    const { database, notifier, store } = this.services;
    const shown = (await readSetting<string[]>(database, SETTING)) ?? [];
    if (shown.includes(event.id)) return;
    if (store.find(event.tripId)?.trip.notify) {
      const body = [event.body, await this.changeWarning(event)].filter(Boolean).join('. ');
      await notifier.show({ ...event, body });
    }
    await writeSetting(database, SETTING, [...shown, event.id].slice(-2 * MAX_EVENTS));
    this.concerned.add(event.tripId);
  }

  /** The server knows nothing of changes, so the phone adds what a delay or a cancellation means for one. */
  private async changeWarning({ tripId, kind }: AlertEvent): Promise<string | null> {
    const { store, sync, clock } = this.services;
    const changes = (): Change[] => {
      const journey = store.find(tripId);
      if (!journey) return [];
      const { changeBefore, changeAfter, phase } = tripState(journey, clock(), store.all);
      return [phase === 'upcoming' ? changeBefore : null, changeAfter].filter(change => change !== null);
    };
    if (kind !== 'delay' && kind !== 'cancellation') return null;

    const linked = changes().flatMap(({ incoming, onward }) => [incoming.trip.id, onward.trip.id]);
    await Promise.all(linked.map(id => sync.refresh(id)));
    const change = changes().find(isWorrying);
    return change ? changeText(t, change) : null;
  }

  private async refreshConcerned(): Promise<void> {
    const tripIds = [...this.concerned];
    this.concerned.clear();
    await Promise.all(tripIds.map(tripId => this.services.sync.refresh(tripId)));
  }
}
