import { choiceOf, type TripChoice } from '../journey/create.ts';
import { checkPlan, draftOf, errorsAfter, type DraftErrors, type TripDraft } from '../journey/draft.ts';
import { pickedRide, picksFor, type StopPicks } from '../journey/stop-picks.ts';
import type { TripPlan } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import { planOf, type Ride } from '../journey/leg.ts';
import { parseTypedTime } from '../time/parse.ts';

/** An imported leg while the traveller checks it. */
export interface ReviewLeg {
  draft: TripDraft;
  errors: DraftErrors;
  isIncluded: boolean;
  /** The traveller's answer where the printed names do not settle the stops. */
  answer: StopPicks | 'as-printed' | null;
}

export function reviewLeg(plan: TripPlan): ReviewLeg {
  return { draft: draftOf(plan), errors: {}, isIncluded: true, answer: null };
}

export function withFields(leg: ReviewLeg, fields: Partial<TripDraft>): ReviewLeg {
  return { ...leg, draft: { ...leg.draft, ...fields }, errors: errorsAfter(leg.errors, fields), answer: null };
}

export function withPicks(leg: ReviewLeg, picks: StopPicks): ReviewLeg {
  const ride = pickedRide(picks);
  return { ...leg, draft: ride ? draftOf(planOf(ride)) : leg.draft, errors: {}, answer: picks };
}

/** The leg's stops among its train's runs. Null where no run is known, or the printed names are to stay. */
export function picksOf({ draft, answer }: ReviewLeg, runs: readonly Run[]): StopPicks | null {
  if (runs.length === 0 || answer === 'as-printed') return null;
  return answer ?? picksFor(runs, draft);
}

export function rideOf(leg: ReviewLeg, runs: readonly Run[]): Ride | null {
  const picks = picksOf(leg, runs);
  return picks && pickedRide(picks);
}

/** What saving the leg would store. Null while a field is wrong, or the stops have to be asked for. */
export function choiceFor(leg: ReviewLeg, runs: readonly Run[]): TripChoice | null {
  const plan = checkPlan(leg.draft).value;
  if (!plan) return null;
  const picks = picksOf(leg, runs);
  if (!picks) return { plan, ride: null };
  const ride = pickedRide(picks);
  return ride && choiceOf(ride);
}

/** Says how the timetable's departure, which is the one saved, differs from the one shown. Null if it does not. */
export function describeRetiming(leg: ReviewLeg, runs: readonly Run[]): string | null {
  const ride = rideOf(leg, runs);
  const shown = parseTypedTime(leg.draft.time);
  if (!ride || shown === null) return null;
  const { type, number, origin, time } = draftOf(planOf(ride));
  return time === shown ? null : `${type} ${number} leaves ${origin.name} at ${time}, not at ${shown}.`;
}
