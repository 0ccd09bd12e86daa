import { truncateSync } from 'node:fs';
import Database from 'better-sqlite3';
import { asInputError } from '../input/input-error.ts';
import { isCorruption } from './data-file.ts';

/**
 * Takes the system's lock on a file, which ends with the process even after a kill. Null if another process still
 * holds it after that wait. Keep a reference to the lock: the garbage collector would release it.
 */
export function takeLock(location: string, waitMs: number): Disposable | null {
  let db: Database.Database | undefined;
  try {
    db = new Database(location, { timeout: waitMs });
    const held = db.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return { [Symbol.dispose]: () => held.close() };
  } catch (error) {
    db?.close();
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') return null;
    if (!isCorruption(error)) throw asInputError(location, error);
    // The file's content means nothing, so damage to it must not keep everyone out.
    truncateSync(location);
    return takeLock(location, waitMs);
  }
}
