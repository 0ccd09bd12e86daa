import type { Journey, Trip } from '../model/journey.ts';
import { berlinInstant } from '../time/berlin.ts';
import { parseInstant } from '../time/instant.ts';
import { remember } from './remember.ts';
import { endOf, widestTravelDay } from './travel-day.ts';

const sortKeyOf = remember((trip: Trip) => ({
  start: parseInstant(trip.plannedDeparture) ?? berlinInstant(trip.boardingDate),
}));

const inOrder = remember((journeys: readonly Journey[]): Journey[] =>
  [...journeys].sort((a, b) => sortKeyOf(a.trip).start - sortKeyOf(b.trip).start)
);

export interface Agenda {
  /** Under way or still to come, earliest first. */
  upcoming: Journey[];
  /** Latest first. */
  past: Journey[];
}

function isOver(journey: Journey, now: number): boolean {
  const { start, end } = widestTravelDay(journey.trip);
  return now >= end || (now >= start && now >= endOf(journey));
}

export function agendaAt(journeys: readonly Journey[], now: number): Agenda {
  const agenda: Agenda = { upcoming: [], past: [] };
  for (const journey of inOrder(journeys)) agenda[isOver(journey, now) ? 'past' : 'upcoming'].push(journey);
  agenda.past.reverse();
  return agenda;
}
