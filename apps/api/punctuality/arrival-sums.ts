import path from 'node:path';
import type { DuckDBConnection } from '@duckdb/node-api';
import { trainKey, type TrainType } from '@tjt/core/model/train';
import { ON_TIME_UNDER_MIN } from '@tjt/core/punctuality/summary';
import { InputError } from '../input/input-error.ts';
import { arrivalsQuery, PARQUET_FILE, wallTimeDelayFunction } from './arrivals-query.ts';
import type { StopRow } from './history-file.ts';
import { type Layout, layoutOf } from './layout.ts';
import type { MonthInFile } from './stray-months.ts';

export interface ParquetFile {
  localPath: string;
  label: string;
}

export interface FileReport {
  months: MonthInFile[];
  counted: number;
  /** The long-distance arrivals that were left out, by reason. */
  leftOut: [reason: string, arrivals: number][];
}

const REPEATED = 'already in an earlier file';

const TABLES = `
  CREATE TABLE seen (type VARCHAR, number INTEGER, eva INTEGER, planned BIGINT);
  CREATE TABLE sums (
    file INTEGER, type VARCHAR, number INTEGER, eva INTEGER, month VARCHAR, left_out VARCHAR, first_date DATE,
    last_date DATE, arrivals INTEGER, on_time INTEGER, delay_min INTEGER, cancelled INTEGER
  )`;

function sumsStatement(arrivals: string): string {
  return `
    INSERT INTO sums SELECT * REPLACE (strftime(month, '%Y-%m') AS month) FROM (
      SELECT $file, type, number, eva, date_trunc('month', date) AS month,
        CASE
          WHEN number IS NULL THEN 'without a train number'
          WHEN coalesce(eva, 0) NOT BETWEEN 100000 AND 99999999 OR (delay IS NULL AND NOT is_cancelled)
            THEN 'without a time or station'
          WHEN (type, number, eva, planned) IN (FROM seen WHERE planned BETWEEN $first AND $last)
            THEN '${REPEATED}'
        END,
        min(date), max(date), count(*),
        count_if(NOT is_cancelled AND delay < ${ON_TIME_UNDER_MIN}),
        sum(CASE WHEN NOT is_cancelled AND delay > 0 THEN delay ELSE 0 END),
        count_if(is_cancelled)
      FROM (${arrivals}) GROUP BY ALL
    )`;
}

/** DuckDB reads a path as a pattern. */
function literalPath(localPath: string): string {
  return path.resolve(localPath).replace(/[*?[]/g, '[$&]');
}

/** DuckDB's messages go on to quote the query. */
function firstLine(error: unknown): string {
  return (error as Error).message.split('\n')[0];
}

/** Sums up the arrivals in one import's files by train, month and station. */
export class ArrivalSums {
  private readonly db: DuckDBConnection;
  private fileCount = 0;

  private constructor(db: DuckDBConnection) {
    this.db = db;
  }

  static async create(db: DuckDBConnection): Promise<ArrivalSums> {
    db.registerScalarFunction(wallTimeDelayFunction());
    await db.run(TABLES);
    return new ArrivalSums(db);
  }

  /** Unless the file is the last, its arrivals are also listed, so that a later file does not count them again. */
  async addFile(parquetFile: ParquetFile, isLast: boolean): Promise<FileReport> {
    const arrivals = arrivalsQuery(await this.readLayout(parquetFile));
    const file = this.fileCount++;
    const path = literalPath(parquetFile.localPath);
    try {
      // Repeats are sought only within the file's own period, or each month would be compared with all before it.
      const period = `SELECT min(planned), max(planned) FROM (${arrivals})`;
      const [first, last] = file === 0 ? [0, 0] : (await this.db.runAndReadAll(period, { path })).getRows()[0];
      await this.db.run(sumsStatement(arrivals), { file, path, first, last });
      if (!isLast) {
        const identities = `SELECT type, number, eva, planned FROM (${arrivals}) WHERE is_cancelled OR delay IS NOT NULL`;
        await this.db.run(`INSERT INTO seen ${identities}`, { path });
      }
    } catch (error) {
      throw new InputError(parquetFile.label, `its rows cannot be read (${firstLine(error)})`);
    }
    return this.report(file);
  }

  async arrivalsIn(month: string): Promise<number> {
    const query = 'SELECT sum(arrivals) FROM sums WHERE left_out IS NULL AND month = $month';
    return Number((await this.db.runAndReadAll(query, { month })).value(0, 0));
  }

  async stopRows(month: string): Promise<StopRow[]> {
    // One JSON text crosses into JavaScript several times faster than its values one by one.
    const result = await this.db.runAndReadAll(
      `SELECT json_group_array(stop) FROM (
        SELECT json_array(type, number, eva, sum(arrivals), sum(on_time), sum(delay_min), sum(cancelled)) AS stop
        FROM sums WHERE left_out IS NULL AND month = $month GROUP BY type, number, eva ORDER BY type, number, eva
      )`,
      { month }
    );
    const stops: [TrainType, number, number, number, number, number, number][] = JSON.parse(String(result.value(0, 0)));
    return stops.map(([trainType, number, eva, arrivals, onTime, delayMin, cancelled]) => {
      const key = trainKey({ trainType, trainNumber: String(number) });
      return [key, month, String(eva), arrivals, onTime, delayMin, cancelled];
    });
  }

  private async readLayout({ localPath, label }: ParquetFile): Promise<Layout> {
    const columns = await this.db
      .runAndReadAll(`DESCRIBE FROM ${PARQUET_FILE}`, { path: literalPath(localPath) })
      .catch(error => {
        throw new InputError(label, `this is not a Parquet file, or its end is missing (${firstLine(error)})`);
      });
    return layoutOf(new Map(columns.getRows().map(([name, type]) => [String(name), String(type)])), label);
  }

  private async report(file: number): Promise<FileReport> {
    const months = await this.db.runAndReadAll(`
      SELECT month, sum(arrivals)::INTEGER AS arrivals,
        min(first_date)::VARCHAR AS firstDate, max(last_date)::VARCHAR AS lastDate
      FROM sums WHERE file = ${file} AND (left_out IS NULL OR left_out = '${REPEATED}') GROUP BY ALL`);
    const byReason = await this.db.runAndReadAll(`
      SELECT left_out, sum(arrivals)::INTEGER FROM sums WHERE file = ${file} GROUP BY ALL ORDER BY ALL`);
    const counts = byReason.getRows() as [reason: string | null, arrivals: number][];
    return {
      months: months.getRowObjects() as unknown as MonthInFile[],
      counted: counts.find(([reason]) => reason === null)?.[1] ?? 0,
      leftOut: counts.filter((count): count is [string, number] => count[0] !== null),
    };
  }
}
