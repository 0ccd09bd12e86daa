import path from 'node:path';
import { parquetWriteFile } from 'hyparquet-writer';
import { scratchDir } from '../../testing/cli.ts';

/** An invented row. Times are Berlin wall time, such as "2024-10-05 12:00". */
export interface Row {
  planned: string | null;
  /** By default `delay` minutes after the planned time. */
  actual?: string | null;
  delay?: number;
  /** By default the actual time. */
  time?: string;
  type?: string;
  number?: string | null;
  line?: string;
  eva?: string;
  cancelled?: boolean;
  departureCancelled?: boolean;
}

const wall = (text: string | null) => (text === null ? null : new Date(`${text.replace(' ', 'T')}Z`));

function arrival({ planned, actual, delay = 0 }: Row) {
  if (actual !== undefined) return wall(actual);
  return planned === null ? null : new Date(wall(planned)!.getTime() + delay * 60_000);
}

/** One arrival of ICE 598 for each delay, on consecutive days from the 3rd. */
export function monthOf(month: string, delays: number[], rest: Partial<Row> = {}): Row[] {
  return delays.map((delay, day) => ({ planned: `${month}-${`${day + 3}`.padStart(2, '0')} 12:00`, delay, ...rest }));
}

export function historyColumns(rows: Row[], edition: 'old' | 'current' = 'current') {
  const column = (name: string, type: 'STRING' | 'TIMESTAMP' | 'BOOLEAN' | 'INT32', value: (row: Row) => unknown) => ({
    name,
    type,
    data: rows.map(value),
  });
  const byEdition = {
    old: [
      column('train_name', 'STRING', ({ type = 'ICE', number = '598', line }) => `${type} ${line ?? number ?? ''}`),
      column('is_canceled', 'BOOLEAN', row => row.cancelled ?? false),
    ],
    current: [
      column('train_number', 'STRING', ({ number = '598' }) => number),
      column('line_number', 'STRING', row => row.line ?? null),
      column('arrival_is_canceled', 'BOOLEAN', row => row.cancelled ?? false),
      column('departure_is_canceled', 'BOOLEAN', row => row.departureCancelled ?? false),
    ],
  };
  return [
    column('eva', 'STRING', row => row.eva ?? '08000105'),
    column('train_type', 'STRING', row => row.type ?? 'ICE'),
    // The departure's, which the import must not use.
    column('delay_in_min', 'INT32', () => 99),
    column('time', 'TIMESTAMP', row => (row.time ? wall(row.time) : arrival(row))),
    column('arrival_planned_time', 'TIMESTAMP', row => wall(row.planned)),
    column('arrival_change_time', 'TIMESTAMP', arrival),
    ...byEdition[edition],
  ];
}

type WriteOptions = Parameters<typeof parquetWriteFile>[0];

export function writeParquet(columnData: WriteOptions['columnData'], options: Partial<WriteOptions> = {}) {
  const { filename = path.join(scratchDir(), 'data.parquet') } = options;
  parquetWriteFile({ columnData, rowGroupSize: 7, ...options, filename });
  return filename;
}

export const writeHistory = (rows: Row[], edition?: 'old' | 'current') => writeParquet(historyColumns(rows, edition));
