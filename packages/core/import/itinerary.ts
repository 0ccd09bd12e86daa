import type { TripDraft } from '../journey/draft.ts';
import type { TripPlan } from '../model/journey.ts';
import { berlinInstant } from '../time/berlin.ts';
import { toIso } from '../time/instant.ts';
import { toTypedDate } from '../time/parse.ts';
import { failure, type ImportFailure } from './failure.ts';
import { MAX_NAME_LENGTH, MAX_TRAINS } from './limits.ts';
import { isLongDistance, isWalk, printedTrain } from './product.ts';

/** One end of a leg as it is printed. What could not be read is empty or null. */
export interface PrintedStop {
  station: string;
  date: string | null;
  time: string | null;
}

export interface PrintedLeg {
  product: string;
  from: PrintedStop;
  to: PrintedStop;
}

export const NO_STOP: PrintedStop = { station: '', date: null, time: null };

export interface OtherLeg {
  product: string;
  origin: string;
  destination: string;
}

/** All that survives of a ticket or a pasted text. */
export interface Itinerary {
  plans: TripPlan[];
  /** Regional trains, trams and buses. */
  leftOut: OtherLeg[];
}

export type ImportResult = Itinerary | ImportFailure;

export function isFailure(result: object): result is ImportFailure {
  return 'cause' in result;
}

/** Sorts legs into trips and the rest. A long-distance leg with a part missing fails the whole, so none is lost unseen. */
export function itineraryOf(printed: readonly PrintedLeg[]): ImportResult {
  const plans: TripPlan[] = [];
  const leftOut: OtherLeg[] = [];
  for (const leg of withoutRepeats(printed)) {
    const { product, from, to } = leg;
    if (isLongDistance(product)) {
      const plan = printedPlan(leg);
      if (!plan) return failure(from.date ? 'incomplete' : 'no-date', foundIn(leg));
      if (plans.push(plan) > MAX_TRAINS) return failure('too-many-trains');
    } else if (!isWalk(product)) {
      leftOut.push({ product, origin: from.station, destination: to.station });
    }
  }
  if (plans.length > 0) return { plans, leftOut };
  const unnamed = printed.find(leg => leg.product === '');
  return unnamed ? failure('incomplete', foundIn(unnamed)) : failure('regional-only');
}

/** A booking for several travellers prints the same table for each. */
function withoutRepeats(legs: readonly PrintedLeg[]): PrintedLeg[] {
  return [...new Map(legs.map(leg => [JSON.stringify(leg), leg])).values()];
}

const isName = (station: string): boolean => station !== '' && station.length <= MAX_NAME_LENGTH;

function instantOf({ date, time }: PrintedStop): string | null {
  return date && time && toIso(berlinInstant(date, time));
}

function printedPlan({ product, from, to }: PrintedLeg): TripPlan | null {
  const train = printedTrain(product);
  if (!train || !from.date || !from.time || !isName(from.station) || !isName(to.station)) return null;
  return {
    ...train,
    boardingDate: from.date,
    originEva: null,
    originName: from.station,
    destEva: null,
    destName: to.station,
    plannedDeparture: instantOf(from),
    plannedArrival: instantOf(to),
  };
}

/** The form fields that a partly read leg fills. */
export function foundIn({ product, from, to }: PrintedLeg): Partial<TripDraft> {
  const train = printedTrain(product);
  const station = (name: string): TripDraft['origin'] => ({ eva: null, name: isName(name) ? name : '' });
  return {
    ...(train && { type: train.trainType, number: train.trainNumber }),
    // An unknown date stays empty, since today's would pass for the ticket's.
    date: from.date ? toTypedDate(from.date) : '',
    time: from.time ?? '',
    origin: station(from.station),
    destination: station(to.station),
  };
}
