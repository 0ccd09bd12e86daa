import { accessSync, constants, mkdirSync, rmSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { asInputError } from '../input/input-error.ts';
import { sweepLeftovers } from '../input/leftovers.ts';
import type { DataFile } from './data-file.ts';

const DRAFT_NAME = /\.draft-(\d+)$/;

/** Creates the folder, checks that it is writable and removes what killed imports left. Call it before long work. */
export function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true });
    accessSync(dataDir, constants.W_OK);
    sweepLeftovers(dataDir, DRAFT_NAME);
  } catch (error) {
    throw asInputError(`Cannot write to the data folder ${dataDir}`, error);
  }
}

/**
 * Builds a new file beside the old one and renames it into place, so that a failure or a kill at any moment leaves the
 * earlier data whole. `fill` gets the empty tables inside one transaction.
 */
export async function replaceDataFile<Result>(
  dataDir: string,
  file: DataFile,
  fill: (db: Database.Database) => Result | Promise<Result>
): Promise<Result> {
  prepareDataDir(dataDir);
  const location = path.join(dataDir, file.name);
  const draft = `${location}.draft-${process.pid}`;
  const removeDraft = (): void => rmSync(draft, { force: true });

  removeDraft();
  process.once('exit', removeDraft);
  const db = new Database(draft);
  try {
    // A draft is thrown away on any fault, so it needs no journal on disk and only one flush, at the end.
    db.exec(`PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; PRAGMA user_version = ${file.formatVersion}`);
    db.exec(`BEGIN; ${file.schema}`);
    const result = await fill(db);
    db.exec('COMMIT').close();
    await flush(draft);
    await rename(draft, location);
    return result;
  } catch (error) {
    throw error instanceof Database.SqliteError && error.code === 'SQLITE_FULL' ? asInputError(location, error) : error;
  } finally {
    db.close();
    process.off('exit', removeDraft);
    removeDraft();
  }
}

async function flush(file: string): Promise<void> {
  await using handle = await open(file, 'r+');
  await handle.sync();
}
