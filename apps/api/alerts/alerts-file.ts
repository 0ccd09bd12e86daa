import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { DAY } from '@tjt/core/time/instant';
import Database from 'better-sqlite3';
import { prepareDataDir } from '../db/replace.ts';
import { asInputError } from '../input/input-error.ts';

export const ALERTS_FILE = 'alerts.sqlite';

// Subscriptions are stored in the order of the check cycle, each with its waiting events. One write therefore both
// queues an event and notes that it was sent, and no kill can part the two.
const SCHEMA = `
  CREATE TABLE devices (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    secret_hash BLOB NOT NULL UNIQUE,
    kept_until INTEGER NOT NULL
  );
  CREATE INDEX devices_by_expiry ON devices (kept_until);
  CREATE TABLE subscriptions (
    boarding_date TEXT NOT NULL,
    train TEXT NOT NULL,
    device INTEGER NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    trip_id TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    mirror TEXT NOT NULL,
    told TEXT NOT NULL,
    waiting TEXT NOT NULL,
    PRIMARY KEY (boarding_date, train, device, trip_id)
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX subscriptions_by_device ON subscriptions (device, trip_id);
  CREATE INDEX subscriptions_by_expiry ON subscriptions (expires_at);`;

/** Step N takes the file from format N to N + 1. A released step is never edited: add another. */
const MIGRATIONS = [
  SCHEMA,
  `ALTER TABLE subscriptions RENAME COLUMN told TO notified;
   UPDATE devices SET kept_until = (kept_until + ${DAY - 1}) / ${DAY} * ${DAY};`,
];

// A write-ahead log would keep copies of erased trips; this journal is emptied by every commit.
const SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;`;

function prepareTables(db: Database.Database): void {
  const version = db.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) throw new Error(`a newer release wrote this file (format ${version}). Upgrade`);
  if (version < MIGRATIONS.length)
    db.exec(`${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Creates the file if need be. A damaged or newer one is an InputError, and is left as it is. */
export function openAlertsFile(dataDir: string): Database.Database {
  prepareDataDir(dataDir);
  const location = path.join(dataDir, ALERTS_FILE);
  let db: Database.Database | undefined;
  try {
    closeSync(openSync(location, 'a', 0o600));
    db = new Database(location);
    db.exec(SETTINGS);
    db.transaction(prepareTables).immediate(db);
    return db;
  } catch (error) {
    db?.close();
    throw asInputError(location, error);
  }
}
