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
    const [types, numbers, evas, cancellations, times, plannedTimes, actualTimes] = await Promise.all([
      batch.column('train_type'),
      batch.column(layout.numberColumn),
      batch.column('eva'),
      batch.column(layout.cancelledColumn),
      batch.column<number>('time'),
      batch.column<number>('arrival_planned_time'),
      batch.column<number>('arrival_change_time'),
    ]);
    for (let row = 0; row < types.length; row++) {
      const type = typeOf(types[row]);
      const planned = plannedTimes[row];
      if (type === null || planned === null) continue;

      const trainKey = keysOf(type)(numbers[row]);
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

  let reportedAt = performance.now();
  try {
    for await (const batch of file.batches()) {
      await read(batch);
      if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
      reportedAt = performance.now();
      log(`  ${label}: ${formatCount(batch.rowEnd)} of ${formatCount(file.rows)} rows`);
    }
  } catch (error) {
    throw new InputError(label, `its rows cannot be read (${(error as Error).message})`);
  }
  return leftOut;
}
