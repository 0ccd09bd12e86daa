import type { SQLiteBindParams, SQLiteDatabase, SQLiteRunResult, SQLiteStatement } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { Database } from './database';

/**
 * The same database, which prepares each writing statement once. expo-sqlite's own `runAsync` takes three calls to the
 * database's thread, and the app writes at each key of a note and for each refreshed trip.
 */
export function withPreparedWrites(database: SQLiteDatabase): Database {
  const statements = new Map<string, SQLiteStatement>();
  // A statement holds one set of values at a time.
  const inTurn = pLimit(1);

  async function run(sql: string, values: SQLiteBindParams): Promise<SQLiteRunResult> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await statement.executeAsync(values);
    } catch (error) {
      // SQLite reports a statement's error once more when it is next reset or finalized.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    execAsync: database.execAsync.bind(database),
    getAllAsync: database.getAllAsync.bind(database),
    getFirstAsync: database.getFirstAsync.bind(database),
    runAsync: (sql, values) => inTurn(run, sql, values),
  };
}
