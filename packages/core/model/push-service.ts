import type { AlertEvent, MirroredTrip } from './alerts.ts';

/** The phone has no anonymous id, or the server has forgotten it and all its subscriptions. */
export class NotRegisteredError extends Error {}

/** The server will not take this trip, however often it is asked. The message is for the traveller. */
export class SubscriptionRefusedError extends Error {}

/** The part of an AbortSignal that is needed here. Core knows no platform's types. */
export interface Abortable {
  readonly aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

export type EventHandler = (event: AlertEvent) => Promise<void>;

/** The app's only way to alerts. Any rejection but the two above means: try again later. */
export interface PushService {
  /** Gets a new anonymous id, and keeps it for the other calls. */
  register(): Promise<void>;
  /** Mirrors a trip, or updates its mirror. */
  subscribe(trip: MirroredTrip): Promise<void>;
  /** Erases a trip's mirror, if there is one. */
  unsubscribe(tripId: string): Promise<void>;
  /** Sets the one handler. An event is acknowledged once the handler has resolved, and comes again until then. */
  onEvent(handler: EventHandler): void;
  /**
   * Hands the waiting events to the handler. With a signal it waits a while for a first one, unless aborted.
   * Returns the ids of the trips that the server holds.
   */
  receive(waitUnless?: Abortable): Promise<string[]>;
}
