import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './claim-database';
import { prepareDatabase, type Database } from './database';
import { withPreparedWrites } from './prepared-writes';

export async function openDatabase(): Promise<Database> {
  await claimDatabase();
  return prepareDatabase(withPreparedWrites(await openDatabaseAsync('journeys.db')));
}
