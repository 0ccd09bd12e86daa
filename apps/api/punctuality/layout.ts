import { parseTrainNumber, trainKey, type TrainType } from '@tjt/core/model/train';
import { InputError } from '../input/input-error.ts';
import { hasTimeZone, isTimestamp, type ParquetFile } from './parquet.ts';

const TIME_COLUMNS = ['time', 'arrival_planned_time', 'arrival_change_time'];

/** What differs between editions of the data set. */
export interface Layout {
  numberColumn: string;
  cancelledColumn: string;
  /** The published times are Berlin wall time. A copy that was saved with a time zone holds instants. */
  hasInstants: boolean;
}

export function layoutOf({ columns }: ParquetFile, label: string): Layout {
  function column(...names: string[]): string {
    const name = names.find(candidate => columns.has(candidate));
    if (!name) throw new InputError(label, `it has no column ${names.join(' or ')}, so it is not punctuality data`);
    return name;
  }

  column('train_type');
  column('eva');
  const times = TIME_COLUMNS.map(name => columns.get(column(name))!);
  const notTime = times.find(element => !isTimestamp(element));
  if (notTime) throw new InputError(label, `the column ${notTime.name} does not hold timestamps`);
  if (new Set(times.map(hasTimeZone)).size > 1) {
    throw new InputError(label, `only some of the columns ${TIME_COLUMNS.join(', ')} have a time zone`);
  }
  const cancelledColumn = column('arrival_is_canceled', 'is_canceled');
  if (columns.get(cancelledColumn)!.type === 'BYTE_ARRAY') {
    throw new InputError(label, `the column ${cancelledColumn} holds text, not true and false`);
  }
  return { numberColumn: column('train_number', 'train_name'), cancelledColumn, hasInstants: hasTimeZone(times[0]) };
}

/** The key for a `train_number` such as "598" or a `train_name` such as "ICE 598"; null for none, or for a line. */
export function keyOfTrain(trainType: TrainType, numberOrName: unknown): string | null {
  const trainNumber = parseTrainNumber(String(numberOrName).replace(/^\s*[a-z]*\s*0*/i, ''));
  // The old files name FlixTrain's trains by their line, "FLX 10".
  if (trainNumber === null || (trainType === 'FLX' && trainNumber.length <= 2)) return null;
  return trainKey({ trainType, trainNumber });
}

/** An EVA number as timetables write it, without padding. */
export function plainEva(eva: unknown): string | null {
  return /^0*([1-9]\d{5,7})$/.exec(String(eva).trim())?.[1] ?? null;
}
