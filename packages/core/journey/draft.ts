import type { TripPlan } from '../model/journey.ts';
import { parseTrainNumber, parseTrainType, UNSUPPORTED_TYPE_MESSAGE, type Train } from '../model/train.ts';
import { placeKey } from '../stations/names.ts';
import { berlinInstant, berlinTime } from '../time/berlin.ts';
import { toIso } from '../time/instant.ts';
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
}

export type DraftErrors = Partial<Record<keyof TripDraft, string>>;
export type Checked<Value> = { value: Value; errors?: undefined } | { value?: undefined; errors: DraftErrors };

export interface TrainOnDate extends Train {
  boardingDate: string;
}

export function emptyDraft(today: string): TripDraft {
  const station = { eva: null, name: '' };
  return { type: 'ICE', number: '', date: toTypedDate(today), time: '', origin: station, destination: station };
}

export function draftOf(plan: TripPlan): TripDraft {
  return {
    type: plan.trainType,
    number: plan.trainNumber,
    date: toTypedDate(plan.boardingDate),
    time: plan.plannedDeparture === null ? '' : berlinTime(Date.parse(plan.plannedDeparture)),
    origin: { eva: plan.originEva, name: plan.originName },
    destination: { eva: plan.destEva, name: plan.destName },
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
  const { origin, destination } = draft;
  const train = checkTrain(draft);
  const time = parseTypedTime(draft.time);

  const errors: DraftErrors = { ...train.errors };
  if (draft.time.trim() && !time) errors.time = 'Enter a time as HH:MM';
  if (!origin.name.trim()) errors.origin = 'Choose where you get on';
  if (!destination.name.trim()) errors.destination = 'Choose where you get off';
  else if (placeKey(origin.name) === placeKey(destination.name)) errors.destination = 'Choose two different stations';
  if (!train.value || Object.keys(errors).length > 0) return { errors };

  return {
    value: {
      ...train.value,
      originEva: origin.eva,
      originName: origin.name.trim(),
      destEva: destination.eva,
      destName: destination.name.trim(),
      plannedDeparture: time && toIso(berlinInstant(train.value.boardingDate, time)),
      plannedArrival: null,
    },
  };
}
