import type { TripPlan } from '../model/journey.ts';
import { parseTrainNumber, parseTrainType, UNSUPPORTED_TYPE_MESSAGE, type Train } from '../model/train.ts';
import { stationByName } from '../stations/catalog.ts';
import { placeKey } from '../stations/names.ts';
import type { Boarding } from './leg.ts';
import { berlinInstant, berlinTime } from '../time/berlin.ts';
import { parseInstant, toIso } from '../time/instant.ts';
import { parseTypedDate, parseTypedTime, toTypedDate } from '../time/parse.ts';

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
  /** It has no field, and carries a printed arrival through the form: how long which ride takes, in milliseconds. */
  printed: { ride: string; duration: number } | null;
}

export type DraftErrors = Partial<Record<keyof TripDraft, string>>;
export type Checked<Value> = { value: Value; errors?: undefined } | { value?: undefined; errors: DraftErrors };

export interface TrainOnDate extends Train {
  boardingDate: string;
}

export function emptyDraft(today: string): TripDraft {
  const station = { eva: null, name: '' };
  return {
    type: 'ICE',
    number: '',
    date: toTypedDate(today),
    time: '',
    origin: station,
    destination: station,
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
  return { ...fields, printed: duration > 0 ? { ride: rideKey(fields), duration } : null };
}

/** A printed arrival follows a change of date, and is unknown while any of these differs. */
function rideKey({ number, time, destination }: Omit<TripDraft, 'printed'>): string {
  return [parseTrainNumber(number), parseTypedTime(time), placeKey(destination.name)].join();
}

/** The errors that still stand after an edit. */
export function errorsAfter(errors: DraftErrors, fields: Partial<TripDraft>): DraftErrors {
  return Object.fromEntries(Object.entries(errors).filter(([field]) => !(field in fields)));
}

function evaOf({ eva, name }: StationText): string | null {
  return eva ?? stationByName(name)?.eva ?? null;
}

/** Where and when a draft says the traveller gets on. */
export function boardingOf({ origin, time }: TripDraft, boardingDate: string): Boarding {
  const departure = parseTypedTime(time);
  return {
    boardingDate,
    originEva: evaOf(origin),
    originName: origin.name.trim(),
    plannedDeparture: departure && toIso(berlinInstant(boardingDate, departure)),
  };
}

/** The fields that a look-up needs. */
export function checkTrain(draft: TripDraft): Checked<TrainOnDate> {
  const trainType = parseTrainType(draft.type);
  const trainNumber = parseTrainNumber(draft.number);
  const boardingDate = parseTypedDate(draft.date);
  if (trainType && trainNumber && boardingDate) return { value: { trainType, trainNumber, boardingDate } };

  const errors: DraftErrors = {};
  if (!trainType) errors.type = draft.type.trim() ? UNSUPPORTED_TYPE_MESSAGE : 'Choose a train type';
  if (!trainNumber) errors.number = 'Enter 1 to 5 digits';
  if (!boardingDate) errors.date = 'Enter a date as DD.MM.YYYY';
  return { errors };
}

/** The whole draft as a plan whose run is not known. The time may be left out. */
export function checkPlan(draft: TripDraft): Checked<TripPlan> {
  const { origin, destination, printed } = draft;
  const train = checkTrain(draft);
  const time = parseTypedTime(draft.time);

  const errors: DraftErrors = { ...train.errors };
  if (draft.time.trim() && !time) errors.time = 'Enter a time as HH:MM';
  if (!origin.name.trim()) errors.origin = 'Choose where you get on';
  if (!destination.name.trim()) errors.destination = 'Choose where you get off';
  else if (placeKey(origin.name) === placeKey(destination.name)) errors.destination = 'Choose two different stations';
  if (!train.value || Object.keys(errors).length > 0) return { errors };

  const boarding = boardingOf(draft, train.value.boardingDate);
  const departure = parseInstant(boarding.plannedDeparture);
  return {
    value: {
      ...train.value,
      ...boarding,
      destEva: evaOf(destination),
      destName: destination.name.trim(),
      plannedArrival:
        departure !== null && printed?.ride === rideKey(draft) ? toIso(departure + printed.duration) : null,
    },
  };
}
