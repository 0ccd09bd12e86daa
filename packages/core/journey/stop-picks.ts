import { translate } from '../text/translate.ts';
import type { Run } from '../model/run.ts';
import { departureOf, matchOrigin, matchRuns, type Ride } from './leg.ts';
import { berlinDate } from '../time/berlin.ts';
import { formatDate } from '../time/format.ts';
import { parseTypedDate } from '../time/parse.ts';
import { boardingOf, checkPlan, type TripDraft } from './draft.ts';

/** The stops chosen so far from a run's list. */
export interface StopPicks {
  run: Run;
  from: number | null;
  to: number | null;
}

export type PickResult = { picks: StopPicks; error?: undefined } | { picks?: undefined; error: string };

export const DESTINATION_ORDER_MESSAGE = 'The destination must come after the origin';

/** The stops that a draft already names. Failing that its origin, or none, on the run that starts on the draft's date. */
export function picksFor(runs: readonly Run[], draft: TripDraft): StopPicks {
  const plan = checkPlan(draft).value;
  const rides = plan ? matchRuns(runs, plan) : [];
  if (rides.length === 1) return rides[0];
  const date = parseTypedDate(draft.date);
  const origin = date && draft.origin.name.trim() ? matchOrigin(runs, boardingOf(draft, date)) : null;
  if (origin) return { ...origin, to: null };
  return { run: runs.find(run => run.serviceDate === date) ?? runs[0], from: null, to: null };
}

function departureDate(run: Run, index: number): string | null {
  const departure = departureOf(run.stopovers[index]);
  return departure && berlinDate(Date.parse(departure));
}

/** Someone who boards a night train after midnight is on yesterday's run, so picking an origin can change the run. */
export function pickOrigin(picks: StopPicks, index: number, runs: readonly Run[], boardingDate: string): PickResult {
  const { eva, name } = picks.run.stopovers[index];
  const date = departureDate(picks.run, index);
  if (date === null) return { error: `The train ends at ${name}. Choose an earlier stop` };
  if (date === boardingDate) {
    return { picks: { ...picks, from: index, to: picks.to !== null && picks.to > index ? picks.to : null } };
  }

  for (const run of runs.filter(other => other !== picks.run)) {
    const from = run.stopovers.findIndex((stop, i) => stop.eva === eva && departureDate(run, i) === boardingDate);
    if (from >= 0) return { picks: { run, from, to: null } };
  }
  return {
    error: `This train leaves ${name} on ${formatDate(translate.en, date, boardingDate)}. Change the date to board there`,
  };
}

export function pickDestination(picks: StopPicks, index: number): PickResult {
  return index > (picks.from ?? 0) ? { picks: { ...picks, to: index } } : { error: DESTINATION_ORDER_MESSAGE };
}

export function pickedRide({ run, from, to }: StopPicks): Ride | null {
  return from === null || to === null ? null : { run, from, to };
}
