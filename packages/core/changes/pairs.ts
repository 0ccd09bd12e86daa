import { distanceMetres } from '../geo/distance.ts';
import { findLeg } from '../journey/leg.ts';
import type { Journey } from '../model/journey.ts';
import { trainKey } from '../model/train.ts';
import { stationByEva, stationByName, type Station } from '../stations/catalog.ts';
import { placeKey } from '../stations/names.ts';
import { remember } from '../status/remember.ts';
import { HOUR, parseInstant } from '../time/instant.ts';

const LONGEST_WAIT = 3 * HOUR;
const LONGEST_WALK_METRES = 1500;
/** As the crow flies, with luggage. */
const WALK_METRES_A_MINUTE = 80;

/** Two trips of which the second, by plan, carries on where the first ends. */
export interface Pair {
  incoming: Journey;
  onward: Journey;
  walkMin: number;
}

interface End {
  eva: string | null;
  key: string;
  station: Station | null;
}

const endsOf = remember(({ trip, stopovers }: Journey): { origin: End; destination: End } => {
  const leg = findLeg(stopovers, trip);
  const end = (eva: string | null, name: string, index: number | undefined): End => ({
    eva,
    key: placeKey(name),
    station:
      index === undefined ? ((eva === null ? null : stationByEva(eva)) ?? stationByName(name)) : stopovers[index],
  });
  return {
    origin: end(trip.originEva, trip.originName, leg?.from),
    destination: end(trip.destEva, trip.destName, leg?.to),
  };
});

/** Minutes on foot: 0 within one station, and null where it is too far or unknown. */
function walkBetween(a: End, b: End): number | null {
  if (a.key === b.key || (a.eva !== null && a.eva === b.eva)) return 0;
  if (!a.station || !b.station) return null;
  const metres = distanceMetres(a.station.lat, a.station.lon, b.station.lat, b.station.lon);
  return metres <= LONGEST_WALK_METRES ? Math.ceil(metres / WALK_METRES_A_MINUTE) : null;
}

export function startAtOnePlace(a: Journey, b: Journey): boolean {
  return walkBetween(endsOf(a).origin, endsOf(b).origin) !== null;
}

/** NaN is unknown. */
interface PlannedTimes {
  departure: number;
  arrival: number;
}

const plannedTimesOf = remember(({ plannedDeparture, plannedArrival }: Journey['trip']): PlannedTimes => ({
  departure: parseInstant(plannedDeparture) ?? NaN,
  arrival: parseInstant(plannedArrival) ?? NaN,
}));

/** Each state of a trip searches the saved ones several times, so their times are gathered once. */
const scheduleOf = remember((saved: readonly Journey[]) => saved.map(({ trip }) => plannedTimesOf(trip)));

/** Trips that overlap count too: a later train, taken in place of a lost one, may come too late for the next leg. */
function areClose(incoming: PlannedTimes, onward: PlannedTimes): boolean {
  const wait = onward.departure - incoming.arrival;
  return Math.abs(wait) <= LONGEST_WAIT && (wait >= 0 || incoming.departure < onward.arrival);
}

function pairOf(incoming: Journey, onward: Journey): Pair | null {
  // With two tickets for one train the traveller stays seated. Invented trains never meet real ones.
  if (trainKey(incoming.trip) === trainKey(onward.trip) || incoming.demo !== onward.demo) return null;

  const [first, second] = [endsOf(incoming), endsOf(onward)];
  const walkMin = walkBetween(first.destination, second.origin);
  const isReturn = walkBetween(first.origin, second.destination) !== null;
  return walkMin === null || isReturn ? null : { incoming, onward, walkMin };
}

/** The trips that could follow this one, the earliest first. */
export function pairsAfter(journey: Journey, saved: readonly Journey[]): Pair[] {
  const times = plannedTimesOf(journey.trip);
  const schedule = scheduleOf(saved);
  return saved
    .filter((_, index) => areClose(times, schedule[index]))
    .sort((a, b) => plannedTimesOf(a.trip).departure - plannedTimesOf(b.trip).departure)
    .flatMap(other => pairOf(journey, other) ?? []);
}

/** The trips that could lead to this one, the latest first. */
export function pairsBefore(journey: Journey, saved: readonly Journey[]): Pair[] {
  const times = plannedTimesOf(journey.trip);
  const schedule = scheduleOf(saved);
  return saved
    .filter((_, index) => areClose(schedule[index], times))
    .sort((a, b) => plannedTimesOf(b.trip).arrival - plannedTimesOf(a.trip).arrival)
    .flatMap(other => pairOf(other, journey) ?? []);
}
