import type { Journey } from '../model/journey.ts';
import type { Call } from '../status/call.ts';
import { minutesBetween, type DelayLevel } from '../status/delay.ts';
import { readingExpiry } from '../status/freshness.ts';
import { outlookOf, plannedOutlookOf, type Outlook } from '../status/outlook.ts';
import { isTravelDay } from '../status/travel-day.ts';
import { parseInstant } from '../time/instant.ts';
import { takenOf } from './alternatives.ts';
import { pairsAfter, pairsBefore, startAtOnePlace, type Pair } from './pairs.ts';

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
  /** This change or an earlier one is at risk, so the onward train may not be reached. */
  isEndangered: boolean;
  /** Green only with fresh live times for both trains, and never while it is endangered. */
  level: DelayLevel;
  /** The onward train's time has come, and the traveller was not there by what is known. They are asked. */
  isLost: boolean;
}

function riskOf(arrival: Call, departure: Call, timeLeft: number, isAsPlanned: boolean): ChangeRisk | null {
  if (departure.cancelled) return 'departureCancelled';
  if (arrival.cancelled) return 'arrivalCancelled';
  return timeLeft <= 0 && !isAsPlanned ? 'noTime' : null;
}

/** Whether the source gave this time lately, or from about then. */
function isBacked(call: Call, { reading }: Journey, now: number): boolean {
  return call.basis === 'live' && (call.isConfirmed || now < readingExpiry(reading?.fetchedAt));
}

/** `earlier` is the change that leads to the incoming train. */
function judge(pair: Pair, now: number, earlier: Change | undefined): Change {
  const { incoming, onward, walkMin } = pair;
  const isToday = isTravelDay(incoming, now) || isTravelDay(onward, now);
  const outlook = (journey: Journey): Outlook => (isToday ? outlookOf(journey) : plannedOutlookOf(journey));
  const { arrival } = outlook(incoming);
  const { departure } = outlook(onward);

  // Both trips have planned times, or they would be no pair.
  const [arrivesAt, leavesAt] = [arrival.expected!, departure.expected!];
  const minutes = minutesBetween(arrivesAt, leavesAt);
  const timeLeft = minutes - walkMin;
  const plannedMinutes = minutesBetween(arrival.planned ?? arrivesAt, departure.planned ?? leavesAt);
  const isAsPlanned = plannedMinutes >= 0 && minutes >= plannedMinutes;
  const isEndangered = earlier?.isEndangered ?? false;
  const change = { ...pair, arrival, departure, minutes, risk: null, isEndangered, isLost: false };
  if (onward.trip.isBoarded) return { ...change, state: 'made', level: 'unknown', isEndangered: false };

  const risk = riskOf(arrival, departure, timeLeft, isAsPlanned) ?? (earlier?.isLost ? 'earlierChangeLost' : null);
  if (risk) {
    const isLost = now >= leavesAt && !departure.cancelled;
    const readAt = parseInstant(onward.reading?.fetchedAt ?? null) ?? -Infinity;
    const hasLeft = isLost && departure.basis === 'live' && readAt >= leavesAt;
    return { ...change, state: hasLeft ? 'missed' : 'atRisk', risk, level: 'veryLate', isEndangered: true, isLost };
  }
  if (timeLeft < COMFORTABLE_MIN && !isAsPlanned) return { ...change, state: 'tight', level: 'late' };
  const isLive = isBacked(arrival, incoming, now) && isBacked(departure, onward, now);
  return { ...change, state: 'safe', level: isLive && timeLeft > 0 && !isEndangered ? 'onTime' : 'unknown' };
}

/** Those that pass the test, or all if none does. */
function preferring(changes: Change[], isPreferred: (change: Change) => boolean): Change[] {
  const preferred = changes.filter(isPreferred);
  return preferred.length > 0 ? preferred : changes;
}

const isRidden = ({ risk }: Change): boolean => risk !== 'arrivalCancelled' && risk !== 'earlierChangeLost';
const fitsPlan = ({ arrival, departure }: Change): boolean => (arrival.planned ?? 0) <= (departure.planned ?? Infinity);

/** How many changes back a lost one is looked for. It bounds the work where many trips fit one another. */
const CHANGES_BACK = 3;

/**
 * The changes from the trips that may bring the traveller to this one: a replacement, say, and not the cancelled train.
 * Where several start at one place, the one that is taken comes first.
 */
function changesTo(
  journey: Journey,
  saved: readonly Journey[],
  now: number,
  depth = isTravelDay(journey, now) ? CHANGES_BACK : 0
): Change[] {
  const changes = pairsBefore(journey, saved).map(pair => {
    const earlier = depth > 0 ? changesTo(pair.incoming, saved, now, depth - 1) : [];
    return judge(pair, now, earlier.at(0));
  });
  if (changes.length < 2) return changes;

  const likely = preferring(preferring(changes, isRidden), fitsPlan);
  return likely
    .filter(({ incoming }) => startAtOnePlace(incoming, likely[0].incoming))
    .sort((a, b) => (takenOf(a.incoming, b.incoming) === a.incoming ? -1 : 1));
}

export function changeBefore(journey: Journey, saved: readonly Journey[], now: number): Change | null {
  return changesTo(journey, saved, now).at(0) ?? null;
}

/** To the first onward train that the traveller can still hope for. */
export function changeAfter(journey: Journey, saved: readonly Journey[], now: number): Change | null {
  const changes = pairsAfter(journey, saved)
    .flatMap(({ onward }) => changesTo(onward, saved, now))
    .filter(({ incoming }) => incoming.trip.id === journey.trip.id);
  const made = changes.find(({ state }) => state === 'made');
  const open = changes.filter(({ isLost, departure }) => !isLost && !departure.cancelled);
  if (made || open.length === 0) return made ?? changes.at(-1) ?? null;

  // A late train is overtaken by one that leaves sooner and can be reached.
  return preferring(open, fitsPlan).reduce((first, other) =>
    !other.risk && other.minutes < first.minutes ? other : first
  );
}
