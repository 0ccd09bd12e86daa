import { findLeg, type Leg } from '../journey/leg.ts';
import type { Journey } from '../model/journey.ts';
import type { Stopover } from '../model/run.ts';
import { MINUTE, parseInstant } from '../time/instant.ts';
import { asCancelled, plannedCall, withoutGreen, type Call } from './call.ts';
import { lostStops, servedStretch } from './disruption.ts';
import { remember } from './remember.ts';
import { timetabledStops } from './stopovers.ts';
import { expectedStops, stillHoldAt, timelineOf, type ExpectedStop, type TimedStop } from './timeline.ts';

/** How a trip is expected to go: the part of its state that does not depend on the time. */
export interface Outlook {
  stops: ExpectedStop[];
  timeline: TimedStop[];
  /** Null while the run is unknown. */
  leg: Leg | null;
  departure: Call;
  arrival: Call;
  /** Where the traveller gets off: the destination or, if that is lost, the next stop served after it or the last. */
  exit: TimedStop | null;
  /** When the trip is over; null if that is unknown. For a train that cannot be boarded, its last expected arrival. */
  endsAt: number | null;
}

type RunOutlook = Pick<Outlook, 'stops' | 'timeline'> & { fetchedAt: string | null };

/** The server checks hundreds of legs of one reading, and most readings repeat the one before. */
const lastRunOutlooks = new WeakMap<Stopover[], RunOutlook>();

function runOutlookOf(stopovers: Stopover[], fetchedAt: string | null): RunOutlook {
  const last = lastRunOutlooks.get(stopovers);
  if (last?.fetchedAt === fetchedAt) return last;
  const readAt = parseInstant(fetchedAt) ?? -Infinity;
  const stops = last && stillHoldAt(last.stops, readAt) ? last.stops : expectedStops(stopovers, readAt);
  const outlook = { stops, timeline: stops === last?.stops ? last.timeline : timelineOf(stops), fetchedAt };
  lastRunOutlooks.set(stopovers, outlook);
  return outlook;
}

/** By the last that was heard of the run. */
export const outlookOf: (journey: Journey) => Outlook = remember(({ trip, stopovers, reading }) => {
  const { stops, timeline } = runOutlookOf(stopovers, reading?.fetchedAt ?? null);
  const leg = findLeg(stopovers, trip);

  // The traveller's own times stand until the trip is tied to the run.
  if (!leg || trip.remoteTripId === null) {
    const departure = plannedCall(trip.originName, trip.plannedDeparture);
    const arrival = plannedCall(trip.destName, trip.plannedArrival);
    return { stops, timeline, leg, departure, arrival, exit: null, endsAt: arrival.expected };
  }

  const { departure } = stops[leg.from];
  const { arrival } = stops[leg.to];
  const lost = lostStops(stopovers, leg);
  if (lost.includes(leg.from)) {
    const calls = { departure: asCancelled(departure), arrival: asCancelled(arrival) };
    const delay = Math.max(0, reading?.formerDelayMin ?? 0) * MINUTE;
    const endsAt = arrival.planned === null ? arrival.expected : arrival.planned + delay;
    return inGrey({ stops, timeline, leg, ...calls, exit: null, endsAt });
  }

  const last = servedStretch(stopovers, leg)?.last;
  const exit = timeline.find(({ index }) => index === last || (index >= leg.to && !lost.includes(index))) ?? null;
  const outlook = { stops, timeline, leg, departure, arrival, exit, endsAt: exit?.arr ?? arrival.expected };
  return lost.includes(leg.to) ? inGrey({ ...outlook, arrival: asCancelled(arrival) }) : outlook;
});

const plannedStopsOf = remember(timetabledStops);

/** By the timetable alone, as a trip is shown on other days than its travel day. */
export const plannedOutlookOf: (journey: Journey) => Outlook = remember(journey =>
  outlookOf({ ...journey, stopovers: plannedStopsOf(journey.stopovers) })
);

const stopsInGrey = remember((stops: ExpectedStop[]): ExpectedStop[] =>
  stops.map(({ stopover, arrival, departure }) => ({
    stopover,
    arrival: withoutGreen(arrival),
    departure: withoutGreen(departure),
  }))
);

/** The same with nothing green, for a train that is not known to get the traveller there. */
export function inGrey(outlook: Outlook): Outlook {
  const { departure, arrival, stops } = outlook;
  return { ...outlook, departure: withoutGreen(departure), arrival: withoutGreen(arrival), stops: stopsInGrey(stops) };
}
