import type { Segment, Stopover } from './run.ts';
import type { Train } from './train.ts';

export const MAX_NOTE_LENGTH = 500;

/** What the traveller asked for: enough to find the run again. Null is unknown. */
export interface TripPlan extends Train {
  /** The Berlin date at the origin. On a night train it can be the day after the service date. */
  boardingDate: string;
  originEva: string | null;
  originName: string;
  destEva: string | null;
  destName: string;
  plannedDeparture: string | null;
  plannedArrival: string | null;
}

export type TripSource = 'pdf' | 'paste' | 'manual';

export interface Trip extends TripPlan {
  id: string;
  /** The run's own date; the boarding date until the run is known. */
  serviceDate: string;
  remoteTripId: string | null;
  note: string;
  notify: boolean;
  source: TripSource;
  createdAt: string;
}

/** What the last look-up of a trip's run came to. Ambiguous: the train runs, but the stations fit no ride or several. */
export type RunMatch = 'pending' | 'found' | 'missing' | 'ambiguous';

/** A trip with everything that the phone has learned about it. */
export interface Journey {
  trip: Trip;
  match: RunMatch;
  /** The whole run as last seen; empty until it is found. */
  stopovers: Stopover[];
  segments: Segment[];
  /** When the source took the last live reading. */
  fetchedAt: string | null;
  /** When the server last answered about this trip. */
  syncedAt: string | null;
  demo: boolean;
}
