import type { Run } from '../model/run.ts';
import { berlinDate, berlinInstant } from '../time/berlin.ts';
import { HOUR } from '../time/instant.ts';
import { boardingOf, checkPlan, checkTrain, type TripDraft } from './draft.ts';
import { arrivalOf, departureOf, matchOrigin, matchRuns, type Leg, type Ride } from './leg.ts';

/** The stops chosen so far from a run's list. */
export interface StopPicks {
  run: Run;
  from: number | null;
  to: number | null;
}

export type LegEnd = keyof Leg;

export type PickError = 'lastStop' | 'noDeparture' | 'destinationOrder';
export type PickResult = { picks: StopPicks; error?: undefined } | { picks?: undefined; error: PickError };

/** Until this long after midnight, someone who enters today's date most likely means the night that is under way. */
const SMALL_HOURS = 5 * HOUR;

/** The run whose stops are listed before any is picked. `departure` is the traveller's own, if they gave one. */
export function firstListedRun(runs: readonly Run[], date: string, now: number, departure: number | null = null): Run {
  const isInSmallHours = berlinDate(now) === date && now < berlinInstant(date) + SMALL_HOURS;
  const lastNights = runs.find(({ serviceDate, stopovers }) => {
    const end = arrivalOf(stopovers[stopovers.length - 1]);
    return serviceDate < date && end !== null && (departure ?? now) < Date.parse(end);
  });
  if (lastNights && (departure !== null || isInSmallHours)) return lastNights;
  return runs.find(run => run.serviceDate === date) ?? runs[0];
}

/** True where the train only sets down and the traveller wants to get on, or the reverse. */
export function isRestricted(run: Run, end: LegEnd, index: number): boolean {
  const stop = run.stopovers[index];
  return end === 'from' ? !stop.canBoard : !stop.canAlight;
}

/** The stops that a draft names, or failing that its origin. A restricted stop is left for the traveller to pick. */
export function matchPicks(runs: readonly Run[], draft: TripDraft): StopPicks | null {
  const picks = namedStops(runs, draft);
  if (!picks) return null;
  const unlessRestricted = (end: LegEnd): number | null => {
    const index = picks[end];
    return index !== null && isRestricted(picks.run, end, index) ? null : index;
  };
  return { run: picks.run, from: unlessRestricted('from'), to: unlessRestricted('to') };
}

/** The name of the stop that a draft names for that end, if the timetable lets nobody get on or off there. */
export function restrictedStation(runs: readonly Run[], draft: TripDraft, end: LegEnd): string | null {
  const picks = namedStops(runs, draft);
  const index = picks && picks[end];
  return picks && index !== null && isRestricted(picks.run, end, index) ? picks.run.stopovers[index].name : null;
}

function namedStops(runs: readonly Run[], draft: TripDraft): StopPicks | null {
  const train = checkTrain(draft).value;
  if (!train || !draft.origin.name.trim()) return null;
  const plan = checkPlan(draft).value;
  const rides = plan ? matchRuns(runs, plan) : [];
  if (rides.length === 1) return rides[0];
  const origin = matchOrigin(runs, boardingOf(draft, train.boardingDate));
  return origin && { ...origin, to: null };
}

/** The picks after a tap on a stop. They always stay on the run whose row was tapped. */
export function pickStop(picks: StopPicks, end: LegEnd, index: number): PickResult {
  if (end === 'to') {
    return index > (picks.from ?? 0) ? { picks: { ...picks, to: index } } : { error: 'destinationOrder' };
  }
  const { stopovers } = picks.run;
  if (index === stopovers.length - 1) return { error: 'lastStop' };
  if (departureOf(stopovers[index]) === null) return { error: 'noDeparture' };
  const keepsDestination = picks.to !== null && picks.to > index;
  return { picks: { ...picks, from: index, to: keepsDestination ? picks.to : null } };
}

export function pickedRide({ run, from, to }: StopPicks): Ride | null {
  return from === null || to === null ? null : { run, from, to };
}

/** Then a time alone would not say which day a stop is on. */
export function callsOnOtherDate({ stopovers }: Run, date: string): boolean {
  return stopovers
    .flatMap(stop => [arrivalOf(stop), departureOf(stop)])
    .some(time => time !== null && berlinDate(Date.parse(time)) !== date);
}
