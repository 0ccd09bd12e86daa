import type { SQLiteBindParams, SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

export interface Database extends Pick<SQLiteDatabase, 'execAsync' | 'getAllAsync' | 'getFirstAsync'> {
  runAsync(sql: string, values: SQLiteBindParams): Promise<SQLiteRunResult>;
}

export class NewerDatabaseError extends Error {}
export class DatabaseInUseError extends Error {}

export async function prepareDatabase(database: Database): Promise<Database> {
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`The database has version ${version}`);

  for (let step = version; step < MIGRATIONS.length; step++) {
    await database.execAsync('BEGIN');
    try {
      await MIGRATIONS[step](database);
      await database.execAsync(`PRAGMA user_version = ${step + 1}; COMMIT;`);
    } catch (error) {
      // SQLite has rolled back by itself after some errors, such as a full disk.
      await database.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }
  return database;
}
