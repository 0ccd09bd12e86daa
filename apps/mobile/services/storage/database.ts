import type { SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

/** Step N takes the schema from version N to N + 1. A released step is never edited: add another. */
const MIGRATIONS = [
  `CREATE TABLE trips (
     id TEXT PRIMARY KEY,
     trip TEXT NOT NULL,
     run_match TEXT NOT NULL,
     stopovers TEXT NOT NULL,
     fetched_at TEXT,
     synced_at TEXT,
     demo INTEGER NOT NULL
   );
   CREATE TABLE routes (
     trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
     segments TEXT NOT NULL
   );
   CREATE TABLE punctuality (
     train_key TEXT PRIMARY KEY,
     history TEXT NOT NULL
   );
   CREATE TABLE settings (
     name TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );`,
];

export class NewerDatabaseError extends Error {}
export class DatabaseInUseError extends Error {}

export async function prepareDatabase(database: Database): Promise<Database> {
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`The database has version ${version}`);

  for (let step = version; step < MIGRATIONS.length; step++) {
    await database.execAsync(`BEGIN; ${MIGRATIONS[step]} PRAGMA user_version = ${step + 1}; COMMIT;`);
  }
  return database;
}
