import { takenOf } from '../changes/alternatives.ts';
import { startAtOnePlace } from '../changes/pairs.ts';
import type { Journey } from '../model/journey.ts';
import { HOUR } from '../time/instant.ts';
import { agendaAt } from './agenda.ts';
import { outlookOf } from './outlook.ts';
import { AFTER_ARRIVAL, endOf, isWithin, travelDay, widestTravelDay } from './travel-day.ts';
import { tripState, type TripState } from './trip-state.ts';

/** A trip whose end is unknown gives way this long before the next train leaves. */
const NEXT_TRAIN_LEAD = 2 * HOUR;
/** A train that leaves this soon after a lost one, from the same place, is taken in its stead. */
const LATEST_REPLACEMENT = 12 * HOUR;

/** The trip that the map and the widget show: the one under way or just arrived, else the next. */
export function currentTrip(journeys: readonly Journey[], now: number): TripState | null {
  const { upcoming, past } = agendaAt(journeys, now);
  const isNear = (journey: Journey): boolean => widestTravelDay(journey.trip).start <= now + LATEST_REPLACEMENT;
  const states = upcoming
    .filter((journey, index) => index === 0 || isNear(journey))
    .map(journey => tripState(journey, now, journeys));
  const next = states.find(state => !states.some(other => other !== state && givesWay(state, other))) ?? states.at(0);

  const justEnded = past
    .filter(journey => isWithin(widestTravelDay(journey.trip), now) && now < endOf(journey) + AFTER_ARRIVAL)
    .map(journey => tripState(journey, now, journeys));
  const arrived = justEnded.find(state => state.isRideable && state.arrival.expected !== null);
  if (!next) return arrived ?? justEnded.at(0) ?? null;
  return arrived && !takesOver(next, arrived) ? arrived : next;
}

function givesWay(state: TripState, other: TripState): boolean {
  if (!other.isRideable || other.status === 'cancelled') return false;
  const leavesAt = other.departure.expected ?? Infinity;
  const isOnBoard = other.phase === 'underWay' && other.arrival.expected !== null;

  if (!state.isRideable || state.status === 'cancelled') {
    const isFromHere =
      startAtOnePlace(state.journey, other.journey) && leavesAt - (state.departure.planned ?? 0) < LATEST_REPLACEMENT;
    return isOnBoard || isFromHere || (!state.isRideable && leavesAt < endOf(state.journey));
  }
  if (leadsTo(state, other)) return hasChangedTo(other);
  if (leadsTo(other, state)) return !hasChangedTo(state);
  if (areAlternatives(state, other)) return isTaken(other, state);
  if (state.phase === 'underWay' && state.arrival.expected !== null) return false;
  if (isOnBoard) return true;

  const isWaitingForIt = state.phase === 'upcoming' && state.departure.expected !== null;
  const isLater = leavesAt > (state.departure.expected ?? -Infinity);
  return !isWaitingForIt && isLater && leavesAt - state.now <= NEXT_TRAIN_LEAD;
}

/** False where both leave at once. */
function isTaken({ journey }: TripState, other: TripState): boolean {
  return takenOf(other.journey, journey) === journey;
}

function leadsTo({ changeAfter }: TripState, onward: TripState): boolean {
  return changeAfter?.onward.trip.id === onward.journey.trip.id;
}

/** By the traveller's word, or since the train that they took to get there has arrived. */
function hasChangedTo({ changeBefore, now }: TripState): boolean {
  return changeBefore !== null && (changeBefore.state === 'made' || now >= (changeBefore.arrival.expected ?? Infinity));
}

/** Two trains from one place at one time, of which the traveller can take only one. */
function areAlternatives(a: TripState, b: TripState): boolean {
  const startsBeforeEndOf = (one: TripState, other: TripState): boolean =>
    (one.departure.planned ?? Infinity) < (other.arrival.expected ?? -Infinity);
  return startsBeforeEndOf(a, b) && startsBeforeEndOf(b, a) && startAtOnePlace(a.journey, b.journey);
}

/** A trip that has arrived keeps its 30 minutes, unless the next leaves sooner or is the train to change to. */
function takesOver(next: TripState, arrived: TripState): boolean {
  if (leadsTo(arrived, next)) return true;
  if (areAlternatives(arrived, next)) return next.isRideable && isTaken(next, arrived);
  const leavesAt = next.departure.expected ?? Infinity;
  const hasGivenWayBefore = next.arrival.expected === null && leavesAt < (arrived.departure.expected ?? 0);
  return leavesAt < endOf(arrived.journey) + AFTER_ARRIVAL && !hasGivenWayBefore;
}

/** The instants at which, with no new data, a trip's state or the choice of the current trip can change. */
export function turningPoints(journey: Journey): number[] {
  const day = travelDay(journey);
  const { departure, timeline, stops } = outlookOf(journey);
  const departures = [departure.planned, departure.expected].filter(time => time !== null);
  const hasSkippedStop = stops.some(stop => stop.stopover.cancelled);
  return [
    day.start - LATEST_REPLACEMENT,
    day.start,
    ...departures.flatMap(time => [time - NEXT_TRAIN_LEAD, time]),
    ...(hasSkippedStop ? timeline.map(stop => stop.arr) : []),
    endOf(journey),
    endOf(journey) + AFTER_ARRIVAL,
    day.end,
  ];
}
