import type { TripPlan } from '../model/journey.ts';
import type { Run, Stopover } from '../model/run.ts';
import { namesResemble, placeKey } from '../stations/names.ts';
import { berlinDate } from '../time/berlin.ts';
import { HOUR, MINUTE } from '../time/instant.ts';

/** Where the traveller gets on and off, as positions in a run's stopovers. */
export interface Leg {
  from: number;
  to: number;
}

export interface Ride extends Leg {
  run: Run;
}

/** Stands for the id of a run whose stops a trip holds without following it. The next look-up finds the real one. */
export const NO_RUN_ID = '';

/** The part of a plan that says where and when the traveller gets on. */
export type Boarding = Pick<TripPlan, 'boardingDate' | 'originEva' | 'originName' | 'plannedDeparture'>;

/** How closely a stop must keep the printed time for that to confirm a doubtful name. */
const CONFIRMING_GAP = 2 * MINUTE;

/** How far a new timetable may move a departure over midnight while it stays the same ride. */
const RETIMING_TOLERANCE = 2 * HOUR;

/** An extra stop has no planned time, so its live one identifies it. */
export function departureOf(stop: Stopover): string | null {
  return stop.plannedDep ?? stop.dep;
}

export function arrivalOf(stop: Stopover): string | null {
  return stop.plannedArr ?? stop.arr;
}

export function isSameRun(a: Run, b: Run): boolean {
  if (a.id !== NO_RUN_ID && b.id !== NO_RUN_ID) return a.id === b.id;
  return departureOf(a.stopovers[0]) === departureOf(b.stopovers[0]);
}

/** The calls at a station: by its number, else by its name, else by a similar name at the printed time. */
function callsAt(
  stopovers: readonly Stopover[],
  wanted: { eva: string | null; name: string; time: string | null },
  timeOf: (stop: Stopover) => string | null
): number[] {
  const where = (fits: (stop: Stopover) => boolean): number[] =>
    stopovers.map((_, index) => index).filter(index => fits(stopovers[index]));

  const byEva = where(stop => stop.eva === wanted.eva);
  if (byEva.length > 0) return byEva;
  const place = placeKey(wanted.name);
  const byName = where(stop => placeKey(stop.name) === place);
  if (byName.length > 0 || wanted.time === null) return byName;

  const isOnTime = (stop: Stopover): boolean =>
    timeOf(stop) !== null && timeGap(timeOf(stop), wanted.time) <= CONFIRMING_GAP;
  return where(stop => isOnTime(stop) && namesResemble(stop.name, wanted.name));
}

/** 0 where the wanted time is unknown, since then any time fits. */
function timeGap(time: string | null, wanted: string | null): number {
  if (time === null || wanted === null || time === wanted) return 0;
  return Math.abs(Date.parse(time) - Date.parse(wanted));
}

function closest<Item>(items: Item[], gapOf: (item: Item) => number): Item[] {
  const least = Math.min(...items.map(gapOf));
  return items.filter(item => gapOf(item) === least);
}

function boardsAsPlanned(stop: Stopover, plan: Boarding): boolean {
  const departure = departureOf(stop);
  if (departure === null) return false;
  if (plan.plannedDeparture !== null && timeGap(departure, plan.plannedDeparture) <= RETIMING_TOLERANCE) return true;
  return berlinDate(Date.parse(departure)) === plan.boardingDate;
}

function possibleOrigins(stopovers: readonly Stopover[], plan: Boarding): number[] {
  const origin = { eva: plan.originEva, name: plan.originName, time: plan.plannedDeparture };
  return callsAt(stopovers, origin, departureOf).filter(from => boardsAsPlanned(stopovers[from], plan));
}

function possibleLegs(stopovers: readonly Stopover[], plan: TripPlan): Leg[] {
  const destination = { eva: plan.destEva, name: plan.destName, time: plan.plannedArrival };
  const destinations = callsAt(stopovers, destination, arrivalOf);
  return possibleOrigins(stopovers, plan).flatMap(from => {
    const later = destinations.filter(to => to > from);
    const best = closest(later, to => timeGap(arrivalOf(stopovers[to]), plan.plannedArrival));
    return best.slice(0, 1).map(to => ({ from, to }));
  });
}

/** The traveller's leg in a run. Planned times decide between two calls at one station. */
export function findLeg(stopovers: readonly Stopover[], plan: TripPlan): Leg | null {
  const legs = possibleLegs(stopovers, plan);
  return closest(legs, ({ from }) => timeGap(departureOf(stopovers[from]), plan.plannedDeparture))[0] ?? null;
}

/** The rides that fit a plan equally well. One is a match; with several, the traveller has to choose. */
export function matchRuns(runs: readonly Run[], plan: TripPlan & { remoteTripId?: string | null }): Ride[] {
  const legs = runs.flatMap(run => possibleLegs(run.stopovers, plan).map(leg => ({ run, ...leg })));
  const byDeparture = closest(legs, ({ run, from }) =>
    timeGap(departureOf(run.stopovers[from]), plan.plannedDeparture)
  );
  const best = closest(byDeparture, ({ run, to }) => timeGap(arrivalOf(run.stopovers[to]), plan.plannedArrival));
  // Portions that run coupled over the whole leg are one ride to the traveller. A saved trip stays on its own.
  best.sort((a, b) => Number(b.run.id === plan.remoteTripId) - Number(a.run.id === plan.remoteTripId));
  const timesOf = ({ run, from, to }: Ride): string =>
    `${departureOf(run.stopovers[from])} ${arrivalOf(run.stopovers[to])}`;
  return best.filter((leg, index) => best.findIndex(other => timesOf(other) === timesOf(leg)) === index);
}

/** Where the traveller gets on, for a plan whose destination is not known. Null if that is not certain. */
export function matchOrigin(runs: readonly Run[], plan: Boarding): { run: Run; from: number } | null {
  const calls = runs.flatMap(run => possibleOrigins(run.stopovers, plan).map(from => ({ run, from })));
  const timeOf = ({ run, from }: (typeof calls)[number]): string | null => departureOf(run.stopovers[from]);
  const best = closest(calls, call => timeGap(timeOf(call), plan.plannedDeparture));
  return new Set(best.map(timeOf)).size === 1 ? best[0] : null;
}

/** Whether a ride leaves at the plan's time. An unknown time fits any. */
export function leavesAsPlanned({ run, from }: Ride, plan: Boarding): boolean {
  return timeGap(departureOf(run.stopovers[from]), plan.plannedDeparture) === 0;
}

/** The plan of a ride, in the run's own stations and times. */
export function planOf({ run, from, to }: Ride): TripPlan {
  const origin = run.stopovers[from];
  const destination = run.stopovers[to];
  const departure = departureOf(origin);
  return {
    trainType: run.trainType,
    trainNumber: run.trainNumber,
    boardingDate: departure === null ? run.serviceDate : berlinDate(Date.parse(departure)),
    originEva: origin.eva,
    originName: origin.name,
    destEva: destination.eva,
    destName: destination.name,
    plannedDeparture: departure,
    plannedArrival: arrivalOf(destination),
  };
}
