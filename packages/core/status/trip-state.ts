import { changeAfter, changeBefore, type Change } from '../changes/change.ts';
import { arrivalOf, departureOf, type Leg } from '../journey/leg.ts';
import type { Journey, ReadingFacts } from '../model/journey.ts';
import { parseInstant } from '../time/instant.ts';
import type { Call } from './call.ts';
import { disruptionsOf, type Disruption } from './disruption.ts';
import { readingExpiry } from './freshness.ts';
import { inGrey, outlookOf, plannedOutlookOf, type Outlook } from './outlook.ts';
import type { ExpectedStop, TimedStop } from './timeline.ts';
import { AFTER_ARRIVAL, endOf, travelDay, type Period } from './travel-day.ts';

export type TripStatus =
  | 'scheduled'
  | 'live'
  /** There was live data, but it is older than ten minutes. */
  | 'lastKnown'
  | 'arrived'
  /** Its time is up, but no reading shows the arrival. */
  | 'due'
  | 'cancelled'
  /** The change to this train is lost, or seems to be. */
  | 'notBoarded'
  | 'unavailable';

/** A train that cannot be boarded is never under way. */
export type Phase = 'upcoming' | 'underWay' | 'over';

export interface NextStop {
  index: number;
  /** The arrival or, while the train stands there, the departure. */
  call: Call;
  isStanding: boolean;
}

/** A trip at one instant, in facts. Every screen, the dot, the widget and the alerts read this and decide nothing. */
export interface TripState {
  journey: Journey;
  now: number;
  status: TripStatus;
  phase: Phase;
  /** False for a train that cannot be, or was not, boarded. */
  isRideable: boolean;
  /** On the travel day and just after the arrival. At other times all below is as planned. */
  showsLiveData: boolean;
  /** Null while live data is not shown, or was never fetched. */
  reading: ReadingFacts | null;
  /** Whether the arrival rests on live data, and if that is under ten minutes old. */
  liveData: 'fresh' | 'old' | 'none';
  stops: ExpectedStop[];
  timeline: TimedStop[];
  leg: Leg | null;
  departure: Call;
  arrival: Call;
  /** The call whose delay matters now: the departure until the train has left, then the arrival. */
  leadingCall: Call;
  disruptions: Disruption[];
  /** Position of the last stop that the train has got to; −1 before its first. */
  reached: number;
  /** The train's own next stop, from its start until the traveller gets off. */
  nextStop: NextStop | null;
  /** The share of the time on board that has passed. */
  progress: number | null;
  /** When the dot may be shown, and until when in the colour of its delay. Null if never. */
  dot: (Period & { colouredUntil: number }) | null;
  /** The last that was heard of a past trip. */
  outcome: { arrival: Call; disruptions: Disruption[] } | null;
  /** The timetable's times, where they are not the traveller's and the traveller has yet to choose. */
  timetableTimes: { departure: number | null; arrival: number | null } | null;
  changeBefore: Change | null;
  changeAfter: Change | null;
}

/** The other `saved` trips matter only for changes between trains. */
export function tripState(journey: Journey, now: number, saved: readonly Journey[] = []): TripState {
  const day = travelDay(journey);
  const known = outlookOf(journey);
  const isPast = now >= Math.max(day.end, (known.endsAt ?? -Infinity) + AFTER_ARRIVAL);
  const showsLiveData = now >= day.start && !isPast;

  const before = changeBefore(journey, saved, now);
  const isLeftBehind = before !== null && (isPast ? wasMissed(journey, saved) : showsLiveData && before.isLost);
  let outlook = showsLiveData ? known : plannedOutlookOf(journey);
  const hasEndedUnseen = showsLiveData && now >= endOf(journey) && !outlook.arrival.isConfirmed;
  if (before?.isEndangered || hasEndedUnseen) outlook = inGrey(outlook);
  const { stops, timeline, leg, departure, arrival } = outlook;

  const isRideable = !departure.cancelled && !isLeftBehind;
  const phase = phaseAt(now, isRideable ? departure.expected : null, endOf(journey));
  const reading = showsLiveData ? journey.reading : null;
  const liveData = liveDataOf(outlook, reading, now);
  const reached = timeline.filter(stop => stop.arr <= now).at(-1)?.index ?? -1;
  const isFollowed = isRideable && outlook.exit !== null && showsLiveData;

  return {
    journey,
    now,
    status: statusOf(journey, isPast ? known : outlook, { phase, liveData, isLeftBehind }),
    phase,
    isRideable,
    showsLiveData,
    reading,
    liveData,
    stops,
    timeline,
    leg,
    departure,
    arrival,
    leadingCall: phase === 'upcoming' ? departure : arrival,
    disruptions: disruptionsAt(outlook, reached),
    reached,
    nextStop: isFollowed && phase !== 'over' ? nextStopAt(outlook, now) : null,
    progress: phase === 'underWay' ? progressAt(outlook, now) : null,
    dot: isFollowed && reading ? dotPeriod(day, reading) : null,
    outcome: isPast && !isLeftBehind ? outcomeOf(known) : null,
    timetableTimes: isPast ? null : timetableTimesOf(journey, known.leg),
    changeBefore: before,
    changeAfter: changeAfter(journey, saved, now),
  };
}

