import type { Journey } from '../model/journey.ts';
import { agendaAt, nextJourney } from '../status/agenda.ts';
import { rideTimes, travelDay } from '../status/travel-day.ts';
import { addDays, berlinDate, berlinInstant } from '../time/berlin.ts';
import { parseInstant } from '../time/instant.ts';
import { glanceOf, type Glance } from './glance.ts';

export type WidgetContent = { glance: Glance } | { title: string; hint: string };

export interface WidgetEntry {
  from: number;
  content: WidgetContent;
}

export const NO_TRIPS: WidgetContent = { title: 'No upcoming trips', hint: 'Add one in the app' };
const MORE_TRIPS: WidgetContent = { title: 'More trips ahead', hint: 'Open the app to see the next' };

/** iOS draws every entry in advance, within a small memory limit. */
const TRIPS_AHEAD = 10;

export function widgetContent(journeys: readonly Journey[], now: number, empty = NO_TRIPS): WidgetContent {
  const journey = nextJourney(journeys, now);
  return journey ? { glance: glanceOf(journey, now) } : empty;
}

/** What the widget shows from now on, if the app is never opened again. */
export function widgetTimeline(journeys: readonly Journey[], now: number): WidgetEntry[] {
  const { upcoming } = agendaAt(journeys, now);
  const ahead = upcoming.slice(0, TRIPS_AHEAD);
  const empty = upcoming.length > ahead.length ? MORE_TRIPS : NO_TRIPS;
  // From midnight on, the time of today's data needs its date.
  const midnight = berlinInstant(addDays(berlinDate(now), 1));
  const changes = [midnight, ...ahead.flatMap(turningPoints)].filter(instant => instant > now);

  const entries = [now, ...new Set(changes)]
    .sort((a, b) => a - b)
    .map(from => ({ from, content: widgetContent(ahead, from, empty) }));
  const texts = entries.map(({ content }) => JSON.stringify(content));
  return entries.filter((_, index) => texts[index] !== texts[index - 1]);
}

function turningPoints(journey: Journey): number[] {
  const { start, end } = travelDay(journey);
  const { departure, arrival } = rideTimes(journey);
  const instants = [start, parseInstant(journey.trip.plannedDeparture), departure, arrival, end];
  return instants.filter(instant => instant !== null);
}
