import path from 'node:path';
import { toIso } from '@tjt/core/time/instant';
import Database from 'better-sqlite3';
import { openDataFile } from '../db/data-file.ts';
import { replaceDataFile } from '../db/replace.ts';
import { asInputError } from '../input/input-error.ts';
import { HISTORY_FILE, type StopRow } from './history-file.ts';
import type { Counts } from './own-months.ts';

const LOCK_FILE = 'punctuality.lock';
const LOCK_WAIT_MS = 120_000;

/** Two imports at once would each drop the other's month. The system lifts this lock even after a kill. */
function lock(dataDir: string): Database.Database {
  const location = path.join(dataDir, LOCK_FILE);
  try {
    return new Database(location, { timeout: LOCK_WAIT_MS }).exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    throw asInputError(location, error);
  }
}

/** The number of arrivals in each stored month. */
export function storedMonths(dataDir: string): Counts {
  const db = openDataFile(dataDir, HISTORY_FILE);
  try {
    return new Map(db?.prepare<[], [string, number]>('SELECT month, arrivals FROM months').raw().all());
  } finally {
    db?.close();
  }
}

function copyRows(from: Database.Database, to: Database.Database, table: string, except: Set<string>): void {
  const select = from.prepare(`SELECT * FROM ${table} WHERE month NOT IN (SELECT value FROM json_each(?))`).raw();
  const insert = to.prepare(`INSERT INTO ${table} VALUES (${select.columns().map(() => '?')})`);
  for (const row of select.iterate(JSON.stringify([...except]))) insert.run(row);
}

/** Replaces those months with their rows and keeps all others. Returns the arrivals saved for each. */
export async function saveMonths(dataDir: string, months: Set<string>, rows: Iterable<StopRow>): Promise<Counts> {
  using cleanUp = new DisposableStack();
  cleanUp.adopt(lock(dataDir), held => held.close());
  const earlier = cleanUp.adopt(openDataFile(dataDir, HISTORY_FILE), db => db?.close());

  return await replaceDataFile(dataDir, HISTORY_FILE, db => {
    if (earlier) for (const table of ['months', 'stops']) copyRows(earlier, db, table, months);

    const saved: Counts = new Map();
    const insertStop = db.prepare('INSERT INTO stops VALUES (?, ?, ?, ?, ?, ?)');
    for (const row of rows) {
      const [, month, , arrivals] = row;
      if (!months.has(month)) continue;
      insertStop.run(row);
      saved.set(month, (saved.get(month) ?? 0) + arrivals);
    }
    const insertMonth = db.prepare('INSERT INTO months VALUES (?, ?, ?)');
    for (const [month, arrivals] of saved) insertMonth.run(month, arrivals, toIso(Date.now()));
    return saved;
  });
}
