import type { Journey, Trip } from '../model/journey.ts';
import { LONGEST_RUN_DAYS } from '../model/train.ts';
import { addDays, berlinInstant } from '../time/berlin.ts';
import { DAY, HOUR, MINUTE, parseInstant } from '../time/instant.ts';
import { outlookOf } from './outlook.ts';
import { remember } from './remember.ts';

/** How long a trip stays in view, and of interest, after its end. */
export const AFTER_ARRIVAL = 30 * MINUTE;
const BEFORE_BOARDING = 3 * HOUR;

export interface Period {
  start: number;
  /** The first instant that no longer belongs to it. */
  end: number;
}

/**
 * The longest that a trip's travel day can be. Outside it the trip is plainly ahead or past, so that of hundreds of
 * saved trips only a few need their stops looked at.
 */
export const widestTravelDay: (trip: Trip) => Period = remember(trip => {
  const boardingDay = berlinInstant(trip.boardingDate);
  const departure = parseInstant(trip.plannedDeparture) ?? Infinity;
  return {
    start: Math.min(berlinInstant(trip.serviceDate), boardingDay, departure - BEFORE_BOARDING),
    end: boardingDay + (LONGEST_RUN_DAYS + 1) * DAY,
  };
});

/**
 * From midnight on the run's service date, and at least three hours before boarding, through the boarding date.
 * A trip still under way at midnight keeps it until 30 minutes after arrival.
 */
export const travelDay: (journey: Journey) => Period = remember(journey => {
  const midnight = berlinInstant(addDays(journey.trip.boardingDate, 1));
  const { endsAt } = outlookOf(journey);
  return {
    start: widestTravelDay(journey.trip).start,
    end: endsAt !== null && endsAt >= midnight ? endsAt + AFTER_ARRIVAL : midnight,
  };
});

export function isWithin({ start, end }: Period, now: number): boolean {
  return now >= start && now < end;
}

export function isTravelDay(journey: Journey, now: number): boolean {
  return isWithin(widestTravelDay(journey.trip), now) && isWithin(travelDay(journey), now);
}

export function isAfterTravelDay(journey: Journey, now: number): boolean {
  return now >= widestTravelDay(journey.trip).start && now >= travelDay(journey).end;
}

/** When a trip becomes a past one. With no arrival known, that is the end of its day. */
export function endOf(journey: Journey): number {
  return outlookOf(journey).endsAt ?? travelDay(journey).end;
}
