import type { Journey } from '../model/journey.ts';
import type { Run } from '../model/run.ts';
import { placeKey } from '../stations/names.ts';
import { berlinDate, berlinTime, isSameWallTime } from '../time/berlin.ts';
import { parseInstant } from '../time/instant.ts';
import { parseTypedDate, toTypedDate } from '../time/parse.ts';
import {
  checkTrain,
  draftOf,
  lookupKey,
  NO_STATION,
  timesOf,
  trainOf,
  type DraftErrors,
  type StationText,
  type TrainOnDate,
  type TripDraft,
} from './draft.ts';
import { departureOf, isSameRun, planOf } from './leg.ts';
import { savedRide } from './saved-rides.ts';
import { firstListedRun, matchPicks, pickedRide, type LegEnd, type StopPicks } from './stop-picks.ts';

/** One trip while it is entered, edited or reviewed. The screens keep it, and change it only by the functions here. */
export interface TripForm {
  draft: TripDraft;
  errors: DraftErrors;
  /** The train and date whose runs are listed. A tapped stop may move the draft's date, but not the list. */
  lookedUp: TrainOnDate | null;
  /** What the traveller tapped. Until then, the draft's stations are matched with the runs. */
  picks: StopPicks | null;
  /** Null if the draft's time was typed or imported. Any other time holds only for the train and origin it came with. */
  carriedTime: { boarding: string; isTimetable: boolean } | null;
  /** The stations are saved as they are written, even if a run is known. */
  keepsStations: boolean;
  /** Whose time is saved where the timetable has another. Null until the traveller has said. */
  timeChoice: 'own' | 'timetable' | null;
  /** False for an imported leg that the traveller leaves out. */
  isIncluded: boolean;
}

function boardingKey(draft: TripDraft): string {
  return JSON.stringify([trainOf(draft), placeKey(draft.origin.name)]);
}

function carriedFrom(draft: TripDraft, isTimetable: boolean): TripForm['carriedTime'] {
  return { boarding: boardingKey(draft), isTimetable };
}

/** A draft with a valid train and date is looked up at once. */
export function newForm(draft: TripDraft): TripForm {
  const lookedUp = checkTrain(draft).value ?? null;
  return {
    draft,
    errors: {},
    lookedUp,
    picks: null,
    carriedTime: null,
    keepsStations: false,
    timeChoice: null,
    isIncluded: true,
  };
}

/** The form for a saved trip. It starts from the stops on the phone, so it needs no server. */
export function editForm(journey: Journey): TripForm {
  const draft = draftOf(journey.trip);
  const ride = savedRide(journey);
  // Stops without a run's id serve only where the look-up gives none.
  const picks = journey.trip.remoteTripId === null ? null : ride;
  const timetable = ride && draftOf(planOf(ride));
  const isTimetable = timetable?.time === draft.time && timetable.printed?.duration === draft.printed?.duration;
  const timeChoice = journey.trip.keepsOwnTimes ? 'own' : null;
  return { ...newForm(draft), picks, carriedTime: carriedFrom(draft, isTimetable), timeChoice };
}

export function withLookup(form: TripForm): TripForm {
  return { ...form, lookedUp: form.lookedUp ?? checkTrain(form.draft).value ?? null };
}

/** The form after typing. Another train or date ends the look-up, and another station the picks. */
export function withFields(form: TripForm, fields: Partial<TripDraft>): TripForm {
  const draft = { ...form.draft, ...fields };
  const errors = Object.fromEntries(Object.entries(form.errors).filter(([field]) => !(field in fields)));
  const next: TripForm = { ...form, draft, errors, timeChoice: null };
  if ('time' in fields) next.carriedTime = null;
  if ('origin' in fields || 'destination' in fields) next.picks = null;

  const [before, after] = [checkTrain(form.draft).value, checkTrain(draft).value];
  if (before && after && lookupKey(before) === lookupKey(after)) {
    // Only picks hold the list on the date from which they moved the trip.
    return next.picks || next.keepsStations || !movedDate(next) ? next : { ...next, lookedUp: after };
  }
  return { ...next, lookedUp: null, picks: null, keepsStations: false };
}

