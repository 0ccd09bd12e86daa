import { parseTrainType, type TrainType } from '@tjt/core/model/train';
import { berlinDate } from '@tjt/core/time/berlin';
import { HOUR, toIso } from '@tjt/core/time/instant';
import { asInputError, InputError } from '../input/input-error.ts';
import { formatCount, type Log, PROGRESS_INTERVAL_MS } from '../input/progress.ts';
import { keyOfTrain, type Layout, layoutOf, plainEva } from './layout.ts';
import { memoize } from './memoize.ts';
import { openParquet, type RowBatch } from './parquet.ts';
import { wallTimeDelay } from './wall-time.ts';

export interface Arrival {
  trainKey: string;
  eva: string;
  /** The Berlin date of the row's `time` column, by which the data set is cut into months. */
  date: string;
  /** In minutes since 1970. With the train and the station it identifies the arrival. */
  planned: number;
  /** Early counts as 0. */
  delayMin: number;
}

/** Long-distance arrivals that were left out. */
export interface LeftOut {
  cancelled: number;
  unnumbered: number;
  incomplete: number;
}

function batchReader(layout: Layout, leftOut: LeftOut, take: (arrival: Arrival) => void): BatchReader {
  const typeOf = memoize((type: unknown) => parseTrainType(String(type)));
  const keysOf = memoize((type: TrainType) => memoize((number: unknown) => keyOfTrain(type, number)));
  const evaOf = memoize(plainEva);
  const dateOfHour = memoize((hour: number) =>
    layout.hasInstants ? berlinDate(hour * HOUR) : toIso(hour * HOUR).slice(0, 10)
  );

  return async batch => {
    // Few rows are long-distance trains. Taking one column after another leaves only those in memory.
    const { rows, values: types } = await batch.find('train_type', type => typeOf(type) !== null);
    if (rows.length === 0) return;
    const numbers = await batch.pick(layout.numberColumn, rows);
    const evas = await batch.pick('eva', rows);
    const cancellations = await batch.pick(layout.cancelledColumn, rows);
    const times = await batch.pick<number>('time', rows);
    const plannedTimes = await batch.pick<number>('arrival_planned_time', rows);
    const actualTimes = await batch.pick<number>('arrival_change_time', rows);

    for (let row = 0; row < rows.length; row++) {
      const planned = plannedTimes[row];
      if (planned === null) continue;

      const trainKey = keysOf(typeOf(types[row])!)(numbers[row]);
      const eva = evaOf(evas[row]);
      const time = times[row];
      const actual = actualTimes[row];
      if (trainKey === null) leftOut.unnumbered++;
      else if (cancellations[row]) leftOut.cancelled++;
      else if (eva === null || time === null || actual === null) leftOut.incomplete++;
      else {
        const delay = layout.hasInstants ? actual - planned : wallTimeDelay(planned, actual);
        take({ trainKey, eva, date: dateOfHour(Math.floor(time / 60)), planned, delayMin: Math.max(0, delay) });
      }
    }
  };
}

type BatchReader = (batch: RowBatch) => Promise<void>;

/** Streams a file's arrivals of numbered long-distance trains to `take`. Any fault is an InputError. */
export async function readArrivals(
  { localPath, label }: { localPath: string; label: string },
  take: (arrival: Arrival) => void,
  log: Log
): Promise<LeftOut> {
  const file = await openParquet(localPath, label).catch(error => {
    throw asInputError(label, error);
  });
  const leftOut: LeftOut = { cancelled: 0, unnumbered: 0, incomplete: 0 };
  const read = batchReader(layoutOf(file, label), leftOut, take);

  let rowsRead = 0;
  let reportedAt = performance.now();
  try {
    for (const batch of file.batches) {
      await read(batch);
      rowsRead += batch.size;
      if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
      reportedAt = performance.now();
      log(`  ${label}: ${formatCount(rowsRead)} of ${formatCount(file.rows)} rows`);
    }
  } catch (error) {
    throw new InputError(label, `its rows cannot be read (${(error as Error).message})`);
  }
  return leftOut;
}
