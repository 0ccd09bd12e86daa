import type { Journey } from '../model/journey.ts';
import { agendaAt } from '../status/agenda.ts';
import { currentTrip, turningPoints } from '../status/current-trip.ts';
import { isWithin, widestTravelDay } from '../status/travel-day.ts';
import type { Translate } from '../text/translate.ts';
import { addDays, berlinDate, berlinInstant } from '../time/berlin.ts';
import { glanceOf, type Glance } from './glance.ts';

export type WidgetContent = { glance: Glance } | { title: string; hint: string };

export interface WidgetEntry {
  from: number;
  content: WidgetContent;
}

/** iOS draws every entry in advance, within a small memory limit. */
const TRIPS_AHEAD = 10;

export function noTrips(t: Translate): WidgetContent {
  return { title: t('trip.glance.noTrips'), hint: t('trip.glance.noTripsHint') };
}

export function widgetContent(
  t: Translate,
  journeys: readonly Journey[],
  now: number,
  empty = noTrips(t)
): WidgetContent {
  const state = currentTrip(journeys, now);
  return state ? { glance: glanceOf(t, state) } : empty;
}

/** What the widget shows from now on, if the app is never opened again. */
export function widgetTimeline(t: Translate, journeys: readonly Journey[], now: number): WidgetEntry[] {
  const { upcoming, past } = agendaAt(journeys, now);
  const recent = past.filter(({ trip }) => isWithin(widestTravelDay(trip), now));
  const shown = [...recent.reverse(), ...upcoming.slice(0, TRIPS_AHEAD)];
  const moreTrips = { title: t('trip.glance.moreTrips'), hint: t('trip.glance.moreTripsHint') };
  const empty = upcoming.length > TRIPS_AHEAD ? moreTrips : noTrips(t);
  // From midnight on, the time of today's data needs its date.
  const midnight = berlinInstant(addDays(berlinDate(now), 1));
  const changes = [midnight, ...shown.flatMap(turningPoints)].filter(instant => instant > now);

  const entries = [now, ...new Set(changes)]
    .sort((a, b) => a - b)
    .map(from => ({ from, content: widgetContent(t, shown, from, empty) }));
  const texts = entries.map(({ content }) => JSON.stringify(content));
  return entries.filter((_, index) => texts[index] !== texts[index - 1]);
}
