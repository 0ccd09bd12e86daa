import type { Journey } from '../model/journey.ts';
import type { Call } from '../status/call.ts';
import { minutesBetween, type DelayLevel } from '../status/delay.ts';
import { outlookOf, plannedOutlookOf, type Outlook } from '../status/outlook.ts';
import { isTravelDay } from '../status/travel-day.ts';
import { parseInstant } from '../time/instant.ts';
import { pairsAfter, pairsBefore, type Pair } from './pairs.ts';

const COMFORTABLE_MIN = 5;

export type ChangeState = 'safe' | 'tight' | 'atRisk' | 'missed' | 'made';

/** Why a change is at risk or missed. */
export type ChangeRisk = 'noTime' | 'arrivalCancelled' | 'departureCancelled' | 'earlierChangeLost';

/** A change between two saved trips at one instant. It is derived, and never stored or sent. */
export interface Change extends Pair {
  arrival: Call;
  departure: Call;
  /** From the expected arrival to the expected departure, the walk included. */
  minutes: number;
  state: ChangeState;
  risk: ChangeRisk | null;
  /** Green only with live times for both trains. */
  level: DelayLevel;
  /** The onward train's time has come, and the traveller was not there by what is known. They are asked. */
  isLost: boolean;
}

function riskOf(arrival: Call, departure: Call, timeLeft: number, isAsPlanned: boolean): ChangeRisk | null {
  if (departure.cancelled) return 'departureCancelled';
  if (arrival.cancelled) return 'arrivalCancelled';
  return timeLeft <= 0 && !isAsPlanned ? 'noTime' : null;
}

function judge(pair: Pair, now: number, isEarlierChangeLost = false): Change {
  const { incoming, onward, walkMin } = pair;
  const isToday = isTravelDay(incoming, now) || isTravelDay(onward, now);
  const outlook = (journey: Journey): Outlook => (isToday ? outlookOf(journey) : plannedOutlookOf(journey));
  const { arrival } = outlook(incoming);
  const { departure } = outlook(onward);

  // Both trips have planned times, or they would be no pair.
  const [arrivesAt, leavesAt] = [arrival.expected!, departure.expected!];
  const minutes = minutesBetween(arrivesAt, leavesAt);
  const timeLeft = minutes - walkMin;
  const isAsPlanned = minutes >= minutesBetween(arrival.planned ?? arrivesAt, departure.planned ?? leavesAt);
  const change = { ...pair, arrival, departure, minutes, risk: null, isLost: false };
  if (onward.trip.isBoarded) return { ...change, state: 'made', level: 'unknown' };

  const risk = riskOf(arrival, departure, timeLeft, isAsPlanned) ?? (isEarlierChangeLost ? 'earlierChangeLost' : null);
  if (risk) {
    const isLost = now >= leavesAt && !departure.cancelled;
    const readAt = parseInstant(onward.reading?.fetchedAt ?? null) ?? -Infinity;
    const hasLeft = isLost && departure.basis === 'live' && readAt >= leavesAt;
    return { ...change, state: hasLeft ? 'missed' : 'atRisk', risk, level: 'veryLate', isLost };
  }
  if (timeLeft < COMFORTABLE_MIN && !isAsPlanned) return { ...change, state: 'tight', level: 'late' };
  const isLive = arrival.basis === 'live' && departure.basis === 'live';
  return { ...change, state: 'safe', level: isLive && timeLeft > 0 ? 'onTime' : 'unknown' };
}

/** Of several trips that lead to this one, such as a cancelled train and its replacement, the one that brings them. */
function changeTo(journey: Journey, saved: readonly Journey[], now: number, depth: number): Change | null {
  const changes = pairsBefore(journey, saved).map(pair => {
    const earlier = depth > 0 ? changeTo(pair.incoming, saved, now, depth - 1) : null;
    return judge(pair, now, earlier?.isLost);
  });
  const isRidden = ({ risk }: Change): boolean => risk !== 'arrivalCancelled' && risk !== 'earlierChangeLost';
  return changes.find(isRidden) ?? changes[0] ?? null;
}

/** How many changes back a lost one is looked for. It bounds the work where many trips fit one another. */
const CHANGES_BACK = 3;

export function changeBefore(journey: Journey, saved: readonly Journey[], now: number): Change | null {
  return changeTo(journey, saved, now, isTravelDay(journey, now) ? CHANGES_BACK : 0);
}

/** To the first onward train that the traveller can still hope for. */
export function changeAfter(journey: Journey, saved: readonly Journey[], now: number): Change | null {
  const changes = pairsAfter(journey, saved)
    .flatMap(({ onward }) => changeBefore(onward, saved, now) ?? [])
    .filter(({ incoming }) => incoming.trip.id === journey.trip.id);
  return (
    changes.find(({ state }) => state === 'made') ??
    changes.find(({ isLost, departure }) => !isLost && !departure.cancelled) ??
    changes.at(-1) ??
    null
  );
}
