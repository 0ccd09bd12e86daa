import type { Journey } from '../model/journey.ts';
import { summarize } from '../status/summary.ts';
import { AFTER_ARRIVAL, rideTimes, travelDay } from '../status/travel-day.ts';
import { addDays, berlinDate } from '../time/berlin.ts';
import { glanceOf, type Glance } from './glance.ts';

/** A live activity that should be on the lock screen now. */
export interface ActivityPlan {
  glance: Glance;
  /** An activity can change once without the app: at this instant, to `laterGlance`. */
  changesAt: number;
  laterGlance: Glance;
  hasArrived: boolean;
  endsAt: number;
}

/** No ride lasts longer, so older trips need no closer look. */
const LONGEST_RIDE_DAYS = 3;

/** One plan for each trip from the start of its travel day until 30 minutes after arrival, the soonest first. */
export function activityPlans(journeys: readonly Journey[], now: number): ActivityPlan[] {
  const today = berlinDate(now);
  const earliest = addDays(today, -LONGEST_RIDE_DAYS);
  return journeys
    .filter(({ trip }) => trip.boardingDate >= earliest && trip.boardingDate <= today)
    .flatMap(journey => planOf(journey, now) ?? [])
    .sort((a, b) => a.endsAt - b.endsAt);
}

function planOf(journey: Journey, now: number): ActivityPlan | null {
  const day = travelDay(journey);
  const { departure, arrival } = rideTimes(journey);
  const endsAt = arrival === null ? day.end : arrival + AFTER_ARRIVAL;
  if (now >= endsAt || summarize(journey, now).status === 'cancelled') return null;

  // After an arrival just before midnight the activity outlasts the travel day, and must not lose its live data.
  const glanceAt = (instant: number): Glance => glanceOf(journey, Math.min(instant, day.end - 1));
  const changesAt = [departure, arrival].find(instant => instant !== null && instant > now) ?? endsAt;
  return {
    glance: glanceAt(now),
    changesAt,
    laterGlance: glanceAt(changesAt),
    hasArrived: arrival !== null && now >= arrival,
    endsAt,
  };
}
