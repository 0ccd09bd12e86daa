// What one poll of a GTFS-Realtime feed says of our trains, still in the feed's own ids.
// Times and delays are in milliseconds, and null is "not given".

import type { Message } from '@tjt/core/model/run';
import type { Translated } from '@tjt/core/text/translate';

export interface EventUpdate {
  time: number | null;
  delay: number | null;
}

export interface StopUpdate {
  sequence: number | null;
  stopId: string | null;
  assignedStopId: string | null;
  status: 'served' | 'skipped' | 'noData';
  arrival: EventUpdate;
  departure: EventUpdate;
}

export interface TripUpdate {
  tripId: string;
  serviceDate: string | null;
  /** A replaced trip lists all the stops that it now has. */
  status: 'running' | 'cancelled' | 'replaced';
  /** When the train's progress was last measured. */
  madeAt: number | null;
  delay: number | null;
  stops: StopUpdate[];
}

/** An alert applies where all that is given here holds. */
export interface AlertScope {
  tripId: string | null;
  serviceDate: string | null;
  agencyId: string | null;
  routeType: number | null;
  routeId: string | null;
  stopId: string | null;
}

export interface ServiceAlert {
  message: Translated<Message>;
  scopes: AlertScope[];
  /** Empty means always. */
  periods: { start: number; end: number }[];
}

export interface Snapshot {
  madeAt: number | null;
  /** Of the feed's bytes. */
  digest: string;
  /** Of the whole feed, ours or not. */
  entityCount: number;
  trips: TripUpdate[];
  alerts: ServiceAlert[];
  credits: string[];
}

/** The ids of our trains. Whatever names none of them is dropped while decoding. */
export interface WantedIds {
  trips: Set<string>;
  routes: Set<string>;
  stops: Set<string>;
}
