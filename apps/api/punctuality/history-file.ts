import type { DataFile } from '../db/data-file.ts';

/** Sums, not means, so that any span of months and any group of stops adds up exactly. */
export const HISTORY_FILE: DataFile = {
  name: 'punctuality.sqlite',
  formatVersion: 1,
  schema: `
    CREATE TABLE months (
      month TEXT PRIMARY KEY,
      arrivals INTEGER NOT NULL,
      imported_at TEXT NOT NULL
    );
    CREATE TABLE stops (
      train_key TEXT NOT NULL,
      month TEXT NOT NULL,
      eva TEXT NOT NULL,
      arrivals INTEGER NOT NULL,
      on_time INTEGER NOT NULL,
      delay_min INTEGER NOT NULL,
      PRIMARY KEY (train_key, month, eva)
    ) WITHOUT ROWID;`,
};

/** A row of `stops`: one train's arrivals at one station in one month. */
export type StopRow = [
  trainKey: string,
  month: string,
  eva: string,
  arrivals: number,
  onTime: number,
  delayMin: number,
];
