import Sqlite from 'better-sqlite3';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../services/storage/database';
import { withPreparedWrites } from '../services/storage/prepared-writes';

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export function memoryDatabase(): Database {
  const sqlite = new Sqlite(':memory:');
  return withPreparedWrites({
    execAsync: async (sql: string) => void sqlite.exec(sql),
    async prepareAsync(sql: string) {
      const statement = sqlite.prepare(sql);
      return { executeAsync: async (values = []) => statement.run(values), finalizeAsync: async () => {} };
    },
    getAllAsync: async (sql: string, values = []) => sqlite.prepare(sql).all(values),
    getFirstAsync: async (sql: string, values = []) => sqlite.prepare(sql).get(values) ?? null,
  } as unknown as SQLiteDatabase);
}
