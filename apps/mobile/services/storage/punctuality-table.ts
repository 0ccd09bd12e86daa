import type { Punctuality } from '@tjt/core/model/punctuality';
import type { Database } from './database';
import { parseStored } from './stored-json';

// Asked within each statement, so that an answer that arrives after its trip's deletion is not kept.
const SAVED_TRAINS = `SELECT (trip ->> 'trainType') || '-' || (trip ->> 'trainNumber') FROM trips
  WHERE json_valid(trip)`;

export async function readHistory(database: Database, trainKey: string): Promise<Punctuality | null> {
  const sql = 'SELECT history FROM punctuality WHERE train_key = ?';
  const row = await database.getFirstAsync<{ history: string }>(sql, [trainKey]);
  return row && parseStored<Punctuality>(row.history);
}

/** Stores a history if a saved trip is on its train. */
export async function keepHistory(database: Database, history: Punctuality): Promise<void> {
  const sql = `INSERT OR REPLACE INTO punctuality SELECT ?, ? WHERE ? IN (${SAVED_TRAINS})`;
  await database.runAsync(sql, [history.trainKey, JSON.stringify(history), history.trainKey]);
}

export async function dropUnusedHistories(database: Database): Promise<void> {
  await database.runAsync(`DELETE FROM punctuality WHERE train_key NOT IN (${SAVED_TRAINS})`, []);
}
