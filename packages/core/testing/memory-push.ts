import type { AlertEvent, MirroredTrip } from '../model/alerts.ts';
import { NotRegisteredError, type Abortable, type EventHandler, type PushService } from '../model/push-service.ts';
import { translate } from '../text/translate.ts';
import { alertTitle } from '../wording/alert.ts';

type ScriptedAlert = Pick<AlertEvent, 'kind' | 'body'>;

const PLATFORM_CHANGE: ScriptedAlert = { kind: 'departurePlatform', body: 'Leaves on platform 6 instead of 5' };

/** The push service without a server, for tests. Each check cycle tells every trip the next line of a script. */
export class MemoryPushService implements PushService {
  readonly subscriptions = new Map<string, { trip: MirroredTrip; linesTold: number }>();
  private isRegistered = false;
  private waiting: AlertEvent[] = [];
  private eventCount = 0;
  private handler?: EventHandler;
  private wake?: () => void;
  private readonly script: readonly ScriptedAlert[];

  constructor(script: readonly ScriptedAlert[] = [PLATFORM_CHANGE]) {
    this.script = script;
  }

  async register(): Promise<void> {
    this.forget();
    this.isRegistered = true;
  }

  async subscribe(trip: MirroredTrip): Promise<void> {
    if (!this.isRegistered) throw new NotRegisteredError();
    this.subscriptions.set(trip.id, { linesTold: 0, ...this.subscriptions.get(trip.id), trip });
  }

  async unsubscribe(tripId: string): Promise<void> {
    this.subscriptions.delete(tripId);
    this.waiting = this.waiting.filter(event => event.tripId !== tripId);
  }

  onEvent(handler: EventHandler): void {
    this.handler = handler;
  }

  async receive(waitUnless?: Abortable): Promise<string[]> {
    if (!this.isRegistered) throw new NotRegisteredError();
    if (waitUnless && this.waiting.length === 0) {
      await new Promise<void>(resolve => {
        this.wake = resolve;
        waitUnless.addEventListener('abort', () => resolve());
      });
    }
    for (const event of this.handler ? this.waiting : []) {
      await this.handler!(event);
      this.waiting = this.waiting.filter(other => other !== event);
    }
    return [...this.subscriptions.keys()];
  }

  runCycle(): void {
    for (const subscription of this.subscriptions.values()) {
      const { trip } = subscription;
      const line = this.script[subscription.linesTold++];
      if (line)
        this.waiting.push({
          ...line,
          id: `${++this.eventCount}`,
          tripId: trip.id,
          title: alertTitle(translate.en, trip),
        });
    }
    this.wake?.();
  }

  /** As a server that has lost its data. */
  forget(): void {
    this.isRegistered = false;
    this.subscriptions.clear();
    this.waiting = [];
    this.wake?.();
  }
}
