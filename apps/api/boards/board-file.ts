import { hash } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { isCorruption } from '../db/data-file.ts';
import { asInputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import type { PlanRead } from './board-store.ts';
import { hourOf } from './board-time.ts';
import type { BoardStop } from './records.ts';

export const BOARDS_FILE = 'boards.sqlite';
const FORMAT_VERSION = 1;

const SCHEMA = `
  CREATE TABLE stops (id TEXT PRIMARY KEY, run_start INTEGER NOT NULL, json TEXT NOT NULL);
  CREATE TABLE plans (
    source TEXT NOT NULL,
    board TEXT NOT NULL,
    hour INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (source, board, hour)
  ) WITHOUT ROWID;
  CREATE TABLE pauses (source TEXT PRIMARY KEY, until INTEGER NOT NULL);
  PRAGMA user_version = ${FORMAT_VERSION}`;

/** What the boards have said, kept so that a restart neither forgets a delay nor asks for the plans again. */
export interface BoardFile {
  /** As they were when the file was opened. */
  saved: { stops: BoardStop[]; plans: PlanRead[]; pausedUntil: number };
  save(stops: BoardStop[], plans: PlanRead[]): void;
  /** Notes until when, by the system's clock, the source has asked to be left alone. */
  savePause(until: number): void;
  forgetBefore(instant: number): void;
  close(): void;
}

function prepare(db: Database.Database, source: string): BoardFile {
  const version = db.pragma('user_version', { simple: true }) as number;
  if (version > FORMAT_VERSION) throw new Error(`a newer release wrote this file (format ${version}). Upgrade`);
  // There is a write every second, and a power cut may cost the last few.
  db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  if (version === 0) db.transaction(() => db.exec(SCHEMA))();

  const column = (sql: string, ...values: string[]): unknown[] => db.prepare(sql).pluck().all(values);
  const putStop = db.prepare('REPLACE INTO stops VALUES (?, ?, ?)');
  const putPlan = db.prepare('REPLACE INTO plans VALUES (?, ?, ?, ?)');
  return {
    saved: {
      stops: column('SELECT json FROM stops').map(json => JSON.parse(json as string) as BoardStop),
      plans: column('SELECT json FROM plans WHERE source = ?', source).map(
        json => JSON.parse(json as string) as PlanRead
      ),
      pausedUntil: Number(column('SELECT until FROM pauses WHERE source = ?', source).at(0) ?? 0),
    },
    save: db.transaction((stops: BoardStop[], plans: PlanRead[]) => {
      for (const stop of stops) putStop.run(stop.id, stop.runStart, JSON.stringify(stop));
      for (const plan of plans) putPlan.run(source, plan.board, plan.hour, JSON.stringify(plan));
    }),
    savePause: until => void db.prepare('REPLACE INTO pauses VALUES (?, ?)').run(source, until),
    forgetBefore(instant) {
      db.prepare('DELETE FROM stops WHERE run_start < ?').run(instant);
      db.prepare('DELETE FROM plans WHERE hour < ?').run(hourOf(instant));
    },
    close: () => db.close(),
  };
}

function open(location: string, source: string): BoardFile {
  const db = new Database(location);
  try {
    return prepare(db, source);
  } catch (error) {
    db.close();
    throw error;
  }
}

/** Creates the file if need be. A damaged one is started anew, since the boards can be read again. */
export function openBoardFile(dataDir: string, address: string, log: Log): BoardFile {
  const location = path.join(dataDir, BOARDS_FILE);
  // A mistyped address answers 404 like an empty hour, so its plans must not count once it is mended.
  const source = hash('sha256', address);
  try {
    return open(location, source);
  } catch (error) {
    if (!isCorruption(error) && !(error instanceof SyntaxError)) throw asInputError(location, error);
    log(`${location} is damaged, so the boards are read anew.`);
    for (const suffix of ['', '-wal', '-shm']) rmSync(location + suffix, { force: true });
    return open(location, source);
  }
}
