import { existsSync, globSync, renameSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { ALERTS_FILE } from '../alerts/alerts-file.ts';
import { findDamage } from '../db/data-file.ts';
import { asInputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';

export const ALERTS_DAMAGED = `${ALERTS_FILE} is damaged. The server's next start sets it aside, and begins a new one`;

function isDamaged(location: string): boolean {
  if (!existsSync(location)) return false;
  let db: Database.Database | undefined;
  try {
    // Opened for writing, so that a change that a kill has cut short is rolled back first.
    db = new Database(location);
    return findDamage(db) !== null;
  } catch (error) {
    throw asInputError(location, error);
  } finally {
    db?.close();
  }
}

/** Makes way for a new file, which phones fill again. The damaged one is kept: it holds travellers' subscriptions. */
export function setAsideDamagedAlerts(dataDir: string, log: Log): void {
  const location = path.join(dataDir, ALERTS_FILE);
  if (isDamaged(location)) renameSync(location, `${location}.damaged-${Date.now()}`);
  const problem = setAsideAlertsProblem(dataDir);
  if (problem) log(`Warning: ${problem}.`);
}

/** Reminds the operator of a file that was set aside, for as long as it is there. */
export function setAsideAlertsProblem(dataDir: string): string | null {
  const [name] = globSync(`${ALERTS_FILE}.damaged-*`, { cwd: dataDir });
  if (!name) return null;
  return (
    `${ALERTS_FILE} was damaged, and was set aside as ${name}. Phones send their trips again when they next connect. ` +
    'Delete that file unless you want to salvage it, since it holds trips'
  );
}

/** For a folder on which no server runs. */
export function alertsFileProblem(dataDir: string): string | null {
  if (isDamaged(path.join(dataDir, ALERTS_FILE))) return ALERTS_DAMAGED;
  return setAsideAlertsProblem(dataDir);
}
