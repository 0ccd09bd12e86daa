import { isSameTrip } from '../journey/create.ts';
import { ALERT_KINDS, type AlertKind } from '../model/alerts.ts';
import type { TripPlan } from '../model/journey.ts';

/** What a traveller was last told, by kind of alert. Where a kind is absent, they expect the timetable. */
export interface Told {
  delay?: number;
  departurePlatform?: string;
  arrivalPlatform?: string;
  /** Keys of the cancelled stops. */
  cancellation?: string[];
}

/** A trigger's verdict: what the traveller knows from now on, and the words that tell them, if any are due. */
export interface Update<Kind extends AlertKind> {
  told: NonNullable<Told[Kind]>;
  body: string | null;
}

/** The kinds of alert that still hold after an edit. The others start afresh. */
export function kindsKeptByEdit(before: TripPlan, after: TripPlan): AlertKind[] {
  // New times alone, as a new timetable brings them, do not make it another ride.
  const isSameWith = (part: Partial<TripPlan>): boolean =>
    isSameTrip(before, { ...before, ...part, plannedDeparture: null });
  const { trainType, trainNumber, boardingDate, originEva, originName, destEva, destName } = after;
  if (!isSameWith({ trainType, trainNumber, boardingDate })) return [];

  const origin = isSameWith({ originEva, originName });
  const destination = isSameWith({ destEva, destName });
  const isKept: Record<AlertKind, boolean> = {
    cancellation: origin && destination,
    delay: destination,
    departurePlatform: origin,
    arrivalPlatform: destination,
  };
  return ALERT_KINDS.filter(kind => isKept[kind]);
}
