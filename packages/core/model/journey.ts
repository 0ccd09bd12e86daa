import type { Reading, Stopover } from './run.ts';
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
  notify: boolean;
  /** The traveller has seen that the timetable has other times, and keeps their own. */
  keepsOwnTimes?: boolean;
  /** The traveller has said that they are on this train, although the change to it seemed lost. */
  isBoarded?: boolean;
  source: TripSource;
  createdAt: string;
}

/** What the last look-up of a trip's run came to. */
export type RunMatch =
  /** The server has not been asked yet. */
  | 'pending'
  | 'found'
  | 'missing'
  /** The server's timetable does not cover the date. */
  | 'outsideTimetable'
  /** The train runs, but the stations fit no ride or several. */
  | 'ambiguous'
  /** The train serves the stations, but at another time than the traveller gave. */
  | 'differs';

/** A reading's age, and what it says of the train as a whole. */
export interface ReadingFacts extends Omit<Reading, 'stopovers' | 'serviceDate' | 'demo'> {
  /** Of a cancelled trip: the delay at its destination before that. A cancelled stop has no live time to tell it. */
  formerDelayMin?: number;
}

/** A trip with what the phone has learned of its run. Its route and its note have stores of their own. */
export interface Journey {
  trip: Trip;
  match: RunMatch;
  /** The whole run as last seen; empty until it is found. */
  stopovers: Stopover[];
  /** Null until live data has been fetched. */
  reading: ReadingFacts | null;
  /** When the server last answered about this trip. */
  syncedAt: string | null;
  demo: boolean;
}
