import type { AlertEvent } from '@tjt/core/model/alerts';

/** A newer one of the same trip and kind takes the place of an older. */
export interface TripNotification extends Pick<AlertEvent, 'tripId' | 'title' | 'body'> {
  kind: AlertEvent['kind'] | 'refusal';
}

/** The system's notifications. */
export interface Notifier {
  /** Prompts the traveller, unless they have answered before. */
  askPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  openSettings(): Promise<void>;
  show(notification: TripNotification): Promise<void>;
  /** Takes away those of a trip that are still shown. */
  dismiss(tripId: string): Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop listening. */
  onTap(listener: (tripId: string) => void): () => void;
  /** Only in a browser, where the page has to say some things itself. Returns how to stop listening. */
  onMessage?(listener: (text: string) => void): () => void;
}
