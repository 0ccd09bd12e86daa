import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './claim-database';
import { prepareDatabase, type Database } from './database';

export async function openDatabase(): Promise<Database> {
  await claimDatabase();
  return prepareDatabase(await openDatabaseAsync('journeys.db'));
}
