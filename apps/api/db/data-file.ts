import { existsSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { asInputError, InputError } from '../input/input-error.ts';

/** One SQLite file in the data folder. */
export interface DataFile {
  /** Such as "timetable.sqlite". */
  name: string;
  /** Raise it with any change that an earlier release could not read. */
  formatVersion: number;
  /** The SQL that creates its tables. */
  schema: string;
}

/** Opens the file for reading; null if nothing was imported. A damaged or newer file is an InputError. */
export function openDataFile(dataDir: string, file: DataFile): Database.Database | null {
  const location = path.join(dataDir, file.name);
  if (!existsSync(location)) return null;

  let db: Database.Database | undefined;
  try {
    db = new Database(location, { readonly: true });
    const version = db.pragma('user_version', { simple: true }) as number;
    if (version > file.formatVersion) {
      const formats = `format ${version}; this one reads up to ${file.formatVersion}`;
      throw new InputError(location, `a newer release wrote this file (${formats}). Upgrade, or import again`);
    }
    if (version === 0) throw new InputError(location, 'this is not one of our data files. Import again');
    return db;
  } catch (error) {
    db?.close();
    throw asInputError(location, error);
  }
}
