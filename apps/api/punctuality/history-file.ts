import type Database from 'better-sqlite3';
import type { DataFile } from '../db/data-file.ts';

/** Sums, not means, so that any span of months and any group of stops adds up exactly. */
export const HISTORY_FILE: DataFile = {
  name: 'punctuality.sqlite',
  formatVersion: 2,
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
      cancelled INTEGER,
      PRIMARY KEY (train_key, month, eva)
    ) WITHOUT ROWID;`,
};

/**
 * A row of `stops`: one train's arrivals at one station in one month. They include the cancelled ones, except in a
 * month that was imported in format 1, where `cancelled` is null.
 */
export type StopRow = [
  trainKey: string,
  month: string,
  eva: string,
  arrivals: number,
  onTime: number,
  delayMin: number,
  cancelled: number | null,
];

export type ArrivalsByMonth = Map<string, number>;

/** The SQL for an opened file's `stops` with today's columns. Format 1 had no `cancelled`. */
export function stopsTable(db: Database.Database): string {
  return db.pragma('user_version', { simple: true }) === 1 ? '(SELECT *, NULL AS cancelled FROM stops)' : 'stops';
}
