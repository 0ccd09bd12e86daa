import type { Run } from '../model/run.ts';
import { isSameWallTime } from '../time/berlin.ts';
import { parseInstant } from '../time/instant.ts';
import { choiceOf, type TripChoice } from './create.ts';
import { checkPlan, checkTrain, timeErrors, timesOf, type DraftErrors } from './draft.ts';
import { planOf, type Ride } from './leg.ts';
import { pickedRide, restrictedStation, type LegEnd } from './stop-picks.ts';
import { currentDraft, listedRuns, ownDraft, picksOf, type TripForm } from './trip-form.ts';

/** At one end of the leg, the timetable's time is not the traveller's own. Both are instants. */
export interface TimeConflict {
  kind: 'timeConflict';
  ride: Ride;
  end: LegEnd;
  timetable: number;
  own: number;
}

export interface MissingStop {
  kind: 'needsStop';
  end: LegEnd;
  /** The station that the traveller named, where it is left open because nobody may get on or off there. */
  restrictedStation: string | null;
}

export type FormOutcome =
  { kind: 'invalid'; errors: DraftErrors } | MissingStop | TimeConflict | { kind: 'ready'; choice: TripChoice };

/** What Save comes to, given the runs that the look-up found. */
export function outcomeOf(form: TripForm, found: readonly Run[]): FormOutcome {
  if (listedRuns(form, found).length === 0) {
    const { value: plan, errors } = checkPlan(ownDraft(form));
    return plan ? { kind: 'ready', choice: { plan, ride: null } } : { kind: 'invalid', errors };
  }

  const draft = currentDraft(form);
  const { value: train, errors } = checkTrain(draft);
  if (!train || timeErrors(draft).time) return { kind: 'invalid', errors: { ...errors, ...timeErrors(draft) } };

  const picks = picksOf(form, found);
  const ride = picks && pickedRide(picks);
  if (!ride) {
    const end = picks && picks.from !== null ? 'to' : 'from';
    return { kind: 'needsStop', end, restrictedStation: restrictedStation(listedRuns(form, found), draft, end) };
  }

  const conflict = form.timeChoice === 'timetable' ? null : findConflict(form, ride, train.boardingDate);
  if (!conflict) return { kind: 'ready', choice: choiceOf(ride) };
  if (form.timeChoice === null) return conflict;
  const plan = { ...planOf(ride), ...train, ...timesOf(draft, train.boardingDate) };
  return { kind: 'ready', choice: { plan, ride: null, keepsOwnTimes: true } };
}

function findConflict(form: TripForm, ride: Ride, date: string): TimeConflict | null {
  const timetable = planOf(ride);
  // A time carried over from a timetable is not the traveller's, but the date always is.
  const own = timesOf(timetable.boardingDate === date ? ownDraft(form) : currentDraft(form), date);
  for (const end of ['from', 'to'] as const) {
    const field = end === 'from' ? 'plannedDeparture' : 'plannedArrival';
    const [ownTime, timetableTime] = [parseInstant(own[field]), parseInstant(timetable[field])];
    if (ownTime !== null && timetableTime !== null && !isSameWallTime(ownTime, timetableTime)) {
      return { kind: 'timeConflict', ride, end, timetable: timetableTime, own: ownTime };
    }
  }
  return null;
}
