import type { Journey } from '../model/journey.ts';
import { berlinInstant } from '../time/berlin.ts';
import { parseInstant } from '../time/instant.ts';
import { remember } from './remember.ts';
import { summarize } from './summary.ts';
import { AFTER_ARRIVAL, rideTimes, travelDay } from './travel-day.ts';

interface Span {
  start: number;
  end: number;
}

const spanOf = remember((journey: Journey): Span => ({
  start: parseInstant(journey.trip.plannedDeparture) ?? berlinInstant(journey.trip.boardingDate),
  end: rideTimes(journey).arrival ?? travelDay(journey).end,
}));

const inOrder = remember((journeys: readonly Journey[]): Journey[] =>
  [...journeys].sort((a, b) => spanOf(a).start - spanOf(b).start)
);

export interface Agenda {
  /** Under way or still to come, earliest first. */
  upcoming: Journey[];
  /** Latest first. */
  past: Journey[];
}

export function agendaAt(journeys: readonly Journey[], now: number): Agenda {
  const sorted = inOrder(journeys);
  return {
    upcoming: sorted.filter(journey => now < spanOf(journey).end),
    past: sorted.filter(journey => now >= spanOf(journey).end).reverse(),
  };
}

/** The trip under way, else the next. A cancelled one gives way to a train that leaves in its place. */
export function nextJourney(journeys: readonly Journey[], now: number): Journey | null {
  const { upcoming } = agendaAt(journeys, now);
  const started = upcoming.filter(journey => spanOf(journey).start <= now);
  const riding = started.filter(journey => {
    const { phase, status } = summarize(journey, now);
    return phase === 'underWay' && status !== 'cancelled';
  });
  // Of two that seem under way, the earlier may only lack a known arrival.
  const current = riding.find(journey => journey.trip.plannedArrival !== null) ?? riding.at(-1);
  if (current) return current;

  const [first] = upcoming;
  if (!first || summarize(first, now).status !== 'cancelled') return first ?? null;
  const isReplacement = (other: Journey): boolean =>
    spanOf(other).start < spanOf(first).end && summarize(other, now).status !== 'cancelled';
  return upcoming.find(isReplacement) ?? first;
}

/** The last trip, for a while after its arrival. */
export function justEndedJourney(journeys: readonly Journey[], now: number): Journey | null {
  return agendaAt(journeys, now).past.find(journey => now < spanOf(journey).end + AFTER_ARRIVAL) ?? null;
}
