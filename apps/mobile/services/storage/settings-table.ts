import type { Database } from './database';
import { parseStored } from './stored-json';

/** A small value kept under a name, as JSON; null if it was never written, or is damaged. */
export async function readSetting<Value>(database: Database, name: string): Promise<Value | null> {
  const row = await database.getFirstAsync<{ value: string }>('SELECT value FROM settings WHERE name = ?', [name]);
  return row && parseStored<Value>(row.value);
}

export async function writeSetting(database: Database, name: string, value: unknown): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
}
