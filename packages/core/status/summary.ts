import type { Journey } from '../model/journey.ts';
import type { Stopover } from '../model/run.ts';
import { arrivalAt, departureAt, plannedCall, type Call } from './call.ts';
import { describeDisruption } from './disruption.ts';
import { findLeg, type Leg } from '../journey/leg.ts';
import { remember } from './remember.ts';
import { asPlanned, hasLiveData, isExtraStop, isRunCancelled } from './stopovers.ts';
import { expectedTimeline } from './timeline.ts';
import { isTravelDay, rideTimes, travelDay, type RideTimes } from './travel-day.ts';

export type TripStatus = 'scheduled' | 'live' | 'arrived' | 'cancelled' | 'unavailable';
export type Phase = 'upcoming' | 'underWay' | 'over';

export interface NextStop {
  call: Call;
  /** The train stands there now, and the call is its departure. */
  isStanding: boolean;
}

/** A journey at one instant: what the sheet, the board and the widget all show. */
export interface JourneySummary {
  status: TripStatus;
  phase: Phase;
  isTravelDay: boolean;
  /** The source says something of this train. Without that, times follow the timetable. */
  hasLiveData: boolean;
  /** The run to show: live on the travel day, as planned on other days. */
  stopovers: Stopover[];
  leg: Leg | null;
  departure: Call;
  arrival: Call;
  times: RideTimes;
  disruption: string | null;
  /** The share of the ride's time that has passed, while under way. */
  progress: number | null;
  nextStop: NextStop | null;
}

export function summarize(journey: Journey, now: number): JourneySummary {
  const { trip } = journey;
  const day = travelDay(journey);
  const isOnTravelDay = isTravelDay(journey, now);
  const shown = isOnTravelDay ? journey : withoutLiveData(journey);
  const { stopovers } = shown;
  const leg = findLeg(stopovers, trip);
  const times = rideTimes(shown);
  const phase = phaseAt(times, day.end, now);
  const status = statusOf(journey, phase, now >= day.start);
  const disruption = leg && describeDisruption(stopovers, leg);
  const isRiding = phase === 'underWay' && !isRunCancelled(stopovers);

  return {
    status,
    phase,
    isTravelDay: isOnTravelDay,
    hasLiveData: hasLiveData(stopovers),
    stopovers,
    leg,
    departure: leg ? departureAt(stopovers[leg.from]) : plannedCall(trip.originName, trip.plannedDeparture),
    arrival: leg ? arrivalAt(stopovers[leg.to]) : plannedCall(trip.destName, trip.plannedArrival),
    times,
    disruption,
    progress: isRiding ? progressAt(times, now) : null,
    nextStop: isRiding && leg ? nextStopAt(stopovers, leg, now) : null,
  };
}

const withoutLiveData = remember((journey: Journey): Journey => ({
  ...journey,
  stopovers: journey.stopovers.filter(stop => !isExtraStop(stop)).map(asPlanned),
}));

function phaseAt({ departure, arrival }: RideTimes, travelDayEnd: number, now: number): Phase {
  if (now >= (arrival ?? travelDayEnd)) return 'over';
  return departure !== null && now >= departure ? 'underWay' : 'upcoming';
}

/** Derived afresh from the latest reading, so that a withdrawn cancellation or a later arrival is undone. */
function statusOf({ trip, match, stopovers, fetchedAt }: Journey, phase: Phase, hasDayBegun: boolean): TripStatus {
  if (match === 'missing' || match === 'ambiguous') return 'unavailable';
  if (!hasDayBegun) return 'scheduled';
  const leg = findLeg(stopovers, trip);
  if (isRunCancelled(stopovers) || (leg && arrivalAt(stopovers[leg.to]).cancelled)) return 'cancelled';
  if (fetchedAt === null) return 'scheduled';
  return phase === 'over' ? 'arrived' : 'live';
}

function progressAt({ departure, arrival }: RideTimes, now: number): number | null {
  return departure === null || arrival === null ? null : (now - departure) / (arrival - departure);
}

function nextStopAt(stopovers: readonly Stopover[], leg: Leg, now: number): NextStop | null {
  const next = expectedTimeline(stopovers).find(({ index, dep }) => index > leg.from && index <= leg.to && dep > now);
  if (!next) return null;
  const stop = stopovers[next.index];
  const isStanding = now >= next.arr;
  return { call: isStanding ? departureAt(stop) : arrivalAt(stop), isStanding };
}
