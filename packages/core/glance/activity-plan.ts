import type { Journey } from '../model/journey.ts';
import { AFTER_ARRIVAL, endOf, isWithin, widestTravelDay } from '../status/travel-day.ts';
import { tripState, type TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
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

/** One plan for each trip from the start of its travel day until 30 minutes after arrival, the soonest first. */
export function activityPlans(t: Translate, journeys: readonly Journey[], now: number): ActivityPlan[] {
  return journeys
    .filter(({ trip }) => isWithin(widestTravelDay(trip), now))
    .map(journey => tripState(journey, now, journeys))
    .filter(state => !isGivenUp(state, journeys) && now < activityEnd(state))
    .map(state => planOf(t, state, journeys))
    .sort((a, b) => a.endsAt - b.endsAt);
}

/** Cancelled, or left for the onward train, or missed and followed by another. */
function isGivenUp({ journey, status, changeBefore, changeAfter, now }: TripState, saved: readonly Journey[]): boolean {
  if (status === 'cancelled' || changeAfter?.state === 'made') return true;
  if (status !== 'notBoarded' || !changeBefore) return false;
  return tripState(changeBefore.incoming, now, saved).changeAfter?.onward.trip.id !== journey.trip.id;
}

/** At a change, the onward train's activity takes over at once. */
function activityEnd({ journey, arrival, changeAfter }: TripState): number {
  return endOf(journey) + (arrival.expected === null || changeAfter ? 0 : AFTER_ARRIVAL);
}

function planOf(t: Translate, state: TripState, journeys: readonly Journey[]): ActivityPlan {
  const { journey, departure, arrival, changeAfter, now } = state;
  const endsAt = activityEnd(state);
  const changesAt = [departure.expected, arrival.expected].find(time => time !== null && time > now) ?? endsAt;
  // The app may not run at the arrival, so this activity itself turns to the onward train.
  const later =
    changeAfter && changesAt === endsAt
      ? tripState(changeAfter.onward, changesAt, journeys)
      : tripState(journey, Math.min(changesAt, endsAt - 1), journeys);
  return {
    glance: glanceOf(t, state),
    changesAt,
    laterGlance: glanceOf(t, later),
    hasArrived: state.phase === 'over',
    endsAt,
  };
}