/** How a missed train went on is not how the traveller's trip went. */
function wasMissed(journey: Journey, saved: readonly Journey[]): boolean {
  return changeBefore(journey, saved, endOf(journey) - 1)?.state === 'missed';
}

function phaseAt(now: number, departure: number | null, end: number): Phase {
  if (now >= end) return 'over';
  return departure !== null && now >= departure ? 'underWay' : 'upcoming';
}

function liveDataOf({ arrival }: Outlook, reading: ReadingFacts | null, now: number): TripState['liveData'] {
  if (arrival.basis === 'planned' && !arrival.cancelled) return 'none';
  return now < readingExpiry(reading?.fetchedAt) ? 'fresh' : 'old';
}

/** Derived afresh from the latest reading, so that a withdrawn cancellation or a later arrival is undone. */
function statusOf(
  { match }: Journey,
  { arrival }: Outlook,
  { phase, liveData, isLeftBehind }: Pick<TripState, 'phase' | 'liveData'> & { isLeftBehind: boolean }
): TripStatus {
  if (arrival.cancelled) return 'cancelled';
  if (isLeftBehind) return 'notBoarded';
  if (match === 'missing' || match === 'outsideTimetable' || match === 'ambiguous') return 'unavailable';
  if (phase === 'over') return arrival.isConfirmed ? 'arrived' : 'due';
  if (liveData === 'none') return 'scheduled';
  return liveData === 'fresh' ? 'live' : 'lastKnown';
}

function disruptionsAt({ stops, leg }: Outlook, reached: number): Disruption[] {
  if (!leg) return [];
  return disruptionsOf(
    stops.map(stop => stop.stopover),
    leg,
    reached
  );
}

function nextStopAt({ stops, timeline, exit }: Outlook, now: number): NextStop | null {
  const next = timeline.find(({ index, dep }) => dep > now && index <= (exit?.index ?? -1));
  if (!next) return null;
  const isStanding = now >= next.arr || next === timeline[0];
  const { arrival, departure } = stops[next.index];
  return { index: next.index, call: isStanding ? departure : arrival, isStanding };
}

function progressAt({ departure, arrival }: Outlook, now: number): number | null {
  if (arrival.cancelled || departure.expected === null || arrival.expected === null) return null;
  return (now - departure.expected) / (arrival.expected - departure.expected);
}

/** A fresh source that has gone silent on this train leaves its dot moving by the last known times, in grey. */
function dotPeriod(day: Period, { sourceAt, fetchedAt }: ReadingFacts): TripState['dot'] {
  return { start: day.start, end: Math.min(day.end, readingExpiry(sourceAt)), colouredUntil: readingExpiry(fetchedAt) };
}

function outcomeOf(known: Outlook): TripState['outcome'] {
  const { arrival } = known;
  if (arrival.cancelled) return { arrival, disruptions: disruptionsAt(known, Infinity) };
  return arrival.basis === 'planned' ? null : { arrival, disruptions: [] };
}

function timetableTimesOf({ trip, stopovers }: Journey, leg: Leg | null): TripState['timetableTimes'] {
  if (!leg || trip.keepsOwnTimes) return null;
  const [origin, destination] = [stopovers[leg.from], stopovers[leg.to]];
  // An extra stop has no planned time to differ from.
  const differs = (own: string | null, planned: string | null): boolean =>
    own !== null && planned !== null && Date.parse(own) !== Date.parse(planned);
  if (!differs(trip.plannedDeparture, origin.plannedDep) && !differs(trip.plannedArrival, destination.plannedArr)) {
    return null;
  }
  return { departure: parseInstant(departureOf(origin)), arrival: parseInstant(arrivalOf(destination)) };
}
