import { availableParallelism } from 'node:os';
import { type DuckDBConnection, DuckDBInstance } from '@duckdb/node-api';

/** Each thread holds a row group's columns in memory. */
const MAX_THREADS = 8;

/** A database in memory. What outgrows its limit goes to `spillFolder`, which is created only then. */
export async function openDuckDb(spillFolder: string, cleanUp: DisposableStack): Promise<DuckDBConnection> {
  const instance = await DuckDBInstance.create(':memory:', {
    // All that the import needs is built in, and the server must contact nothing that its operator has not named.
    autoinstall_known_extensions: 'false',
    autoload_known_extensions: 'false',
    enable_external_file_cache: 'false',
    preserve_insertion_order: 'false',
    memory_limit: '250MB',
    temp_directory: spillFolder,
    threads: String(Math.min(availableParallelism(), MAX_THREADS)),
  });
  cleanUp.defer(() => instance.closeSync());
  const db = cleanUp.adopt(await instance.connect(), connection => connection.closeSync());
  await db.run("SET TimeZone = 'Europe/Berlin'");
  return db;
}
