import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { asInputError, InputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';

/** One SQLite file in the data folder. */
export interface DataFile {
  /** Such as "timetable.sqlite". */
  name: string;
  /** Raise it with any change that an earlier release could not read. */
  formatVersion: number;
  /** The SQL that creates its tables. */
  schema: string;
}

/** A data file that cannot be used, and that an import may replace. */
export class DamagedFileError extends InputError {
  constructor(location: string, detail: string) {
    super(location, `the file is damaged (${detail}). Import its data again`);
  }
}

/** What is wrong with the file's pages and indexes; null if nothing is. */
export function findDamage(db: Database.Database): string | null {
  try {
    return db.pragma('integrity_check(1)', { simple: true }) === 'ok' ? null : 'it fails its integrity check';
  } catch (error) {
    if (isCorruption(error)) return error.message;
    throw error;
  }
}

export function isCorruption(error: unknown): error is Error {
  return error instanceof Database.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);
}

/**
 * Opens a checked copy of the file in memory, so that nothing that later happens on the disk can harm it. Null if
 * nothing was imported. A damaged file is a DamagedFileError, and a newer or unreadable one another InputError.
 */
export function openDataFile(dataDir: string, file: DataFile): Database.Database | null {
  const location = path.join(dataDir, file.name);
  if (!existsSync(location)) return null;

  let db: Database.Database | undefined;
  try {
    const bytes = readFileSync(location);
    if (bytes.length === 0) throw new DamagedFileError(location, 'it is empty');
    db = new Database(bytes, { readonly: true });
    const version = db.pragma('user_version', { simple: true }) as number;
    if (version > file.formatVersion) {
      const formats = `format ${version}; this one reads up to ${file.formatVersion}`;
      throw new InputError(location, `a newer release wrote this file (${formats}). Upgrade, or import again`);
    }
    const damage = version === 0 ? 'it is not one of our data files' : findDamage(db);
    if (damage) throw new DamagedFileError(location, damage);
    return db;
  } catch (error) {
    db?.close();
    throw isCorruption(error) ? new DamagedFileError(location, error.message) : asInputError(location, error);
  }
}

/** Gives the opened file to `read`, whose result may keep it open. Content that cannot be read is damage too. */
export function readDataFile<Value>(
  dataDir: string,
  file: DataFile,
  read: (db: Database.Database) => Value
): Value | null {
  const db = openDataFile(dataDir, file);
  try {
    return db && read(db);
  } catch (error) {
    db?.close();
    throw new DamagedFileError(path.join(dataDir, file.name), (error as Error).message);
  }
}

/** For an import that adds to a file. A damaged one counts as none, and a copy of it is kept for salvage. */
export function openToExtend(dataDir: string, file: DataFile, log?: Log): Database.Database | null {
  try {
    return openDataFile(dataDir, file);
  } catch (error) {
    if (!(error instanceof DamagedFileError)) throw error;
    const location = path.join(dataDir, file.name);
    copyFileSync(location, `${location}.damaged`);
    log?.(`${location} is damaged, so it is started anew. A copy of it is kept as ${file.name}.damaged.`);
    return null;
  }
}
