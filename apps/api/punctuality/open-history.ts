import type { MonthHistory, Punctuality } from '@tjt/core/model/punctuality';
import { latestMonths } from '@tjt/core/punctuality/months';
import { RECENT_MONTHS } from '@tjt/core/punctuality/summary';
import { openDataFile } from '../db/data-file.ts';
import { HISTORY_FILE } from './history-file.ts';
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

/** Null if no history was imported. */
export function openHistory(dataDir: string): ImportedHistory | null {
  const db = openDataFile(dataDir, HISTORY_FILE);
  if (!db) return null;

  const loadedAt = db.prepare('SELECT max(imported_at) FROM months').pluck().get() as string;
  const monthsOf = db.prepare<[string], MonthHistory>(`
    SELECT month, total(delay_min) / sum(arrivals) AS avgDelayMin, total(on_time) / sum(arrivals) AS onTimeShare,
      sum(arrivals) AS arrivals
    FROM stops WHERE train_key = ? GROUP BY month ORDER BY month`);
  const stopsSince = db.prepare<[string, string], StopSums>(
    'SELECT eva, arrivals, delay_min AS delayMin FROM stops WHERE train_key = ? AND month >= ?'
  );

  return {
    of(trainKey) {
      const months = monthsOf.all(trainKey);
      const [since] = latestMonths(months, RECENT_MONTHS);
      return { months, perStop: since ? meanByStation(stopsSince.all(trainKey, since.month)) : {}, loadedAt };
    },
    close: () => db.close(),
  };
}
