import path from 'node:path';
import { toIso } from '@tjt/core/time/instant';
import type Database from 'better-sqlite3';
import { openToExtend } from '../db/data-file.ts';
import { takeLock } from '../db/lock.ts';
import { replaceDataFile } from '../db/replace.ts';
import { InputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import { type ArrivalsByMonth, HISTORY_FILE, type StopRow, stopsTable } from './history-file.ts';

const LOCK_FILE = 'punctuality.lock';
const LOCK_WAIT_MS = 120_000;

/** Two imports at once would each drop the other's month. */
function lock(dataDir: string): Disposable {
  const held = takeLock(path.join(dataDir, LOCK_FILE), LOCK_WAIT_MS);
  if (!held) throw new InputError(dataDir, 'another import of history is still saving. Try again later');
  return held;
}

/** The number of arrivals in each stored month. */
export function storedMonths(dataDir: string, log?: Log): ArrivalsByMonth {
  const db = openToExtend(dataDir, HISTORY_FILE, log);
  try {
    return new Map(db?.prepare<[], [string, number]>('SELECT month, arrivals FROM months').raw().all());
  } finally {
    db?.close();
  }
}

function copyOtherMonths(from: Database.Database, to: Database.Database, except: Set<string>): void {
  for (const [table, source] of Object.entries({ months: 'months', stops: stopsTable(from) })) {
    const select = from.prepare(`SELECT * FROM ${source} WHERE month NOT IN (SELECT value FROM json_each(?))`).raw();
    const insert = to.prepare(`INSERT INTO ${table} VALUES (${select.columns().map(() => '?')})`);
    for (const row of select.iterate(JSON.stringify([...except]))) insert.run(row);
  }
}

/** Replaces those months with their rows and keeps all others. Returns the arrivals saved for each. */
export async function saveMonths(
  dataDir: string,
  months: Set<string>,
  rowsOf: (month: string) => Promise<StopRow[]>
): Promise<ArrivalsByMonth> {
  using cleanUp = new DisposableStack();
  cleanUp.use(lock(dataDir));
  const earlier = cleanUp.adopt(openToExtend(dataDir, HISTORY_FILE), db => db?.close());

  return await replaceDataFile(dataDir, HISTORY_FILE, async db => {
    if (earlier) copyOtherMonths(earlier, db, months);

    const saved: ArrivalsByMonth = new Map();
    const insertStop = db.prepare('INSERT INTO stops VALUES (?, ?, ?, ?, ?, ?, ?)');
    const insertMonth = db.prepare('INSERT INTO months VALUES (?, ?, ?)');
    for (const month of months) {
      const rows = await rowsOf(month);
      for (const row of rows) insertStop.run(row);
      const arrivals = rows.reduce((sum, [, , , atStop]) => sum + atStop, 0);
      insertMonth.run(month, arrivals, toIso(Date.now()));
      saved.set(month, arrivals);
    }
    return saved;
  });
}
