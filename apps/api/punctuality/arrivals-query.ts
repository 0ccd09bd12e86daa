import { BIGINT, DuckDBScalarFunction } from '@duckdb/node-api';
import { TRAIN_TYPES } from '@tjt/core/model/train';
import type { Layout } from './layout.ts';
import { wallTimeDelay } from './wall-time.ts';

export const PARQUET_FILE = 'read_parquet($path, hive_partitioning = false)';

/** Makes `wallTimeDelay` available to the query. */
export function wallTimeDelayFunction(): DuckDBScalarFunction {
  return DuckDBScalarFunction.create({
    name: 'wall_time_delay',
    parameterTypes: [BIGINT, BIGINT],
    returnType: BIGINT,
    mainFunction(_info, input, output) {
      for (const [row, [planned, actual]] of input.getRows().entries()) {
        output.setItem(row, BigInt(wallTimeDelay(Number(planned), Number(actual))));
      }
      output.flush();
    },
  });
}

/** Counts the weeks that have begun at that hour of a Sunday. Minute 0 was on a Thursday. */
function weeksSinceSunday(minute: string, hour: number): string {
  return `(${minute} + ${(4 * 24 - hour) * 60}) // ${7 * 24 * 60}`;
}

/** Clocks change only between 02:00 and 03:00 on a Sunday. The few delays that touch that hour take the slow way. */
const WALL_TIME_DELAY = `
  CASE WHEN ${weeksSinceSunday('greatest(planned, actual)', 2)} > ${weeksSinceSunday('least(planned, actual)', 3)}
    AND actual IS NOT NULL THEN wall_time_delay(planned, actual) ELSE actual - planned END`;

/**
 * Selects the long-distance arrivals of the Parquet file at `$path`. `planned` is in minutes since 1970, and `date` is
 * the Berlin date of the column `time`, by which the data set is cut into months. What cannot be read is null.
 */
export function arrivalsQuery({ numberColumn, cancelledColumn, hasInstants }: Layout): string {
  return `
    SELECT type, eva, date, planned, is_cancelled,
      -- The old files name FlixTrain's trains by their line, "FLX 10".
      CASE WHEN digits BETWEEN if(type = 'FLX', 100, 1) AND 99999 THEN digits END AS number,
      ${hasInstants ? 'actual - planned' : WALL_TIME_DELAY} AS delay
    FROM (
      SELECT
        replace(upper(trim(train_type)), 'RJX', 'RJ') AS type,
        -- "598", or else "ICE 598"
        coalesce(
          try_cast(${numberColumn} AS INTEGER),
          try_cast(regexp_replace(${numberColumn}::VARCHAR, '^ *[a-zA-Z]+', '') AS INTEGER)
        ) AS digits,
        try_cast(eva AS INTEGER) AS eva,
        coalesce(time, arrival_planned_time)::DATE AS date,
        epoch_ns(arrival_planned_time) // 60_000_000_000 AS planned,
        epoch_ns(arrival_change_time) // 60_000_000_000 AS actual,
        coalesce(${cancelledColumn}::BOOLEAN, false) AS is_cancelled
      FROM ${PARQUET_FILE}
      WHERE upper(trim(train_type)) IN (${[...TRAIN_TYPES, 'RJX'].map(type => `'${type}'`).join(', ')})
        AND arrival_planned_time IS NOT NULL
    )`;
}
