import type { TripPlan } from '../model/journey.ts';
import { parseTrainNumber, parseTrainType, trainKey, type Train } from '../model/train.ts';
import { stationByName } from '../stations/catalog.ts';
import { placeKey } from '../stations/names.ts';
import type { Catalogue } from '../text/catalogue.ts';
import { berlinInstant, berlinTime } from '../time/berlin.ts';
import { toIso } from '../time/instant.ts';
import { parseTypedDate, parseTypedTime, toTypedDate } from '../time/parse.ts';
import type { Boarding } from './leg.ts';

/** A station as typed; it has an EVA number once it is picked from a list. */
export interface StationText {
  eva: string | null;
  name: string;
}

/** The trip form's fields, as the traveller typed them. */
export interface TripDraft {
  type: string;
  number: string;
  date: string;
  time: string;
  origin: StationText;
  destination: StationText;
  /** The arrival has no field. It is kept as a duration in milliseconds, with the `arrivalKey` for which it holds. */
  printed: { key: string; duration: number } | null;
}

export type DraftError = keyof Catalogue['form']['errors'];
export type DraftErrors = Partial<Record<keyof TripDraft, DraftError>>;
export type Checked<Value> = { value: Value; errors?: undefined } | { value?: undefined; errors: DraftErrors };

export interface TrainOnDate extends Train {
  boardingDate: string;
}

export const NO_STATION: StationText = { eva: null, name: '' };

export function emptyDraft(today: string): TripDraft {
  return {
    type: 'ICE',
    number: '',
    date: toTypedDate(today),
    time: '',
    origin: NO_STATION,
    destination: NO_STATION,
    printed: null,
  };
}

export function draftOf(plan: TripPlan): TripDraft {
  const { plannedDeparture: departure, plannedArrival: arrival } = plan;
  const fields = {
    type: plan.trainType,
    number: plan.trainNumber,
    date: toTypedDate(plan.boardingDate),
    time: departure === null ? '' : berlinTime(Date.parse(departure)),
    origin: { eva: plan.originEva, name: plan.originName },
    destination: { eva: plan.destEva, name: plan.destName },
  };
  const duration = departure && arrival ? Date.parse(arrival) - Date.parse(departure) : 0;
  return { ...fields, printed: duration > 0 ? { key: arrivalKey(fields), duration } : null };
}

/** An arrival follows a change of date, but becomes unknown with another train, departure or destination. */
function arrivalKey(draft: Omit<TripDraft, 'printed'>): string {
  return JSON.stringify([trainOf(draft), parseTypedTime(draft.time), placeKey(draft.destination.name)]);
}

function evaOf({ eva, name }: StationText): string | null {
  return eva ?? stationByName(name)?.eva ?? null;
}

/** A draft's times on a date. Null is unknown. */
export function timesOf(draft: TripDraft, date: string): Pick<TripPlan, 'plannedDeparture' | 'plannedArrival'> {
  const time = parseTypedTime(draft.time);
  if (time === null) return { plannedDeparture: null, plannedArrival: null };
  const departure = berlinInstant(date, time);
  const arrival = draft.printed?.key === arrivalKey(draft) ? toIso(departure + draft.printed.duration) : null;
  return { plannedDeparture: toIso(departure), plannedArrival: arrival };
}

/** Where and when a draft says the traveller gets on. */
export function boardingOf(draft: TripDraft, boardingDate: string): Boarding {
  return {
    boardingDate,
    originEva: evaOf(draft.origin),
    originName: draft.origin.name.trim(),
    plannedDeparture: timesOf(draft, boardingDate).plannedDeparture,
  };
}

/** "ICE-598 2019-03-14" */
export function lookupKey(train: TrainOnDate): string {
  return `${trainKey(train)} ${train.boardingDate}`;
}

/** Null until type and number are valid. */
export function trainOf({ type, number }: Pick<TripDraft, 'type' | 'number'>): Train | null {
  const [trainType, trainNumber] = [parseTrainType(type), parseTrainNumber(number)];
  return trainType && trainNumber ? { trainType, trainNumber } : null;
}

/** The fields that a look-up needs. */
export function checkTrain(draft: TripDraft): Checked<TrainOnDate> {
  const train = trainOf(draft);
  const boardingDate = parseTypedDate(draft.date);
  if (train && boardingDate) return { value: { ...train, boardingDate } };

  const errors: DraftErrors = {};
  if (!parseTrainType(draft.type)) errors.type = draft.type.trim() ? 'unsupportedType' : 'noType';
  if (!parseTrainNumber(draft.number)) errors.number = 'number';
  if (!boardingDate) errors.date = 'date';
  return { errors };
}

/** The time may be left out. */
export function timeErrors({ time }: TripDraft): DraftErrors {
  return time.trim() && !parseTypedTime(time) ? { time: 'time' } : {};
}

/** The whole draft as a plan whose run is not known. */
export function checkPlan(draft: TripDraft): Checked<TripPlan> {
  const { origin, destination } = draft;
  const train = checkTrain(draft);

  const errors: DraftErrors = { ...train.errors, ...timeErrors(draft) };
  if (!origin.name.trim()) errors.origin = 'noOrigin';
  if (!destination.name.trim()) errors.destination = 'noDestination';
  else if (placeKey(origin.name) === placeKey(destination.name)) errors.destination = 'sameStation';
  if (!train.value || Object.keys(errors).length > 0) return { errors };

  return {
    value: {
      ...train.value,
      ...boardingOf(draft, train.value.boardingDate),
      ...timesOf(draft, train.value.boardingDate),
      destEva: evaOf(destination),
      destName: destination.name.trim(),
    },
  };
}
