import Sqlite from 'better-sqlite3';
import type { Database } from '../services/storage/database';

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export function memoryDatabase(): Database {
  const sqlite = new Sqlite(':memory:');
  return {
    execAsync: async (sql: string) => void sqlite.exec(sql),
    runAsync: async (sql: string, values = []) => sqlite.prepare(sql).run(values),
    getAllAsync: async (sql: string, values = []) => sqlite.prepare(sql).all(values),
    getFirstAsync: async (sql: string, values = []) => sqlite.prepare(sql).get(values) ?? null,
  } as unknown as Database;
}