/** The form without its list of stops. A time that came from the list stays while train and origin do. */
export function withWrittenStations(form: TripForm): TripForm {
  const carriedTime = form.carriedTime && { ...form.carriedTime, isTimetable: false };
  return { ...form, keepsStations: true, carriedTime };
}

/** The draft, without a time that was carried over from another train or origin. */
export function currentDraft({ draft, carriedTime }: TripForm): TripDraft {
  return carriedTime && carriedTime.boarding !== boardingKey(draft) ? { ...draft, time: '' } : draft;
}

/** The draft, with a time only if the traveller gave it. */
export function ownDraft(form: TripForm): TripDraft {
  return form.carriedTime?.isTimetable ? { ...form.draft, time: '' } : currentDraft(form);
}

/** The runs to list. One whose stops were tapped stays as it was, whatever the server has answered since. */
export function listedRuns({ picks, keepsStations }: TripForm, found: readonly Run[]): readonly Run[] {
  if (keepsStations) return [];
  if (!picks) return found;
  if (!found.some(run => isSameRun(run, picks.run))) return [picks.run, ...found];
  return found.map(run => (isSameRun(run, picks.run) ? picks.run : run));
}

/** The stops that were tapped, or else those that the draft names. */
export function picksOf(form: TripForm, found: readonly Run[]): StopPicks | null {
  if (form.keepsStations) return null;
  return form.picks ?? matchPicks(found, currentDraft(form));
}

/** The picks to show. Before there are any, the run that is under way at the traveller's own time is listed. */
export function shownPicks(form: TripForm, found: readonly Run[], now: number): StopPicks | null {
  const runs = listedRuns(form, found);
  if (runs.length === 0 || !form.lookedUp) return null;
  const picks = picksOf(form, found);
  if (picks) return picks;
  return { run: firstListedRun(runs, form.lookedUp.boardingDate, now, ownDeparture(form)), from: null, to: null };
}

function ownDeparture(form: TripForm): number | null {
  const date = parseTypedDate(form.draft.date);
  return date === null ? null : parseInstant(timesOf(ownDraft(form), date).plannedDeparture);
}

function pickedDeparture({ run, from }: StopPicks): number | null {
  return from === null ? null : parseInstant(departureOf(run.stopovers[from]));
}

/**
 * The form after a tap changed the picks. The stations follow the rows. So do date and time, unless the traveller gave
 * a time that the timetable has not confirmed for that date: then both stay, and saving asks about them.
 */
export function withPicks(form: TripForm, before: StopPicks, picks: StopPicks): TripForm {
  const stationAt = (end: LegEnd, written: StationText): StationText => {
    const index = picks[end];
    if (index === null) return before[end] === null ? written : NO_STATION;
    const { eva, name } = picks.run.stopovers[index];
    return { eva, name };
  };
  const departure = pickedDeparture(picks);
  const draft: TripDraft = {
    ...ownDraft(form),
    origin: stationAt('from', form.draft.origin),
    destination: stationAt('to', form.draft.destination),
  };
  const next: TripForm = { ...form, picks, errors: {}, timeChoice: null };

  const own = ownDeparture(form);
  if (own !== null && ![pickedDeparture(before), departure].some(time => time !== null && isSameWallTime(time, own))) {
    return { ...next, draft, carriedTime: form.carriedTime && carriedFrom(draft, false) };
  }
  const ride = pickedRide(picks);
  const date = departure === null ? form.lookedUp?.boardingDate : berlinDate(departure);
  const timed = ride
    ? draftOf(planOf(ride))
    : { ...draft, date: date ? toTypedDate(date) : draft.date, time: departure === null ? '' : berlinTime(departure) };
  return { ...next, draft: timed, carriedTime: carriedFrom(timed, true) };
}

/** The date to which a tapped stop has moved the trip. Null while it is the one that was looked up. */
export function movedDate({ draft, lookedUp }: TripForm): string | null {
  const date = checkTrain(draft).value?.boardingDate;
  return date && lookedUp && date !== lookedUp.boardingDate ? date : null;
}
