import type { MonthHistory, Punctuality } from '@tjt/core/model/punctuality';
import { latestMonths } from '@tjt/core/punctuality/months';
import { RECENT_MONTHS } from '@tjt/core/punctuality/summary';
import type Database from 'better-sqlite3';
import { readDataFile } from '../db/data-file.ts';
import { HISTORY_FILE, stopsTable } from './history-file.ts';
import { stationLevels } from './levels.ts';

export interface ImportedHistory {
  of(trainKey: string): Pick<Punctuality, 'months' | 'perStop' | 'loadedAt'>;
  close(): void;
}

interface StopSums {
  eva: string;
  arrivals: number;
  delayMin: number;
}

function meanByStation(stops: StopSums[]): Punctuality['perStop'] {
  const sums = new Map<string, [delayMin: number, arrivals: number]>();
  for (const { eva, arrivals, delayMin } of stops) {
    for (const level of stationLevels(eva)) {
      const [delaySoFar, arrivalsSoFar] = sums.get(level) ?? [0, 0];
      sums.set(level, [delaySoFar + delayMin, arrivalsSoFar + arrivals]);
    }
  }
  return Object.fromEntries([...sums].map(([eva, [delayMin, arrivals]]) => [eva, delayMin / arrivals]));
}

function historyIn(db: Database.Database): ImportedHistory {
  const loadedAt = db.prepare('SELECT max(imported_at) FROM months').pluck().get() as string;
  const stops = `(SELECT *, arrivals - coalesce(cancelled, 0) AS arrived FROM ${stopsTable(db)})`;
  // SQLite's division by zero gives null, the mean delay of a month in which every arrival was cancelled.
  const monthsOf = db.prepare<[string], MonthHistory>(`
    SELECT month, total(delay_min) / sum(arrived) AS avgDelayMin, total(on_time) / sum(arrivals) AS onTimeShare,
      sum(arrivals) AS arrivals, sum(cancelled) AS cancelled
    FROM ${stops} WHERE train_key = ? GROUP BY month ORDER BY month`);
  const stopsSince = db.prepare<[string, string], StopSums>(`
    SELECT eva, arrived AS arrivals, delay_min AS delayMin
    FROM ${stops} WHERE train_key = ? AND month >= ? AND arrived > 0`);

  return {
    of(trainKey) {
      const months = monthsOf.all(trainKey);
      const [since] = latestMonths(months, RECENT_MONTHS);
      return { months, perStop: since ? meanByStation(stopsSince.all(trainKey, since.month)) : {}, loadedAt };
    },
    close: () => db.close(),
  };
}

/** Null if no history was imported. */
export function openHistory(dataDir: string): ImportedHistory | null {
  return readDataFile(dataDir, HISTORY_FILE, historyIn);
}
